import * as z from 'zod';

/** What a column can hold, in the order of an export. */
export const importFieldLabels = {
  name: 'Name',
  assetTag: 'Asset tag',
  serial: 'Serial',
  brand: 'Brand',
  model: 'Model',
  category: 'Category',
  location: 'Location',
  kit: 'Kit',
  condition: 'Condition',
  value: 'Value',
  currency: 'Currency',
  ownership: 'Ownership',
  rentalReturnDate: 'Vendor return date',
  retired: 'Retired',
} as const;
export type ImportField = keyof typeof importFieldLabels;
export const importFields = Object.keys(importFieldLabels) as ImportField[];

/** A field for each column of the file, or null for one that is left out. */
export type ColumnMapping = (ImportField | null)[];

export const dateOrders = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof dateOrders)[number];

const mappingSchema = z
  .string()
  .max(4000)
  .transform(list => list.split(',').map(name => name || null))
  .pipe(z.array(z.enum(importFields).nullable()))
  .refine(
    fields =>
      fields.every((field, at) => !field || fields.indexOf(field) === at),
    'Give each field to one column only.',
  );

export const importQuerySchema = z.object({
  commit: z
    .stringbool()
    .optional()
    .describe('Without it, nothing is saved and the reply is a preview.'),
  skipRefused: z
    .stringbool()
    .optional()
    .describe('Without it, one refused row stops the whole commit.'),
  columns: mappingSchema
    .optional()
    .describe(
      `A field or nothing for each column, such as name,,assetTag. Fields: ${importFields.join(', ')}.`,
    ),
  dateOrder: z
    .enum(dateOrders)
    .optional()
    .describe('How to read a date such as 03/04/2027.'),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

export const importRowsListed = 100;

const rowNote = z.object({ row: z.number(), message: z.string() });
export type RowNote = z.infer<typeof rowNote>;
const firstRows = z.array(rowNote).describe(`The first ${importRowsListed}.`);

export const importResultSchema = z.object({
  created: z.number(),
  updated: z.number().describe('Rows that match an existing item.'),
  unchanged: z.number().describe('Those of them that change nothing.'),
  refused: z.number(),
  errors: firstRows,
  creations: firstRows,
  changes: firstRows,
  columns: z.array(
    z.object({
      header: z.string(),
      example: z.string(),
      field: z.enum(importFields).nullable(),
    }),
  ),
  needsDateOrder: z.boolean(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
