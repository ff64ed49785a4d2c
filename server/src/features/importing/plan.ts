import {
  type GearLine,
  type GearSheet,
  type ImportResult,
  importRowsListed,
  itemTitle,
  limits,
  matchKey,
  Refusal,
  refuse,
  type RowNote,
} from '@gear-tracker/domain';

import type { Row } from '@server/db';
import type { ReadContext } from '@server/spine/context';

import { blankItemRow, changedItemRow } from '../gear/itemRows';
import { type Library, loadLibrary } from './library';
import { itemFinder, nameOfNew } from './matching';

type ItemRow = Row<'items'>;

interface Step {
  row: number;
  before: ItemRow | undefined;
  /** A new item's tag is blank if it is yet to be generated. */
  after: ItemRow;
}

/** What an import would do. The preview shows it and the commit saves it. */
export interface Plan {
  library: Library;
  creations: Step[];
  changes: Step[];
  unchanged: number;
  errors: RowNote[];
}

const refuseRow = (message: string): Refusal => refuse.invalid('row', message);

function withOwnFields(item: ItemRow, line: GearLine): ItemRow {
  const { name, serial, brand, model, condition, value, currency } = line;
  const { rentalReturnDate } = line;
  const ownership = line.ownership ?? (rentalReturnDate ? 'rented_in' : null);
  if (ownership === 'borrowed' && item.ownership !== 'borrowed')
    throw refuseRow('Borrowed gear comes from a partner, not from a file.');
  return changedItemRow(item, {
    ...{ name, serial, brand, model, condition, value, currency },
    rentalReturnDate,
    ownership: ownership && ownership !== 'borrowed' ? ownership : undefined,
  });
}

function newItem(context: ReadContext, line: GearLine): ItemRow {
  const name = nameOfNew(line).slice(0, limits.nameLength);
  if (!name) throw refuseRow('A new item needs a name.');
  return {
    ...blankItemRow({ ...context, rev: 0 }),
    name,
    assetTag: line.assetTag ?? '',
    retired: line.retired ? 1 : 0,
  };
}

/** Puts items in the kits that their rows name, while those still fit in one checkout. */
function kitPacker({
  items,
  kits,
}: Library): (item: ItemRow, name: string) => string | null {
  const sizes = new Map<string | null | undefined, number>();
  const count = (kitId: string | null, by: number): void =>
    void sizes.set(kitId, (sizes.get(kitId) ?? 0) + by);
  for (const { kitId } of items) count(kitId, 1);
  return ({ kitId }, name) => {
    // Two kits may share a name.
    if (matchKey(kits.nameOf(kitId)) === matchKey(name)) return kitId;
    const { id } = kits.findOrAdd(name);
    if ((sizes.get(id) ?? 0) >= limits.itemsPerAction)
      throw refuseRow(`A kit holds at most ${limits.itemsPerAction} items.`);
    count(kitId, -1);
    count(id, 1);
    return id;
  };
}

const differ = (a: ItemRow, b: ItemRow): boolean =>
  (Object.keys(a) as (keyof ItemRow)[]).some(key => a[key] !== b[key]);

export async function planImport(
  context: ReadContext,
  { lines, errors }: GearSheet,
): Promise<Plan> {
  const library = await loadLibrary(context);
  const findItem = itemFinder(library, lines);
  const pack = kitPacker(library);
  const plan: Plan = {
    library,
    creations: [],
    changes: [],
    unchanged: 0,
    errors: [...errors],
  };

  function planLine(line: GearLine): void {
    const { row, kit, category, location } = line;
    const before = findItem(line);
    const after = withOwnFields(before ?? newItem(context, line), line);
    // Last, so that a refused row leaves no new names behind.
    if (kit) after.kitId = pack(after, kit);
    if (category) after.category = library.categories.findOrAdd(category).name;
    if (location) after.locationId = library.locations.findOrAdd(location).id;

    if (!before) plan.creations.push({ row, before, after });
    else if (differ(before, after)) plan.changes.push({ row, before, after });
    else plan.unchanged += 1;
  }

  for (const line of lines) {
    try {
      planLine(line);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      plan.errors.push({ row: line.row, message: error.message });
    }
  }
  plan.errors.sort((a, b) => a.row - b.row);
  return plan;
}

const listed = (steps: readonly Step[]): RowNote[] =>
  steps.slice(0, importRowsListed).map(({ row, after }) => ({
    row,
    message: after.assetTag ? itemTitle(after) : after.name,
  }));

export const describePlan = (
  { creations, changes, unchanged, errors }: Plan,
  { columns, needsDateOrder }: GearSheet,
): ImportResult => ({
  created: creations.length,
  updated: changes.length + unchanged,
  unchanged,
  refused: errors.length,
  errors: errors.slice(0, importRowsListed),
  creations: listed(creations),
  changes: listed(changes),
  columns,
  needsDateOrder,
});
