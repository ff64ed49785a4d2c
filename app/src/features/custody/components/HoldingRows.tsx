import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf, isOverdue, type Item, itemTitle } from '@gear-tracker/domain';

import {
  type Action,
  Avatar,
  Button,
  Icon,
  Row,
  Stack,
  SwipeRow,
  Text,
  useTheme,
} from '@app/components';
import { UnsyncedBadge } from '@app/features/common/badges';
import { describeDue } from '@app/features/common/time';
import type { Navigation } from '@app/navigation/routes';
import { sizes, space } from '@app/theme';

import { type Batch, type Holder, itemIdsWith } from '../holdings';
import type { LoanActions } from '../useLoanActions';
import type { Selection } from '../useSelection';

/** What every row needs. Passed down once, because hooks in each row would slow the scrolling. */
export interface ListTools {
  now: number;
  go: Navigation;
  actions: LoanActions;
  selection: Selection;
  mayActFor(holder: Holder): boolean;
}

export const HolderRow = memo(function HolderRow({
  holder,
  tools,
}: {
  holder: Holder;
  tools: ListTools;
}): ReactElement {
  const { now, go, actions, selection } = tools;
  const { memberId } = holder;
  const itemIds = itemIdsWith(holder);
  const overdue = holder.batches.reduce(
    (sum, { checkouts, items }) =>
      sum + (isOverdue(checkouts[0], now) ? items.length : 0),
    0,
  );
  const action: Action = selection.ids
    ? { label: 'Select all', onPress: () => selection.toggle(itemIds) }
    : {
        label: 'Check in all',
        onPress: () => actions.checkIn(itemIds.map(itemId => ({ itemId }))),
      };
  return (
    <Row
      leading={<Avatar name={holder.name} />}
      title={holder.name}
      titleVariant="headline"
      subtitle={
        countOf(itemIds.length, 'item') +
        (overdue ? ` · ${overdue} overdue` : '')
      }
      subtitleTone={overdue ? 'danger' : 'secondary'}
      chevron={false}
      onPress={
        memberId
          ? () => go.navigate('MemberHistory', { id: memberId })
          : undefined
      }
      actions={
        tools.mayActFor(holder)
          ? [{ ...action, 'aria-label': `${action.label} from ${holder.name}` }]
          : undefined
      }
    />
  );
});

interface DueRowProps {
  holder: Holder;
  batch: Batch;
  eventName?: string;
  tools: ListTools;
}

export const DueRow = memo(function DueRow({
  holder,
  batch: { checkouts },
  eventName,
  tools,
}: DueRowProps): ReactElement {
  const { tones } = useTheme();
  const isLate = isOverdue(checkouts[0], tools.now);
  const tone = isLate ? 'danger' : 'secondary';
  return (
    <View
      style={[styles.due, isLate && { backgroundColor: tones.danger.soft }]}
    >
      <Icon
        name={isLate ? 'clock-alert' : 'clock-outline'}
        size={18}
        tone={tone}
      />
      <Stack grow>
        <Text variant="label" tone={tone} style={styles.dueText}>
          {describeDue(checkouts[0], tools.now) +
            (eventName ? ` · ${eventName}` : '')}
        </Text>
      </Stack>
      {tools.mayActFor(holder) && !tools.selection.ids && (
        <Button
          variant="plain"
          tone={isLate ? 'danger' : 'info'}
          label="Extend"
          onPress={() => tools.actions.offerExtension(checkouts)}
        />
      )}
    </View>
  );
});

interface HeldItemProps {
  holder: Holder;
  item: Item;
  isLate: boolean;
  unsynced: boolean;
  tools: ListTools;
}

export const HeldItemRow = memo(function HeldItemRow({
  holder,
  item,
  isLate,
  unsynced,
  tools,
}: HeldItemProps): ReactElement {
  const { go, actions, selection } = tools;
  const shown = {
    title: item.name,
    subtitle: isLate ? `${item.assetTag} · Overdue` : item.assetTag,
    subtitleTone: isLate ? ('danger' as const) : undefined,
    badges: unsynced && <UnsyncedBadge />,
  };
  const open = (): void => go.navigate('Item', { id: item.id });
  const select = (): void => selection.toggle([item.id]);
  if (!tools.mayActFor(holder)) return <Row {...shown} onPress={open} />;
  if (selection.ids)
    return (
      <Row
        {...shown}
        selection="checkbox"
        selected={selection.ids.has(item.id)}
        onPress={select}
      />
    );

  const checkIn = {
    icon: 'tray-arrow-down' as const,
    onPress: () => actions.checkIn([{ itemId: item.id }]),
  };
  return (
    <SwipeRow action={{ ...checkIn, label: 'Check in', tone: 'success' }}>
      <Row
        {...shown}
        onPress={open}
        onLongPress={select}
        actions={[
          {
            ...checkIn,
            label: `Check in ${itemTitle(item)} from ${holder.name}`,
          },
        ]}
      />
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  due: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    minHeight: sizes.target,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  dueText: { paddingVertical: space.xs },
});
