import { useMemo } from 'react';

import {
  type Checkout,
  countOf,
  duePresetLabels,
  duePresets,
  dueTimeFor,
  type Findings,
  type Member,
  reservationBlocker,
} from '@gear-tracker/domain';

import { useDialogs } from '@app/components';
import { capitalized, formatTime } from '@app/features/common/time';
import { useGo } from '@app/navigation/routes';
import { selectHolds, useReplica } from '@app/store';

import { useConfirm } from './useConfirm';
import { useOverride } from './useOverride';

/** `onQueued` runs once the action is recorded. */
export interface LoanActions {
  checkIn(
    items: readonly ({ itemId: string } & Findings)[],
    onQueued?: () => void,
  ): Promise<void>;
  handOver(
    itemIds: readonly string[],
    to: Pick<Member, 'id' | 'displayName'>,
    onQueued?: () => void,
  ): Promise<void>;
  extendTo(
    checkouts: readonly Checkout[],
    dueAt: number,
    onQueued?: () => void,
  ): Promise<void>;
  /** Offers the usual due times, and a way to pick another. */
  offerExtension(checkouts: readonly Checkout[]): Promise<void>;
}

/** What can be done to gear that is out, from a list or an item's page. */
export function useLoanActions(): LoanActions {
  const { custody, store, now, memberId } = useReplica();
  const confirm = useConfirm();
  const askOverride = useOverride();
  const { choose } = useDialogs();
  const go = useGo();

  return useMemo(() => {
    const named = (itemIds: readonly string[]): string =>
      (itemIds.length === 1 &&
        store.getState().records.items.get(itemIds[0] ?? '')?.name) ||
      countOf(itemIds.length, 'item');

    const extendTo: LoanActions['extendTo'] = async (
      checkouts,
      dueAt,
      onQueued,
    ) => {
      const state = store.getState();
      const reserved = checkouts
        .filter(checkout => dueAt > Date.parse(checkout.dueAt))
        .flatMap(({ openItemIds, eventId }) =>
          openItemIds.flatMap(id => {
            const item = state.records.items.get(id);
            return (
              (item &&
                reservationBlocker(
                  item,
                  selectHolds(state).get(id) ?? [],
                  { start: now(), end: dueAt },
                  eventId,
                )) ??
              []
            );
          }),
        );
      const answer = await askOverride(reserved, 'Extend anyway');
      const summary = `${named(checkouts.flatMap(({ openItemIds }) => openItemIds))} now due ${formatTime(dueAt, now())}`;
      if (answer)
        await confirm(() => custody.extend(checkouts, dueAt, answer.override), {
          summary,
          onQueued,
        });
    };

    return {
      extendTo,
      checkIn: (items, onQueued) =>
        confirm(() => custody.checkIn(items), {
          summary: `${named(items.map(({ itemId }) => itemId))} checked in`,
          onQueued,
        }),
      handOver: (itemIds, { id, displayName }, onQueued) =>
        confirm(() => custody.handOver(itemIds, { holderMemberId: id }), {
          summary: `${named(itemIds)} now with ${id === memberId ? 'you' : displayName}`,
          onQueued,
        }),
      async offerExtension(checkouts) {
        const presentDue = Math.max(
          ...checkouts.map(({ dueAt }) => Date.parse(dueAt)),
        );
        const later = duePresets.filter(
          preset => dueTimeFor(preset, now()) > presentDue,
        );
        const choice = await choose({
          title: `Extend ${named(checkouts.flatMap(({ openItemIds }) => openItemIds))}`,
          options: [
            ...later.map(id => ({
              id,
              title: duePresetLabels[id],
              subtitle: capitalized(formatTime(dueTimeFor(id, now()), now())),
            })),
            { id: 'other' as const, title: 'Another time…' },
          ],
        });
        if (choice === 'other')
          go.navigate('Extend', { checkoutIds: checkouts.map(({ id }) => id) });
        else if (choice) await extendTo(checkouts, dueTimeFor(choice, now()));
      },
    };
  }, [custody, store, now, memberId, confirm, askOverride, choose, go]);
}
