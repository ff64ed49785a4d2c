import {
  type Checkout,
  chunk,
  type Findings,
  groupBy,
  limits,
  newId,
  refuse,
  requireDueAfter,
  toIso,
  tooManyItems,
} from '@gear-tracker/domain';

import {
  type CustodyAction,
  itemIdsOf,
  type Notice,
  type Rollback,
  timeOf,
} from './outbox/entries';
import type { Outbox } from './outbox/Outbox';
import { retryOf } from './outbox/refusals';
import { selectCustody } from './selectors/custody';
import type { WorkspaceStore } from './state';

/** What `undo` needs to reverse one confirm. */
export type Receipt = { key: string; rollback: Rollback }[];

export interface CheckoutPlan {
  itemIds: string[];
  kits?: Checkout['kits'];
  holderMemberId: string;
  dueAt: number;
  eventId?: string | null;
  override?: boolean;
}

/** Each resolves once the action is on the device's disk and on screen. None waits for the network. */
export interface Custody {
  checkOut(plan: CheckoutPlan): Promise<Receipt>;
  checkIn(items: readonly ({ itemId: string } & Findings)[]): Promise<Receipt>;
  handOver(
    itemIds: readonly string[],
    to: { holderMemberId: string; dueAt?: number; override?: boolean },
  ): Promise<Receipt>;
  extend(
    checkouts: readonly Checkout[],
    dueAt: number,
    override?: boolean,
  ): Promise<Receipt>;
  report(items: readonly ({ itemId: string } & Findings)[]): Promise<Receipt>;
  undo(receipt: Receipt): Promise<void>;
  retry(notice: Notice, override?: boolean): Promise<void>;
  dismiss(notice: Notice): Promise<void>;
}

interface Parts {
  store: WorkspaceStore;
  outbox: Outbox;
  now(): number;
  recentPosition(): { lat: number; lng: number } | null;
  send(): void;
}

export function createCustody({
  store,
  outbox,
  now,
  recentPosition,
  send,
}: Parts): Custody {
  const view = (): ReturnType<typeof selectCustody> =>
    selectCustody(store.getState());

  /** Never earlier than a queued entry, whatever the clock has done since. */
  function whenAndWhere(): { at: string; lat?: number; lng?: number } {
    const last = outbox.entries.at(-1);
    return {
      at: toIso(Math.max(now(), last ? timeOf(last.action) : 0)),
      ...recentPosition(),
    };
  }

  async function queue(
    actions: CustodyAction[],
    replacing?: Notice,
  ): Promise<Receipt> {
    if (!actions.length) return [];
    const before = view();
    const keys = await outbox.add(actions, replacing).catch(() => {
      throw new Error(
        'This device could not store the change, so nothing was recorded. Free some space and try again.',
      );
    });
    const after = view();
    send();
    return actions.map((action, index) => ({
      key: keys[index] as string,
      rollback: before.rollbackFrom(after, itemIdsOf(action)),
    }));
  }

  return {
    async checkOut({ kits = [], dueAt, ...plan }) {
      const { at, lat, lng } = whenAndWhere();
      requireDueAfter(Date.parse(at), dueAt);
      if (plan.itemIds.length > limits.itemsPerAction)
        throw refuse.invalid('itemIds', tooManyItems);
      const body = {
        ...plan,
        id: newId(),
        kitIds: kits.map(({ kitId }) => kitId),
        dueAt: toIso(dueAt),
        outAt: at,
        outLat: lat,
        outLng: lng,
      };
      return queue([{ kind: 'checkout', body, kits }]);
    },
    checkIn(items) {
      const out = items.flatMap(item => {
        const checkout = view().checkoutOf(item.itemId);
        return checkout ? { ...item, checkoutId: checkout.id } : [];
      });
      return queue(
        chunk(out, limits.itemsPerAction).map(some => ({
          kind: 'return',
          body: { items: some, ...whenAndWhere() },
        })),
      );
    },
    handOver(itemIds, { holderMemberId, dueAt, override }) {
      const common = {
        holderMemberId,
        override,
        dueAt: dueAt === undefined ? undefined : toIso(dueAt),
        ...whenAndWhere(),
      };
      return queue(
        [...groupBy(itemIds, itemId => view().checkoutOf(itemId)?.id)].flatMap(
          ([checkoutId, ids]) =>
            checkoutId
              ? {
                  kind: 'handover' as const,
                  body: { ...common, id: newId(), checkoutId, itemIds: ids },
                }
              : [],
        ),
      );
    },
    extend: (checkouts, dueAt, override) =>
      queue(
        checkouts.map(({ id, openItemIds }) => ({
          kind: 'extend',
          checkoutId: id,
          itemIds: openItemIds,
          body: { dueAt: toIso(dueAt), override, ...whenAndWhere() },
        })),
      ),
    report: items =>
      queue(
        chunk(items, limits.itemsPerAction).map(some => ({
          kind: 'report',
          body: { items: some, ...whenAndWhere() },
        })),
      ),
    async undo(receipt) {
      await queue(
        [...receipt].reverse().map(({ key, rollback }) => ({
          kind: 'undo',
          body: { key, ...whenAndWhere() },
          rollback,
        })),
      );
    },
    async retry(notice, override = false) {
      await queue([retryOf(notice, override)], notice);
    },
    dismiss: notice => outbox.dismiss(notice),
  };
}
