import type { ReactElement } from 'react';

import type { HistoryEntry } from '@gear-tracker/domain';

import { Banner, Spinner, Text } from '@app/components';
import type { Pages } from '@app/store';

/** Goes under a history's rows: that more is coming, that it failed, or that there is none. */
export function HistoryStatus({
  history,
  emptyText = 'No history yet.',
}: {
  history: Pages<HistoryEntry>;
  emptyText?: string;
}): ReactElement | null {
  const { data, loading, error, loadMore } = history;
  if (error)
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        title="History needs a connection"
        message={error}
        actions={[{ label: 'Try again', onPress: loadMore }]}
      />
    );
  if (loading) return <Spinner small label="Loading history" />;
  return data.length ? null : (
    <Text tone="secondary" center>
      {emptyText}
    </Text>
  );
}
