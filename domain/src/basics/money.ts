import Big from 'big.js';
import * as z from 'zod';

const amountMessage =
  'Enter an amount of 0 or more, with at most two decimals.';
const amountPattern = /^\d{1,11}(\.\d{1,2})?$/;

export const amountSchema = z
  .union([z.string().trim(), z.number()], amountMessage)
  .transform(String)
  .refine(amount => amountPattern.test(amount), amountMessage);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as EUR.');

export const toHundredths = (amount: string): number =>
  Big(amount).times(100).toNumber();
export const fromHundredths = (hundredths: number): string =>
  Big(hundredths).div(100).toFixed(2);

const typedAmount =
  /^(\d+|[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;

/**
 * Reads `27,83`, `1.000,99` or `1,000.99` as a plain decimal. Amounts have at most two
 * decimals, so three digits after a mark are thousands. Other text comes back as it is.
 */
export function readTypedAmount(typed: string): string {
  const [, whole, groupMark, decimalMark, decimals] =
    typedAmount.exec(typed.trim()) ?? [];
  if (whole === undefined || (groupMark && groupMark === decimalMark))
    return typed;
  return whole.replace(/\D/g, '') + (decimals ? `.${decimals}` : '');
}

export const formatMoney = (
  amount: string,
  currency: string,
  locale?: string,
): string =>
  new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    // Amounts are kept in hundredths, also in currencies that usually show none.
    ...(Number.isInteger(Number(amount)) ? {} : { minimumFractionDigits: 2 }),
  }).format(Number(amount));
