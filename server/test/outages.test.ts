import { execFileSync } from 'node:child_process';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startPostgres } from '../../scripts/postgres';
import { inHours, newWorkspace } from './client';
import { eventually, openLive } from './live';
import { startServerProcess, storageForTest } from './process';
import { startRelay } from './relay';
import { startTestServer } from './server';

function expectUnavailable({ status, body, headers }, words) {
  expect({ status, code: body.code }).toEqual({
    status: 503,
    code: 'unavailable',
  });
  expect(body.message).toContain(words);
  expect(headers.get('retry-after')).toBe('5');
}

/** A workspace with one item, and a request that an outbox would repeat until it is taken. */
async function queuedReport(url) {
  const alex = await newWorkspace(url);
  const camera = await alex.addItem('CAM1');
  const items = [
    { itemId: camera.id, needsRepair: true, notes: 'x'.repeat(10_000) },
  ];
  const send = () =>
    alex.send('POST', '/reports', { items }, { 'idempotency-key': 'once' });
  return { alex, camera, send };
}

async function expectToRideOutFullDisk(url, fill, free) {
  const { alex, camera, send } = await queuedReport(url);
  await fill();
  for (let attempt = 0; attempt < 3; attempt++)
    expectUnavailable(await send(), 'disk is full');
  expect(await alex.statusOf(camera)).toBe('available');

  await free();
  expect((await send()).status).toBe(201);
  expect(await alex.statusOf(camera)).toBe('in_repair');
  expect((await alex.get(`/items/${camera.id}/history`)).data).toHaveLength(2);
}

function testFullSqlite() {
  test('a database that cannot grow gives 503 until it can', async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const allowPages = count =>
      sql`pragma max_page_count = ${sql.lit(count)}`.execute(
        server.services.db,
      );
    await expectToRideOutFullDisk(
      server.url,
      () => allowPages(1),
      () => allowPages(1e9),
    );
  });

  // Only Linux can change the limits of a running process.
  if (process.platform !== 'linux') return;
  test('writes that the system refuses give 503 until it takes them again', async () => {
    const server = await startServerProcess(await storageForTest());
    const allowBytes = size =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
    await expectToRideOutFullDisk(
      server.url,
      () => allowBytes(1024),
      () => allowBytes('unlimited'),
    );
  });
}

function testLostPostgres() {
  test('a database that goes away under load gives 503, and service resumes by itself', async () => {
    const env = await storageForTest();
    const relay = await startRelay(env.DATABASE_URL);
    const [server, other] = await Promise.all([
      startServerProcess({ ...env, DATABASE_URL: relay.url }),
      startServerProcess(env),
    ]);
    const { alex, camera, send } = await queuedReport(server.url);
    const live = await openLive(alex);

    const load = Array.from({ length: 30 }, () =>
      alex.send('POST', '/items', { name: 'Cable' }),
    );
    await Promise.race(load);
    relay.cut();
    for (const reply of await Promise.all(load))
      if (reply.status !== 201) expectUnavailable(reply, 'database');
    expectUnavailable(await send(), 'database');
    expectUnavailable(await alex.send('GET', '/sync'), 'database');
    expectUnavailable(await alex.send('GET', '/health'), 'database');
    // A 401 here would sign the device out.
    const { refreshToken } = alex;
    expectUnavailable(
      await alex.send('POST', '/auth/refresh', { refreshToken }),
      'database',
    );

    // What another process did meanwhile is announced once this one is back.
    await alex.at(other.url).checkOut([camera], { dueAt: inHours(1) });
    const nudge = live.nextNudge();
    relay.mend();
    expect(await nudge).toEqual({ changed: true });
    expect((await send()).status).toBe(201);
  });

  test('a restart of PostgreSQL under load keeps what was acknowledged', async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.remove);
    const server = await startTestServer({ DATABASE_URL: cluster.url });
    onTestFinished(server.stop);
    const { alex, send } = await queuedReport(server.url);

    const acknowledged = [];
    async function addUntilRefused() {
      for (;;) {
        const reply = await alex.send('POST', '/items', { name: 'Cable' });
        if (reply.status !== 201) return expectUnavailable(reply, 'database');
        acknowledged.push(reply.body);
      }
    }
    await Promise.all([
      addUntilRefused(),
      addUntilRefused(),
      send().then(cluster.stop),
    ]);
    expectUnavailable(await send(), 'database');

    await cluster.start();
    await eventually(async () => expect((await send()).status).toBe(201));
    expect(acknowledged).not.toEqual([]);
    for (const item of acknowledged)
      expect(await alex.statusOf(item)).toBe('available');
  });
}

if (process.env.TEST_DATABASE_URL) testLostPostgres();
else testFullSqlite();
