import { expect, test } from 'vitest';

import {
  amountSchema,
  fromHundredths,
  idSchema,
  matchKey,
  nameSchema,
  newId,
  overlaps,
  readTypedAmount,
  toHundredths,
} from '.';

test('ids are read whatever their case', () => {
  const id = newId();
  expect(idSchema.parse(id.toLowerCase())).toBe(id);
});

test.each([
  ['27,83', '27.83'],
  ['27.83', '27.83'],
  ['1.000,99', '1000.99'],
  ['1,000.99', '1000.99'],
  ['1,000', '1000.00'],
  ['99999999999.99', '99999999999.99'],
])('the amount %s is kept as %s', (typed, kept) => {
  expect(
    fromHundredths(toHundredths(amountSchema.parse(readTypedAmount(typed)))),
  ).toBe(kept);
});

test.each(['-1', '0,125', '1.000.99', '1e3', ''])(
  '"%s" is no amount',
  typed => {
    expect(amountSchema.safeParse(readTypedAmount(typed)).success).toBe(false);
  },
);

test('texts match across case and Unicode form, but not across accents', () => {
  expect(matchKey(' Straße ')).toBe(matchKey('STRASSE'));
  expect(matchKey('\u00c4')).toBe(matchKey('a\u0308'));
  expect(matchKey('Ä')).not.toBe(matchKey('A'));
});

test('a name takes any character that a database can store', () => {
  expect(nameSchema.parse('東京 🎥')).toBe('東京 🎥');
  expect(nameSchema.safeParse('a\0').success).toBe(false);
});

test('back-to-back spans do not overlap', () => {
  expect(overlaps({ start: 10, end: 12 }, { start: 12, end: 13 })).toBe(false);
  expect(overlaps({ start: 10, end: 12 }, { start: 11, end: 13 })).toBe(true);
});
