import type { ReactElement } from 'react';

import type { Member } from '@gear-tracker/domain';

import { Avatar, Badge, Row } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { useCan, useSelect } from '@app/store';

export const statusBadges = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'warning' },
  revoked: { label: 'Revoked', tone: 'neutral' },
} as const;

export function MemberRow({ member }: { member: Member }): ReactElement {
  const go = useGo();
  const role = useSelect(state => state.records.roles.get(member.roleId ?? ''));
  const isMe = useSelect(state => state.identity.memberId === member.id);
  const screen = useCan('members.manage') ? 'Member' : 'MemberHistory';
  return (
    <Row
      title={isMe ? `${member.displayName} (you)` : member.displayName}
      subtitle={role?.name}
      leading={<Avatar name={member.displayName} />}
      trailing={<Badge {...statusBadges[member.status]} />}
      onPress={() => go.navigate(screen, { id: member.id })}
    />
  );
}
