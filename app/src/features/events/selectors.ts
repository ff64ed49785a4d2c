import { createSelector } from '@reduxjs/toolkit';
import dayjs, { type Dayjs } from 'dayjs';

import {
  gearWindowOf,
  groupBy,
  overlaps,
  type ProductionEvent,
  soonestTaskFirst,
} from '@gear-tracker/domain';

import { compareKeys, selectCustody, type State } from '@app/store';

/** Earliest first. */
export const selectEvents = createSelector(
  [(state: State) => state.records.events],
  events =>
    [...events.values()].sort((a, b) =>
      compareKeys(a.start + a.name, b.start + b.name),
    ),
);

export const selectTasks = createSelector(
  [(state: State) => state.records.tasks],
  tasks => [...tasks.values()].sort(soonestTaskFirst),
);

export const selectReservationsByEvent = createSelector(
  [(state: State) => state.records.reservations],
  reservations => groupBy(reservations.values(), ({ eventId }) => eventId),
);

/** Open checkouts, unsent ones included. */
export const selectLoansByEvent = createSelector(
  [selectCustody],
  ({ checkouts }) =>
    groupBy(
      [...checkouts.values()].filter(({ openItemIds }) => openItemIds.length),
      ({ eventId }) => eventId,
    ),
);

/** The events that need their gear at some time of this day, in the device's zone. */
export function eventsOn(
  events: readonly ProductionEvent[],
  day: Dayjs | number,
): ProductionEvent[] {
  const midnight = dayjs(day).startOf('day');
  const span = {
    start: midnight.valueOf(),
    end: midnight.add(1, 'day').valueOf(),
  };
  return events.filter(event => overlaps(gearWindowOf(event), span));
}

export const isOver = ({ end }: { end: string }, now: number): boolean =>
  Date.parse(end) <= now;
