import { createSelector } from '@reduxjs/toolkit';

import { groupBy, type Hold } from '@gear-tracker/domain';

import type { State } from '../state';

export type Holds = ReadonlyMap<string, readonly Hold[]>;

/** Each item's reservations, as the conflict rule takes them. */
export const selectHolds = createSelector(
  [
    (state: State) => state.records.reservations,
    (state: State) => state.records.events,
  ],
  (reservations, events): Holds =>
    groupBy(
      Array.from(
        reservations.values(),
        ({ itemId, bookingId, start, end }) => ({
          itemId,
          bookingId,
          bookingName: events.get(bookingId)?.name ?? 'a rental or a loan',
          start: Date.parse(start),
          end: Date.parse(end),
        }),
      ),
      hold => hold.itemId,
    ),
);
