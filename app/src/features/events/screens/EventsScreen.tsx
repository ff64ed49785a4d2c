import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';

import type { ProductionEvent } from '@gear-tracker/domain';

import { EmptyState, ListPage, Segmented } from '@app/components';
import { AdCard } from '@app/features/ads/AdCard';
import { capitalized, formatDay } from '@app/features/common/time';
import { useGo } from '@app/navigation/routes';
import { useCan, useNow, useSelect } from '@app/store';

import { EventRow } from '../components/EventRow';
import { MonthCalendar } from '../components/MonthCalendar';
import { eventsOn, isOver, selectEvents } from '../selectors';

const views = [
  { id: 'list', title: 'List' },
  { id: 'month', title: 'Calendar' },
] as const;

const comingThenPast = (
  events: readonly ProductionEvent[],
  now: number,
): ProductionEvent[] => [
  ...events.filter(event => !isOver(event, now)),
  ...events.filter(event => isOver(event, now)).reverse(),
];

export function EventsScreen(): ReactElement {
  const go = useGo();
  const now = useNow();
  const events = useSelect(selectEvents);
  const mayEdit = useCan('event.edit');
  const [view, setView] = useState<(typeof views)[number]['id']>('list');
  const [day, setDay] = useState(dayjs(now));
  const isMonth = view === 'month';
  const dayName = capitalized(formatDay(day.valueOf(), now));
  const add = (): void =>
    go.navigate(
      'EventForm',
      isMonth ? { day: day.format('YYYY-MM-DD') } : undefined,
    );

  return (
    <ListPage
      title="Events"
      actions={[mayEdit && { label: 'Add event', icon: 'plus', onPress: add }]}
      accessory={
        <Segmented
          label="View"
          options={views}
          value={view}
          onChange={setView}
        />
      }
      header={
        isMonth && (
          <MonthCalendar events={events} value={day} onChange={setDay} />
        )
      }
      data={isMonth ? eventsOn(events, day) : comingThenPast(events, now)}
      keyOf={({ id }) => id}
      sectionOf={event =>
        isMonth ? dayName : isOver(event, now) ? 'Past' : 'Coming up'
      }
      renderRow={event => <EventRow event={event} />}
      listFooter={!isMonth && events.length > 0 && <AdCard />}
      empty={
        <EmptyState
          icon={isMonth ? undefined : 'calendar'}
          title={isMonth ? `${dayName} is free` : 'No events yet'}
          message={
            isMonth
              ? undefined
              : 'An event keeps the gear, crew and tasks of a shoot together.'
          }
          actions={mayEdit ? [{ label: 'Create an event', onPress: add }] : []}
        />
      }
    />
  );
}
