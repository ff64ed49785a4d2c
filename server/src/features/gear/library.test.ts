import { expect, test } from 'vitest';

import {
  a1,
  a2,
  a3,
  actionsOf,
  alex,
  historyOf,
  reserve,
  sam,
  useStage,
} from '../../../test/stage';

useStage();

const itemNow = item => alex.get(`/items/${item.id}`);

test('unused gear is deleted, leaves its kit and frees its tag', async () => {
  const kit = await alex.post('/kits', { name: 'K', itemIds: [a1.id, a2.id] });
  await reserve('Harbour shoot', [a1], 24, 48);
  const plan = {
    outcome: 'deleted',
    reservations: [{ bookingName: 'Harbour shoot' }],
  };
  expect(await alex.get(`/items/${a1.id}/removal`)).toMatchObject(plan);
  expect((await sam.send('DELETE', `/items/${a1.id}`)).status).toBe(403);

  expect(await alex.delete(`/items/${a1.id}`)).toMatchObject(plan);
  expect((await alex.send('GET', `/items/${a1.id}`)).status).toBe(404);
  expect((await alex.get(`/kits/${kit.id}`)).itemIds).toEqual([a2.id]);
  expect((await alex.addItem('A1')).assetTag).toBe('A1');
});

test("deleted gear leaves a freelancer's scope", async () => {
  const { member } = await alex.invite('Noor', 'Freelancer', {
    scopeItemIds: [a1.id, a2.id],
  });
  await alex.delete(`/items/${a1.id}`);
  const { data } = await alex.get('/members');
  expect(data.find(({ id }) => id === member.id).scopeItemIds).toEqual([a2.id]);
});

test('gear that is out stays, and once it is back it is retired with its history', async () => {
  const checkout = await sam.checkOut([a1]);
  await reserve('Harbour shoot', [a1], 48, 72);
  for (const [method, path] of [
    ['DELETE', ''],
    ['POST', '/retire'],
  ])
    expect(await alex.send(method, `/items/${a1.id}${path}`)).toMatchObject({
      status: 409,
      body: { code: 'still_out' },
    });

  await sam.checkIn(checkout, [a1]);
  expect(await alex.delete(`/items/${a1.id}`)).toMatchObject({
    outcome: 'retired',
    reservations: [{ bookingName: 'Harbour shoot' }],
  });
  expect((await alex.delete(`/items/${a1.id}`)).reservations).toEqual([]);
  expect(await actionsOf(a1)).toEqual([
    'retired',
    'returned',
    'checked_out',
    'added',
  ]);
});

test('gear on a past manifest is retired, not deleted', async () => {
  await reserve('Last week', [a1], -48, -24);
  expect(await alex.delete(`/items/${a1.id}`)).toEqual({
    outcome: 'retired',
    reservations: [],
  });
});

test('rented-in gear goes back to its vendor', async () => {
  const lens = await alex.addItem('R1', {
    ownership: 'rented_in',
    rentalReturnDate: '2030-01-31',
  });
  await alex.post(`/items/${lens.id}/retire`);
  expect(await alex.statusOf(lens)).toBe('retired');
  expect((await historyOf(lens))[0].notes).toBe('Returned to vendor');
});

test('items follow their category when it is renamed or deleted', async () => {
  const { id } = await alex.post('/categories', { name: 'Cams' });
  await alex.patch(`/items/${a1.id}`, { category: 'cams' });
  await alex.patch(`/items/${a2.id}`, { category: 'Sound' });
  const clash = await alex.send('PATCH', `/categories/${id}`, {
    name: ' SOUND',
  });
  expect(clash.body.fields.name).toBe(
    'There is already a category called Sound.',
  );

  await alex.patch(`/categories/${id}`, { name: 'CAMS' });
  expect((await itemNow(a1)).category).toBe('CAMS');
  await alex.delete(`/categories/${id}`);
  expect((await itemNow(a1)).category).toBeNull();
  expect((await itemNow(a2)).category).toBe('Sound');
});

test('deleting a location keeps its items', async () => {
  const cage = await alex.post('/locations', { name: 'Cage' });
  const truck = await alex.post('/locations', { name: 'Truck' });
  await alex.patch(`/items/${a1.id}`, { locationId: cage.id });
  await alex.patch(`/items/${a3.id}`, { locationId: truck.id });
  expect((await alex.send('POST', '/locations', { name: 'cage' })).status).toBe(
    409,
  );
  expect((await sam.send('DELETE', `/locations/${cage.id}`)).status).toBe(403);

  await alex.delete(`/locations/${cage.id}`);
  expect((await itemNow(a1)).locationId).toBeNull();
  expect((await itemNow(a3)).locationId).toBe(truck.id);
  expect((await alex.get('/locations')).data).toEqual([truck]);
});
