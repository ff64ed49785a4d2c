import type { ReactElement } from 'react';

import {
  confirmationProblem,
  isAdmin,
  type Workspace,
} from '@gear-tracker/domain';

import { ActionRow, Section, useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { links } from '@app/platform/links';
import { selectActor, useSelect } from '@app/store';

/** After either, the next sync finds the membership gone and clears this device. */
export function ExitSection({
  workspace: { name },
}: {
  workspace: Workspace;
}): ReactElement {
  const save = useSave();
  const attempt = useAttempt();
  const { confirm, prompt } = useDialogs();
  const mayDelete = isAdmin(useSelect(selectActor));

  async function leave(): Promise<void> {
    const agreed = await confirm({
      title: `Leave ${name}?`,
      message:
        'Gear that you hold stays under your name. Coming back takes a new invite.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (!agreed) return;
    await save('DELETE', '/membership');
    links.forget();
  }

  async function remove(): Promise<void> {
    const typed = await prompt({
      title: `Delete ${name}?`,
      message:
        'Its gear, photos, history and invoices are deleted for everyone. This cannot be undone.',
      label: 'Type the workspace’s name',
      confirmLabel: 'Delete',
      destructive: true,
      validate: text => confirmationProblem(text, name),
    });
    if (typed === null) return;
    await save('POST', '/workspace/delete', { name: typed });
    links.forget();
  }

  return (
    <Section>
      <ActionRow
        label="Leave workspace"
        destructive
        onPress={() => attempt(leave)}
      />
      {mayDelete && (
        <ActionRow
          label="Delete workspace"
          destructive
          onPress={() => attempt(remove)}
        />
      )}
    </Section>
  );
}
