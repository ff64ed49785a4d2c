import { type ReactElement, useState } from 'react';

import type { User } from '@gear-tracker/domain';

import { Button, Stack, Text } from '@app/components';
import { useAccount } from '@app/store';

import { CreateWorkspaceForm } from '../components/CreateWorkspaceForm';
import { EntrancePage } from '../components/EntrancePage';
import { PasteInviteForm } from '../components/PasteInviteForm';

export function NewWorkspaceScreen({ user }: { user: User }): ReactElement {
  const account = useAccount();
  const [joining, setJoining] = useState(false);
  return (
    <EntrancePage
      title={joining ? 'Join your team' : 'Name your workspace'}
      lead="A workspace holds one team’s gear and crew."
    >
      {joining ? <PasteInviteForm /> : <CreateWorkspaceForm />}
      <Button
        variant="tinted"
        label={joining ? 'Start my own instead' : 'I have an invite'}
        onPress={() => setJoining(!joining)}
      />
      <Stack gap="xs">
        <Text variant="footnote" tone="secondary" center>
          Signed in as {user.email}
        </Text>
        <Button
          variant="plain"
          label="Sign out"
          onPress={() => void account.signOut()}
        />
      </Stack>
    </EntrancePage>
  );
}
