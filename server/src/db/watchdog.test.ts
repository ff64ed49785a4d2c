import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { Kysely } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createTurns } from '@server/spine/turns';

import { outageOf } from './outage';
import { postgresDialect } from './postgres';
import { createWatchdog } from './watchdog';

/** Timeouts pass when the test says so. */
function connectTo(url) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const db = new Kysely({ dialect: postgresDialect(url) });
  onTestFinished(async () => {
    vi.useRealTimers();
    await db.destroy();
  });
  return db;
}

test('a frozen database fails a query, and the writes in line behind it, as an outage', async () => {
  const authenticatedAndReady = 'R\0\0\0\x08\0\0\0\0Z\0\0\0\x05I';
  const frozen = createServer(socket => socket.resume()).listen(0, '127.0.0.1');
  onTestFinished(() => void frozen.close());
  await once(frozen, 'listening');
  const { port } = frozen.address() as AddressInfo;
  const db = connectTo(`postgres://gear@127.0.0.1:${port}/gear`);
  const turns = createTurns();

  const writes = [1, 2, 3].map(() =>
    turns('workspace', () => db.transaction().execute(async () => {})).catch(
      outageOf,
    ),
  );
  const [socket] = await once(frozen, 'connection');
  await once(socket, 'data');
  socket.write(authenticatedAndReady);
  await once(socket, 'data');
  await vi.advanceTimersByTimeAsync(10_000);

  expect(await Promise.all(writes)).toEqual(Array(3).fill('database'));
});

if (process.env.TEST_DATABASE_URL)
  test('a slow query goes on for as long as the database answers others', async () => {
    const options = { connectionString: process.env.TEST_DATABASE_URL };
    const client = new pg.Client(options);
    await client.connect();
    onTestFinished(() => client.end());
    const watch = createWatchdog(options, 50);
    const slow = client.query('select pg_sleep(0.5)');
    expect((await watch(client, slow)).rows).toHaveLength(1);
  });
