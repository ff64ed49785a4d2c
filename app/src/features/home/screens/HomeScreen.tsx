import type { ReactElement } from 'react';

import { Button, EmptyState, Inline, Page } from '@app/components';
import { restingWhenHidden } from '@app/features/common/restingWhenHidden';
import { ReminderOffer } from '@app/features/reminders';
import { Notices } from '@app/features/sync/components/Notices';
import { SyncIndicator } from '@app/features/sync/components/SyncIndicator';
import { openTab, useGo } from '@app/navigation/routes';
import { selectItems, selectWorkspace, useCan, useSelect } from '@app/store';

import { Counts } from '../components/Counts';
import { MyGear } from '../components/MyGear';
import { MyTasks } from '../components/MyTasks';
import { TodaysEvents } from '../components/TodaysEvents';

function HomeTab(): ReactElement {
  const go = useGo();
  const name = useSelect(state => selectWorkspace(state)?.name);
  const isEmpty = useSelect(state => selectItems(state).size === 0);
  const mayAdd = useCan('gear.edit');
  return (
    <Page root title="Home" subtitle={name} status={<SyncIndicator />}>
      <Notices most={2} />
      <Inline>
        <Button
          large
          grow
          icon="qrcode-scan"
          label="Scan"
          onPress={() => openTab(go, 'Scan', {})}
        />
        <Button
          large
          grow
          variant="tinted"
          label="Quick checkout"
          onPress={() => openTab(go, 'Scan', { search: true })}
        />
      </Inline>
      <Counts />
      <ReminderOffer />
      <TodaysEvents />
      <MyTasks />
      <MyGear />
      {isEmpty && mayAdd && (
        <EmptyState
          title="Start with your gear"
          message="Add an item, print its label, and scan it out."
          actions={[
            { label: 'Add an item', onPress: () => go.navigate('ItemForm') },
          ]}
        />
      )}
    </Page>
  );
}

export const HomeScreen = restingWhenHidden<'Home'>(HomeTab);
