import dayjs from 'dayjs';

import {
  capitalized,
  formatClock,
  formatTime,
} from '@app/features/common/time';

/** "Tomorrow, 9:00 AM to 6:00 PM". */
export function formatSpan(
  { start, end }: { start: string; end: string },
  now: number,
): string {
  const until = dayjs(start).isSame(end, 'day')
    ? formatClock(end)
    : formatTime(end, now);
  return `${capitalized(formatTime(start, now))} to ${until}`;
}

export const dotted = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
