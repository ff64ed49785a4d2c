import dayjs from 'dayjs';
import * as z from 'zod';

import { instantSchema, newEventSchema } from '@gear-tracker/domain';

const timeField = z.string('Choose a date and a time.').pipe(instantSchema);

export const eventFormSchema = newEventSchema
  .required()
  .extend({ start: timeField, end: timeField, loadOutAt: timeField });
export type EventFormValues = z.input<typeof eventFormSchema>;

/** A working day, loaded out an hour before it starts. */
export function blankEvent(
  day: string | undefined,
  now: number,
): EventFormValues {
  const date = (day ? dayjs(day) : dayjs(now).add(1, 'day')).startOf('day');
  const at = (hour: number): string => date.hour(hour).toISOString();
  return {
    name: '',
    place: '',
    crew: [],
    loadOutAt: at(8),
    start: at(9),
    end: at(18),
  };
}
