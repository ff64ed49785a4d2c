import { type ReactElement, useState } from 'react';

import { EmptyState, ListPage } from '@app/components';
import { AdCard } from '@app/features/ads/AdCard';
import { useKitSearch } from '@app/features/common/useKitSearch';
import type { ScreenProps } from '@app/navigation/routes';
import { useCan, useSelect } from '@app/store';

import { KitRow } from '../components/KitRow';

export function KitsScreen({ navigation }: ScreenProps<'Kits'>): ReactElement {
  const mayEdit = useCan('gear.edit');
  const hasKits = useSelect(state => state.records.kits.size > 0);
  const [query, setQuery] = useState('');
  const kits = useKitSearch(query);
  const add = (): void => navigation.navigate('KitForm');
  return (
    <ListPage
      title="Kits"
      actions={[mayEdit && { label: 'Add kit', icon: 'plus', onPress: add }]}
      search={
        hasKits
          ? { label: 'Search kits', value: query, onChangeText: setQuery }
          : undefined
      }
      data={kits}
      keyOf={kit => kit.id}
      renderRow={kit => <KitRow kit={kit} />}
      listFooter={kits.length > 0 && <AdCard />}
      empty={
        hasKits ? (
          <EmptyState
            icon="magnify"
            title="Nothing matches"
            message="Check the spelling or try fewer words."
          />
        ) : (
          <EmptyState
            icon="briefcase"
            title="No kits yet"
            message="A kit is gear that travels together. One label on the case checks all of it out or in."
            actions={
              mayEdit ? [{ label: 'Make your first kit', onPress: add }] : []
            }
          />
        )
      }
    />
  );
}
