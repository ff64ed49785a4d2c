import type { Control, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import {
  amountSchema,
  type Item,
  newItemSchema,
  readTypedAmount,
  vendorDateMissing,
} from '@gear-tracker/domain';

/** The server's rules, with the value read as people type it. */
export const itemFormSchema = newItemSchema
  .extend({
    value: z
      .string()
      .transform(
        (typed): string | number | null =>
          readTypedAmount(typed).trim() || null,
      )
      .pipe(amountSchema.nullable()),
  })
  .refine(
    ({ ownership, rentalReturnDate }) =>
      ownership !== 'rented_in' || !!rentalReturnDate,
    { path: ['rentalReturnDate'], error: vendorDateMissing },
  );

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormControl = Control<
  ItemFormValues,
  unknown,
  z.output<typeof itemFormSchema>
>;

export type ItemForm = UseFormReturn<
  ItemFormValues,
  unknown,
  z.output<typeof itemFormSchema>
>;

export const itemFormValues = (item: Partial<Item>): ItemFormValues => ({
  name: item.name ?? '',
  assetTag: item.assetTag ?? '',
  serial: item.serial ?? '',
  brand: item.brand ?? '',
  model: item.model ?? '',
  category: item.category ?? null,
  condition: item.condition ?? 'good',
  value: item.value ?? '',
  currency: item.currency,
  locationId: item.locationId ?? null,
  ownership:
    item.ownership === 'borrowed' ? undefined : (item.ownership ?? 'owned'),
  rentalReturnDate: item.rentalReturnDate ?? null,
  photoKeys: item.photoKeys ?? [],
  catalogRef: item.catalogRef ?? null,
});
