import dayjs from 'dayjs';

import { countOf, listSome } from '../basics';
import { type Item, itemTitle } from '../gear';
import type { Concern } from './concerns';
import type { Reminder } from './schedule';
import { zoneOffset } from './zones';

export interface ReminderWords {
  title: string;
  /** One line, for a notification. */
  summary: string;
  /** Every piece of gear or fact, for mail. */
  lines: string[];
  /** Where in the app to act on it. */
  path: string;
}

export interface WordingSources {
  itemOf(id: string): Pick<Item, 'name' | 'assetTag'> | undefined;
  /** Without it, times are in the zone of the device. */
  timeZone?: string;
}

type Of<K> = Extract<Concern, { kind: K }>;

const dayFormat = 'ddd D MMM';

function timeText(time: number, timeZone: string | undefined): string {
  if (!timeZone) return dayjs(time).format(`${dayFormat}, HH:mm`);
  const wall = new Date(time + zoneOffset(time, timeZone)).toISOString();
  return `${dayjs(wall.slice(0, 10)).format(dayFormat)}, ${wall.slice(11, 16)}`;
}

function overdueWords(
  loans: Of<'overdue'>[],
  { itemOf, timeZone }: WordingSources,
): ReminderWords {
  const gear = loans.flatMap(({ checkout, heldBy, from }) => {
    const holder = heldBy ? `with ${heldBy}, ` : '';
    const standing = `${holder}due ${timeText(from, timeZone)}`;
    return checkout.openItemIds.map(id => {
      const item = itemOf(id);
      return { id, name: item ? itemTitle(item) : 'An item', standing };
    });
  });
  const only = gear.length === 1 ? gear[0] : undefined;
  return {
    title: only
      ? `${only.name} is overdue`
      : `${countOf(gear.length, 'item')} are overdue`,
    summary: only
      ? `Still out, ${only.standing}.`
      : `Still out: ${listSome(gear.map(({ name }) => name))}.`,
    lines: gear.map(({ name, standing }) => `${name}, ${standing}`),
    path: only ? `gear/${only.id}` : 'who-has-what',
  };
}

function loadOutWords(
  { event, until }: Of<'loadOut'>,
  { timeZone }: WordingSources,
): ReminderWords {
  const lines = [`Load-out is ${timeText(until, timeZone)}`];
  if (event.place) lines.push(`Place: ${event.place}`);
  return {
    title: `Load-out soon: ${event.name}`,
    summary: lines.join('. '),
    lines,
    path: `events/${event.id}`,
  };
}

function vendorWords(
  first: Of<'vendorReturn'>,
  rentals: Of<'vendorReturn'>[],
): ReminderWords {
  const lines = rentals.map(({ item }) => itemTitle(item));
  const day = dayjs(first.date).format(dayFormat);
  const isOne = rentals.length === 1;
  return {
    title: `${isOne ? 'Rented gear goes' : `${rentals.length} rented items go`} back on ${day}`,
    summary: `Return to the vendor: ${listSome(lines)}.`,
    lines,
    path: isOne ? `gear/${first.item.id}` : 'gear',
  };
}

export function describeReminder(
  { concerns }: Reminder,
  sources: WordingSources,
): ReminderWords {
  const [first] = concerns;
  switch (first.kind) {
    case 'overdue':
      return overdueWords(
        concerns.filter(concern => concern.kind === 'overdue'),
        sources,
      );
    case 'loadOut':
      return loadOutWords(first, sources);
    case 'vendorReturn':
      return vendorWords(
        first,
        concerns.filter(concern => concern.kind === 'vendorReturn'),
      );
  }
}
