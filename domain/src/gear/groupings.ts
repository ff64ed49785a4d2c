import * as z from 'zod';

import { idListSchema, idSchema, nameSchema } from '../basics';

/** A location or a category. */
export const groupingSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
});
export type Grouping = z.infer<typeof groupingSchema>;

export const newGroupingSchema = z.object({ name: nameSchema });

export const kitSchema = groupingSchema.extend({
  itemIds: z.array(idSchema),
  qrPayload: z.string(),
});
export type Kit = z.infer<typeof kitSchema>;

export const newKitSchema = z.object({
  name: nameSchema,
  itemIds: idListSchema.optional(),
});
export type NewKit = z.output<typeof newKitSchema>;

/** `itemIds` replaces the contents. Adding and removing leave other people's edits alone. */
export const kitChangeSchema = newKitSchema
  .partial()
  .extend({
    addItemIds: idListSchema.optional(),
    removeItemIds: idListSchema.optional(),
  })
  .refine(
    ({ itemIds, addItemIds, removeItemIds }) =>
      !itemIds || !(addItemIds ?? removeItemIds),
    {
      path: ['itemIds'],
      error: 'Give the whole contents, or items to add and remove, not both.',
    },
  )
  .refine(
    ({ addItemIds = [], removeItemIds = [] }) =>
      missingFrom(removeItemIds, addItemIds).length === addItemIds.length,
    {
      path: ['removeItemIds'],
      error: 'An item cannot be both added and removed.',
    },
  );
export type KitChange = z.output<typeof kitChangeSchema>;

function missingFrom(
  list: readonly string[],
  ids: readonly string[],
): string[] {
  const present = new Set(list);
  return ids.filter(id => !present.has(id));
}

/** What someone changed in a kit's contents, and no more. */
export const kitContentsChange = (
  before: readonly string[],
  after: readonly string[],
): { addItemIds: string[]; removeItemIds: string[] } => ({
  addItemIds: missingFrom(before, after),
  removeItemIds: missingFrom(after, before),
});
