import { afterAll, beforeAll, expect, test } from 'vitest';

import { DAY, limits } from '@gear-tracker/domain';

import { newEmail, newWorkspace, signUp } from '../../../test/client';
import { openLive } from '../../../test/live';
import { startTestServer } from '../../../test/server';

let server;
beforeAll(async () => {
  server = await startTestServer({ PUBLIC_URL: 'https://gear.example.com' });
});
afterAll(() => server.stop());

const accept = (client, token) =>
  client.send('POST', '/invites/accept', { token });

test('an invite is taken by its token, once, and never by its address alone', async () => {
  const alex = await newWorkspace(server.url);
  const { member, token, link } = await alex.invite('Sam');
  expect(link).toBe(`https://gear.example.com/app/join#${token}`);
  const sameAddress = await signUp(server.url, 'Other', member.email);
  expect((await sameAddress.get('/me')).memberships).toEqual([]);

  const sam = await signUp(server.url, 'Samuel');
  const joined = await accept(sam, token);
  expect(joined.body).toMatchObject({
    id: member.id,
    status: 'active',
    displayName: 'Sam',
    email: sam.email,
  });
  expect((await accept(sam, token)).body).toEqual(joined.body);
  expect((await accept(sameAddress, token)).status).toBe(404);
});

test('of two people who accept one invite together, one joins', async () => {
  const { token } = await (await newWorkspace(server.url)).invite('Sam');
  const people = [
    await signUp(server.url, 'Sam'),
    await signUp(server.url, 'Kim'),
  ];
  const replies = await Promise.all(
    people.map(person => accept(person, token)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test('a member who opens an invite does not use it up, and it expires', async () => {
  const alex = await newWorkspace(server.url);
  const { token } = await alex.invite('Sam');
  expect((await accept(alex, token)).body.code).toBe('already_member');
  server.clock.advance(31 * DAY);
  expect((await accept(await signUp(server.url, 'Sam'), token)).status).toBe(
    404,
  );
  server.clock.advance(-31 * DAY);
});

test('a repeated invite gives the first token, which is not stored readably', async () => {
  const alex = await newWorkspace(server.url);
  const [{ id: roleId }] = (await alex.get('/roles')).data;
  const body = { email: newEmail('Sam'), roleId };
  const invite = key =>
    alex.send('POST', '/invites', body, { 'idempotency-key': key });
  const { token } = (await invite('first')).body;
  expect((await invite('first')).body.token).toBe(token);
  expect((await invite('second')).body.code).toBe('already_member');
  for (const table of ['requests', 'members', 'mail']) {
    const rows = await server.services.db
      .selectFrom(table)
      .selectAll()
      .execute();
    expect(JSON.stringify(rows)).not.toContain(token);
  }
});

test('crew can neither invite nor change the plan', async () => {
  const sam = await (await newWorkspace(server.url)).addColleague('Sam');
  await expect(sam.invite('Kim')).rejects.toThrow('403');
  await expect(sam.patch('/workspace', { plan: 'free' })).rejects.toThrow(
    '403',
  );
});

test('the free plan holds one person and fifty items, even when they arrive together', async () => {
  const alex = await newWorkspace(server.url, { plan: 'free' });
  await expect(alex.invite('Sam')).rejects.toThrow('402');
  const replies = await Promise.all(
    Array.from({ length: limits.freePlanItems + 5 }, () =>
      alex.send('POST', '/items', { name: 'Cable' }),
    ),
  );
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(50);
  expect(replies.filter(({ body }) => body.code === 'plan_limit')).toHaveLength(
    5,
  );

  await alex.patch('/workspace', { plan: 'team' });
  await alex.addItem('A51');
  await alex.invite('Sam');
  await expect(alex.patch('/workspace', { plan: 'free' })).rejects.toThrow(
    '402',
  );
});

test("nothing of one workspace shows in another's lists, sync or live connection", async () => {
  const [ours, theirs] = [
    await newWorkspace(server.url),
    await newWorkspace(server.url),
  ];
  await theirs.checkOut([await theirs.addItem('A1', { category: 'Cameras' })]);
  await ours.addItem('A1');
  for (const path of [
    '/sync',
    '/me',
    '/items?q=A1',
    '/checkouts',
    '/members',
    '/roles',
    '/categories',
  ])
    expect(JSON.stringify(await ours.get(path))).not.toContain(
      theirs.workspaceId,
    );

  const intruder = await openLive({ ...ours, workspaceId: theirs.workspaceId });
  expect(await intruder.closed).toBe(4404);
  const garbled = await openLive({ ...ours, workspaceId: 'a\0b' });
  expect(await garbled.closed).toBe(4400);
});
