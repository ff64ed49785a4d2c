import { memo, type ReactElement, useCallback, useState } from 'react';

import { countOf, type Item, type ItemStatus } from '@gear-tracker/domain';

import { ListPage } from '@app/components';
import { GearRow } from '@app/features/common/GearRow';
import { restingWhenHidden } from '@app/features/common/restingWhenHidden';
import { useItemSearch } from '@app/features/common/useItemSearch';
import { type TabProps, useGo } from '@app/navigation/routes';
import {
  gearOf,
  selectCustody,
  selectItems,
  useCan,
  useSelect,
} from '@app/store';

import { NoGearFound, NoGearYet } from '../components/NoGear';
import { StatusChips } from '../components/StatusChips';

/** With no status chosen, everything but retired gear. */
function useStatusFilter(
  wanted: ItemStatus | undefined,
): (item: Item) => boolean {
  const custody = useSelect(selectCustody);
  return useCallback(
    item => {
      const { status } = gearOf(item, custody);
      return wanted ? status === wanted : status !== 'retired';
    },
    [custody, wanted],
  );
}

// Memoized, so that a keystroke in the search field redraws no row that stays.
const ListedItem = memo(function ListedItem({
  id,
}: {
  id: string;
}): ReactElement {
  const go = useGo();
  return <GearRow itemId={id} onPress={() => go.navigate('Item', { id })} />;
});

function GearTab({ route, navigation }: TabProps<'Gear'>): ReactElement {
  const go = useGo();
  const mayEdit = useCan('gear.edit');
  const hasGear = useSelect(state => selectItems(state).size > 0);
  const [query, setQuery] = useState('');
  const status = route.params?.status;
  const items = useItemSearch(query, useStatusFilter(status));

  const add = (): void => go.navigate('ItemForm');
  const showStatus = (next?: ItemStatus): void =>
    navigation.setParams({ status: next });
  function showAll(): void {
    setQuery('');
    showStatus();
  }

  return (
    <ListPage
      root
      title="Gear"
      subtitle={hasGear ? countOf(items.length, 'item') : undefined}
      actions={[mayEdit && { label: 'Add item', icon: 'plus', onPress: add }]}
      search={
        hasGear
          ? {
              label: 'Search gear',
              placeholder: 'Name, tag or serial',
              value: query,
              onChangeText: setQuery,
            }
          : undefined
      }
      accessory={
        hasGear && <StatusChips value={status} onChange={showStatus} />
      }
      data={items}
      keyOf={item => item.id}
      renderRow={item => <ListedItem id={item.id} />}
      empty={
        hasGear ? (
          <NoGearFound onShowAll={showAll} />
        ) : (
          <NoGearYet onAdd={mayEdit ? add : undefined} />
        )
      }
    />
  );
}

export const GearScreen = restingWhenHidden<'Gear'>(GearTab);
