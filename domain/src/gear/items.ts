import * as z from 'zod';

import {
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalLineSchema,
  photoKeysSchema,
  refuse,
  searchKey,
} from '../basics';

export const conditions = ['new', 'good', 'fair', 'poor'] as const;
export const conditionSchema = z.enum(conditions);
export type Condition = z.infer<typeof conditionSchema>;

export const itemStatuses = [
  'available',
  'checked_out',
  'in_repair',
  'retired',
] as const;
export type ItemStatus = (typeof itemStatuses)[number];

/** An item as devices keep it. Who has it is in the open checkouts, so a scan never rewrites it. */
export const itemSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  category: z.string().nullable(),
  locationId: idSchema.nullable(),
  serial: z.string().nullable(),
  assetTag: z.string(),
  condition: conditionSchema,
  value: z.string().nullable(),
  currency: z.string(),
  photoKeys: z.array(z.string()),
  ownership: z.enum(['owned', 'rented_in', 'borrowed']),
  rentalReturnDate: dateSchema.nullable(),
  sourceWorkspaceId: idSchema.nullable(),
  kitId: idSchema.nullable(),
  qrPayload: z.string(),
  catalogRef: z.string().nullable(),
  needsRepair: z.boolean(),
  retired: z.boolean(),
  createdAt: instantSchema,
});
export type Item = z.infer<typeof itemSchema>;

export const itemWithStatusSchema = itemSchema.extend({
  status: z.enum(itemStatuses),
  checkoutId: idSchema.nullable().describe('The checkout that it is out on.'),
});
export type ItemWithStatus = z.infer<typeof itemWithStatusSchema>;

export const newItemSchema = z.object({
  name: nameSchema,
  assetTag: optionalLineSchema.describe('Generated when missing.'),
  serial: optionalLineSchema,
  brand: optionalLineSchema,
  model: optionalLineSchema,
  category: optionalLineSchema.describe(
    "A category's name or id. A new name makes a category.",
  ),
  locationId: idSchema.nullish(),
  condition: conditionSchema.optional(),
  value: amountSchema.nullish(),
  currency: currencySchema.optional(),
  photoKeys: photoKeysSchema.optional(),
  ownership: z.enum(['owned', 'rented_in']).optional(),
  rentalReturnDate: dateSchema
    .nullish()
    .describe('Required for rented-in gear.'),
  catalogRef: optionalLineSchema,
});
export type NewItem = z.output<typeof newItemSchema>;

export const itemChangeSchema = newItemSchema.partial();
export type ItemChange = z.output<typeof itemChangeSchema>;

export const vendorDateMissing = 'Rented-in gear needs its return date.';

/** The vendor's date, which rented-in gear must have and owned gear does not keep. */
export function vendorReturnDate(
  ownership: Item['ownership'],
  date: string | null | undefined,
): string | null {
  if (ownership === 'rented_in' && !date) {
    throw refuse.invalid('rentalReturnDate', vendorDateMissing);
  }
  return ownership === 'owned' ? null : (date ?? null);
}

/** Gear flagged while it is out keeps its holder, and goes to repair when it is back. */
export function itemStatus(
  item: Pick<Item, 'retired' | 'needsRepair'>,
  isOut: boolean,
): ItemStatus {
  if (isOut) return 'checked_out';
  if (item.retired) return 'retired';
  return item.needsRepair ? 'in_repair' : 'available';
}

/** No hyphen, because scanners that type get it wrong on many keyboard layouts. */
export const generatedTag = (number: number): string =>
  `G${String(number).padStart(4, '0')}`;

type Searchable = Pick<
  Item,
  'name' | 'assetTag' | 'serial' | 'brand' | 'model'
>;

export const itemSearchKey = (item: Searchable): string =>
  searchKey(
    [item.name, item.assetTag, item.serial, item.brand, item.model].join(' '),
  );

export const itemTitle = (item: Pick<Item, 'name' | 'assetTag'>): string =>
  `${item.name} (${item.assetTag})`;
