import { createSelector } from '@reduxjs/toolkit';

import {
  type CodeMatch,
  dueTimeFor,
  emptyTray,
  groupBy,
  reservationBlocker,
  settlePicks,
  type Tray,
  type TrayView,
} from '@gear-tracker/domain';

import {
  codeLibraryOf,
  gearOf,
  holderName,
  recall,
  type Remembered,
  selectActor,
  selectCustody,
  selectHolds,
  type State,
} from '@app/store';

export const storedTray: Remembered<Tray> = {
  name: 'tray',
  initial: emptyTray,
};

export const selectTray = (state: State): Tray => recall(state, storedTray);

export const picksIn = (state: State): CodeMatch[] =>
  settlePicks(selectTray(state).picks, codeLibraryOf(state));

export const dueTimeOf = ({ due }: Pick<Tray, 'due'>, now: number): number =>
  typeof due === 'number' ? due : dueTimeFor(due, now);

const selectKitLoans = createSelector([selectCustody], ({ checkouts }) =>
  groupBy(
    [...checkouts.values()].flatMap(checkout =>
      checkout.kits.map(({ kitId }) => ({ kitId, checkout })),
    ),
    ({ kitId }) => kitId,
  ),
);

export function trayViewOf(state: State, now: number): TrayView {
  const { items, kits, members } = state.records;
  const custody = selectCustody(state);
  const tray = selectTray(state);
  const span = { start: now, end: dueTimeOf(tray, now) };
  return {
    actor: selectActor(state),
    item(id) {
      const item = items.get(id);
      return item && gearOf(item, custody).item;
    },
    kit: id => kits.get(id),
    checkoutOf: id => custody.checkoutOf(id),
    loansOfKit: id =>
      selectKitLoans(state)
        .get(id)
        ?.map(({ checkout }) => checkout) ?? [],
    holderName: checkout => holderName(checkout, members),
    reservationOn: item =>
      reservationBlocker(
        item,
        selectHolds(state).get(item.id) ?? [],
        span,
        tray.eventId,
      ),
  };
}
