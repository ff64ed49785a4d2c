import {
  fromHundredths,
  type ImportField,
  importFieldLabels,
  importFields,
  toCsv,
} from '@gear-tracker/domain';

import type { Row } from '@server/db';
import type { ReadContext } from '@server/spine/context';

import { loadLibrary } from './library';

export async function exportGear(context: ReadContext): Promise<string> {
  const { items, locations, kits } = await loadLibrary(context);

  function cellsOf(item: Row<'items'>): string[] {
    const cells: Record<ImportField, string | null> = {
      ...item,
      location: locations.nameOf(item.locationId),
      kit: kits.nameOf(item.kitId),
      value: item.value === null ? null : fromHundredths(item.value),
      ownership: item.ownership.replace('_', ' '),
      retired: item.retired ? 'yes' : 'no',
    };
    return importFields.map(field => cells[field] ?? '');
  }

  items.sort((a, b) => (a.tagKey < b.tagKey ? -1 : 1));
  return toCsv([Object.values(importFieldLabels), ...items.map(cellsOf)]);
}
