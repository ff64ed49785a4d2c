import type { ReactElement } from 'react';

import { Row, Section } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { compareKeys, useNow, useSelect } from '@app/store';

import { isOver } from '../selectors';
import { formatSpan } from '../wording';

/** An item's current and coming reservations. Without any, it draws nothing. */
export function ItemReservations({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const go = useGo();
  const now = useNow();
  const events = useSelect(state => state.records.events);
  const reservations = useSelect(state => state.records.reservations);
  const ahead = [...reservations.values()]
    .filter(held => held.itemId === itemId && !isOver(held, now))
    .sort((a, b) => compareKeys(a.start, b.start));
  if (!ahead.length) return null;
  return (
    <Section title="Reservations">
      {ahead.map(held => {
        const event = events.get(held.bookingId);
        return (
          <Row
            key={held.id}
            title={event?.name ?? 'A rental or a loan'}
            subtitle={formatSpan(held, now)}
            onPress={event && (() => go.push('Event', { id: event.id }))}
          />
        );
      })}
    </Section>
  );
}
