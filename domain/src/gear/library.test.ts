import { expect, test } from 'vitest';

import { familyOf, fittingCategory } from './families';
import { passesFilter } from './filters';
import { requireRemovable } from './removal';

test.each([
  ['Caméras', 'camera'],
  ['Camera support', 'grip'],
  ['Camera lenses', 'lens'],
  ['AUDIO', 'sound'],
  ['Flight cases', undefined],
])('the category %s holds %s', (category, family) => {
  expect(familyOf(category)).toBe(family);
});

test("the catalog uses a team's own word for a category", () => {
  expect(fittingCategory('Sound', ['Cameras', 'Audio'])).toBe('Audio');
  expect(fittingCategory('Sound', ['Cameras'])).toBe('Sound');
});

test('filters add up, and retired gear must be asked for', () => {
  const item = {
    category: 'Sound',
    locationId: 'CAGE',
    kitId: null,
    ownership: 'owned',
  } as const;
  const inCage = { category: 'Sound', locationId: 'CAGE' };
  expect(passesFilter(item, 'available', inCage)).toBe(true);
  expect(passesFilter(item, 'available', { ...inCage, kitId: 'K' })).toBe(
    false,
  );
  expect(passesFilter(item, 'available', { ownership: 'rented_in' })).toBe(
    false,
  );
  expect(passesFilter(item, 'retired', inCage)).toBe(false);
  expect(passesFilter(item, 'retired', { status: 'retired' })).toBe(true);
});

test('borrowed gear is not ours to remove', () => {
  expect(() =>
    requireRemovable(
      { name: 'FX6', assetTag: 'A1', ownership: 'borrowed' },
      false,
    ),
  ).toThrow('Give it back');
});
