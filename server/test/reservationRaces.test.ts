import { expect, test } from 'vitest';

import { inHours, newWorkspace } from './client';
import { startServerPair } from './process';

test('reservations that race over two processes never overlap', async () => {
  const [first, second] = await startServerPair();
  const alex = await newWorkspace(first.url);
  const now = Date.now();
  const cameras = [await alex.addItem('CAM1'), await alex.addItem('CAM2')];
  const events = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      alex.post('/events', {
        name: `Shoot ${index}`,
        start: inHours(1 + (index % 12), now),
        end: inHours(4 + (index % 12), now),
      }),
    ),
  );

  const replies = await Promise.all(
    events.map(({ id }, index) =>
      (index % 2 ? alex : alex.at(second.url)).send(
        'POST',
        `/events/${id}/reservations`,
        {
          itemIds: cameras.map(camera => camera.id),
        },
      ),
    ),
  );

  expect(new Set(replies.map(({ status }) => status))).toEqual(
    new Set([201, 409]),
  );
  const { data } = await alex.get('/reservations');
  expect(data).toHaveLength(
    2 * replies.filter(({ status }) => status === 201).length,
  );
  const collides = a =>
    data.some(
      b =>
        a !== b && a.itemId === b.itemId && a.start < b.end && b.start < a.end,
    );
  expect(data.filter(collides)).toEqual([]);
});
