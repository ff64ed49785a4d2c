import Big from 'big.js';
import * as z from 'zod';

import { DAY, refuse, type Span } from '../basics';

const decimalUpTo = (
  most: number,
  decimals: number,
  message: string,
): z.ZodType<string, string | number> =>
  z
    .union([z.string().trim(), z.number()], message)
    .transform(String)
    .refine(
      text =>
        new RegExp(`^\\d{1,3}(\\.\\d{1,${decimals}})?$`).test(text) &&
        Number(text) <= most,
      message,
    );

export const taxRateSchema = decimalUpTo(
  1,
  6,
  'Give a fraction from 0 to 1, such as 0.19 for 19%.',
);

/** Reads a typed percentage, with a point or a comma, and gives the fraction. Blank means no tax. */
export const taxPercentSchema = z
  .string()
  .transform(
    (typed): string | number =>
      typed.replace(',', '.').replace('%', '').trim() || '0',
  )
  .pipe(decimalUpTo(100, 4, 'Enter a percentage from 0 to 100.'))
  .transform(percent => Big(percent).div(100).toFixed());

export const percentOf = (taxRate: string): string =>
  Big(taxRate).times(100).toFixed();

/** Every started 24 hours count as a day, whatever the clocks do meanwhile. */
export const chargedDays = ({ start, end }: Span): number =>
  Math.max(1, Math.ceil((end - start) / DAY));

export const totalsShape = {
  subtotal: z.string(),
  tax: z.string(),
  total: z.string(),
};
export type Totals = Record<keyof typeof totalsShape, string>;

interface Charge {
  dayRate: string;
  days: number;
}

export const lineAmount = ({ dayRate, days }: Charge): string =>
  Big(dayRate).times(days).toFixed(2);

/** Tax is rounded once, on the subtotal. */
export function totalsOf(lines: readonly Charge[], taxRate: string): Totals {
  const subtotal = lines.reduce(
    (sum, line) => sum.plus(lineAmount(line)),
    Big(0),
  );
  const tax = subtotal.times(taxRate).round(2, Big.roundHalfUp);
  return {
    subtotal: subtotal.toFixed(2),
    tax: tax.toFixed(2),
    total: subtotal.plus(tax).toFixed(2),
  };
}

/** Larger totals would not stay exact as hundredths once they are summed. */
export function requireBillable({ total }: Totals): void {
  if (Big(total).gte(1e11))
    throw refuse.invalid(
      'lines',
      'An order must come to less than 100,000,000,000.',
    );
}
