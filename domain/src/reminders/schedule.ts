import { DAY } from '../basics';
import type { Concern } from './concerns';

/** The time of the last reminder about each concern, by its key. */
export type Told = Readonly<Record<string, number>>;

/** One message. Its concerns are of one kind. */
export interface Reminder {
  id: string;
  at: number;
  concerns: [Concern, ...Concern[]];
}

/** By then a concern has ended or is due again, so its entry changes nothing. */
const memorySpan = 3 * DAY;

/** When the concern is next due. Of the days that were missed, only the last counts. */
function nextTime(concern: Concern, told: Told, now: number): number {
  const last = told[concern.key];
  if (concern.kind !== 'overdue')
    return last === undefined && now < concern.until ? concern.from : Infinity;
  const first = last === undefined ? concern.from : last + DAY;
  return first + Math.max(0, Math.floor((now - first) / DAY)) * DAY;
}

/** The member's next reminder. If its time is not after `now`, it is due. */
export function nextReminder(
  concerns: readonly Concern[],
  told: Told,
  now: number,
): Reminder | null {
  let first: Concern | undefined;
  let at = Infinity;
  for (const concern of concerns) {
    const time = nextTime(concern, told, now);
    if (time < at) [first, at] = [concern, time];
  }
  if (!first) return null;

  const { kind, from } = first;
  const sentAt = Math.max(at, now);
  const named: Reminder['concerns'] = [first];
  for (const other of concerns) {
    if (other === first || other.kind !== kind || kind === 'loadOut') continue;
    const time = nextTime(other, told, now);
    // All overdue gear shares one message, and so one daily rhythm.
    const belongs =
      kind === 'overdue'
        ? other.from <= sentAt
        : other.from === from && time <= sentAt;
    if (belongs) named.push(other);
    if (belongs && time <= sentAt) at = Math.max(at, time);
  }
  named.sort((a, b) => a.from - b.from || (a.key < b.key ? -1 : 1));
  const id = `${kind}:${kind === 'loadOut' ? first.key : at}`;
  return { id, at, concerns: named };
}

export const keysOf = ({ concerns }: Reminder): string[] =>
  concerns.map(({ key }) => key);

export function noteTold(
  told: Told,
  keys: readonly string[],
  at: number,
): Told {
  return Object.fromEntries([
    ...Object.entries(told).filter(([, last]) => at - last < memorySpan),
    ...keys.map(key => [key, at]),
  ]);
}

/** The reminders that follow if nothing changes, nearest first. It may never end. */
export function* comingReminders(
  concerns: readonly Concern[],
  told: Told,
  now: number,
): Generator<Reminder> {
  const assumed = { ...told };
  for (let time = now; ;) {
    const reminder = nextReminder(concerns, assumed, time);
    if (!reminder) return;
    yield reminder;
    for (const { key } of reminder.concerns) assumed[key] = reminder.at;
    time = Math.max(time, reminder.at);
  }
}
