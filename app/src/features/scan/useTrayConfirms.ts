import {
  countOf,
  mayHandOver,
  movingItemIds,
  type TrayLine,
} from '@gear-tracker/domain';

import { formatTime } from '@app/features/common/time';
import { useConfirm } from '@app/features/custody/useConfirm';
import { useOverride } from '@app/features/custody/useOverride';
import {
  selectActor,
  selectCrew,
  selectCustody,
  useCan,
  useReplica,
  useSelect,
} from '@app/store';

import { recentHolders, withRecentHolder } from './recentHolders';
import { dueTimeOf, loanTermsOf, selectTray } from './trayState';
import { useTray } from './useTray';

export interface TrayConfirm {
  label: string;
  run(): Promise<void>;
}

export type TrayConfirms = Partial<
  Record<'out' | 'in' | 'takeOver' | 'handOver', TrayConfirm>
>;

/** The buttons that the tray's contents call for. Each makes one write. */
export function useTrayConfirms(lines: readonly TrayLine[]): TrayConfirms {
  const { custody, memory, memberId, now, store } = useReplica();
  const { remove } = useTray();
  const confirm = useConfirm();
  const askOverride = useOverride();
  const tray = useSelect(selectTray);
  const actor = useSelect(selectActor);
  const view = useSelect(selectCustody);
  const forOthers = useCan('checkout.any');
  const colleague = useSelect(state =>
    forOthers
      ? selectCrew(state).find(({ id }) => id === tray.holderId)
      : undefined,
  );
  const holderMemberId = colleague?.id ?? memberId;
  const going = (direction: TrayLine['direction']): TrayLine[] =>
    lines.filter(line => line.direction === direction);
  const settle = (
    done: TrayLine[],
  ): { picks: TrayLine['pick'][]; onQueued(): void } => ({
    picks: done.map(({ pick }) => pick),
    onQueued: () => remove(done),
  });

  function checkOut(out: TrayLine[]): TrayConfirm | undefined {
    const itemIds = movingItemIds(out, tray);
    if (!itemIds.length) return undefined;
    const kits = out.flatMap(({ pick, items }) =>
      pick.kind === 'kit'
        ? { kitId: pick.id, itemIds: items.map(({ id }) => id) }
        : [],
    );
    async function run(): Promise<void> {
      const terms = loanTermsOf(store.getState(), now());
      const dueAt = dueTimeOf(terms, now());
      const answer = await askOverride(
        out.flatMap(line => line.blockers),
        'Check out anyway',
      );
      if (!answer) return;
      if (colleague)
        memory.set(
          recentHolders,
          withRecentHolder(memory.get(recentHolders), colleague.id),
        );
      await confirm(
        () =>
          custody.checkOut({
            itemIds,
            kits,
            holderMemberId,
            dueAt,
            eventId: terms.eventId,
            ...answer,
          }),
        {
          summary: `${countOf(itemIds.length, 'item')} checked out to ${colleague?.displayName ?? 'you'}`,
          detail: `Due ${formatTime(dueAt, now())}`,
          ...settle(out),
        },
      );
    }
    return { label: `Check out ${itemIds.length}`, run };
  }

  function checkIn(back: TrayLine[]): TrayConfirm | undefined {
    const items = movingItemIds(back, tray).map(itemId => ({
      itemId,
      ...tray.findings[itemId],
    }));
    if (!items.length) return undefined;
    const outcome = {
      summary: `${countOf(items.length, 'item')} checked in`,
      ...settle(back),
    };
    return {
      label: `Check in ${items.length}`,
      run: () => confirm(() => custody.checkIn(items), outcome),
    };
  }

  function handOver(candidates: TrayLine[]): TrayConfirm | undefined {
    const changesHands = (itemId: string): boolean => {
      const from = view.checkoutOf(itemId)?.holderMemberId ?? null;
      return (
        from !== holderMemberId && mayHandOver(actor, from, holderMemberId)
      );
    };
    const moved = candidates.filter(line =>
      line.items.some(({ id }) => changesHands(id)),
    );
    const itemIds = movingItemIds(moved, tray).filter(changesHands);
    if (!itemIds.length) return undefined;
    const outcome = {
      summary: `${countOf(itemIds.length, 'item')} now with ${colleague?.displayName ?? 'you'}`,
      ...settle(moved),
    };
    const findings = movingItemIds(moved, tray).flatMap(itemId =>
      tray.findings[itemId] ? { itemId, ...tray.findings[itemId] } : [],
    );
    return {
      label: colleague
        ? `Hand over ${itemIds.length} to ${colleague.displayName}`
        : `Take over ${itemIds.length}`,
      run: () =>
        confirm(
          async () => [
            ...(await custody.report(findings)),
            ...(await custody.handOver(itemIds, { holderMemberId })),
          ],
          outcome,
        ),
    };
  }

  return {
    out: checkOut(going('out')),
    in: checkIn(going('in')),
    takeOver: handOver(going('takeOver')),
    handOver: handOver(going('in')),
  };
}
