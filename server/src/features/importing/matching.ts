import { type GearLine, groupBy, matchKey } from '@gear-tracker/domain';

import type { Row } from '@server/db';

import type { Library } from './library';

/** Some programs leave the name blank and go by the model. */
export const nameOfNew = ({ name, brand, model }: GearLine): string =>
  name ?? (model ? [brand, model].filter(Boolean).join(' ') : '');

const likeness = (
  name: string,
  serial: string | null | undefined,
  location = '',
): string =>
  [name, serial ?? '', serial ? '' : location].map(matchKey).join('\0');

/**
 * Finds the item that a row is about: by its tag or, for a row without one, by its name with its
 * serial or location. Each item answers to one row, so five equal cables stay five.
 */
export function itemFinder(
  { items, locations }: Library,
  lines: readonly GearLine[],
): (line: GearLine) => Row<'items'> | undefined {
  const byTag = new Map(items.map(item => [item.tagKey, item]));
  const listed = new Set(lines.map(({ assetTag = '' }) => matchKey(assetTag)));
  const unlisted = listed.has('')
    ? items.filter(item => !listed.has(item.tagKey))
    : [];
  const alike = groupBy(
    unlisted.sort((a, b) => (a.tagKey < b.tagKey ? 1 : -1)),
    item => likeness(item.name, item.serial, locations.nameOf(item.locationId)),
  );
  return line =>
    line.assetTag
      ? byTag.get(matchKey(line.assetTag))
      : alike.get(likeness(nameOfNew(line), line.serial, line.location))?.pop();
}
