import { useMemo } from 'react';

import type { Kit } from '@gear-tracker/domain';

import {
  compareItems,
  type Gear,
  gearOf,
  selectCustody,
  selectItems,
  useSelect,
} from '@app/store';

/** A kit's pieces by name, unsent actions included. */
export function useKitGear({ itemIds }: Kit): Gear[] {
  const items = useSelect(selectItems);
  const custody = useSelect(selectCustody);
  return useMemo(
    () =>
      itemIds
        .flatMap(id => items.get(id) ?? [])
        .sort(compareItems)
        .map(item => gearOf(item, custody)),
    [itemIds, items, custody],
  );
}
