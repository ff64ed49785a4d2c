import type { ReactElement } from 'react';

import {
  countOf,
  formatMoney,
  type Invoice,
  type Order,
  taxLabel,
  type Totals,
} from '@gear-tracker/domain';

import { Badge, Row, Section, type Tone } from '@app/components';
import { capitalized, formatDay } from '@app/features/common/time';
import { useGo } from '@app/navigation/routes';
import { useNow, useSelect } from '@app/store';

type Status = Order['status'] | Invoice['status'];

const tones: Partial<Record<Status, Tone>> = {
  out: 'info',
  overdue: 'danger',
  returned: 'success',
  sent: 'warning',
  paid: 'success',
};

export const RentalBadge = ({ status }: { status: Status }): ReactElement => (
  <Badge label={capitalized(status)} tone={tones[status] ?? 'neutral'} />
);

export function OrderRow({ order }: { order: Order }): ReactElement {
  const go = useGo();
  const now = useNow();
  const client = useSelect(state => state.records.clients.get(order.clientId));
  return (
    <Row
      title={`Order ${order.number} · ${client?.name ?? 'Client'}`}
      subtitle={`${countOf(order.lines.length, 'item')}, ${formatDay(order.start, now)} to ${formatDay(order.end, now)}`}
      value={formatMoney(order.total, order.currency)}
      badges={<RentalBadge status={order.status} />}
      onPress={() => go.push('Order', { id: order.id })}
    />
  );
}

export const LinesSection = ({
  lines,
  currency,
}: Pick<Order, 'lines' | 'currency'>): ReactElement => (
  <Section title="Items">
    {lines.map(({ itemId, title, days, dayRate, amount }) => (
      <Row
        key={itemId}
        title={title}
        subtitle={`${countOf(days, 'day')} at ${formatMoney(dayRate, currency)}`}
        value={formatMoney(amount, currency)}
      />
    ))}
  </Section>
);

export const TotalsSection = ({
  subtotal,
  tax,
  total,
  taxRate,
  currency,
}: Totals & Pick<Order, 'taxRate' | 'currency'>): ReactElement => (
  <Section>
    <Row title="Subtotal" value={formatMoney(subtotal, currency)} />
    <Row title={taxLabel(taxRate)} value={formatMoney(tax, currency)} />
    <Row
      title={`Total (${currency})`}
      titleVariant="headline"
      valueTone="default"
      value={formatMoney(total, currency)}
    />
  </Section>
);
