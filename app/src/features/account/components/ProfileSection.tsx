import type { ReactElement } from 'react';

import { type Me, nameSchema } from '@gear-tracker/domain';

import { Row, Section, useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useGo } from '@app/navigation/routes';
import { useAccount, useAccountState } from '@app/store';

export function ProfileSection(): ReactElement | null {
  const go = useGo();
  const account = useAccount();
  const { me } = useAccountState();
  const { prompt, toast } = useDialogs();
  const attempt = useAttempt();
  if (!me) return null;

  async function rename(initialValue: string, failure?: string): Promise<void> {
    const displayName = await prompt({
      title: 'Your name',
      message: failure ?? 'It changes in all your workspaces.',
      label: 'Name',
      initialValue,
      confirmLabel: 'Save',
      validate: typed => nameSchema.safeParse(typed).error?.issues[0]?.message,
    });
    if (displayName === null) return;
    try {
      const body = { displayName };
      await account.change({
        me: await account.api.call<Me>({ method: 'PATCH', url: '/me', body }),
      });
      toast({ message: 'Name saved' });
    } catch (error) {
      await rename(displayName, (error as Error).message);
    }
  }

  return (
    <Section title="Profile">
      <Row
        title="Name"
        value={me.user.displayName}
        onPress={() => attempt(() => rename(me.user.displayName))}
      />
      <Row title="Email" value={me.user.email} />
      <Row
        title="Password"
        value={me.hasPassword ? undefined : 'Not set'}
        onPress={() => go.navigate('Password')}
      />
    </Section>
  );
}
