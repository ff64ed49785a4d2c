import { useMemo } from 'react';

import {
  type Direction,
  type LoadOutProgress,
  loadOutProgress,
  movingItemIds,
  type TrayLine,
} from '@gear-tracker/domain';

import {
  isOver,
  selectLoansByEvent,
  selectReservationsByEvent,
} from '@app/features/events/selectors';
import { useNow, useSelect } from '@app/store';

import { selectTray, trayEventOf } from './trayState';

/** How far the tray's event has come, counting the tray and every device's checkouts. Null without an event. */
export function useLoadOut(lines: readonly TrayLine[]): LoadOutProgress | null {
  const now = useNow();
  const tray = useSelect(selectTray);
  const event = useSelect(state => trayEventOf(state, now));
  const reserved = useSelect(
    state => event && selectReservationsByEvent(state).get(event.id),
  );
  const loans = useSelect(
    state => event && selectLoansByEvent(state).get(event.id),
  );
  return useMemo(() => {
    if (!event) return null;
    const moving = (way: Direction): string[] =>
      movingItemIds(
        lines.filter(line => line.direction === way),
        tray,
      );
    return loadOutProgress({
      reserved: reserved?.map(({ itemId }) => itemId) ?? [],
      out: loans?.flatMap(({ openItemIds }) => openItemIds) ?? [],
      going: moving('out'),
      coming: moving('in'),
      isOver: isOver(event, now),
    });
  }, [event, reserved, loans, lines, tray, now]);
}
