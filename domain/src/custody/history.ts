import * as z from 'zod';

import { idSchema, instantSchema } from '../basics';
import { findingsSchema } from './actions';

export const historyActions = [
  'added',
  'edited',
  'deleted',
  'checked_out',
  'returned',
  'handed_over',
  'extended',
  'undone',
  'lost',
  'reported',
  'repair_cleared',
  'retired',
  'reinstated',
] as const;
export type HistoryAction = (typeof historyActions)[number];

export const historyDetailsSchema = findingsSchema.extend({
  dueAt: instantSchema.optional(),
  overrode: z
    .boolean()
    .optional()
    .describe("It went ahead despite another event's reservation."),
  alreadyBack: z.boolean().optional(),
  undid: z.enum(historyActions).optional(),
});
export type HistoryDetails = z.infer<typeof historyDetailsSchema>;

export const historyEntrySchema = historyDetailsSchema.extend({
  id: z.string(),
  action: z.enum(historyActions),
  itemCount: z.number(),
  items: z
    .array(z.object({ itemId: idSchema, title: z.string() }))
    .describe('The first twenty.'),
  checkoutId: idSchema.nullable(),
  actorName: z.string(),
  holderName: z.string().nullable(),
  previousHolderName: z.string().nullable(),
  at: instantSchema.describe('When it happened.'),
  recordedAt: instantSchema.describe('When the server heard of it.'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
