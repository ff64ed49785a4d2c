import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { readSettings } from '@server/settings';
import { startServer } from '@server/start';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, with TEST_DATABASE_URL, an empty PostgreSQL database, as settings for a server. */
export async function newStorage() {
  const env: Record<string, string> = {
    PORT: '0',
    // Fetch refuses port 1 without connecting, so no test reaches the real service.
    ASANA_URL: 'http://127.0.0.1:1',
    DATA_DIR: mkdtempSync(join(tmpdir(), 'gear-test-')),
  };
  const database =
    process.env.TEST_DATABASE_URL && `gear_${randomUUID().replaceAll('-', '')}`;
  if (database) {
    await administer(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), {
      pathname: database,
    }).href;
  }
  return {
    env,
    async remove() {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (database) await administer(`drop database ${database} with (force)`);
    },
  };
}

/** A real server on a free port. `clock.advance` moves its time, though not that of access tokens. */
export async function startTestServer(env = {}, options = {}) {
  const storage = await newStorage();
  let ahead = 0;
  const clock = { now: () => Date.now() + ahead, advance: by => (ahead += by) };
  const server = await startServer(readSettings({ ...storage.env, ...env }), {
    now: clock.now,
    ...options,
  });
  return {
    ...server,
    clock,
    async stop() {
      await server.stop();
      await storage.remove();
    },
  };
}
