import { expect, test } from 'vitest';

import { newWorkspace } from '../../../test/client';
import { startServerPair } from '../../../test/process';
import {
  a1,
  a2,
  alex,
  inHours,
  reserve,
  sam,
  tryCheckOut,
  useStage,
} from '../../../test/stage';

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

const checkoutOf = order => alex.get(`/checkouts/${order.checkoutId}`);
const tryStep = (order, step) =>
  alex.send('POST', `/orders/${order.id}/${step}`, {});
const book = () => rent([a1], 72, { start: inHours(48) });

test('a new end moves the bill and the due time together, or neither', async () => {
  const order = await rent([a1], 24);
  const path = `/orders/${order.id}`;
  const end = inHours(47);
  expect((await alex.patch(path, { end })).total).toBe('110.00');
  expect((await checkoutOf(order)).dueAt).toBe(end);

  await reserve('Night shoot', [a1], 60, 70);
  expect((await alex.send('PATCH', path, { end: inHours(65) })).status).toBe(
    409,
  );
  expect(await alex.get(path)).toMatchObject({ end, total: '110.00' });

  await alex.checkIn({ id: order.checkoutId }, [a1]);
  expect((await alex.patch(path, { end: order.end })).total).toBe('55.00');
  expect((await checkoutOf(order)).dueAt).toBe(end);
});

test('a later order holds its gear, and goes out once at pick-up', async () => {
  const order = await book();
  expect(order).toMatchObject({ status: 'booked', checkoutId: null });
  expect((await tryCheckOut(sam, [a1], { dueAt: inHours(60) })).status).toBe(
    409,
  );
  const { body: out } = await tryStep(order, 'pickup');
  expect(await checkoutOf(out)).toMatchObject({
    outsideHolderName: 'Harbour',
    dueAt: order.end,
  });
  expect((await tryStep(order, 'pickup')).body).toEqual(out);
  expect((await tryStep(order, 'cancel')).status).toBe(409);
});

test('cancelling frees the gear for good', async () => {
  const order = await book();
  expect((await tryStep(order, 'cancel')).body.status).toBe('cancelled');
  expect((await tryStep(order, 'pickup')).status).toBe(409);
  await sam.checkOut([a1], { dueAt: inHours(60) });
  expect(await alex.statusOf(a1)).toBe('checked_out');
});

test('a void invoice keeps its number, and only its successor is owed', async () => {
  const order = await rent([a1], 24);
  const path = `/invoices/${(await invoiceOf(order)).id}`;
  await alex.post(`${path}/void`);
  await alex.patch(`/orders/${order.id}`, { taxRate: '0' });
  expect(await invoiceOf(order)).toMatchObject({
    number: 'INV-0002',
    total: '50.00',
  });
  expect(await alex.get(path)).toMatchObject({
    number: 'INV-0001',
    status: 'void',
    total: '55.00',
  });
  expect((await alex.send('POST', `${path}/paid`)).status).toBe(409);
  expect(
    (await alex.get(`/clients/${order.clientId}/balance`)).owed,
  ).toMatchObject([{ amount: '50.00' }]);
});

test("a client's new name reaches open checkouts and drafts, but not paid invoices", async () => {
  const order = await rent([a1], 24);
  const { clientId } = order;
  await alex.post(`/invoices/${(await invoiceOf(order)).id}/paid`);
  await invoiceOf(await rent([a2], 24, { clientId }));
  await alex.patch(`/clients/${clientId}`, { name: 'Quay' });
  expect((await checkoutOf(order)).outsideHolderName).toBe('Quay');
  expect(
    (await alex.get('/invoices')).data.map(({ buyer }) => buyer.name),
  ).toEqual(['Quay', 'Harbour']);
});

test('simultaneous calls to two servers give each order one invoice, numbered without gaps', async () => {
  const [first, second] = await startServerPair();
  const owner = await newWorkspace(first.url);
  const client = await owner.post('/clients', { name: 'Harbour' });
  const orders = await Promise.all(
    ['B1', 'B2', 'B3', 'B4'].map(async tag =>
      owner.post('/orders', {
        clientId: client.id,
        start: inHours(0),
        end: inHours(24),
        taxRate: '0',
        lines: [{ itemId: (await owner.addItem(tag)).id, dayRate: '50' }],
      }),
    ),
  );
  await Promise.all(
    orders.flatMap(({ id }) =>
      [first, second, first, second].map(({ url }) =>
        owner.at(url).post(`/orders/${id}/invoice`),
      ),
    ),
  );
  expect(
    (await owner.get('/invoices')).data.map(({ number }) => number),
  ).toEqual(['INV-0004', 'INV-0003', 'INV-0002', 'INV-0001']);
}, 60_000);
