import { type ReactElement, useState } from 'react';

import { Button, ListPage, Row, Section, Text } from '@app/components';
import { UnsyncedBadge } from '@app/features/common/badges';
import { capitalized, formatTime } from '@app/features/common/time';
import { timeOf, useNow, useReplica, useSelect } from '@app/store';

import { Notices } from '../components/Notices';
import { QueuedPhotos } from '../components/QueuedPhotos';
import { actionNames, itemNames } from '../describe';

function Connection(): ReactElement {
  const { sync } = useReplica();
  const now = useNow();
  const { problem, lastSyncAt } = useSelect(state => state.sync);
  const [busy, setBusy] = useState(false);

  async function syncNow(): Promise<void> {
    setBusy(true);
    await sync();
    setBusy(false);
  }

  return (
    <>
      <Section footer="Scanning works without a connection. What you record waits here, and goes out in order as soon as it can.">
        <Row
          icon={problem ? 'cloud-off-outline' : 'cloud-check'}
          hue={problem ? 'orange' : 'green'}
          title={problem ? 'Not connected' : 'Connected'}
          subtitle={problem}
        />
        <Row
          title="Last sync"
          value={
            lastSyncAt ? capitalized(formatTime(lastSyncAt, now)) : 'Never'
          }
        />
      </Section>
      <Button
        variant="tinted"
        icon="sync"
        label="Sync now"
        busy={busy}
        onPress={syncNow}
      />
    </>
  );
}

export function SyncScreen(): ReactElement {
  const now = useNow();
  const items = useSelect(state => state.records.items);
  const waiting = useSelect(state => state.queue.entries).filter(
    entry => !entry.sent,
  );
  const hasPhotos = useSelect(state => state.photos.length > 0);
  return (
    <ListPage
      title="Sync"
      header={
        <>
          <Connection />
          <Notices />
          <QueuedPhotos />
        </>
      }
      data={waiting}
      keyOf={entry => entry.key}
      sectionOf={() => 'Waiting to be sent'}
      renderRow={({ action }) => (
        <Row
          title={`${actionNames[action.kind]}: ${itemNames(action, items)}`}
          subtitle={capitalized(formatTime(timeOf(action), now))}
          trailing={<UnsyncedBadge />}
        />
      )}
      empty={
        hasPhotos ? undefined : (
          <Text tone="secondary" center>
            Nothing is waiting to be sent.
          </Text>
        )
      }
    />
  );
}
