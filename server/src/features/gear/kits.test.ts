import { expect, test } from 'vitest';

import { a1, a2, alex, useStage } from '../../../test/stage';

useStage();

test('edits that add and remove items leave each other alone', async () => {
  const cable = await alex.addItem('CABLE');
  const { id } = await alex.post('/kits', { name: 'K', itemIds: [a1.id] });
  const edit = body => alex.send('PATCH', `/kits/${id}`, body);
  await Promise.all([
    edit({ addItemIds: [a2.id] }),
    edit({ addItemIds: [cable.id], removeItemIds: [a1.id] }),
  ]);
  expect((await alex.get(`/kits/${id}`)).itemIds).toEqual(
    [a2.id, cable.id].sort(),
  );

  expect((await edit({ itemIds: [a1.id] })).body.itemIds).toEqual([a1.id]);
  expect((await edit({ itemIds: [], addItemIds: [a2.id] })).status).toBe(400);
  expect(
    (await edit({ addItemIds: [a2.id], removeItemIds: [a2.id] })).status,
  ).toBe(400);
});

test('an item in another kit is neither taken nor removed from it', async () => {
  const other = await alex.post('/kits', { name: 'K', itemIds: [a1.id] });
  const { id } = await alex.post('/kits', { name: 'L' });
  const edit = body => alex.send('PATCH', `/kits/${id}`, body);
  expect((await edit({ addItemIds: [a1.id] })).status).toBe(409);
  expect((await edit({ removeItemIds: [a1.id] })).status).toBe(200);
  expect((await alex.get(`/kits/${other.id}`)).itemIds).toEqual([a1.id]);
});
