import * as z from 'zod';

import { idSchema, instantSchema } from '../basics';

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
