import type { Feature } from '@app/navigation/routes';

import { BillingScreen } from './screens/BillingScreen';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { ClientScreen } from './screens/ClientScreen';
import { ClientsScreen } from './screens/ClientsScreen';
import { InvoiceScreen } from './screens/InvoiceScreen';
import { InvoicesScreen, OrdersScreen } from './screens/lists';
import { OrderFormScreen } from './screens/OrderFormScreen';
import { OrderScreen } from './screens/OrderScreen';

const business = { group: 'Business', permission: 'rental.manage' } as const;

export const rentals: Feature = {
  screens: [
    { name: 'Clients', path: 'clients', component: ClientsScreen },
    { name: 'Client', path: 'clients/:id', component: ClientScreen },
    { name: 'Orders', path: 'orders', component: OrdersScreen },
    { name: 'Order', path: 'orders/:id', component: OrderScreen },
    { name: 'Invoices', path: 'invoices', component: InvoicesScreen },
    { name: 'Invoice', path: 'invoices/:id', component: InvoiceScreen },
    {
      name: 'ClientForm',
      path: 'client-form',
      component: ClientFormScreen,
      modal: true,
    },
    {
      name: 'OrderForm',
      path: 'order-form',
      component: OrderFormScreen,
      modal: true,
    },
    { name: 'Billing', path: 'billing', component: BillingScreen, modal: true },
  ],
  menu: [
    {
      ...business,
      label: 'Clients',
      icon: 'domain',
      hue: 'indigo',
      route: 'Clients',
    },
    {
      ...business,
      label: 'Rental orders',
      icon: 'cart',
      hue: 'orange',
      route: 'Orders',
    },
    {
      ...business,
      label: 'Invoices',
      icon: 'receipt-text',
      hue: 'green',
      route: 'Invoices',
    },
  ],
};
