import { expect, test } from 'vitest';

import { builtinRoles } from '../team';
import { dueTimeFor, isOverdue, mayActFor, mayHandOver } from '.';

const actor = name => ({
  ...builtinRoles.find(role => role.name === name),
  memberId: 'me',
});

test('gear due at 11:30 is overdue from 11:30:01, until it is back', () => {
  const checkout = { dueAt: '2027-03-01T11:30:00Z', returnedAt: null };
  const due = Date.parse(checkout.dueAt);
  expect(isOverdue(checkout, due)).toBe(false);
  expect(isOverdue(checkout, due + 1000)).toBe(true);
  expect(
    isOverdue({ ...checkout, returnedAt: '2027-03-01T12:00:00Z' }, due + 1e9),
  ).toBe(false);
});

test('"today" is 18:00, or the end of the day once that is near', () => {
  const at = (...time: number[]) => new Date(2027, 2, 1, ...time).getTime();
  expect(dueTimeFor('today', at(9))).toBe(at(18));
  expect(dueTimeFor('today', at(17, 30))).toBe(at(23, 59, 59, 999));
  expect(dueTimeFor('tomorrow', at(23))).toBe(at(24 + 18));
});

test("crew act for themselves and take a colleague's gear over, but not a client's", () => {
  const crew = actor('Crew');
  expect(['me', 'other', null].map(holder => mayActFor(crew, holder))).toEqual([
    true,
    false,
    false,
  ]);
  expect(mayHandOver(crew, 'other', 'me')).toBe(true);
  expect(mayHandOver(crew, null, 'me')).toBe(false);
  expect(mayHandOver(actor('Gear manager'), null, 'other')).toBe(true);
});
