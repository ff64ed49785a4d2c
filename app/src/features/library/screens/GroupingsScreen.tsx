import { type ReactElement, useMemo } from 'react';

import { countOf, groupBy, type Grouping } from '@gear-tracker/domain';

import { EmptyState, IconBadge, ListPage, Row } from '@app/components';
import { CategoryPicture } from '@app/features/common/CategoryPicture';
import { capitalized } from '@app/features/common/time';
import { selectItems, sortedBy, useCan, useSelect } from '@app/store';

import {
  type GroupingKind,
  groupingNouns,
  useGroupingEdits,
} from '../useGroupingEdits';

const purposes = {
  categories:
    'A category says what kind of gear it is, such as Lenses or Sound.',
  locations:
    'A location is where gear lives when it is in, such as a cage or a truck.',
};

function GroupingsPage({ kind }: { kind: GroupingKind }): ReactElement {
  const mayEdit = useCan('gear.edit');
  const edits = useGroupingEdits(kind);
  const groupings = useSelect(state => state.records[kind]);
  const items = useSelect(selectItems);
  const byName = kind === 'categories';
  const filed = useMemo(
    () =>
      groupBy([...items.values()], item =>
        byName ? item.category : item.locationId,
      ),
    [items, byName],
  );
  const noun = groupingNouns[kind];

  function renderRow(grouping: Grouping): ReactElement {
    const { id, name } = grouping;
    const count = filed.get(byName ? name : id)?.length ?? 0;
    return (
      <Row
        leading={
          byName ? (
            <CategoryPicture category={name} />
          ) : (
            <IconBadge name="map-marker" hue="green" />
          )
        }
        title={name}
        subtitle={countOf(count, 'item')}
        actions={
          mayEdit
            ? [
                {
                  label: `Rename ${name}`,
                  icon: 'pencil',
                  onPress: () => edits.rename(grouping),
                },
                {
                  label: `Delete ${name}`,
                  icon: 'delete',
                  onPress: () => edits.remove(grouping, count),
                },
              ]
            : []
        }
      />
    );
  }

  return (
    <ListPage
      title={capitalized(kind)}
      actions={[
        mayEdit && { label: `Add ${noun}`, icon: 'plus', onPress: edits.add },
      ]}
      data={sortedBy(groupings.values(), ({ name }) => name)}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon={byName ? 'shape' : 'map-marker'}
          title={`No ${kind} yet`}
          message={purposes[kind]}
          actions={
            mayEdit
              ? [{ label: `Add your first ${noun}`, onPress: edits.add }]
              : []
          }
        />
      }
    />
  );
}

export const CategoriesScreen = (): ReactElement => (
  <GroupingsPage kind="categories" />
);
export const LocationsScreen = (): ReactElement => (
  <GroupingsPage kind="locations" />
);
