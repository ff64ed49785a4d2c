import type { ReactElement } from 'react';

import type { ProductionEvent } from '@gear-tracker/domain';

import { EmptyState, ListPage, Segmented, Stack, Text } from '@app/components';
import { GonePage } from '@app/features/common/GonePage';
import { formatTime } from '@app/features/common/time';
import { EventSyncTab } from '@app/features/integrations/EventSyncTab';
import type { EventTab } from '@app/navigation/params/events';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { useCan, useNow, useSelect } from '@app/store';

import { CrewTab } from '../components/CrewTab';
import { DeleteSection } from '../components/DeleteSection';
import { GearActions, ReservedRow } from '../components/GearTab';
import { TasksTab } from '../components/TasksTab';
import { useEventGear } from '../useEventGear';
import { dotted, formatSpan } from '../wording';

const tabs: { id: EventTab; title: string }[] = [
  { id: 'gear', title: 'Gear' },
  { id: 'crew', title: 'Crew' },
  { id: 'tasks', title: 'Tasks' },
  { id: 'sync', title: 'Sync' },
];

export function EventScreen({
  route,
  navigation,
}: ScreenProps<'Event'>): ReactElement {
  const event = useSelect(state => state.records.events.get(route.params.id));
  const tab = tabs.find(({ id }) => id === route.params.tab)?.id ?? 'gear';
  return event ? (
    <EventDetail
      key={event.id}
      event={event}
      tab={tab}
      onTab={chosen => navigation.setParams({ tab: chosen })}
    />
  ) : (
    <GonePage noun="event" />
  );
}

interface Props {
  event: ProductionEvent;
  tab: EventTab;
  onTab: (tab: EventTab) => void;
}

function EventDetail({ event, tab, onTab }: Props): ReactElement {
  const go = useGo();
  const now = useNow();
  const mayEdit = useCan('event.edit');
  const gear = useEventGear(event);
  const { id, name } = event;
  const isGear = tab === 'gear';

  return (
    <ListPage
      title={name}
      subtitle={formatSpan(event, now)}
      actions={[
        mayEdit && {
          label: 'Edit',
          onPress: () => go.navigate('EventForm', { id }),
        },
      ]}
      accessory={
        <Stack gap="md">
          <Text variant="subhead" tone="secondary">
            {dotted(
              `Load-out ${formatTime(event.loadOutAt, now)}`,
              event.place,
            )}
          </Text>
          <Segmented
            label="Part of the event"
            options={tabs}
            value={tab}
            onChange={onTab}
          />
        </Stack>
      }
      header={
        <>
          {isGear && <GearActions event={event} gear={gear} />}
          {tab === 'crew' && <CrewTab event={event} />}
          {tab === 'tasks' && <TasksTab eventId={id} />}
          {tab === 'sync' && <EventSyncTab eventId={id} />}
        </>
      }
      data={isGear ? gear.items : []}
      keyOf={({ reservation }) => reservation.id}
      sectionOf={({ group }) => group}
      renderRow={item => <ReservedRow event={event} item={item} />}
      empty={
        isGear && (
          <EmptyState
            title="No gear reserved"
            message="Reserved gear cannot be booked for another event at the same time."
          />
        )
      }
      listFooter={
        isGear &&
        mayEdit && (
          <DeleteSection
            label="Delete event"
            name={name}
            consequence="Its tasks and reservations go with it. Gear that is out stays with its holder."
            url={`/events/${id}`}
          />
        )
      }
    />
  );
}
