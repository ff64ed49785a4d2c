import type { ReactElement } from 'react';

import { Page } from '@app/components';
import { ProfileSection } from '@app/features/account/components/ProfileSection';
import { selectWorkspace, useSelect } from '@app/store';

import { ExitSection } from '../components/ExitSection';
import { ReminderSection } from '../components/ReminderSection';
import { WorkspaceSection } from '../components/WorkspaceSection';

export function SettingsScreen(): ReactElement {
  const workspace = useSelect(selectWorkspace);
  return (
    <Page title="Settings">
      <ProfileSection />
      <ReminderSection />
      {workspace && <WorkspaceSection workspace={workspace} />}
      {workspace && <ExitSection workspace={workspace} />}
    </Page>
  );
}
