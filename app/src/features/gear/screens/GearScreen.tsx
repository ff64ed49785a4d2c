import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';

import {
  countOf,
  type GearFilter,
  type Item,
  passesFilter,
} from '@gear-tracker/domain';

import { ListPage } from '@app/components';
import { AdCard } from '@app/features/ads/AdCard';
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

import { FilterChips } from '../components/FilterChips';
import { FilterSheet } from '../components/FilterSheet';
import { NoGearFound, NoGearYet } from '../components/NoGear';

function useFilterTest(filter: GearFilter): (item: Item) => boolean {
  const custody = useSelect(selectCustody);
  return useCallback(
    item => passesFilter(item, gearOf(item, custody).status, filter),
    [custody, filter],
  );
}

/** The status is kept in the route, so that Home's tiles and links can set it. */
function useGearFilter({
  route,
  navigation,
}: TabProps<'Gear'>): [GearFilter, (filter: GearFilter) => void] {
  const [rest, setRest] = useState<GearFilter>({});
  const status = route.params?.status;
  return [
    useMemo(() => ({ ...rest, status }), [rest, status]),
    next => {
      setRest(next);
      navigation.setParams({ status: next.status });
    },
  ];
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

function GearTab(props: TabProps<'Gear'>): ReactElement {
  const go = useGo();
  const mayEdit = useCan('gear.edit');
  const hasGear = useSelect(state => selectItems(state).size > 0);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useGearFilter(props);
  const [filtering, setFiltering] = useState(false);
  const items = useItemSearch(query, useFilterTest(filter));
  const count = countOf(items.length, 'item');

  const add = (): void => go.navigate('ItemForm');
  function showAll(): void {
    setQuery('');
    setFilter({});
  }

  return (
    <>
      <ListPage
        root
        title="Gear"
        subtitle={hasGear ? count : undefined}
        actions={[
          hasGear && {
            label: 'Filters',
            icon: 'filter-variant',
            onPress: () => setFiltering(true),
          },
          mayEdit && { label: 'Add item', icon: 'plus', onPress: add },
        ]}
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
          hasGear && <FilterChips filter={filter} onChange={setFilter} />
        }
        data={items}
        keyOf={item => item.id}
        renderRow={item => <ListedItem id={item.id} />}
        listFooter={items.length > 0 && <AdCard />}
        empty={
          hasGear ? (
            <NoGearFound onShowAll={showAll} />
          ) : (
            <NoGearYet onAdd={mayEdit ? add : undefined} />
          )
        }
      />
      {filtering && (
        <FilterSheet
          filter={filter}
          summary={count}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}

export const GearScreen = restingWhenHidden<'Gear'>(GearTab);
