import { expect, test } from 'vitest';

import { inHours, newWorkspace } from './client';
import { openLive } from './live';
import { startServerPair } from './process';

test('200 simultaneous checkouts of one item have one winner', async () => {
  const [first, second] = await startServerPair();
  const alex = await newWorkspace(first.url);
  const sam = (await alex.addColleague('Sam')).at(second.url);
  const camera = await alex.addItem('CAM1');

  const replies = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      (index % 2 ? alex : sam).send('POST', '/checkouts', {
        itemIds: [camera.id],
        dueAt: inHours(2),
      }),
    ),
  );

  const won = replies.filter(({ status }) => status === 201);
  expect(won).toHaveLength(1);
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(199);
  expect((await sam.get('/checkouts')).data).toMatchObject([
    { id: won[0].body.id, openItemIds: [camera.id] },
  ]);
  const history = (await alex.get(`/items/${camera.id}/history`)).data;
  expect(history.map(({ action }) => action)).toEqual(['checked_out', 'added']);
});

test('a change through one process reaches a device on the other', async () => {
  const [first, second] = await startServerPair();
  const alex = await newWorkspace(first.url, { plan: 'free' });
  const device = alex.at(second.url);
  const { cursor } = await device.get('/sync');
  const live = await openLive(device);

  const nudge = live.nextNudge();
  const camera = await alex.addItem('CAM1');

  expect(await nudge).toEqual({ changed: true });
  const { changes } = await device.get(`/sync?cursor=${cursor}`);
  expect(changes.items).toMatchObject([{ id: camera.id }]);
});
