import type { ReactElement } from 'react';

import type { Invite, Member } from '@gear-tracker/domain';

import { ActionRow, Section, useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';

interface Props {
  member: Member;
  onInvited(invite: Invite): void;
}

export function MemberActions({
  member,
  onInvited,
}: Props): ReactElement | null {
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const { id, status, displayName, email, roleId } = member;
  const endLabel = status === 'invited' ? 'Cancel invite' : 'Revoke access';

  const invite = (url: string, body?: object): Promise<void> =>
    attempt(async () => onInvited(await save<Invite>('POST', url, body)));

  async function end(): Promise<void> {
    const agreed = await confirm({
      title: `${endLabel} for ${displayName}?`,
      message:
        'This works at once. Gear that they hold stays under their name until it is checked in or handed over.',
      confirmLabel: endLabel,
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (agreed) await save('DELETE', `/members/${id}`);
  }

  if (status === 'revoked')
    return email ? (
      <Section>
        <ActionRow
          label="Invite again"
          icon="account-plus"
          onPress={() => invite('/invites', { email, displayName, roleId })}
        />
      </Section>
    ) : null;
  return (
    <Section
      footer={
        status === 'invited'
          ? 'Resending makes a new link and ends the old one.'
          : undefined
      }
    >
      {status === 'invited' && (
        <ActionRow
          label="Resend invite"
          onPress={() => invite(`/members/${id}/invite`)}
        />
      )}
      <ActionRow label={endLabel} destructive onPress={() => attempt(end)} />
    </Section>
  );
}
