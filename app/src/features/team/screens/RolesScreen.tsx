import type { ReactElement } from 'react';

import { covers, mayShapeRoles } from '@gear-tracker/domain';

import { ActionRow, Page, Row, Section } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { selectActor, useSelect } from '@app/store';

import { LockedPage } from '../components/LockedPage';
import { describeRole, useRoles } from '../roles';

export function RolesScreen(): ReactElement {
  const go = useGo();
  const actor = useSelect(selectActor);
  const roles = useRoles();
  if (!mayShapeRoles(actor)) return <LockedPage title="Roles" />;

  const rows = (builtin: boolean): ReactElement[] =>
    roles
      .filter(role => role.builtin === builtin)
      .map(role => (
        <Row
          key={role.id}
          title={role.name}
          subtitle={describeRole(role)}
          onPress={
            !builtin && covers(actor, role)
              ? () => go.navigate('RoleForm', { id: role.id })
              : undefined
          }
        />
      ));
  return (
    <Page title="Roles">
      <Section title="Custom">
        {rows(false)}
        <ActionRow
          label="New role"
          icon="plus"
          onPress={() => go.navigate('RoleForm')}
        />
      </Section>
      <Section title="Built in" footer="These cannot be changed or deleted.">
        {rows(true)}
      </Section>
    </Page>
  );
}
