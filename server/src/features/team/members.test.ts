import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { permissions } from '@gear-tracker/domain';

import { newEmail, newWorkspace, signUp } from '../../../test/client';
import { openLive } from '../../../test/live';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
afterAll(() => server.stop());

const statusOf = async (client, ...request) =>
  (await client.send(...request)).status;
const roleId = async (admin, name) =>
  (await admin.get('/roles')).data.find(role => role.name === name).id;
const accept = async token =>
  statusOf(await signUp(server.url, 'New'), 'POST', '/invites/accept', {
    token,
  });
const managing = ['gear.view', 'members.manage'];

test('a freelancer sees A1 and not A2, until the scope changes', async () => {
  const alex = await newWorkspace(server.url);
  const [a1, a2] = [await alex.addItem('A1'), await alex.addItem('A2')];
  const fay = await alex.addColleague('Fay', 'Freelancer', {
    scopeItemIds: [a1.id],
  });
  const { cursor } = await fay.get('/sync');
  for (const path of ['/items', '/items?q=A2', '/sync'])
    expect(JSON.stringify(await fay.get(path))).not.toContain(a2.id);
  expect(await statusOf(fay, 'GET', `/items/${a2.id}`)).toBe(404);
  await expect(fay.checkOut([a2])).rejects.toThrow('404');

  await alex.patch(`/members/${fay.memberId}`, { scopeItemIds: [a2.id] });
  expect(await fay.get(`/sync?cursor=${cursor}`)).toMatchObject({
    reset: true,
    changes: { items: [{ id: a2.id }] },
  });
});

test('a revoked member is out at once, and what they hold stays under their name', async () => {
  const alex = await newWorkspace(server.url);
  const a1 = await alex.addItem('A1');
  const sam = await alex.addColleague('Sam');
  const gil = await alex.addColleague('Gil', 'Gear manager');
  const checkout = await sam.checkOut([a1]);
  const live = await openLive(sam);

  await alex.delete(`/members/${sam.memberId}`);
  expect(await live.closed).toBe(4404);
  expect(await statusOf(sam, 'GET', '/sync')).toBe(404);
  const { changes } = await gil.get('/sync');
  expect(changes.checkouts).toMatchObject([
    { holderMemberId: sam.memberId, openItemIds: [a1.id] },
  ]);
  expect(await gil.get(`/members/${sam.memberId}`)).toMatchObject({
    displayName: 'Sam',
    status: 'revoked',
  });
  await gil.checkIn(checkout, [a1]);
  expect(await gil.statusOf(a1)).toBe('available');
});

test('a link ends when its invite is resent or cancelled, or its sender is revoked', async () => {
  const alex = await newWorkspace(server.url);
  const first = await alex.invite('Sam');
  const second = await alex.post(`/members/${first.member.id}/invite`);
  expect([await accept(first.token), await accept(second.token)]).toEqual([
    404, 200,
  ]);
  expect(
    await statusOf(alex, 'POST', `/members/${first.member.id}/invite`),
  ).toBe(409);

  const cancelled = await alex.invite('Kim');
  await alex.delete(`/members/${cancelled.member.id}`);
  expect(await accept(cancelled.token)).toBe(404);

  const bea = await alex.addColleague('Bea', 'Admin');
  const orphan = await bea.invite('Lee', 'Admin');
  await alex.delete(`/members/${bea.memberId}`);
  expect(await accept(orphan.token)).toBe(404);
});

test('the last Admin stays, and one who is only invited does not count', async () => {
  const alex = await newWorkspace(server.url);
  await alex.invite('Ivy', 'Admin');
  const self = `/members/${alex.memberId}`;
  const crew = { roleId: await roleId(alex, 'Crew') };
  const owner = await alex.post('/roles', { name: 'Owner', permissions });
  await alex.patch(self, { roleId: owner.id });
  for (const request of [
    ['DELETE', '/membership'],
    ['DELETE', self],
    ['PATCH', self, crew],
    ['PATCH', `/roles/${owner.id}`, { limitedToScope: true }],
  ] as const)
    expect(
      (await alex.send(request[0], request[1], request[2])).body.code,
    ).toBe('last_admin');

  const bea = await alex.addColleague('Bea', 'Admin');
  const together = [alex, bea].map(admin =>
    statusOf(admin, 'DELETE', '/membership'),
  );
  expect((await Promise.all(together)).sort()).toEqual([200, 409]);
});

test('nobody gives more than they have, or changes someone who has more', async () => {
  const alex = await newWorkspace(server.url);
  const own = await alex.post('/roles', {
    name: 'Office',
    permissions: managing,
  });
  const higher = await alex.post('/roles', {
    name: 'Billing',
    permissions: ['rental.manage'],
  });
  const olu = await alex.addColleague('Olu', 'Office');
  const invitedAdmin = (await alex.invite('Ivy', 'Admin')).member;
  const sam = await olu.invite('Sam');
  const admin = { roleId: invitedAdmin.roleId };
  for (const request of [
    ['POST', '/invites', { email: newEmail('Max'), ...admin }],
    ['PATCH', `/members/${olu.memberId}`, admin],
    ['PATCH', `/members/${sam.member.id}`, admin],
    ['PATCH', `/members/${alex.memberId}`, { roleId: own.id }],
    ['POST', `/members/${invitedAdmin.id}/invite`],
    ['DELETE', `/members/${invitedAdmin.id}`],
    ['POST', '/roles', { name: 'More', permissions }],
    ['PATCH', `/roles/${own.id}`, { permissions }],
    ['PATCH', `/roles/${higher.id}`, { permissions: [] }],
    ['DELETE', `/roles/${higher.id}`],
    ['POST', '/workspace/delete', { name: 'Northlight Films' }],
  ])
    expect(await statusOf(olu, ...request), String(request)).toBe(403);

  await alex.patch(`/members/${sam.member.id}`, admin);
  expect(await accept(sam.token), 'the link that Olu saw').toBe(404);
});

test('a manager who is limited to a scope stays inside it', async () => {
  const alex = await newWorkspace(server.url);
  const [a1, a2] = [await alex.addItem('A1'), await alex.addItem('A2')];
  await alex.post('/roles', {
    name: 'Unit lead',
    permissions: managing,
    limitedToScope: true,
  });
  const inside = { scopeItemIds: [a1.id] };
  const outside = { scopeItemIds: [a2.id] };
  const uma = await alex.addColleague('Uma', 'Unit lead', inside);
  const near = (await alex.invite('Ned', 'Freelancer')).member;
  const far = (await alex.invite('Fay', 'Freelancer', outside)).member;

  expect(await uma.patch(`/members/${near.id}`, inside)).toMatchObject({
    email: null,
  });
  expect(await statusOf(uma, 'PATCH', `/members/${near.id}`, outside)).toBe(
    404,
  );
  for (const request of [
    ['POST', `/members/${far.id}/invite`],
    ['PATCH', `/members/${uma.memberId}`, inside],
    ['POST', '/roles', { name: 'Mine', permissions: [], limitedToScope: true }],
  ])
    expect(await statusOf(uma, ...request), String(request)).toBe(403);
});

test('a custom role takes effect at once, and goes only when nobody has it', async () => {
  const alex = await newWorkspace(server.url);
  const { id } = await alex.post('/roles', {
    name: 'Runner',
    permissions: ['gear.view'],
  });
  const sam = await alex.addColleague('Sam', 'Runner');
  await expect(sam.addItem('A1')).rejects.toThrow('403');
  await alex.patch(`/roles/${id}`, { permissions: ['gear.view', 'gear.edit'] });
  await sam.addItem('A1');

  await expect(alex.patch(`/roles/${id}`, { name: 'CREW' })).rejects.toThrow(
    'name_taken',
  );
  await expect(
    alex.delete(`/roles/${await roleId(alex, 'Producer')}`),
  ).rejects.toThrow('builtin_role');
  await expect(alex.delete(`/roles/${id}`)).rejects.toThrow(
    'Give Sam another role',
  );
  await sam.delete('/membership');
  await alex.delete(`/roles/${id}`);
  expect((await alex.get('/roles')).data).toHaveLength(5);
});

test('deleting takes the name and nothing on loan, and removes only that workspace', async () => {
  const { db, settings } = server.services;
  const [alex, other] = [
    await newWorkspace(server.url),
    await newWorkspace(server.url),
  ];
  const [photos, otherPhotos] = [alex, other].map(({ workspaceId }) => {
    const folder = join(settings.dataDir, 'media', workspaceId);
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'photo'), 'pixels');
    return folder;
  });
  await alex.checkOut([await alex.addItem('A1')]);
  const remove = (name = 'Northlight Films') =>
    alex.post('/workspace/delete', { name });
  const set = (table, values) =>
    db
      .updateTable(table)
      .set(values)
      .where('workspaceId', '=', alex.workspaceId)
      .execute();

  await expect(remove('Northlight')).rejects.toThrow('400');
  await set('checkouts', { partnerWorkspaceId: other.workspaceId });
  await expect(remove()).rejects.toThrow('gear_lent');
  await set('checkouts', { partnerWorkspaceId: null });
  await set('items', { ownership: 'borrowed' });
  await expect(remove()).rejects.toThrow('gear_borrowed');
  await set('items', { retired: 1 });
  expect(existsSync(photos)).toBe(true);

  const live = await openLive(alex);
  await remove();
  expect(await live.closed).toBe(4404);
  expect([photos, otherPhotos].map(existsSync)).toEqual([false, true]);
  expect(
    await db
      .selectFrom('items')
      .select('id')
      .where('workspaceId', '=', alex.workspaceId)
      .execute(),
  ).toEqual([]);
  expect((await alex.get('/me')).memberships).toEqual([]);
  expect(await statusOf(other, 'GET', '/workspace')).toBe(200);
});

test('deleting a workspace ends its shares for the collaborator', async () => {
  const [alex, partner] = [
    await newWorkspace(server.url),
    await newWorkspace(server.url),
  ];
  const { code } = await partner.post('/shares', {
    itemIds: [(await partner.addItem('A1')).id],
  });
  await alex.post('/shares/accept', { code });
  const active = async () =>
    (await partner.get('/shares')).data.filter(
      ({ status }) => status === 'active',
    );
  expect(await active()).not.toEqual([]);
  await alex.post('/workspace/delete', { name: 'Northlight Films' });
  expect(await active()).toEqual([]);
});
