import { HOUR, MINUTE } from '../basics';

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** How far the zone is ahead of UTC. It reads only digits, as Hermes has little more of Intl. */
export function zoneOffset(time: number, timeZone: string): number {
  const shown = clockIn(timeZone).format(time).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] =
    shown.map(Number);
  // Some engines call midnight 24.
  const onTheWall = Date.UTC(year, month - 1, day, hour % 24, minute);
  return onTheWall - Math.floor(time / MINUTE) * MINUTE;
}

/** When the zone's clocks show this many hours after the date's midnight. */
export function timeOnDate(
  date: string,
  hours: number,
  timeZone: string,
): number {
  const onTheWall = Date.parse(date) + hours * HOUR;
  const nearby = onTheWall - zoneOffset(onTheWall, timeZone);
  return onTheWall - zoneOffset(nearby, timeZone);
}
