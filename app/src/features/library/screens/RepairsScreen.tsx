import { type ReactElement, useCallback } from 'react';

import { type Item, itemTitle } from '@gear-tracker/domain';

import { EmptyState, ListPage, useDialogs } from '@app/components';
import { GearRow } from '@app/features/common/GearRow';
import { useAttempt } from '@app/features/common/useAttempt';
import { useItemSearch } from '@app/features/common/useItemSearch';
import { useSave } from '@app/features/common/useSave';
import type { ScreenProps } from '@app/navigation/routes';
import { gearOf, selectCustody, useCan, useSelect } from '@app/store';

/** Everything that is flagged, including gear that has yet to come back. */
export function RepairsScreen({
  navigation,
}: ScreenProps<'Repairs'>): ReactElement {
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const mayEdit = useCan('gear.edit');
  const custody = useSelect(selectCustody);
  const isFlagged = useCallback(
    (item: Item) => !item.retired && gearOf(item, custody).item.needsRepair,
    [custody],
  );
  const flagged = useItemSearch('', isFlagged);

  async function clear(item: Item): Promise<void> {
    if (
      await confirm({
        title: `Is ${item.name} repaired?`,
        confirmLabel: 'Clear repair',
      })
    )
      await save('DELETE', `/items/${item.id}/repair`);
  }

  return (
    <ListPage
      title="Repairs"
      data={flagged}
      keyOf={item => item.id}
      renderRow={item => (
        <GearRow
          itemId={item.id}
          {...(!custody.checkoutOf(item.id) && { trailing: null })}
          onPress={() => navigation.navigate('Item', { id: item.id })}
          actions={
            mayEdit
              ? [
                  {
                    label: 'Clear',
                    'aria-label': `Clear repair of ${itemTitle(item)}`,
                    onPress: () => attempt(() => clear(item)),
                  },
                ]
              : []
          }
        />
      )}
      empty={
        <EmptyState
          icon="wrench"
          title="Nothing needs repair"
          message="Flag gear when you check it in, or from its own page, and it is listed here."
        />
      }
    />
  );
}
