import type { ReactElement } from 'react';

import type { Invoice, Order } from '@gear-tracker/domain';

import { ActionRow, Page, Row, Section, useDialogs } from '@app/components';
import { formatTime } from '@app/features/common/time';
import { useAttempt } from '@app/features/common/useAttempt';
import { useFetched } from '@app/features/common/useFetched';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { useNow, useSelect } from '@app/store';

import {
  LinesSection,
  RentalBadge,
  TotalsSection,
} from '../components/charges';
import { LoadingPage } from '../components/loading';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const order = useFetched<Order>(`/orders/${route.params.id}`);
  return order.data ? (
    <OrderDetail order={order.data} />
  ) : (
    <LoadingPage title="Order" fetched={order} />
  );
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const go = useGo();
  const now = useNow();
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const client = useSelect(state => state.records.clients.get(order.clientId));
  const url = `/orders/${order.id}`;
  const isBooked = order.status === 'booked';

  async function openInvoice(): Promise<void> {
    go.push('Invoice', {
      id: order.invoiceId ?? (await save<Invoice>('POST', `${url}/invoice`)).id,
    });
  }

  async function cancel(): Promise<void> {
    if (
      await confirm({
        title: 'Cancel this order?',
        confirmLabel: 'Cancel order',
        cancelLabel: 'Keep',
        destructive: true,
      })
    )
      await save('POST', `${url}/cancel`);
  }

  return (
    <Page title={`Order ${order.number}`} subtitle={client?.name}>
      <Section>
        <Row title="Status" trailing={<RentalBadge status={order.status} />} />
        <Row title="Start" value={formatTime(order.start, now)} />
        <Row title="End" value={formatTime(order.end, now)} />
        {isBooked && (
          <ActionRow
            label="Check out to client"
            onPress={() => attempt(() => save('POST', `${url}/pickup`, {}))}
          />
        )}
        {order.status !== 'cancelled' && (
          <ActionRow
            label={order.invoiceId ? 'View invoice' : 'Generate invoice'}
            onPress={() => attempt(openInvoice)}
          />
        )}
        {isBooked && (
          <ActionRow
            destructive
            label="Cancel order"
            onPress={() => attempt(cancel)}
          />
        )}
      </Section>
      <LinesSection {...order} />
      <TotalsSection {...order} />
    </Page>
  );
}
