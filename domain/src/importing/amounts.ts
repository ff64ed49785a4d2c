import Big from 'big.js';

import { amountSchema, readTypedAmount } from '../basics';
import { type Cell, CellProblem, cellText, quotedCell } from './cells';

const signedAmount = /^([\p{L}\p{Sc}]{0,4})\s*(.*?)\s*([\p{L}\p{Sc}]{0,4})$/u;

const exponentForm = /^\d(\.\d{1,20})?e[+-]?\d\d?$/i;

const usualCurrencies: Record<string, string> = {
  $: 'USD',
  US$: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
};

const signs = new Map<string, string | undefined>();

function signOf(currency: string): string | undefined {
  if (!signs.has(currency)) {
    const parts = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    }).formatToParts(1);
    signs.set(currency, parts.find(({ type }) => type === 'currency')?.value);
  }
  return signs.get(currency);
}

/** A sign that many currencies share, such as $, means the expected one where it can. */
export function currencyOfSign(
  sign: string,
  expected: string,
): string | undefined {
  if (sign === signOf(expected)) return expected;
  return /^[a-z]{3}$/i.test(sign) ? sign.toUpperCase() : usualCurrencies[sign];
}

/** The marks that these amounts plainly use before their decimals. */
export function decimalMarksIn(cells: readonly Cell[]): Set<string> {
  const marks = new Set<string>();
  for (const cell of cells) {
    const mark =
      typeof cell === 'string' &&
      /\d([.,])\d{1,2}(?![\d.,])/.exec(cell.slice(0, 40))?.[1];
    if (mark) marks.add(mark);
  }
  return marks;
}

export interface Amount {
  value: string;
  /** The currency sign or code beside the figure. */
  sign: string;
}

export function readAmount(
  cell: Cell,
  decimalMarks: ReadonlySet<string>,
): Amount {
  const written = cellText(cell).normalize('NFKC');
  const isComputed = typeof cell === 'number' || exponentForm.test(written);
  const text = isComputed ? Big(written).toFixed(2) : written;
  const [, before = '', figure = '', after = ''] =
    (text.length <= 40 && signedAmount.exec(text)) || [];
  const mark = /^\d+([.,])\d{3}$/.exec(figure)?.[1];
  if (mark && decimalMarks.has(mark)) {
    throw new CellProblem(
      `${quotedCell(text)} could be thousands or decimals, since other rows put decimals after "${mark}". Write it with two decimals.`,
    );
  }
  const { data: value } = amountSchema.safeParse(
    readTypedAmount(
      figure.replace(/[.,]-$/, '').replace(/(?<=[.,]\d\d)0{2,}$/, ''),
    ),
  );
  if (value === undefined || (before && after)) {
    throw new CellProblem(
      `${quotedCell(text)} is not an amount of 0 or more with at most two decimals.`,
    );
  }
  return { value, sign: before || after };
}
