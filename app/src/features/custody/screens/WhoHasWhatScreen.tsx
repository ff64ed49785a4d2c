import { type ReactElement, useMemo, useState } from 'react';

import { isOverdue, mayActFor } from '@gear-tracker/domain';

import {
  Button,
  EmptyState,
  Inline,
  ListPage,
  Segmented,
} from '@app/components';
import { restingWhenHidden } from '@app/features/common/restingWhenHidden';
import { Notices } from '@app/features/sync/components/Notices';
import { SyncIndicator } from '@app/features/sync/components/SyncIndicator';
import { openTab, type TabProps, useGo } from '@app/navigation/routes';
import {
  selectActor,
  selectCustody,
  useCan,
  useNow,
  useSelect,
} from '@app/store';

import {
  DueRow,
  HeldItemRow,
  HolderRow,
  type ListTools,
} from '../components/HoldingRows';
import {
  filterHolders,
  type HoldingRow,
  holdingRows,
  selectHolders,
} from '../holdings';
import { useLoanActions } from '../useLoanActions';
import { useSelection } from '../useSelection';

const views = [
  { id: 'all', title: 'Everyone' },
  { id: 'mine', title: 'Mine' },
  { id: 'overdue', title: 'Overdue' },
] as const;

const nothingTo = {
  all: 'Nothing is out',
  mine: 'You have no gear',
  overdue: 'Nothing is overdue',
};

function SelectionActions({
  tools: { selection, actions, go },
}: {
  tools: ListTools;
}): ReactElement {
  const custody = useSelect(selectCustody);
  const itemIds = [...(selection.ids ?? [])].filter(id =>
    custody.checkoutOf(id),
  );
  const disabled = !itemIds.length;
  function handOver(): void {
    selection.end();
    go.navigate('HandOver', { itemIds });
  }
  return (
    <Inline>
      {useCan('checkout.any') && (
        <Button
          large
          grow
          variant="tinted"
          label="Hand over"
          disabled={disabled}
          onPress={handOver}
        />
      )}
      <Button
        large
        grow
        tone="success"
        label={`Check in ${itemIds.length}`}
        disabled={disabled}
        onPress={() =>
          actions.checkIn(
            itemIds.map(itemId => ({ itemId })),
            selection.end,
          )
        }
      />
    </Inline>
  );
}

function WhoHasWhatTab({
  route,
  navigation,
}: TabProps<'WhoHasWhat'>): ReactElement {
  const show = views.find(({ id }) => id === route.params?.show)?.id ?? 'all';
  const [query, setQuery] = useState('');
  const go = useGo();
  const now = useNow();
  const actions = useLoanActions();
  const selection = useSelection();
  const actor = useSelect(selectActor);
  const holders = useSelect(selectHolders);
  const { unsyncedItemIds } = useSelect(selectCustody);
  const events = useSelect(state => state.records.events);

  const rows = useMemo(() => {
    const filter = {
      query,
      onlyMemberId: show === 'mine' ? actor.memberId : undefined,
      overdueAt: show === 'overdue' ? now : undefined,
    };
    return holdingRows(filterHolders(holders, filter));
  }, [holders, query, show, actor, now]);
  const tools = useMemo(
    (): ListTools => ({
      now,
      go,
      actions,
      selection,
      mayActFor: holder => mayActFor(actor, holder.memberId),
    }),
    [now, go, actions, selection, actor],
  );

  function renderRow({ holder, batch, item }: HoldingRow): ReactElement {
    if (!batch) return <HolderRow holder={holder} tools={tools} />;
    const [checkout] = batch.checkouts;
    if (!item)
      return (
        <DueRow
          holder={holder}
          batch={batch}
          eventName={events.get(checkout.eventId ?? '')?.name}
          tools={tools}
        />
      );
    return (
      <HeldItemRow
        holder={holder}
        item={item}
        isLate={isOverdue(checkout, now)}
        unsynced={unsyncedItemIds.has(item.id)}
        tools={tools}
      />
    );
  }

  return (
    <ListPage
      root
      title="Who has what"
      status={<SyncIndicator quiet />}
      actions={[
        selection.ids
          ? { label: 'Done', onPress: selection.end }
          : rows.length > 0 && {
              label: 'Select',
              onPress: () => selection.toggle([]),
            },
      ]}
      search={{
        label: 'Search people or gear',
        value: query,
        onChangeText: setQuery,
      }}
      accessory={
        <Segmented
          label="Show"
          options={views}
          value={show}
          onChange={id => navigation.setParams({ show: id })}
        />
      }
      header={<Notices most={2} />}
      data={rows}
      keyOf={row => row.key}
      typeOf={({ batch, item }) => (item ? 'item' : batch ? 'due' : 'holder')}
      sectionOf={row => row.holder.id}
      sectionTitle={() => ''}
      renderRow={renderRow}
      footer={selection.ids && <SelectionActions tools={tools} />}
      empty={
        query ? (
          <EmptyState
            title="No matches"
            message="Nothing that is out fits this search."
          />
        ) : (
          <EmptyState
            icon="check-circle"
            title={nothingTo[show]}
            message="Gear shows up here as soon as it is scanned out."
            actions={[
              { label: 'Scan gear', onPress: () => openTab(go, 'Scan') },
            ]}
          />
        )
      }
    />
  );
}

export const WhoHasWhatScreen = restingWhenHidden<'WhoHasWhat'>(WhoHasWhatTab);
