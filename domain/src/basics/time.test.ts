import { expect, test } from 'vitest';

import { dateSchema, instantSchema } from '.';

test.each([
  ['0001', false],
  ['1899', false],
  ['1970', true],
  ['2999', true],
  ['9999', false],
])('the year %s is accepted: %s', (year, accepted) => {
  expect(dateSchema.safeParse(`${year}-12-31`).success).toBe(accepted);
  expect(instantSchema.safeParse(`${year}-12-31T23:00:00-12:00`).success).toBe(
    accepted,
  );
});

test('text that is no date gets one error', () => {
  for (const schema of [dateSchema, instantSchema])
    expect(schema.safeParse('soon').error?.issues).toHaveLength(1);
});
