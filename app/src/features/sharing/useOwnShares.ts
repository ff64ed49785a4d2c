import { useMemo } from 'react';

import { isLender, type Share } from '@gear-tracker/domain';

import { useSelect } from '@app/store';

/** Our shares by partner's name: one for each collaborator, or for each unused code. */
export function useOwnShares(status: Share['status']): Share[] {
  const shares = useSelect(state => state.records.shares);
  return useMemo(
    () =>
      [...shares.values()]
        .filter(share => isLender(share) && share.status === status)
        .sort((a, b) =>
          (a.partnerName ?? '').localeCompare(b.partnerName ?? ''),
        ),
    [shares, status],
  );
}
