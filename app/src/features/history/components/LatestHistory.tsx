import type { ReactElement } from 'react';

import { Row, Section } from '@app/components';
import { useGo } from '@app/navigation/routes';

import { useItemHistory } from '../useHistory';
import { HistoryRow } from './HistoryRow';
import { HistoryStatus } from './HistoryStatus';

const latestEntries = 3;

export function LatestHistory({ itemId }: { itemId: string }): ReactElement {
  const go = useGo();
  const history = useItemHistory(itemId, latestEntries);
  return (
    <>
      {history.data.length > 0 && (
        <Section title="History">
          {history.data.map(entry => (
            <HistoryRow key={entry.id} entry={entry} />
          ))}
          {history.hasMore && (
            <Row
              title="Full history"
              onPress={() => go.navigate('ItemHistory', { id: itemId })}
            />
          )}
          <Row
            title="Repair history"
            onPress={() => go.navigate('RepairHistory', { id: itemId })}
          />
        </Section>
      )}
      <HistoryStatus history={history} />
    </>
  );
}
