import { expect, test } from 'vitest';

import { a1, a2, alex, inHours, sam, useStage } from '../../../test/stage';

useStage();

async function rent(items, hours, fields = {}, dayRate = '50') {
  const client = await alex.post('/clients', { name: 'Harbour' });
  const now = Date.now();
  return alex.post('/orders', {
    clientId: client.id,
    start: inHours(0, now),
    end: inHours(hours, now),
    lines: items.map(({ id }) => ({ itemId: id, dayRate })),
    taxRate: '0.1',
    ...fields,
  });
}
const invoiceOf = order => alex.post(`/orders/${order.id}/invoice`);

test('acceptance 9: two items at 50 a day for three days, with tax, come to 330', async () => {
  expect(await invoiceOf(await rent([a1, a2], 72))).toMatchObject({
    subtotal: '300.00',
    tax: '30.00',
    total: '330.00',
  });
  expect(await alex.statusOf(a1)).toBe('checked_out');
  for (const path of ['/clients', '/orders', '/invoices'])
    expect((await sam.send('GET', path)).status).toBe(403);
});

test('a started day counts, and tax rounds half up', async () => {
  expect((await rent([a1], 24.5)).subtotal).toBe('100.00');
  expect(await rent([a2], 24, { currency: 'EUR' }, '10.05')).toMatchObject({
    tax: '1.01',
    total: '11.06',
    currency: 'EUR',
  });
});

test('simultaneous calls give each order one invoice, numbered without gaps', async () => {
  const orders = [await rent([a1], 24), await rent([a2], 24)];
  await Promise.all([...orders, ...orders, ...orders].map(invoiceOf));
  expect(
    (await alex.get('/invoices')).data.map(({ number }) => number),
  ).toEqual(['INV-0002', 'INV-0001']);
});
