import dayjs from 'dayjs';

import {
  type Checkout,
  describeDuration,
  isOverdue,
} from '@gear-tracker/domain';

// Times are shown in the device's zone and in its language's manner.

const clock = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});
const thisYear = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
const otherYear = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const nearDays: Record<number, string> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** An instant, or a `YYYY-MM-DD` date, which is the same date everywhere. */
type Moment = string | number;

export const formatClock = (time: Moment): string =>
  clock.format(dayjs(time).toDate());

/** "tomorrow" or "Fri, Jan 8". */
export function formatDay(time: Moment, now: number): string {
  const [day, today] = [dayjs(time).startOf('day'), dayjs(now).startOf('day')];
  return (
    nearDays[Math.round(day.diff(today, 'day', true))] ??
    (day.year() === today.year() ? thisYear : otherYear).format(day.toDate())
  );
}

/** "tomorrow, 6:00 PM". */
export const formatTime = (time: Moment, now: number): string =>
  `${formatDay(time, now)}, ${formatClock(time)}`;

export const capitalized = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** "Due tomorrow, 6:00 PM" or "Overdue by 2 days, due Mon, Jan 4, 6:00 PM". */
export function describeDue(checkout: Checkout, now: number): string {
  const when = formatTime(checkout.dueAt, now);
  return isOverdue(checkout, now)
    ? `Overdue by ${describeDuration(now - Date.parse(checkout.dueAt))} · due ${when}`
    : `Due ${when}`;
}
