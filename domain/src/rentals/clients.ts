import * as z from 'zod';

import {
  emailSchema,
  idSchema,
  lineSchema,
  nameSchema,
  noteSchema,
  optionalLineSchema,
} from '../basics';

const emailOrBlankSchema = z
  .string()
  .trim()
  .refine(
    text => !text || emailSchema.safeParse(text).success,
    'Enter an email address, such as sam@example.com.',
  )
  .toLowerCase();

export const clientSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  contactEmail: z.string(),
  phone: z.string().nullable(),
  billingAddress: z.string().nullable(),
  taxNumber: z.string().nullable(),
  notes: z.string(),
});
export type Client = z.infer<typeof clientSchema>;

export const newClientSchema = z.object({
  name: nameSchema,
  contactEmail: emailOrBlankSchema.optional(),
  phone: optionalLineSchema,
  billingAddress: noteSchema
    .nullable()
    .transform(text => text || null)
    .optional(),
  taxNumber: optionalLineSchema,
  notes: noteSchema.optional(),
});
export type NewClient = z.output<typeof newClientSchema>;

export const clientChangeSchema = newClientSchema.partial();
export type ClientChange = z.output<typeof clientChangeSchema>;

export const balanceSchema = z.object({
  owed: z
    .array(z.object({ currency: z.string(), amount: z.string() }))
    .describe('Invoices that are neither paid nor void, summed by currency.'),
});
export type Balance = z.infer<typeof balanceSchema>;

/** What the workspace says of itself on an invoice. */
export const billingSchema = z.object({
  legalName: lineSchema.describe("Blank means the workspace's name."),
  address: noteSchema,
  email: emailOrBlankSchema,
  taxNumber: lineSchema,
  paymentTerms: noteSchema,
});
export type Billing = z.infer<typeof billingSchema>;

export const blankBilling: Billing = {
  legalName: '',
  address: '',
  email: '',
  taxNumber: '',
  paymentTerms: '',
};
