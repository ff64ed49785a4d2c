import { type ReactElement, useEffect } from 'react';

import { type HistoryEntry, itemTitle } from '@gear-tracker/domain';

import { ListPage } from '@app/components';
import { GonePage } from '@app/features/common/GonePage';
import { HistoryRow } from '@app/features/history/components/HistoryRow';
import { HistoryStatus } from '@app/features/history/components/HistoryStatus';
import { useItemHistory } from '@app/features/history/useHistory';
import type { ScreenProps } from '@app/navigation/routes';
import { useGear } from '@app/store';

const pageSize = 100;

const concernsRepair = ({
  action,
  needsRepair,
  undid,
}: HistoryEntry): boolean =>
  !!needsRepair || action === 'repair_cleared' || undid === 'reported';

export function RepairHistoryScreen({
  route,
}: ScreenProps<'RepairHistory'>): ReactElement {
  const gear = useGear(route.params.id);
  const history = useItemHistory(route.params.id, pageSize);
  // Repairs lie far apart among the loans, so all of the history is read.
  useEffect(() => {
    if (!history.error) history.loadMore();
  }, [history]);
  if (!gear) return <GonePage noun="item" />;
  const data = history.data.filter(concernsRepair);
  return (
    <ListPage
      title="Repair history"
      subtitle={itemTitle(gear.item)}
      data={data}
      keyOf={entry => entry.id}
      renderRow={entry => <HistoryRow entry={entry} />}
      listFooter={
        <HistoryStatus
          history={{ ...history, data }}
          emptyText="No repairs so far."
        />
      }
    />
  );
}
