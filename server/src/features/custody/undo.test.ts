import { expect, test } from 'vitest';

import { newId, remainderKey } from '@gear-tracker/domain';

import {
  a1,
  a2,
  actionsOf,
  alex,
  historyOf,
  holderOf,
  idsOf,
  inHours,
  returnOf,
  sam,
  tryCheckOut,
  tryHandOver,
  undoable,
  useStage,
} from '../../../test/stage';

useStage();

const takeOut = (who, items) =>
  undoable(who, 'POST', '/checkouts', {
    itemIds: idsOf(items),
    dueAt: inHours(24),
  });

test('undoing a checkout frees the gear once, and erases nothing', async () => {
  const { undo } = await takeOut(sam, [a1]);
  expect((await undo(alex)).body).toEqual({ undone: false });
  expect((await undo()).body).toEqual({ undone: true });
  expect((await undo()).body).toEqual({ undone: false });
  expect(await actionsOf(a1)).toEqual(['undone', 'checked_out', 'added']);
  expect((await tryCheckOut(alex, [a1], { outAt: inHours(-1) })).status).toBe(
    201,
  );
});

test('undoing a refused action does nothing', async () => {
  await alex.checkOut([a1]);
  const { undo } = await takeOut(sam, [a1]);
  expect((await undo()).body).toEqual({ undone: false });
  expect(await holderOf(a1)).toBe(alex.memberId);
});

test('undoing a refused action covers the rest of it, however often that was sent again', async () => {
  await alex.checkOut([a1]);
  const send = (items, key) =>
    sam.send(
      'POST',
      '/checkouts',
      { itemIds: idsOf(items), dueAt: inHours(24) },
      { 'idempotency-key': key },
    );
  const key = newId(20);
  expect((await send([a1, a2], key)).status).toBe(409);
  expect((await send([a1, a2], remainderKey(key))).status).toBe(409);
  expect((await send([a2], remainderKey(remainderKey(key)))).status).toBe(201);

  expect(await sam.post('/undo', { key })).toEqual({ undone: true });
  expect(await sam.post('/undo', { key })).toEqual({ undone: false });
  expect(await actionsOf(a2)).toEqual(['undone', 'checked_out', 'added']);
  expect(await holderOf(a1)).toBe(alex.memberId);
});

test('undoing a return reopens the loan and takes back its findings', async () => {
  const checkout = await sam.checkOut([a1, a2]);
  const { undo } = await undoable(
    sam,
    'POST',
    '/returns',
    returnOf(checkout, [a2, a1], { needsRepair: true, condition: 'poor' }),
  );
  await undo();
  expect(await sam.get(`/checkouts/${checkout.id}`)).toEqual(checkout);
  expect(await sam.get(`/items/${a1.id}`)).toMatchObject({
    needsRepair: false,
    condition: 'good',
    checkoutId: checkout.id,
  });
});

test("undoing a hand-over gives the gear back, and shows in both members' history", async () => {
  const checkout = await alex.checkOut([a1]);
  const { undo } = await undoable(sam, 'POST', '/handovers', {
    checkoutId: checkout.id,
    itemIds: [a1.id],
  });
  await undo();
  expect((await alex.get('/checkouts?open=true')).data).toEqual([checkout]);
  for (const { memberId } of [alex, sam])
    expect(
      (await alex.get(`/members/${memberId}/history`)).data[0],
    ).toMatchObject({ action: 'undone', undid: 'handed_over' });
});

test('undoing an extension restores the due time', async () => {
  const checkout = await sam.checkOut([a1]);
  const { undo } = await undoable(sam, 'PATCH', `/checkouts/${checkout.id}`, {
    dueAt: inHours(48),
  });
  await undo();
  expect(await sam.get(`/checkouts/${checkout.id}`)).toEqual(checkout);
});

test('nothing is undone once the gear has moved', async () => {
  const out = await takeOut(sam, [a1, a2]);
  const extension = await undoable(sam, 'PATCH', `/checkouts/${out.body.id}`, {
    dueAt: inHours(48),
  });
  await tryHandOver(alex, out.body, [a1]);
  const back = await undoable(
    sam,
    'POST',
    '/returns',
    returnOf(out.body, [a2]),
  );
  await alex.checkOut([a2]);
  for (const { undo } of [out, extension, back])
    expect(await undo()).toMatchObject({
      status: 409,
      body: { code: 'moved_since' },
    });
  expect([await holderOf(a1), await holderOf(a2)]).toEqual([
    alex.memberId,
    alex.memberId,
  ]);
});

test("undoing a repair flag leaves a colleague's later one", async () => {
  const flag = item => ({ items: [{ itemId: item.id, needsRepair: true }] });
  await (await undoable(sam, 'POST', '/reports', flag(a1))).undo();
  expect(await alex.statusOf(a1)).toBe('available');
  expect((await historyOf(a1))[0]).toMatchObject({
    action: 'undone',
    undid: 'reported',
  });

  const { undo } = await undoable(sam, 'POST', '/reports', flag(a2));
  await alex.post('/reports', flag(a2));
  await undo();
  expect(await alex.statusOf(a2)).toBe('in_repair');
});
