import dayjs from 'dayjs';

import { countOf, DAY, HOUR, MINUTE } from '../basics';

// These work in the zone of the device that runs them.

const endOfWorkingDay = 18;

export const duePresets = ['today', 'tomorrow', 'threeDays', 'week'] as const;
export type DuePreset = (typeof duePresets)[number];

const daysAhead: Record<DuePreset, number> = {
  today: 0,
  tomorrow: 1,
  threeDays: 3,
  week: 7,
};

export const duePresetLabels: Record<DuePreset, string> = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  threeDays: 'In 3 days',
  week: 'In a week',
};

/** 18:00 on that day. Late in the day, "today" means its last moment. */
export function dueTimeFor(preset: DuePreset, now: number): number {
  const day = dayjs(now).add(daysAhead[preset], 'day');
  const evening = day.startOf('day').hour(endOfWorkingDay).valueOf();
  return evening - now >= HOUR ? evening : day.endOf('day').valueOf();
}

/** "5 min", "3 hours" or "2 days", rounded down. */
export function describeDuration(duration: number): string {
  if (duration >= DAY) return countOf(Math.floor(duration / DAY), 'day');
  if (duration >= HOUR) return countOf(Math.floor(duration / HOUR), 'hour');
  return `${Math.max(1, Math.floor(duration / MINUTE))} min`;
}
