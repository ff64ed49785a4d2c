import { expect, test } from 'vitest';

import {
  a1,
  a2,
  a3,
  alex,
  idsOf,
  inHours,
  reserve,
  returnOf,
  server,
  tryCheckOut,
  tryHandOver,
  useStage,
} from '../../../test/stage';

useStage();

const freelancer = scope => alex.addColleague('Fran', 'Freelancer', scope);
const visibleTo = async who => idsOf((await who.get('/items')).data).sort();

test("a scope is the granted items, the granted events' gear and what is held", async () => {
  const eventId = await reserve('Harbour shoot', [a2], 1, 5);
  const fran = await freelancer({
    scopeItemIds: [a1.id],
    scopeEventIds: [eventId],
  });
  expect(await visibleTo(fran)).toEqual(idsOf([a1, a2]).sort());
  const checkout = await alex.checkOut([a3], { holderMemberId: fran.memberId });
  expect(await visibleTo(fran)).toContain(a3.id);
  await fran.checkIn(checkout, [a3]);
  expect(await visibleTo(fran)).not.toContain(a3.id);
  expect(await visibleTo(await freelancer({}))).toEqual([]);
});

test('gear outside the scope is in no answer', async () => {
  const kit = await alex.post('/kits', { name: 'K', itemIds: idsOf([a1, a2]) });
  const checkout = await alex.checkOut([], { kitIds: [kit.id] });
  const fran = await freelancer({ scopeItemIds: [a1.id] });
  for (const path of [
    '/items?q=item',
    '/kits',
    '/checkouts',
    '/sync',
    `/items/${a1.id}/history`,
    `/members/${alex.memberId}/history`,
  ]) {
    const text = JSON.stringify(await fran.get(path));
    expect(text).toContain(a1.id);
    for (const hidden of [a2.id, a2.name, alex.email])
      expect(text).not.toContain(hidden);
  }
  for (const reply of [
    await fran.send('GET', `/items/${a2.id}`),
    await fran.send('GET', `/items/${a2.id}/history`),
    await tryCheckOut(fran, [a3]),
    await tryCheckOut(fran, [], { kitIds: [kit.id] }),
    await tryHandOver(fran, checkout, [a2]),
    await fran.send('POST', '/returns', returnOf(checkout, [a2])),
    await fran.send('POST', '/reports', {
      items: [{ itemId: a2.id, notes: 'Dent' }],
    }),
  ]) {
    expect(reply.status).toBe(404);
    expect(reply.body.message).not.toContain('Item A');
  }
});

test('a conflict outside the scope is "another event"', async () => {
  await reserve('Secret launch', [a1], 1, 5);
  const { body } = await tryCheckOut(
    await freelancer({ scopeItemIds: [a1.id] }),
    [a1],
  );
  expect(body.message).toBe('Item A1 (A1) is reserved for another event.');
  expect(JSON.stringify(body)).not.toContain('Secret');
});

test('a scoped manager cannot change the due time of gear outside the scope', async () => {
  const checkout = await alex.checkOut([a1, a2]);
  const fran = await freelancer({ scopeItemIds: [a1.id] });
  await server.services.db
    .updateTable('roles')
    .set({ permissions: '["gear.view","checkout.any"]' })
    .where('workspaceId', '=', alex.workspaceId)
    .where('name', '=', 'Freelancer')
    .execute();
  for (const hours of [2, 48]) {
    const reply = await fran.send('PATCH', `/checkouts/${checkout.id}`, {
      dueAt: inHours(hours),
    });
    expect(reply.status).toBe(403);
    expect(JSON.stringify(reply.body)).not.toContain(a2.id);
  }
});

test('gear that leaves the scope leaves the device, and a late note on it is still kept', async () => {
  const fran = await freelancer({});
  const checkout = await alex.checkOut([a1], { holderMemberId: fran.memberId });
  const { cursor, changes } = await fran.get('/sync');
  expect(idsOf(changes.items)).toEqual([a1.id]);
  await alex.checkIn(checkout, [a1]);
  const next = await fran.get(`/sync?cursor=${cursor}`);
  expect(next.reset).toBe(true);
  expect(next.changes.items).toBeUndefined();
  await fran.checkIn(checkout, [a1], { needsRepair: true });
  expect(await alex.statusOf(a1)).toBe('in_repair');
  expect((await tryHandOver(fran, checkout, [a1])).status).toBe(404);
});
