import { expect, test } from 'vitest';

import { builtinRoles, covers, isAdmin, requireRoomOnFreePlan } from '.';

const namesWhere = rule => builtinRoles.filter(rule).map(({ name }) => name);
const role = name => builtinRoles.find(other => other.name === name);

test('an Admin has every permission and no scope', () => {
  expect(namesWhere(isAdmin)).toEqual(['Admin']);
  expect(isAdmin({ ...role('Admin'), limitedToScope: true })).toBe(false);
});

test('nobody grants more than they have', () => {
  expect(namesWhere(other => covers(role('Producer'), other))).toEqual([
    'Producer',
    'Crew',
    'Freelancer',
  ]);
  expect(namesWhere(other => covers(role('Freelancer'), other))).toEqual([
    'Freelancer',
  ]);
});

test.each([
  ['members', 1],
  ['items', 50],
] as const)('the free plan holds %s up to %i', (what, most) => {
  expect(() => requireRoomOnFreePlan(what, most)).not.toThrow();
  expect(() => requireRoomOnFreePlan(what, most + 1)).toThrow(
    expect.objectContaining({ status: 402 }),
  );
});
