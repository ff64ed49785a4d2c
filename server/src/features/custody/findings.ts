import {
  actionTime,
  type Findings,
  hasFindings,
  healthAfter,
  type NewReport,
} from '@gear-tracker/domain';

import type { WriteContext } from '@server/spine/context';

import { setHealth } from './ledger';
import type { Reversal } from './reversal';
import { loadStandings, type Standing } from './standing';

export const findingsOf = ({
  condition,
  notes,
  needsRepair,
  photoKeys,
}: Findings): Findings => ({ condition, notes, needsRepair, photoKeys });

/** Writes condition and repair flags to the items, and gives what they were before. */
export async function applyFindings(
  context: WriteContext,
  standings: ReadonlyMap<string, Standing>,
  entries: readonly ({ itemId: string } & Findings)[],
): Promise<Reversal['health']> {
  const before: Reversal['health'] = [];
  for (const entry of entries.filter(hasFindings)) {
    const {
      id: itemId,
      condition,
      needsRepair,
    } = standings.get(entry.itemId) as Standing;
    const after = healthAfter({ condition, needsRepair }, entry);
    if (after.condition === condition && after.needsRepair === needsRepair)
      continue;
    await setHealth(context, itemId, after);
    before.push({ itemId, condition, needsRepair });
  }
  return before;
}

/** Findings outside a return. Gear that is out keeps its holder. */
export async function report(
  context: WriteContext,
  { items, at, lat, lng }: NewReport,
): Promise<void> {
  const standings = await loadStandings(
    context,
    items.map(({ itemId }) => itemId),
  );
  const health = await applyFindings(context, standings, items);
  for (const entry of items) {
    context.history.push({
      action: 'reported',
      itemIds: [entry.itemId],
      details: findingsOf(entry),
      at: actionTime(at, context.now),
      lat,
      lng,
    });
  }
  context.undo = { action: 'reported', health } satisfies Reversal;
}
