import type { ReactElement } from 'react';

import type { Member, ProductionEvent } from '@gear-tracker/domain';

import { ActionRow, Avatar, Badge, Row, Section } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { useCan, useSelect } from '@app/store';

export function CrewTab({ event }: { event: ProductionEvent }): ReactElement {
  const go = useGo();
  const mayEdit = useCan('event.edit');
  const seesScopes = useCan('members.manage');
  const members = useSelect(state => state.records.members);
  const roles = useSelect(state => state.records.roles);
  const isShutOut = ({ roleId, scopeEventIds }: Member): boolean =>
    seesScopes &&
    !!roles.get(roleId ?? '')?.limitedToScope &&
    !scopeEventIds.includes(event.id);

  return (
    <Section footer="The crew is reminded two hours before load-out.">
      {!event.crew.length && <Row title="No crew yet" titleTone="secondary" />}
      {event.crew.map(({ memberId, label }) => {
        const member = members.get(memberId);
        const name = member?.displayName ?? 'Someone';
        return (
          <Row
            key={memberId}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={label}
            badges={
              member &&
              isShutOut(member) && (
                <Badge tone="warning" label="Not granted this event" />
              )
            }
          />
        );
      })}
      {mayEdit && (
        <ActionRow
          icon="account-plus"
          label="Change the crew"
          onPress={() => go.navigate('EventForm', { id: event.id })}
        />
      )}
    </Section>
  );
}
