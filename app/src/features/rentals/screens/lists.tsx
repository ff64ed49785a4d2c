import type { ReactElement } from 'react';

import { formatMoney, type Invoice, type Order } from '@gear-tracker/domain';

import { ListPage, Row } from '@app/components';
import { useLastSync } from '@app/features/common/useFetched';
import { useGo } from '@app/navigation/routes';
import { usePages } from '@app/store';

import { OrderRow, RentalBadge } from '../components/charges';
import { PagesStatus } from '../components/loading';

export function OrdersScreen(): ReactElement {
  const go = useGo();
  const orders = usePages<Order>('/orders', useLastSync());
  return (
    <ListPage
      title="Rental orders"
      actions={[
        {
          label: 'New order',
          icon: 'plus',
          onPress: () => go.navigate('OrderForm'),
        },
      ]}
      data={orders.data}
      keyOf={({ id }) => id}
      renderRow={order => <OrderRow order={order} />}
      onEndReached={orders.error ? undefined : orders.loadMore}
      listFooter={
        <PagesStatus
          pages={orders}
          empty="No orders yet. Add one to rent gear out."
        />
      }
    />
  );
}

export function InvoicesScreen(): ReactElement {
  const go = useGo();
  const invoices = usePages<Invoice>('/invoices', useLastSync());
  return (
    <ListPage
      title="Invoices"
      actions={[
        {
          label: 'Billing details',
          icon: 'cog',
          onPress: () => go.navigate('Billing'),
        },
      ]}
      data={invoices.data}
      keyOf={({ id }) => id}
      renderRow={({ id, number, buyer, total, currency, status }) => (
        <Row
          title={number}
          subtitle={buyer.name}
          value={formatMoney(total, currency)}
          badges={<RentalBadge status={status} />}
          onPress={() => go.push('Invoice', { id })}
        />
      )}
      onEndReached={invoices.error ? undefined : invoices.loadMore}
      listFooter={
        <PagesStatus
          pages={invoices}
          empty="No invoices yet. Generate one from a rental order."
        />
      }
    />
  );
}
