import type { ReactElement } from 'react';

import { itemTitle } from '@gear-tracker/domain';

import { ListPage } from '@app/components';
import { GonePage } from '@app/features/common/GonePage';
import type { ScreenProps } from '@app/navigation/routes';
import { useGear } from '@app/store';

import { HistoryRow } from '../components/HistoryRow';
import { HistoryStatus } from '../components/HistoryStatus';
import { useItemHistory } from '../useHistory';

export function ItemHistoryScreen({
  route,
}: ScreenProps<'ItemHistory'>): ReactElement {
  const gear = useGear(route.params.id);
  const history = useItemHistory(route.params.id);
  if (!gear) return <GonePage noun="item" />;
  return (
    <ListPage
      title="History"
      subtitle={itemTitle(gear.item)}
      data={history.data}
      keyOf={entry => entry.id}
      renderRow={entry => <HistoryRow entry={entry} />}
      onEndReached={history.error ? undefined : history.loadMore}
      listFooter={<HistoryStatus history={history} />}
    />
  );
}
