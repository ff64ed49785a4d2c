import { createSelector } from '@reduxjs/toolkit';

import {
  type Checkout,
  groupBy,
  hasAllWords,
  holderIdOf,
  isOverdue,
  type Item,
  searchKey,
  searchWords,
} from '@gear-tracker/domain';

import {
  compareItems,
  compareKeys,
  holderName,
  keysOf,
  selectCustody,
  selectItems,
  type State,
} from '@app/store';

/** One holder's loans that share a due time and an event. */
export interface Batch {
  checkouts: [Checkout, ...Checkout[]];
  items: Item[];
}

export interface Holder {
  id: string;
  /** Null for a client or a partner workspace. */
  memberId: string | null;
  name: string;
  batches: Batch[];
}

/** Everyone who has gear, most overdue first. */
export const selectHolders = createSelector(
  [selectCustody, selectItems, (state: State) => state.records.members],
  (custody, items, members): Holder[] => {
    const byDue = [...custody.checkouts.values()].sort(
      (a, b) => compareKeys(a.dueAt, b.dueAt) || compareKeys(a.id, b.id),
    );
    return Array.from(groupBy(byDue, holderIdOf), ([id, loans]) => {
      const batches = Array.from(
        groupBy(loans, loan => `${loan.dueAt} ${loan.eventId}`).values(),
        checkouts => ({
          checkouts: checkouts as Batch['checkouts'],
          items: checkouts
            .flatMap(({ openItemIds }) =>
              openItemIds.flatMap(itemId => items.get(itemId) ?? []),
            )
            .sort(compareItems),
        }),
      );
      const first = loans[0] as Checkout;
      return {
        id,
        memberId: first.holderMemberId,
        name: holderName(first, members),
        batches,
      };
    });
  },
);

export interface HolderFilter {
  query: string;
  onlyMemberId?: string;
  overdueAt?: number;
}

/** Words may match the holder, the item, or some of each. */
export function filterHolders(
  holders: readonly Holder[],
  { query, onlyMemberId, overdueAt }: HolderFilter,
): Holder[] {
  const words = searchWords(query);
  return holders.flatMap(holder => {
    if (onlyMemberId && holder.memberId !== onlyMemberId) return [];
    const name = searchKey(holder.name);
    const itemWords = words.filter(word => !name.includes(word));
    const batches = holder.batches
      .filter(
        batch =>
          overdueAt === undefined || isOverdue(batch.checkouts[0], overdueAt),
      )
      .map(batch =>
        itemWords.length
          ? {
              ...batch,
              items: batch.items.filter(item =>
                hasAllWords(keysOf(item).words, itemWords),
              ),
            }
          : batch,
      )
      .filter(batch => batch.items.length);
    return batches.length ? { ...holder, batches } : [];
  });
}

export const itemIdsWith = (holder: Holder): string[] =>
  holder.batches.flatMap(batch => batch.items.map(({ id }) => id));

export function countOut(
  checkouts: Iterable<Checkout>,
  now: number,
): { out: number; overdue: number } {
  const counts = { out: 0, overdue: 0 };
  for (const checkout of checkouts) {
    counts.out += checkout.openItemIds.length;
    if (isOverdue(checkout, now)) counts.overdue += checkout.openItemIds.length;
  }
  return counts;
}

export interface HoldingRow {
  key: string;
  holder: Holder;
  batch?: Batch;
  item?: Item;
}

/** A row for each holder, under it one for each due time, and under that one for each item. */
export function holdingRows(holders: readonly Holder[]): HoldingRow[] {
  const rows: HoldingRow[] = [];
  for (const holder of holders) {
    rows.push({ key: `holder:${holder.id}`, holder });
    for (const batch of holder.batches) {
      rows.push({ key: `due:${batch.checkouts[0].id}`, holder, batch });
      for (const item of batch.items)
        rows.push({ key: item.id, holder, batch, item });
    }
  }
  return rows;
}
