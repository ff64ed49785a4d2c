import fc from 'fast-check';
import { expect, test } from 'vitest';

import { newId } from '@gear-tracker/domain';

import { admit } from '@server/spine/admit';

import { newWorkspace } from '../../../test/client';
import {
  a1,
  alex,
  inHours,
  returnOf,
  sam,
  server,
  undoable,
  useStage,
} from '../../../test/stage';
import { pull } from './pull';

useStage();

/** Keeps a copy as a device does, in pages small enough for writes to fall between them. */
function newDevice(who, pageSize) {
  const caller = server.services.vault.readAccessToken(who.accessToken);
  const { services } = server;
  const copy = new Map();
  let cursor = '';
  async function pullPage() {
    const context = await admit(services, services.db, caller, who.workspaceId);
    const page = await pull(context, cursor, pageSize);
    if (page.reset) copy.clear();
    for (const [kind, records] of Object.entries(page.changes))
      for (const record of records) copy.set(`${kind} ${record.id}`, record);
    for (const [kind, ids] of Object.entries(page.deleted))
      for (const id of ids) copy.delete(`${kind} ${id}`);
    const moved = page.cursor !== cursor;
    cursor = page.cursor;
    return moved;
  }
  return {
    pullPage,
    async catchUp() {
      while (await pullPage());
      return copy;
    },
  };
}

async function listedState(who) {
  const state = new Map();
  for (const path of [
    'roles',
    'members',
    'categories',
    'kits',
    'items',
    'checkouts?open=true',
  ]) {
    const [kind] = path.split('?');
    for (const record of (await who.get(`/${path}`)).data) {
      if (kind === 'items' || kind === 'checkouts') {
        delete record.status;
        delete record.checkoutId;
      }
      state.set(`${kind} ${record.id}`, record);
    }
  }
  return state.set(
    `workspaces ${who.workspaceId}`,
    await who.get('/workspace'),
  );
}

/** Writes that pick their subject by number. Many are refused, which is part of the test. */
function newWriter(admin, items, colleague) {
  const kits = [];
  let last;
  const pick = (list, n) => list[n % list.length] ?? { id: newId() };
  const pair = n => [pick(items, n).id, pick(items, n + 1).id];
  const loan = async n => ({
    id: (await admin.get(`/items/${pick(items, n).id}`)).checkoutId ?? newId(),
  });
  const act = async (path, body) =>
    (last = await undoable(admin, 'POST', path, body));
  return {
    add: async n =>
      items.push(
        await admin.post('/items', { name: 'New', category: `C${n % 3}` }),
      ),
    edit: n =>
      admin.send('PATCH', `/items/${pick(items, n).id}`, { name: `Name ${n}` }),
    out: n =>
      act('/checkouts', {
        itemIds: pair(n),
        dueAt: inHours(5),
        holderMemberId: pick([admin, colleague], n).memberId,
      }),
    back: async n =>
      act(
        '/returns',
        returnOf(await loan(n), [pick(items, n)], { needsRepair: n % 5 === 0 }),
      ),
    handOver: async n =>
      act('/handovers', {
        checkoutId: (await loan(n)).id,
        itemIds: [pick(items, n).id],
      }),
    undo: () => last?.undo(),
    addKit: async () => kits.push(await admin.post('/kits', { name: 'Kit' })),
    fillKit: n =>
      admin.send('PATCH', `/kits/${pick(kits, n).id}`, { itemIds: pair(n) }),
    deleteKit: n => admin.send('DELETE', `/kits/${pick(kits, n).id}`),
  };
}

test("paged sync converges on the server's state, whatever is written between pages", async () => {
  const step = fc.record({
    write: fc.constantFrom(...Object.keys(newWriter(null, [], null))),
    subject: fc.nat(20),
    pages: fc.nat(2),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(step, { minLength: 25, maxLength: 40 }),
      async (pageSize, steps) => {
        const admin = await newWorkspace(server.url);
        const items = [];
        for (const tag of ['B1', 'B2', 'B3', 'B4', 'B5'])
          items.push(await admin.addItem(tag));
        const fran = await admin.addColleague('Fran', 'Freelancer', {
          scopeItemIds: [items[0].id],
        });
        const writer = newWriter(admin, items, fran);
        const devices = [newDevice(admin, pageSize), newDevice(fran, pageSize)];
        for (const { write, subject, pages } of steps) {
          expect((await writer[write](subject))?.status ?? 200).toBeLessThan(
            500,
          );
          for (let page = 0; page < pages; page++)
            for (const device of devices) await device.pullPage();
        }
        expect(await devices[0].catchUp()).toEqual(await listedState(admin));
        expect(await devices[1].catchUp()).toEqual(await listedState(fran));
      },
    ),
    { seed: 20270106, numRuns: 10, endOnFailure: true },
  );
});

test('a scan sends one checkout, a return its removal, and a quiet pull nothing', async () => {
  const first = await sam.get('/sync');
  expect(first).toMatchObject({ reset: true, more: false, total: 3 });
  const checkout = await alex.checkOut([a1]);
  const out = await sam.get(`/sync?cursor=${first.cursor}`);
  expect(Object.keys(out.changes)).toEqual(['checkouts']);
  await alex.checkIn(checkout, [a1]);
  const back = await sam.get(`/sync?cursor=${out.cursor}`);
  expect([back.changes, back.deleted]).toEqual([
    {},
    { checkouts: [checkout.id] },
  ]);
  const quiet = await sam.get(`/sync?cursor=${back.cursor}`);
  expect([quiet.changes, quiet.deleted, quiet.reset]).toEqual([{}, {}, false]);
  expect((await sam.get('/sync')).deleted).toEqual({});
});

test('a restore, a new role or an unknown cursor starts the device afresh', async () => {
  const { db } = server.services;
  const { roleId } = await alex.get(`/members/${alex.memberId}`);
  for (const change of [
    db
      .updateTable('workspaces')
      .set({ epoch: newId() })
      .where('id', '=', alex.workspaceId),
    db.updateTable('members').set({ roleId }).where('id', '=', sam.memberId),
  ]) {
    const { cursor } = await sam.get('/sync');
    await change.execute();
    expect((await sam.get(`/sync?cursor=${cursor}`)).reset).toBe(true);
  }
  expect((await sam.get('/sync?cursor=nonsense')).reset).toBe(true);
});
