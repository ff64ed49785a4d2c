import { expect, test } from 'vitest';

import { a1, a2, a3, alex, idsOf, sam, useStage } from '../../../test/stage';

useStage();

const at = hour => `2040-03-01T${String(hour).padStart(2, '0')}:00:00.000Z`;
const addEvent = (name, from, to, fields = {}) =>
  alex.post('/events', { name, start: at(from), end: at(to), ...fields });
const tryReserve = (event, items, fields = {}, who = alex) =>
  who.send('POST', `/events/${event.id}/reservations`, {
    itemIds: idsOf(items),
    ...fields,
  });
const heldBy = async event =>
  (await alex.get(`/events/${event.id}/reservations`)).data;

test('an overlap blocks the whole request and names the item and the event', async () => {
  await tryReserve(await addEvent('Harbour', 10, 12), [a2]);
  const gala = await addEvent('Gala', 11, 13);
  expect(await tryReserve(gala, [a1, a2, a3])).toMatchObject({
    status: 409,
    body: {
      message: 'Item A2 (A2) is reserved for Harbour.',
      itemIds: [a2.id],
    },
  });
  expect(await heldBy(gala)).toEqual([]);
});

test('back-to-back events share gear, unless a load-out reaches into the first', async () => {
  await tryReserve(await addEvent('First', 10, 12), [a1]);
  const early = await addEvent('Early', 12, 14, { loadOutAt: at(11) });
  expect((await tryReserve(early, [a1])).status).toBe(409);
  expect((await tryReserve(await addEvent('Next', 12, 14), [a1])).status).toBe(
    201,
  );
});

test('reserving again keeps one reservation, and cancelling frees the item', async () => {
  const [first, second] = [
    await addEvent('First', 10, 12),
    await addEvent('Second', 10, 12),
  ];
  await tryReserve(first, [a1]);
  await tryReserve(first, [a1, a1], { end: at(11) });
  const held = await heldBy(first);
  expect(held).toMatchObject([
    { itemId: a1.id, end: at(11), status: 'active' },
  ]);
  await alex.delete(`/reservations/${held[0].id}`);
  expect((await tryReserve(second, [a1])).status).toBe(201);
});

test('a moved event takes its reservations along, unless one would collide', async () => {
  const event = await addEvent('Harbour', 10, 12);
  await tryReserve(event, [a1]);
  await tryReserve(await addEvent('Gala', 13, 15), [a1]);
  const move = (from, to) =>
    alex.send('PATCH', `/events/${event.id}`, { start: at(from), end: at(to) });

  expect((await move(11, 13)).body.loadOutAt).toBe(at(11));
  expect(await move(12, 14)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('Gala') },
  });
  expect((await move(12, 12)).body.fields).toHaveProperty('end');
  const stayed = { start: at(11), end: at(13) };
  expect(await heldBy(event)).toMatchObject([stayed]);
  expect(await alex.get(`/events/${event.id}`)).toMatchObject(stayed);
});

test('deleting an event frees its gear, and leaves no task or scope behind', async () => {
  const event = await addEvent('Harbour', 10, 12);
  await tryReserve(event, [a1]);
  await alex.post('/tasks', { eventId: event.id, title: 'Charge' });
  const { member } = await alex.invite('Fran', 'Freelancer', {
    scopeEventIds: [event.id],
  });
  await alex.delete(`/events/${event.id}`);
  expect((await alex.get('/tasks')).data).toEqual([]);
  expect((await alex.get(`/members/${member.id}`)).scopeEventIds).toEqual([]);
  expect((await tryReserve(await addEvent('Gala', 10, 12), [a1])).status).toBe(
    201,
  );
});

test('crew tick their own tasks and change nothing else', async () => {
  const event = await addEvent('Harbour', 10, 12);
  const add = assigneeId =>
    alex.post('/tasks', {
      eventId: event.id,
      title: 'Charge',
      assigneeId,
      dueAt: at(9),
    });
  const [own, others] = [await add(sam.memberId), await add(alex.memberId)];
  expect(await sam.patch(`/tasks/${own.id}`, { done: true })).toEqual({
    ...own,
    done: true,
  });
  for (const refused of [
    await sam.send('PATCH', `/tasks/${others.id}`, { done: true }),
    await sam.send('PATCH', `/tasks/${own.id}`, { title: 'Rest' }),
    await sam.send('PATCH', `/events/${event.id}`, { name: 'Mine' }),
    await tryReserve(event, [a1], {}, sam),
  ])
    expect(refused.status).toBe(403);
});

test('a freelancer sees the gear, tasks and manifest of granted events only', async () => {
  const [mine, other] = [
    await addEvent('Harbour', 10, 12),
    await addEvent('Gala', 10, 12),
  ];
  await tryReserve(mine, [a1]);
  await tryReserve(other, [a2]);
  const task = await alex.post('/tasks', { eventId: mine.id, title: 'Charge' });
  await alex.post('/tasks', { eventId: other.id, title: 'Private' });
  const fran = await alex.addColleague('Fran', 'Freelancer', {
    scopeEventIds: [mine.id],
  });

  const { changes } = await fran.get('/sync');
  expect([changes.events, changes.items, changes.tasks].map(idsOf)).toEqual([
    [mine.id],
    [a1.id],
    [task.id],
  ]);
  expect(await fran.get(`/events/${mine.id}/manifest.csv`)).toContain(
    'Item A1',
  );
  for (const part of ['', '/manifest.csv', '/reservations'])
    expect((await fran.send('GET', `/events/${other.id}${part}`)).status).toBe(
      404,
    );
});

test("the CSV manifest keeps users' text as text", async () => {
  const event = await addEvent('Harbour', 10, 12);
  await tryReserve(event, [
    await alex.addItem('007', { name: '7" monitor, D&B', serial: '=1+1' }),
  ]);
  expect(
    (await alex.get(`/events/${event.id}/manifest.csv`)).split('\r\n'),
  ).toEqual(['"name","tag","serial"', `"7"" monitor, D&B","007","'=1+1"`, '']);
});
