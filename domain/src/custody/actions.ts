import * as z from 'zod';

import {
  idListSchema,
  idSchema,
  instantSchema,
  limits,
  noteSchema,
  photoKeysSchema,
  tooManyItems,
} from '../basics';
import { conditionSchema } from '../gear';

const chooseItems = 'Choose at least one item.';
const latitude = z.number().min(-90).max(90).nullish();
const longitude = z.number().min(-180).max(180).nullish();
const deviceTime = instantSchema
  .optional()
  .describe("When it happened. Capped at the server's present.");
const override = z
  .boolean()
  .optional()
  .describe("Go ahead despite another event's reservation.");

const whenAndWhere = { at: deviceTime, lat: latitude, lng: longitude };

export const newCheckoutSchema = z
  .object({
    id: idSchema.optional(),
    itemIds: idListSchema.optional(),
    kitIds: idListSchema.optional(),
    holderMemberId: idSchema.nullish().describe('Defaults to the caller.'),
    dueAt: instantSchema,
    outAt: deviceTime,
    eventId: idSchema.nullish(),
    outLat: latitude,
    outLng: longitude,
    override,
  })
  .refine(body => body.itemIds?.length || body.kitIds?.length, {
    path: ['itemIds'],
    error: chooseItems,
  });
export type NewCheckout = z.output<typeof newCheckoutSchema>;

/** What someone noticed about an item. */
export const findingsSchema = z.object({
  condition: conditionSchema.optional(),
  notes: noteSchema.optional(),
  needsRepair: z.boolean().optional(),
  photoKeys: photoKeysSchema.optional(),
});
export type Findings = z.output<typeof findingsSchema>;

export const hasFindings = (findings: Findings): boolean =>
  Boolean(
    findings.condition ||
    findings.notes ||
    findings.needsRepair ||
    findings.photoKeys?.length,
  );

const itemList = <T extends z.ZodType<{ itemId: string }>>(
  entry: T,
): z.ZodArray<T> =>
  z
    .array(entry)
    .min(1, chooseItems)
    .max(limits.itemsPerAction, tooManyItems)
    .refine(
      list => new Set(list.map(({ itemId }) => itemId)).size === list.length,
      'List each item once.',
    );

export const newReturnSchema = z.object({
  items: itemList(
    findingsSchema.extend({ itemId: idSchema, checkoutId: idSchema }),
  ),
  ...whenAndWhere,
});
export type NewReturn = z.output<typeof newReturnSchema>;

export const newReportSchema = z.object({
  items: itemList(findingsSchema.extend({ itemId: idSchema })),
  ...whenAndWhere,
});
export type NewReport = z.output<typeof newReportSchema>;

export const newHandoverSchema = z.object({
  id: idSchema.optional(),
  checkoutId: idSchema,
  itemIds: idListSchema.min(1, chooseItems),
  holderMemberId: idSchema.nullish().describe('Defaults to the caller.'),
  dueAt: instantSchema.optional().describe('Defaults to the present due time.'),
  override,
  ...whenAndWhere,
});
export type NewHandover = z.output<typeof newHandoverSchema>;

export const extensionSchema = z.object({
  dueAt: instantSchema,
  override,
  ...whenAndWhere,
});
export type Extension = z.output<typeof extensionSchema>;

export const idempotencyKeySchema = z
  .string()
  .regex(/^[ -~]{1,200}$/, 'Use up to 200 plain characters.');

export const undoSchema = z.object({
  key: idempotencyKeySchema.describe(
    'The idempotency key of the action to reverse.',
  ),
  ...whenAndWhere,
});
export type Undo = z.output<typeof undoSchema>;

export const lossSchema = z.object({
  checkoutId: idSchema,
  notes: noteSchema.optional(),
});
export type Loss = z.output<typeof lossSchema>;
