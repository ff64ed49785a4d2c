import fc from 'fast-check';
import { expect, test } from 'vitest';

import { totalsOf } from './pricing';

const decimal = (units, places) =>
  String(units)
    .padStart(places + 1, '0')
    .replace(new RegExp(`\\d{${places}}$`), '.$&');

test('totals agree to the cent with whole-number arithmetic', () => {
  const line = fc.record({
    cents: fc.nat(99_999_999),
    days: fc.integer({ min: 1, max: 365 }),
  });
  fc.assert(
    fc.property(
      fc.array(line, { minLength: 1 }),
      fc.nat(1_000_000),
      (lines, millionths) => {
        const subtotal = lines.reduce(
          (sum, { cents, days }) => sum + BigInt(cents * days),
          0n,
        );
        const tax = (subtotal * BigInt(millionths) + 500_000n) / 1_000_000n;
        const charges = lines.map(({ cents, days }) => ({
          dayRate: decimal(cents, 2),
          days,
        }));
        expect(totalsOf(charges, decimal(millionths, 6))).toEqual({
          subtotal: decimal(subtotal, 2),
          tax: decimal(tax, 2),
          total: decimal(subtotal + tax, 2),
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
