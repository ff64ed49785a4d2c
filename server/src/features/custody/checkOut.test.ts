import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { newId } from '@gear-tracker/domain';

import { inHours, newWorkspace } from '../../../test/client';
import { startTestServer } from '../../../test/server';

let server, alex, sam, a1, a2, a3;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  alex = await newWorkspace(server.url);
  sam = await alex.addColleague('Sam');
  [a1, a2, a3] = [
    await alex.addItem('A1'),
    await alex.addItem('A2'),
    await alex.addItem('A3'),
  ];
});

test('a taken item refuses the whole checkout and names its holder', async () => {
  await sam.checkOut([a1]);
  const reply = await alex.send('POST', '/checkouts', {
    itemIds: [a1.id, a2.id],
    dueAt: inHours(2),
  });
  expect(reply.status).toBe(409);
  expect(reply.body).toMatchObject({
    itemIds: [a1.id],
    message: 'Item A1 (A1) is with Sam.',
  });
  expect(await alex.statusOf(a2)).toBe('available');
});

test('five taps with one key make one checkout', async () => {
  const body = { id: newId(), itemIds: [a1.id, a3.id], dueAt: inHours(2) };
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() =>
      sam.post('/checkouts', body, { 'idempotency-key': 'tap' }),
    ),
  );
  expect(new Set(replies.map(reply => JSON.stringify(reply))).size).toBe(1);
  expect((await alex.get('/checkouts')).data).toHaveLength(1);
  expect((await alex.get('/sync')).changes.checkouts).toMatchObject([
    { id: body.id, openItemIds: body.itemIds },
  ]);
  expect(
    (await alex.get(`/items/${a1.id}/history`)).data.map(entry => entry.action),
  ).toEqual(['checked_out', 'added']);
  expect(Object.keys((await alex.get('/openapi.json')).paths)).toContain(
    '/checkouts',
  );
});
