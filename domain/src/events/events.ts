import * as z from 'zod';

import {
  idSchema,
  instantSchema,
  limits,
  lineSchema,
  nameSchema,
  refuse,
  type Span,
  unique,
} from '../basics';

export const eventSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  start: instantSchema,
  end: instantSchema,
  loadOutAt: instantSchema,
  place: z.string(),
  crew: z.array(z.object({ memberId: idSchema, label: z.string() })),
});
export type ProductionEvent = z.infer<typeof eventSchema>;

const crewSchema = z
  .array(z.object({ memberId: idSchema, label: lineSchema.default('') }))
  .max(limits.itemsPerAction, `At most ${limits.itemsPerAction} people.`)
  .refine(
    crew => unique(crew.map(({ memberId }) => memberId)).length === crew.length,
    'List each person once.',
  );

export const newEventSchema = z.object({
  name: nameSchema,
  start: instantSchema,
  end: instantSchema,
  loadOutAt: instantSchema
    .optional()
    .describe(
      'Left out, it is the start of a new event, and moves with the start of an existing one.',
    ),
  place: lineSchema.optional(),
  crew: crewSchema.optional(),
});
export type NewEvent = z.infer<typeof newEventSchema>;

export const eventChangeSchema = newEventSchema.partial();
export type EventChange = z.infer<typeof eventChangeSchema>;

export interface EventTimes extends Span {
  loadOutAt: number;
}

type WrittenTimes = Pick<ProductionEvent, 'start' | 'end' | 'loadOutAt'>;

export const eventTimes = (event: WrittenTimes): EventTimes => ({
  start: Date.parse(event.start),
  end: Date.parse(event.end),
  loadOutAt: Date.parse(event.loadOutAt),
});

export function requireEventOrder(times: EventTimes): EventTimes {
  if (times.end <= times.start)
    throw refuse.invalid('end', 'Choose an end after the start.');
  if (times.loadOutAt >= times.end)
    throw refuse.invalid('loadOutAt', 'Choose a load-out before the end.');
  return times;
}

export function eventTimesAfter(
  before: EventTimes,
  change: Partial<WrittenTimes>,
): EventTimes {
  const start = change.start ? Date.parse(change.start) : before.start;
  return requireEventOrder({
    start,
    end: change.end ? Date.parse(change.end) : before.end,
    loadOutAt: change.loadOutAt
      ? Date.parse(change.loadOutAt)
      : before.loadOutAt + start - before.start,
  });
}

/** The time for which an event needs its gear. */
export const gearWindow = ({ start, end, loadOutAt }: EventTimes): Span => ({
  start: Math.min(start, loadOutAt),
  end,
});

export const gearWindowOf = (event: WrittenTimes): Span =>
  gearWindow(eventTimes(event));
