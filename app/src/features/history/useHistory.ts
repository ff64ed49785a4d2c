import { useMemo } from 'react';

import type { HistoryEntry } from '@gear-tracker/domain';

import {
  type Pages,
  selectCustody,
  selectItems,
  selectUnsentCount,
  type State,
  useGear,
  usePages,
  useSelect,
} from '@app/store';

// Histories are not kept on the device. They are fetched again when there is reason to think
// that they have grown, and when the connection is lost or comes back.

const selectConnected = (state: State): boolean => state.sync.problem === null;

export function useItemHistory(
  itemId: string,
  pageSize?: number,
): Pages<HistoryEntry> {
  const item = useSelect(state => selectItems(state).get(itemId));
  const connected = useSelect(selectConnected);
  const { checkout, unsynced } = useGear(itemId) ?? {};
  const loan = `${checkout?.id} ${checkout?.dueAt}`;
  const version = useMemo(
    () => [item, loan, unsynced, connected],
    [item, loan, unsynced, connected],
  );
  return usePages(`/items/${itemId}/history`, version, pageSize);
}

export function useMemberHistory(memberId: string): Pages<HistoryEntry> {
  const { checkouts } = useSelect(selectCustody);
  const unsent = useSelect(selectUnsentCount);
  const connected = useSelect(selectConnected);
  const loans = [...checkouts.values()]
    .filter(
      loan => loan.holderMemberId === memberId || loan.byMemberId === memberId,
    )
    .map(loan => [loan.id, loan.dueAt, loan.openItemIds.length]);
  return usePages(
    `/members/${memberId}/history`,
    [loans, unsent, connected].join(),
  );
}
