import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  type Checkout,
  type Item,
  type ItemStatus,
  itemStatus,
} from '@gear-tracker/domain';

import { CustodyView } from '../outbox/custodyView';
import type { State } from '../state';

export const selectCustody = createSelector(
  [
    (state: State) => state.records.checkouts,
    (state: State) => state.records.items,
    (state: State) => state.queue.entries,
    (state: State) => state.identity,
  ],
  (checkouts, items, entries, identity) =>
    new CustodyView({ checkouts, items }, entries, identity),
  { memoize: lruMemoize },
);

/** An item as the screen shows it, unsent actions included. */
export interface Gear {
  item: Item;
  status: ItemStatus;
  checkout: Checkout | undefined;
  unsynced: boolean;
}

export function gearOf(confirmed: Item, custody: CustodyView): Gear {
  const health = custody.health.get(confirmed.id);
  const item = health ? { ...confirmed, ...health } : confirmed;
  const checkout = custody.checkoutOf(item.id);
  return {
    item,
    checkout,
    status: itemStatus(item, !!checkout),
    unsynced: custody.unsyncedItemIds.has(item.id),
  };
}

export const selectUnsentCount = (state: State): number =>
  state.queue.entries.filter(entry => !entry.sent).length;
