import { useDeferredValue, useMemo } from 'react';

import type { Item } from '@gear-tracker/domain';

import { searchItems, selectItemIndex, useSelect } from '@app/store';

/**
 * The items that pass the filter and match what was typed. The list follows a moment
 * behind the field, so typing never waits for rows. Keep `filter` stable between renders.
 */
export function useItemSearch(
  query: string,
  filter: (item: Item) => boolean,
): Item[] {
  const index = useSelect(selectItemIndex);
  const typed = useDeferredValue(query);
  const candidates = useMemo(
    () => index.filter(({ item }) => filter(item)),
    [index, filter],
  );
  return useMemo(() => searchItems(candidates, typed), [candidates, typed]);
}
