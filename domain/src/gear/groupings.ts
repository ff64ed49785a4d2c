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
