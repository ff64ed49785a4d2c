import * as z from 'zod';

import {
  amountSchema,
  currencySchema,
  idSchema,
  instantSchema,
  limits,
  MINUTE,
  tooManyItems,
  unique,
} from '../basics';
import { taxRateSchema, totalsShape } from './pricing';

export const orderLineSchema = z.object({
  itemId: idSchema,
  title: z.string().describe("The item's name and tag when it was ordered."),
  dayRate: z.string(),
  days: z.number(),
  amount: z.string(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  number: z.number(),
  clientId: idSchema,
  start: instantSchema,
  end: instantSchema,
  lines: z.array(orderLineSchema),
  taxRate: z.string(),
  currency: z.string(),
  ...totalsShape,
  status: z.enum(['booked', 'out', 'overdue', 'returned', 'cancelled']),
  checkoutId: idSchema.nullable().describe('Null until the gear is picked up.'),
  invoiceId: idSchema.nullable().describe('Its invoice, unless that is void.'),
});
export type Order = z.infer<typeof orderSchema>;

export const orderLinesSchema = z
  .array(z.object({ itemId: idSchema, dayRate: amountSchema }))
  .min(1, 'Choose at least one item.')
  .max(limits.itemsPerAction, tooManyItems)
  .refine(
    lines => unique(lines.map(({ itemId }) => itemId)).length === lines.length,
    'List each item once.',
  );

export const pickUpSchema = z.object({
  override: z
    .boolean()
    .optional()
    .describe('Go ahead although the gear is reserved for something else.'),
});

const termsSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  lines: orderLinesSchema,
  taxRate: taxRateSchema,
  currency: currencySchema.optional(),
});
export type OrderTerms = z.output<typeof termsSchema>;

export const newOrderSchema = termsSchema.extend({
  clientId: idSchema,
  ...pickUpSchema.shape,
});
export type NewOrder = z.output<typeof newOrderSchema>;

export const orderChangeSchema = termsSchema.partial();

export const endBeforeStart = 'Choose an end after the start.';

/** An order that starts about now goes out at once. The margin covers a clock that runs ahead. */
export const goesOutNow = (start: number, now: number): boolean =>
  start <= now + 5 * MINUTE;
