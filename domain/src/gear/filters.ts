import type { Item, ItemStatus } from './items';

/** A field that is left out lets everything pass, except that retired gear must be asked for. */
export interface GearFilter {
  status?: ItemStatus;
  category?: string;
  locationId?: string;
  kitId?: string;
  ownership?: Item['ownership'];
}

export const passesFilter = (
  item: Pick<Item, 'category' | 'locationId' | 'kitId' | 'ownership'>,
  status: ItemStatus,
  filter: GearFilter,
): boolean =>
  (filter.status ? status === filter.status : status !== 'retired') &&
  (!filter.category || item.category === filter.category) &&
  (!filter.locationId || item.locationId === filter.locationId) &&
  (!filter.kitId || item.kitId === filter.kitId) &&
  (!filter.ownership || item.ownership === filter.ownership);
