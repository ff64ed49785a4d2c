import dayjs from 'dayjs';
import * as z from 'zod';

import { idListSchema, idSchema, instantSchema, type Span } from '../basics';
import type { Checkout } from '../custody';
import type { Item } from '../gear';
import { type EventTimes, gearWindow } from './events';

export const reservationSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  eventId: idSchema
    .nullable()
    .describe('Null when a rental order or a borrow request holds the gear.'),
  bookingId: idSchema.describe(
    'The event, order or borrow request that holds the gear.',
  ),
  itemId: idSchema,
  start: instantSchema,
  end: instantSchema,
  status: z.enum(['active', 'cancelled', 'fulfilled']),
});
export type Reservation = z.infer<typeof reservationSchema>;

export const newReservationsSchema = z.object({
  itemIds: idListSchema.min(1, 'Choose at least one item.'),
  start: instantSchema
    .optional()
    .describe("By default, the event's load-out or start."),
  end: instantSchema.optional().describe("By default, the event's end."),
});
export type NewReservations = z.infer<typeof newReservationsSchema>;

/** Where a reservation lies once its event has moved. An edge that was the event's own stays so; a chosen one shifts with the start. */
export function movedReservation(
  held: Span,
  before: EventTimes,
  after: EventTimes,
): Span {
  const [was, is] = [gearWindow(before), gearWindow(after)];
  const moved = (edge: keyof Span): number =>
    held[edge] === was[edge]
      ? is[edge]
      : held[edge] + after.start - before.start;
  const span = { start: moved('start'), end: moved('end') };
  return span.start < span.end ? span : is;
}

/** Why the item may not turn up in time. It warns, and never blocks a reservation. */
export function reservationDoubt(
  item: Pick<Item, 'needsRepair' | 'rentalReturnDate'>,
  loan: Pick<Checkout, 'dueAt' | 'eventId'> | undefined,
  { eventId, start, end }: Span & { eventId: string },
): string | null {
  if (item.needsRepair) return 'Needs repair';
  if (loan && loan.eventId !== eventId && Date.parse(loan.dueAt) > start)
    return 'Not due back in time';
  return item.rentalReturnDate &&
    dayjs(item.rentalReturnDate).endOf('day').valueOf() + 1 < end
    ? 'Goes back to its vendor before the end'
    : null;
}
