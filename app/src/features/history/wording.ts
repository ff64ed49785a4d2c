import {
  countOf,
  type HistoryAction,
  type HistoryEntry,
  listSome,
  MINUTE,
} from '@gear-tracker/domain';

import { capitalized, formatTime } from '@app/features/common/time';

/** A longer gap between doing and syncing is worth showing. */
const lateSync = 5 * MINUTE;
const namedItems = 5;

const undoneThings: Partial<Record<HistoryAction, string>> = {
  checked_out: 'the checkout of',
  returned: 'the check-in of',
  handed_over: 'the hand-over of',
  extended: 'the new due time for',
  reported: 'the report on',
};

function deed(entry: HistoryEntry, gear: string): string {
  const { actorName, holderName, previousHolderName } = entry;
  const other = (word: string, name: string | null): string =>
    name && name !== actorName ? ` ${word} ${name}` : '';
  // "checked it out", but "checked out Sony FX6 (A1)".
  const phrasal = (verb: string, particle: string): string =>
    gear === 'it' ? `${verb} it ${particle}` : `${verb} ${particle} ${gear}`;
  switch (entry.action) {
    case 'added':
    case 'edited':
    case 'deleted':
    case 'retired':
    case 'reinstated':
      return `${entry.action} ${gear}`;
    case 'checked_out':
      return `${phrasal('checked', 'out')}${other('to', holderName)}`;
    case 'returned':
      return `${phrasal('checked', 'in')}${other('from', holderName)}`;
    case 'handed_over':
      return holderName === actorName
        ? `${phrasal('took', 'over')}${other('from', previousHolderName)}`
        : `${phrasal('handed', 'over')}${other('from', previousHolderName)}${other('to', holderName)}`;
    case 'extended':
      return `changed the due time for ${gear}${other('with', holderName)}`;
    case 'undone':
      return `undid ${(entry.undid && undoneThings[entry.undid]) ?? 'a change to'} ${gear}`;
    case 'lost':
      return `marked ${gear} as lost${other('while with', holderName)}`;
    case 'reported':
      if (entry.alreadyBack)
        return `${phrasal('checked', 'in')} when it was already back`;
      return entry.needsRepair
        ? `flagged ${gear} for repair`
        : `reported on ${gear}`;
    case 'repair_cleared':
      return `marked ${gear} as repaired`;
  }
}

function gearNamed({ items: [first], itemCount }: HistoryEntry): string {
  return first && itemCount === 1 ? first.title : countOf(itemCount, 'item');
}

function itemList({ items, itemCount }: HistoryEntry): string {
  // The server names only the first few, so the rest are counted from the total.
  const titles = Array.from(
    { length: itemCount },
    (_, index) => items[index]?.title ?? '',
  );
  return listSome(titles, namedItems);
}

export interface Told {
  sentence: string;
  /** When, where and what else was recorded, a line each. */
  lines: string[];
}

/** On an item's own page the gear is "it"; elsewhere it is named. */
export function tellEntry(
  entry: HistoryEntry,
  now: number,
  namesGear: boolean,
): Told {
  const { at, recordedAt, dueAt, lat, lng, condition, notes } = entry;
  const late = Date.parse(recordedAt) - Date.parse(at) > lateSync;
  const lines = [
    capitalized(formatTime(at, now)),
    late && `Synced ${formatTime(recordedAt, now)}`,
    namesGear && entry.itemCount > 1 && itemList(entry),
    dueAt && `Due ${formatTime(dueAt, now)}`,
    lat !== null && lng !== null && `At ${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    condition && `Condition: ${condition}`,
    notes && `“${notes}”`,
  ];
  return {
    sentence: `${entry.actorName} ${deed(entry, namesGear ? gearNamed(entry) : 'it')}`,
    lines: lines.filter((line): line is string => !!line),
  };
}
