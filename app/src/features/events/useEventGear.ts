import { useEffect, useMemo, useState } from 'react';

import {
  manifestGroups,
  type ManifestItem,
  type ProductionEvent,
  type Reservation,
} from '@gear-tracker/domain';

import { selectItems, useNow, useReplica, useSelect } from '@app/store';

import { isOver, selectReservationsByEvent } from './selectors';

export interface ReservedItem extends ManifestItem {
  reservation: Reservation;
  group: string;
}

export interface EventGear {
  /** In the manifest's order. */
  items: ReservedItem[];
  /** Why the list may be incomplete. */
  error?: string;
}

/** A device starts without reservations that have ended, so an event that has begun asks the server for them. */
function useEndedReservations(
  event: ProductionEvent,
  version: unknown,
): { data?: Reservation[]; error?: string } {
  const { call } = useReplica();
  const now = useNow();
  const hasBegun =
    Math.min(Date.parse(event.start), Date.parse(event.loadOutAt)) <= now;
  const [answer, setAnswer] = useState<{
    data?: Reservation[];
    error?: string;
  }>({});
  useEffect(() => {
    if (!hasBegun) return undefined;
    let wanted = true;
    void call<{ data: Reservation[] }>({
      url: `/events/${event.id}/reservations`,
    })
      .then(
        ({ data }) => ({
          data: data.filter(({ status }) => status === 'fulfilled'),
        }),
        (error: Error) => ({ error: error.message }),
      )
      .then(latest => wanted && setAnswer(latest));
    return () => void (wanted = false);
  }, [call, event.id, hasBegun, version]);
  return {
    data: hasBegun ? answer.data : undefined,
    error: isOver(event, now) ? answer.error : undefined,
  };
}

export function useEventGear(event: ProductionEvent): EventGear {
  const records = useSelect(selectItems);
  const kits = useSelect(state => state.records.kits);
  const byEvent = useSelect(selectReservationsByEvent);
  const ended = useEndedReservations(event, byEvent);
  const items = useMemo(() => {
    const all = [...(ended.data ?? []), ...(byEvent.get(event.id) ?? [])];
    const reserved = [
      ...new Map(all.map(held => [held.itemId, held])).values(),
    ].flatMap(reservation => {
      const item = records.get(reservation.itemId);
      return item
        ? {
            ...item,
            reservation,
            kitName: kits.get(item.kitId ?? '')?.name ?? null,
          }
        : [];
    });
    return manifestGroups(reserved).flatMap(([group, members]) =>
      members.map(item => ({ ...item, group })),
    );
  }, [ended.data, byEvent, event.id, records, kits]);
  return { items, error: ended.error };
}
