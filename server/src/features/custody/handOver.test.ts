import { expect, test } from 'vitest';

import { newId } from '@gear-tracker/domain';

import {
  a1,
  a2,
  alex,
  historyOf,
  holderOf,
  inHours,
  reserve,
  sam,
  tryHandOver,
  useStage,
} from '../../../test/stage';

useStage();

test('a hand-over is one step, with one holder and both in the history', async () => {
  const checkout = await alex.checkOut([a1, a2]);
  const id = newId();
  for (let attempt = 0; attempt < 2; attempt++)
    expect(await tryHandOver(sam, checkout, [a1], { id })).toMatchObject({
      status: 201,
      body: { id, holderMemberId: sam.memberId },
    });
  expect(await holderOf(a2)).toBe(alex.memberId);
  expect(await historyOf(a1)).toMatchObject([
    { action: 'handed_over', holderName: 'Sam', previousHolderName: 'Alex' },
    { action: 'checked_out' },
    { action: 'added' },
  ]);
});

test('it keeps the event and a due time that has passed, but refuses a new one in the past', async () => {
  const eventId = await reserve('Harbour shoot', [a1], -5, 5);
  const dueAt = inHours(-1);
  const checkout = await alex.checkOut([a1], {
    eventId,
    outAt: inHours(-4),
    dueAt,
  });
  expect(
    (await tryHandOver(sam, checkout, [a1], { dueAt: inHours(-2) })).status,
  ).toBe(400);
  expect((await tryHandOver(sam, checkout, [a1])).body).toMatchObject({
    eventId,
    dueAt,
    status: 'overdue',
  });
});

test('crew may take gear over, but not pass it to someone else', async () => {
  const checkout = await sam.checkOut([a1]);
  expect(
    (await tryHandOver(sam, checkout, [a1], { holderMemberId: alex.memberId }))
      .status,
  ).toBe(403);
});

test('gear that came back meanwhile goes out as a plain checkout', async () => {
  const checkout = await alex.checkOut([a1]);
  await alex.checkIn(checkout, [a1]);
  await tryHandOver(sam, checkout, [a1]);
  expect((await historyOf(a1))[0]).toMatchObject({
    action: 'checked_out',
    holderName: 'Sam',
  });
});

test("a late hand-over never ends somebody's newer loan", async () => {
  const checkout = await alex.checkOut([a1, a2]);
  await alex.checkIn(checkout, [a1]);
  await alex.checkOut([a1]);
  expect(await tryHandOver(sam, checkout, [a1, a2])).toMatchObject({
    status: 409,
    body: { itemIds: [a1.id] },
  });
  expect([await holderOf(a1), await holderOf(a2)]).toEqual([
    alex.memberId,
    alex.memberId,
  ]);
});

test('a late hand-over is refused if a newer loan has come and gone', async () => {
  const checkout = await alex.checkOut([a1], { outAt: inHours(-9) });
  await alex.checkIn(checkout, [a1]);
  await alex.checkIn(await alex.checkOut([a1]), [a1]);
  const reply = await tryHandOver(sam, checkout, [a1], { at: inHours(-1) });
  expect(reply.body.blockers).toMatchObject([{ reason: 'moved_since' }]);
});
