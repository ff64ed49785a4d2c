import { expect, test } from 'vitest';

import { HOUR, newId } from '@gear-tracker/domain';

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
  sam,
  server,
  tryCheckOut,
  useStage,
} from '../../../test/stage';

useStage();

test('acceptance 4: gear checked out to Sam is listed under Sam', async () => {
  const dueAt = inHours(24);
  const where = { outLat: 52.52, outLng: 13.4 };
  const reply = await tryCheckOut(alex, [a1], {
    holderMemberId: sam.memberId,
    dueAt,
    ...where,
  });
  expect(reply.status).toBe(201);
  expect((await sam.get('/checkouts?open=true')).data).toMatchObject([
    {
      holderMemberId: sam.memberId,
      openItemIds: [a1.id],
      dueAt,
      status: 'open',
      ...where,
    },
  ]);
});

test('acceptance 7: a kit with an item in repair is blocked, listing the item', async () => {
  const kit = await alex.post('/kits', {
    name: 'K',
    itemIds: idsOf([a1, a2, a3]),
  });
  await sam.post('/reports', { items: [{ itemId: a2.id, needsRepair: true }] });
  const reply = await tryCheckOut(alex, [], {
    kitIds: [kit.id],
    override: true,
  });
  expect(reply.status).toBe(409);
  expect(reply.body).toMatchObject({
    itemIds: [a2.id],
    kitIds: [kit.id],
    message: 'Item A2 (A2) is in repair.',
  });
  expect((await alex.get('/checkouts')).data).toEqual([]);
});

test('a taken item refuses the whole checkout and names its holder', async () => {
  await sam.checkOut([a1]);
  const reply = await tryCheckOut(alex, [a1, a2], { override: true });
  expect(reply.status).toBe(409);
  expect(reply.body).toMatchObject({
    itemIds: [a1.id],
    message: 'Item A1 (A1) is with Sam.',
  });
  expect(await alex.statusOf(a2)).toBe('available');
});

test('of two devices that confirm one item, one wins and the other is told who', async () => {
  const replies = await Promise.all(
    [alex, sam].map(who => tryCheckOut(who, [a1])),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  const winner = replies[0].status === 201 ? 'Alex' : 'Sam';
  expect(
    replies.find(({ status }) => status === 409).body.blockers,
  ).toMatchObject([{ itemId: a1.id, holderName: winner }]);
});

test.each([
  ['one key', { 'idempotency-key': 'tap' }],
  ['one checkout id and no key', {}],
])('five taps with %s make one checkout', async (_, headers) => {
  const fields = { id: newId(), dueAt: inHours(2) };
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => tryCheckOut(sam, [a1, a3], fields, headers)),
  );
  for (const reply of replies)
    expect(reply).toMatchObject({ status: 201, body: replies[0].body });
  expect(await actionsOf(a1)).toEqual(['checked_out', 'added']);
});

test('a repeat that arrives after the return takes nothing out again', async () => {
  const key = { 'idempotency-key': 'lost reply' };
  const first = await tryCheckOut(sam, [a1], {}, key);
  await sam.checkIn(first.body, [a1]);
  expect((await tryCheckOut(sam, [a1], {}, key)).body).toEqual(first.body);
  expect(await holderOf(a1)).toBeNull();
});

test('a key belongs to its member, and a refusal stays its answer', async () => {
  const key = { 'idempotency-key': 'same' };
  const first = await tryCheckOut(alex, [a1], {}, key);
  expect((await tryCheckOut(sam, [a1], {}, key)).status).toBe(409);
  await alex.checkIn(first.body, [a1]);
  expect((await tryCheckOut(sam, [a1], {}, key)).status).toBe(409);
});

test('the rest of a refused batch goes out under the same id and a new key', async () => {
  await alex.checkOut([a1]);
  const id = newId();
  await tryCheckOut(sam, [a1, a2], { id }, { 'idempotency-key': 'whole' });
  const rest = await tryCheckOut(
    sam,
    [a2],
    { id },
    { 'idempotency-key': 'rest' },
  );
  expect(rest.body).toMatchObject({ id, itemIds: [a2.id] });
});

test('a refusal lists items that are gone, and tells a missing event apart', async () => {
  const gone = { id: newId() };
  expect(await tryCheckOut(sam, [a1, gone])).toMatchObject({
    status: 404,
    body: { itemIds: [gone.id] },
  });
  expect((await tryCheckOut(sam, [a1], { eventId: newId() })).body.code).toBe(
    'event_gone',
  );
});

test('a kit moves exactly its items, once each, and the checkout remembers them', async () => {
  const kit = await alex.post('/kits', { name: 'K', itemIds: idsOf([a1, a2]) });
  const checkout = await sam.checkOut([a1], { kitIds: [kit.id] });
  expect(checkout.itemIds).toEqual([a1.id, a2.id]);
  expect(await alex.statusOf(a3)).toBe('available');
  await alex.patch(`/kits/${kit.id}`, { itemIds: [a3.id] });
  const { checkouts } = await sam.checkIn(checkout, [a1, a2]);
  expect(checkouts).toMatchObject([
    { status: 'returned', kits: [{ kitId: kit.id, itemIds: kit.itemIds }] },
  ]);
  expect(await actionsOf(a3)).toEqual(['added']);
});

test('only checkout.any lends to others, and an invited member can hold gear', async () => {
  const { member } = await alex.invite('Noor');
  const fields = { holderMemberId: member.id };
  expect((await tryCheckOut(sam, [a1], fields)).status).toBe(403);
  await alex.checkOut([a1], fields);
  expect(await holderOf(a1)).toBe(member.id);
});

test('a late checkout is refused if a newer loan has come and gone', async () => {
  await alex.checkIn(await alex.checkOut([a1], { outAt: inHours(-2) }), [a1]);
  expect(
    await tryCheckOut(sam, [a1, a2], { outAt: inHours(-3) }),
  ).toMatchObject({
    status: 409,
    body: {
      itemIds: [a1.id],
      blockers: [{ reason: 'moved_since', holderName: 'Alex' }],
    },
  });
  expect((await tryCheckOut(sam, [a1], { outAt: inHours(-1) })).status).toBe(
    201,
  );
});

test("the history keeps the device's time beside the server's, which caps it", async () => {
  const outAt = inHours(-5);
  await sam.checkOut([a1], { outAt });
  const [entry] = await historyOf(a1);
  expect(entry.at).toBe(outAt);
  expect(
    Date.parse(entry.recordedAt) - Date.parse(outAt),
  ).toBeGreaterThanOrEqual(5 * HOUR);
  const early = await sam.checkOut([a2], { outAt: inHours(3) });
  expect(Date.parse(early.outAt)).toBeLessThanOrEqual(server.clock.now());
});

test('a due time must follow the checkout, though both may be past', async () => {
  const outAt = inHours(-3);
  expect(await tryCheckOut(sam, [a1], { outAt, dueAt: outAt })).toMatchObject({
    status: 400,
    body: { fields: { dueAt: expect.any(String) } },
  });
  await sam.checkOut([a1], { outAt, dueAt: inHours(-1) });
  expect((await sam.get('/checkouts?open=true')).data).toMatchObject([
    { status: 'overdue' },
  ]);
});

test('an evening due time in Los Angeles is the next day in UTC, and overdue only after it', async () => {
  const ahead = Date.parse('2027-03-01T17:30:00-08:00') - server.clock.now();
  server.clock.advance(ahead);
  try {
    const checkout = await sam.checkOut([a1], {
      dueAt: '2027-03-01T19:00:00-08:00',
    });
    expect(checkout).toMatchObject({
      dueAt: '2027-03-02T03:00:00.000Z',
      status: 'open',
    });
    server.clock.advance(2 * HOUR);
    expect((await sam.get(`/checkouts/${checkout.id}`)).status).toBe('overdue');
  } finally {
    server.clock.advance(Date.now() - server.clock.now());
  }
});

test('more than 1,000 items are refused, naming the limit', async () => {
  const reply = await tryCheckOut(
    sam,
    Array.from({ length: 1001 }, () => ({ id: newId() })),
  );
  expect(reply.status).toBe(400);
  expect(reply.body.message).toContain('1000');
});
