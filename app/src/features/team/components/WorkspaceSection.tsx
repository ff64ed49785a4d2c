import type { ReactElement } from 'react';

import { isAdmin, limits, type Workspace } from '@gear-tracker/domain';

import { Row, Section, useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useGo } from '@app/navigation/routes';
import { selectActor, useSelect } from '@app/store';

const plans = [
  {
    id: 'free',
    title: 'Free',
    subtitle: `One person and ${limits.freePlanItems} items`,
  },
  { id: 'team', title: 'Team', subtitle: 'No limits, and no payment' },
] as const;

export function WorkspaceSection({
  workspace,
}: {
  workspace: Workspace;
}): ReactElement {
  const go = useGo();
  const save = useSave();
  const attempt = useAttempt();
  const { choose } = useDialogs();
  const mayEdit = isAdmin(useSelect(selectActor));
  const edit = mayEdit ? () => go.navigate('WorkspaceForm') : undefined;

  async function choosePlan(): Promise<void> {
    const plan = await choose({ title: 'Plan', options: plans });
    if (plan && plan !== workspace.plan)
      await save('PATCH', '/workspace', { plan });
  }

  return (
    <Section title="Workspace">
      <Row title="Workspace name" value={workspace.name} onPress={edit} />
      <Row title="Time zone" value={workspace.timeZone} onPress={edit} />
      <Row title="Currency" value={workspace.currency} onPress={edit} />
      <Row
        title="Plan"
        value={plans.find(({ id }) => id === workspace.plan)?.title}
        onPress={mayEdit ? () => attempt(choosePlan) : undefined}
      />
    </Section>
  );
}
