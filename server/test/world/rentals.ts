import { inHours } from '../client';

export async function seed(admin) {
  const client = await admin.post('/clients', {
    name: 'Harbour Pictures',
    contactEmail: 'accounts@example.com',
  });
  const terms = async tag => ({
    start: inHours(48),
    end: inHours(72),
    lines: [{ itemId: (await admin.addItem(tag)).id, dayRate: '50' }],
    taxRate: '0.1',
    currency: 'EUR',
  });
  const order = await admin.post('/orders', {
    clientId: client.id,
    ...(await terms('RENT1')),
  });
  const invoice = await admin.post(`/orders/${order.id}/invoice`);
  const body = await terms('RENT2');
  return {
    ids: { client: client.id, order: order.id, invoice: invoice.id },
    routes: { 'POST /orders': { body }, 'PATCH /orders/{id}': { body } },
  };
}
