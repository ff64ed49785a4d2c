import { type ReactElement, useMemo } from 'react';

import {
  type Checkout,
  countOf,
  type HistoryEntry,
  isOverdue,
} from '@gear-tracker/domain';

import { ListPage } from '@app/components';
import { GearRow } from '@app/features/common/GearRow';
import { GonePage } from '@app/features/common/GonePage';
import { describeDue } from '@app/features/common/time';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { selectCustody, useGear, useNow, useSelect } from '@app/store';

import { HistoryRow } from '../components/HistoryRow';
import { HistoryStatus } from '../components/HistoryStatus';
import { useMemberHistory } from '../useHistory';

interface Holding {
  id: string;
  checkout: Checkout;
}

const isHolding = (row: Holding | HistoryEntry): row is Holding =>
  'checkout' in row;

/** What is due first comes first. */
function useHoldings(memberId: string): Holding[] {
  const { checkouts } = useSelect(selectCustody);
  return useMemo(
    () =>
      [...checkouts.values()]
        .filter(checkout => checkout.holderMemberId === memberId)
        .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt))
        .flatMap(checkout =>
          checkout.openItemIds.map(id => ({ id, checkout })),
        ),
    [checkouts, memberId],
  );
}

export function MemberHistoryScreen({
  route,
}: ScreenProps<'MemberHistory'>): ReactElement {
  const { id } = route.params;
  const member = useSelect(state => state.records.members.get(id));
  const holdings = useHoldings(id);
  const history = useMemberHistory(id);
  if (!member) return <GonePage noun="person" />;
  return (
    <ListPage
      title={member.displayName}
      subtitle={
        holdings.length
          ? `Has ${countOf(holdings.length, 'item')} out`
          : 'Has nothing out'
      }
      data={[...holdings, ...history.data]}
      keyOf={row => row.id}
      sectionOf={row => (isHolding(row) ? 'Holding now' : 'History')}
      renderRow={row =>
        isHolding(row) ? (
          <HoldingRow {...row} />
        ) : (
          <HistoryRow namesGear entry={row} />
        )
      }
      onEndReached={history.error ? undefined : history.loadMore}
      listFooter={<HistoryStatus history={history} />}
    />
  );
}

function HoldingRow({ id, checkout }: Holding): ReactElement {
  const go = useGo();
  const now = useNow();
  const gear = useGear(id);
  return (
    <GearRow
      itemId={id}
      subtitle={`${gear?.item.assetTag} · ${describeDue(checkout, now)}`}
      subtitleTone={isOverdue(checkout, now) ? 'danger' : 'secondary'}
      onPress={() => go.push('Item', { id })}
    />
  );
}
