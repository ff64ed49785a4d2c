import { createSelector } from '@reduxjs/toolkit';

import {
  type CodeMatch,
  dueTimeFor,
  emptyTray,
  groupBy,
  type ProductionEvent,
  reservationBlocker,
  settlePicks,
  type Tray,
  type TrayView,
} from '@gear-tracker/domain';

import { isOver, selectLoansByEvent } from '@app/features/events/selectors';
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

/** The event being scanned against. The choice lapses once the event is over and its gear is back. */
export function trayEventOf(
  state: State,
  now: number,
): ProductionEvent | undefined {
  const event = state.records.events.get(selectTray(state).eventId ?? '');
  return event &&
    (!isOver(event, now) || selectLoansByEvent(state).has(event.id))
    ? event
    : undefined;
}

/** The event and due time of a checkout made now. An event that is over or deleted gives neither. */
export function loanTermsOf(
  state: State,
  now: number,
): Pick<Tray, 'eventId' | 'due'> {
  const { eventId, due } = selectTray(state);
  const event = state.records.events.get(eventId ?? '');
  if (!eventId || (event && !isOver(event, now))) return { eventId, due };
  const isAhead = typeof due !== 'number' || due > now;
  return { eventId: null, due: isAhead ? due : emptyTray.due };
}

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
  const terms = loanTermsOf(state, now);
  const span = { start: now, end: dueTimeOf(terms, now) };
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
        terms.eventId,
      ),
  };
}
