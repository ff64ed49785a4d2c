import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';

import { itemIdsOf } from '@app/store/outbox/entries';

import { removeScratchFolder } from '../../../app/test/scratchFolder';
import { newWorkspace } from '../client';
import { startTestServer } from '../server';
import { startDevice } from './device';
import { anyStep, ITEMS, play } from './steps';

vi.mock(
  'react-native-quick-sqlite',
  () => import('../../../app/test/native/quickSqlite'),
);
afterAll(removeScratchFolder);

// To explore further: SEED=7 RUNS=200 npx vitest run convergence --testTimeout=0
const seed = Number(process.env.SEED ?? 1);
const numRuns = Number(process.env.RUNS ?? 8);

/** An Admin with two phones, and a crew member whose role refuses some of what is tried. */
async function gatherCrew(server) {
  const alex = await newWorkspace(server.url);
  const sam = await alex.addColleague('Sam');
  const items = [];
  while (items.length < ITEMS)
    items.push(await alex.addItem(`A${items.length}`));
  const kit = await alex.post('/kits', {
    name: 'Camera kit',
    itemIds: [items[0].id, items[1].id],
  });
  const devices = await Promise.all(
    [alex, alex, sam].map(person => startDevice(person)),
  );
  for (const device of devices) await device.settle();
  return { alex, items, kit, devices };
}

async function mendNetwork(devices) {
  for (const device of devices) {
    Object.assign(device.link, { online: true, script: [] });
    await device.link.release();
    // A request that was already under way may still have been dealt a delay.
    await vi.waitFor(async () => {
      await device.link.release();
      expect(await device.settle()).toBeNull();
    }, 60_000);
  }
  for (const { replica } of devices) expect(await replica.sync()).toBeNull();
}

async function expectOneHolderEach(alex) {
  const { data } = await alex.get('/checkouts?open=true');
  const held = data.flatMap(({ openItemIds }) => openItemIds);
  expect(held).toEqual([...new Set(held)]);
}

async function expectSameAsServer({ alex, devices }) {
  const checkouts = (await alex.get('/checkouts?open=true')).data;
  const items = (await alex.get('/items')).data;
  for (const device of devices) {
    const { queue, records } = device.state();
    const view = device.view();
    expect(queue.entries).toEqual([]);
    expect(view.checkouts.size).toBe(checkouts.length);
    for (const checkout of checkouts)
      expect(checkout).toMatchObject(view.checkouts.get(checkout.id));
    for (const item of items) {
      expect(item).toMatchObject(records.items.get(item.id));
      expect(view.checkoutOf(item.id)?.id ?? null).toBe(item.checkoutId);
    }
  }
}

async function readHistory({ alex, items }) {
  const entries = [];
  for (const { id } of items) {
    const { data } = await alex.get(`/items/${id}/history?limit=100`);
    entries.push(...data.map(entry => ({ ...entry, itemId: id })));
  }
  return entries;
}

function expectAppliedOnceOrTold(deed, history) {
  const { stamp, device, does } = deed;
  const traces = history.filter(({ lat }) => lat === stamp);
  const refused = device
    .state()
    .queue.notices.map(({ action }) => action)
    .filter(({ body }) => (body.lat ?? body.outLat) === stamp);
  const tracesOf = id => traces.filter(({ itemId }) => itemId === id);
  const wasTold = id => refused.some(action => itemIdsOf(action).includes(id));
  const label = `${does} at step ${stamp}`;

  for (const { itemId } of traces)
    expect(tracesOf(itemId), label).toHaveLength(1);
  if (deed.checkoutId) {
    expect(traces.length > 0, label).toBe(refused.length === 0);
  } else if (deed.undoes) {
    const moved = history.filter(
      ({ lat, action }) => lat === deed.undoes.stamp && action !== 'reported',
    );
    for (const { itemId } of moved)
      expect(tracesOf(itemId).length + refused.length, label).toBeGreaterThan(
        0,
      );
  } else {
    for (const itemId of deed.itemIds) {
      const [trace] = tracesOf(itemId);
      // The findings of a refused return are still recorded, as a report.
      const applied =
        !!trace && (trace.action !== 'reported' || !!trace.alreadyBack);
      expect(applied, label).toBe(!wasTold(itemId));
      if (deed.notes) expect(trace?.notes, label).toBe(deed.notes);
    }
  }
}

test('devices on a bad network end up as the server, with each action applied once or its user told', async () => {
  const anyDay = fc.array(anyStep, { maxLength: 60, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.noBias(anyDay), async steps => {
      const server = await startTestServer();
      const crew = await gatherCrew(server);
      try {
        const deeds = [];
        for (const [index, step] of steps.entries()) {
          deeds.push(await play(crew, step, index + 1));
          await expectOneHolderEach(crew.alex);
        }
        await mendNetwork(crew.devices);
        await expectSameAsServer(crew);
        for (const device of crew.devices) await device.restart();
        await expectSameAsServer(crew);

        const history = await readHistory(crew);
        for (const deed of deeds.filter(Boolean))
          expectAppliedOnceOrTold(deed, history);
      } finally {
        for (const device of crew.devices) await device.stop();
        await server.stop();
      }
    }),
    { seed, numRuns, endOnFailure: true },
  );
});
