import type { Grouping, Item, ItemStatus } from '@gear-tracker/domain';

import type { PickerOption } from '@app/components';
import { sortedBy } from '@app/store';

export const statusLabels: Record<ItemStatus, string> = {
  available: 'Available',
  checked_out: 'Out',
  in_repair: 'In repair',
  retired: 'Retired',
};

export const ownershipLabels: Record<Item['ownership'], string> = {
  owned: 'Owned',
  rented_in: 'Rented in',
  borrowed: 'Borrowed',
};

export const labelOptions = (labels: Record<string, string>): PickerOption[] =>
  Object.entries(labels).map(([id, title]) => ({ id, title }));

/** Locations, categories or kits by name. Items refer to a category by its name. */
export const groupingOptions = (
  groupings: ReadonlyMap<string, Grouping>,
  key: 'id' | 'name' = 'id',
): PickerOption[] =>
  sortedBy(groupings.values(), ({ name }) => name).map(grouping => ({
    id: grouping[key],
    title: grouping.name,
  }));
