import { type ReactElement, useState } from 'react';

import { countOf, type Invite } from '@gear-tracker/domain';

import { ActionRow, Page, Row, Section } from '@app/components';
import { GonePage } from '@app/features/common/GonePage';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { selectActor, useSelect } from '@app/store';

import { InviteReady } from '../components/InviteReady';
import { MemberActions } from '../components/MemberActions';
import { statusBadges } from '../components/MemberRow';
import { useMayManage } from '../useMayManage';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { id } = route.params;
  const go = useGo();
  const [invite, setInvite] = useState<Invite>();
  const member = useSelect(state => state.records.members.get(id));
  const role = useSelect(state =>
    state.records.roles.get(member?.roleId ?? ''),
  );
  const isMe = useSelect(selectActor).memberId === id;
  const mayManage = useMayManage(member);
  if (!member) return <GonePage noun="person" />;
  if (invite) return <InviteReady invite={invite} />;

  const { status, email, scopeEventIds, scopeItemIds } = member;
  return (
    <Page title={member.displayName} subtitle={email ?? undefined}>
      <Section>
        <Row title="Status" value={statusBadges[status].label} />
        {role && <Row title="Role" value={role.name} />}
        {role?.limitedToScope && (
          <Row
            title="Scope"
            value={`${countOf(scopeEventIds.length, 'event')}, ${countOf(scopeItemIds.length, 'item')}`}
          />
        )}
        {mayManage && role && status !== 'revoked' && (
          <ActionRow
            label="Change role or scope"
            onPress={() => go.navigate('MemberAccess', { id })}
          />
        )}
      </Section>
      <Section>
        <Row
          title="Gear and history"
          icon="history"
          hue="blue"
          onPress={() => go.navigate('MemberHistory', { id })}
        />
      </Section>
      {mayManage && !isMe && (
        <MemberActions member={member} onInvited={setInvite} />
      )}
    </Page>
  );
}
