import * as z from 'zod';

import { idSchema, instantSchema } from '../basics';

export const checkoutSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  itemIds: z.array(idSchema),
  openItemIds: z.array(idSchema).describe('What is still out.'),
  kits: z
    .array(z.object({ kitId: idSchema, itemIds: z.array(idSchema) }))
    .describe('What each kit held then.'),
  holderMemberId: idSchema.nullable(),
  clientId: idSchema.nullable(),
  partnerWorkspaceId: idSchema.nullable(),
  outsideHolderName: z
    .string()
    .nullable()
    .describe("The client's or the partner's name."),
  byMemberId: idSchema,
  eventId: idSchema.nullable(),
  outAt: instantSchema,
  dueAt: instantSchema,
  returnedAt: instantSchema.nullable(),
  outLat: z.number().nullable(),
  outLng: z.number().nullable(),
});
export type Checkout = z.infer<typeof checkoutSchema>;

export const checkoutWithStatusSchema = checkoutSchema.extend({
  status: z.enum(['open', 'returned', 'overdue']),
});
export type CheckoutWithStatus = z.infer<typeof checkoutWithStatusSchema>;

export const isOverdue = (
  checkout: Pick<Checkout, 'dueAt' | 'returnedAt'>,
  now: number,
): boolean => checkout.returnedAt === null && now > Date.parse(checkout.dueAt);

export function withCheckoutStatus(
  checkout: Checkout,
  now: number,
): CheckoutWithStatus {
  const openStatus = isOverdue(checkout, now) ? 'overdue' : 'open';
  return { ...checkout, status: checkout.returnedAt ? 'returned' : openStatus };
}

/** The id of the one member, client or partner who has the gear. */
export const holderIdOf = (checkout: Checkout): string =>
  checkout.holderMemberId ??
  checkout.clientId ??
  checkout.partnerWorkspaceId ??
  checkout.byMemberId;

/** The kits, cut down to these items. */
export function narrowKits(
  kits: Checkout['kits'],
  itemIds: readonly string[],
): Checkout['kits'] {
  const kept = new Set(itemIds);
  return kits
    .map(kit => ({
      kitId: kit.kitId,
      itemIds: kit.itemIds.filter(id => kept.has(id)),
    }))
    .filter(kit => kit.itemIds.length);
}
