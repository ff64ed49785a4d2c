import { expect, test } from 'vitest';

import { newId } from '@gear-tracker/domain';

import {
  a1,
  a2,
  a3,
  actionsOf,
  alex,
  historyOf,
  holderOf,
  idsOf,
  inHours,
  returnOf,
  sam,
  server,
  tryCheckOut,
  useStage,
} from '../../../test/stage';

useStage();

test('acceptance 6: a check-in that needs repair puts the item in repair, until it is cleared', async () => {
  const findings = { condition: 'poor', notes: 'Bent pin', needsRepair: true };
  await sam.checkIn(await sam.checkOut([a1]), [a1], findings);
  expect(await alex.get(`/items/${a1.id}`)).toMatchObject({
    status: 'in_repair',
    condition: 'poor',
  });
  expect((await sam.send('DELETE', `/items/${a1.id}/repair`)).status).toBe(403);
  expect((await alex.delete(`/items/${a1.id}/repair`)).status).toBe(
    'available',
  );
  expect((await historyOf(a1)).slice(0, 2)).toMatchObject([
    { action: 'repair_cleared' },
    { action: 'returned', ...findings },
  ]);
});

test('items come back one by one, and the last closes the checkout', async () => {
  const checkout = await sam.checkOut([a1, a2, a3]);
  await sam.checkIn(checkout, [a1]);
  expect(await alex.statusOf(a1)).toBe('available');
  expect((await alex.get('/checkouts?open=true')).data).toMatchObject([
    { openItemIds: idsOf([a2, a3]), dueAt: checkout.dueAt },
  ]);
  await sam.checkIn(checkout, [a2, a3]);
  expect((await alex.get('/checkouts?open=true')).data).toEqual([]);
});

test('a return never precedes its checkout', async () => {
  const checkout = await sam.checkOut([a1]);
  const { checkouts } = await sam.post('/returns', {
    ...returnOf(checkout, [a1]),
    at: inHours(-4),
  });
  expect(checkouts[0].returnedAt).toBe(checkout.outAt);
});

test('a late return leaves a newer loan alone, and keeps its findings', async () => {
  const first = await sam.checkOut([a1]);
  await alex.checkIn(first, [a1]);
  await alex.checkOut([a1]);
  await sam.checkIn(first, [a1], { notes: 'Fan rattles', needsRepair: true });
  expect(await holderOf(a1)).toBe(alex.memberId);
  expect((await alex.get(`/items/${a1.id}`)).needsRepair).toBe(true);
  expect((await historyOf(a1))[0]).toMatchObject({
    notes: 'Fan rattles',
    alreadyBack: true,
  });
});

test("crew cannot return a colleague's gear, and the refusal lists only that", async () => {
  const own = returnOf(await sam.checkOut([a1]), [a1]);
  const other = returnOf(await alex.checkOut([a2]), [a2]);
  const reply = await sam.send('POST', '/returns', {
    items: [...own.items, ...other.items],
  });
  expect(reply).toMatchObject({ status: 403, body: { itemIds: [a2.id] } });
  expect(await holderOf(a1)).toBe(sam.memberId);
});

test('a return from a checkout that never was lists its items', async () => {
  const reply = await sam.send(
    'POST',
    '/returns',
    returnOf({ id: newId() }, [a1]),
  );
  expect(reply).toMatchObject({ status: 404, body: { itemIds: [a1.id] } });
});

test('gear flagged while out keeps its holder, and goes to repair on return', async () => {
  const checkout = await sam.checkOut([a1]);
  await sam.post('/reports', { items: [{ itemId: a1.id, needsRepair: true }] });
  expect(await alex.statusOf(a1)).toBe('checked_out');
  await sam.checkIn(checkout, [a1], { needsRepair: false });
  expect(await alex.statusOf(a1)).toBe('in_repair');
});

test("a revoked member's gear stays under their name, and a manager checks it in", async () => {
  const checkout = await sam.checkOut([a1]);
  await server.services.db
    .updateTable('members')
    .set({ status: 'revoked' })
    .where('id', '=', sam.memberId)
    .execute();
  expect((await tryCheckOut(alex, [a1])).body.message).toContain('Sam');
  expect(
    (await tryCheckOut(alex, [a2], { holderMemberId: sam.memberId })).status,
  ).toBe(409);
  await alex.checkIn(checkout, [a1]);
  expect(await alex.statusOf(a1)).toBe('available');
});

test('lost gear is retired by checkout.any, and can be reinstated', async () => {
  const checkout = await sam.checkOut([a1]);
  const lose = who =>
    who.send('POST', `/items/${a1.id}/lost`, { checkoutId: checkout.id });
  expect((await lose(sam)).status).toBe(403);
  expect((await lose(alex)).body.status).toBe('retired');
  expect((await alex.get('/checkouts?open=true')).data).toEqual([]);
  expect(
    (await tryCheckOut(alex, [a1], { override: true })).body.blockers,
  ).toMatchObject([{ reason: 'retired' }]);
  expect((await alex.post(`/items/${a1.id}/reinstate`)).status).toBe(
    'available',
  );
  expect((await lose(alex)).status).toBe(409);
  expect(await actionsOf(a1)).toEqual([
    'reinstated',
    'lost',
    'checked_out',
    'added',
  ]);
});

test("a member's history pages newest first, with what others did to their gear", async () => {
  await alex.checkIn(await sam.checkOut([a1, a2]), [a1]);
  await alex.checkOut([a3]);
  await alex.checkOut([a1], { holderMemberId: sam.memberId });
  const path = `/members/${sam.memberId}/history?limit=2`;
  const first = await sam.get(path);
  const second = await sam.get(`${path}&cursor=${first.next}`);
  expect([...first.data, ...second.data]).toMatchObject([
    { action: 'checked_out', actorName: 'Alex', holderName: 'Sam' },
    { action: 'returned', items: [{ title: 'Item A1 (A1)' }] },
    { action: 'checked_out', actorName: 'Sam', itemCount: 2 },
  ]);
  expect(second.next).toBeNull();
});
