import { useMemo } from 'react';

import {
  hasAllWords,
  type Kit,
  searchKey,
  searchWords,
} from '@gear-tracker/domain';

import { selectKits, useSelect } from '@app/store';

export function useKitSearch(query: string): Kit[] {
  const kits = useSelect(selectKits);
  return useMemo(() => {
    const words = searchWords(query);
    return kits.filter(kit => hasAllWords(searchKey(kit.name), words));
  }, [kits, query]);
}
