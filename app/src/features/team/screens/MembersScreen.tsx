import { type ReactElement, useMemo } from 'react';

import { mayShapeRoles } from '@gear-tracker/domain';

import { ActionRow, ListPage, Row, Section } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { selectActor, sortedBy, useCan, useSelect } from '@app/store';

import { MemberRow } from '../components/MemberRow';

export function MembersScreen(): ReactElement {
  const go = useGo();
  const mayInvite = useCan('members.manage');
  const mayShape = mayShapeRoles(useSelect(selectActor));
  const members = useSelect(state => state.records.members);
  const byName = useMemo(
    () => sortedBy(members.values(), member => member.displayName),
    [members],
  );
  return (
    <ListPage
      title="Members"
      data={byName}
      keyOf={member => member.id}
      renderRow={member => <MemberRow member={member} />}
      header={
        mayInvite && (
          <Section>
            <ActionRow
              label="Invite someone"
              icon="account-plus"
              onPress={() => go.navigate('Invite')}
            />
            {mayShape && (
              <Row
                title="Roles"
                icon="shield-account"
                hue="indigo"
                onPress={() => go.navigate('Roles')}
              />
            )}
          </Section>
        )
      }
    />
  );
}
