import { expect, test } from 'vitest';

import {
  a1,
  a2,
  alex,
  historyOf,
  inHours,
  reserve,
  sam,
  tryCheckOut,
  tryHandOver,
  useStage,
} from '../../../test/stage';

useStage();

const extend = (who, checkout, hours, fields = {}) =>
  who.send('PATCH', `/checkouts/${checkout.id}`, {
    dueAt: inHours(hours),
    ...fields,
  });

test("another event's reservation warns, and only checkout.any overrides it, on the record", async () => {
  await reserve('Harbour shoot', [a1], 10, 12);
  expect(await tryCheckOut(sam, [a1, a2])).toMatchObject({
    status: 409,
    body: {
      code: 'reserved',
      itemIds: [a1.id],
      message: 'Item A1 (A1) is reserved for Harbour shoot.',
    },
  });
  expect((await tryCheckOut(sam, [a1], { override: true })).status).toBe(403);
  await alex.checkOut([a1], { override: true });
  expect((await historyOf(a1))[0].overrode).toBe(true);
});

test("the loan's own event, a cancelled reservation and a later one do not warn", async () => {
  const eventId = await reserve('Own', [a1], 1, 5);
  await reserve('Called off', [a1], 6, 8, { cancelled: 1 });
  await reserve('Next week', [a1], 100, 110);
  expect((await tryCheckOut(sam, [a1], { eventId })).status).toBe(201);
});

test('a late checkout is not held up by a reservation that is over', async () => {
  await reserve('This morning', [a1], -4, -2);
  expect((await tryCheckOut(sam, [a1], { outAt: inHours(-3) })).status).toBe(
    201,
  );
});

test('extending, also by hand-over, gets the same check', async () => {
  await reserve('Harbour shoot', [a1], 30, 40);
  const checkout = await sam.checkOut([a1]);
  expect((await extend(sam, checkout, 29)).status).toBe(200);
  expect((await extend(sam, checkout, 31)).body.code).toBe('reserved');
  expect(
    (await tryHandOver(alex, checkout, [a1], { dueAt: inHours(31) })).body.code,
  ).toBe('reserved');
  await extend(alex, checkout, 31, { override: true });
  expect((await historyOf(a1))[0]).toMatchObject({
    action: 'extended',
    overrode: true,
  });
});

test("crew cannot extend a colleague's loan, and nobody a closed one", async () => {
  const checkout = await alex.checkOut([a1]);
  expect((await extend(sam, checkout, 30)).status).toBe(403);
  await alex.checkIn(checkout, [a1]);
  expect((await extend(alex, checkout, 30)).status).toBe(409);
});
