// After a release that changes what is stored, add its sample: WRITE_SAMPLE=0.2.0 npx vitest run stored
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase, sqliteFile } from '@server/db/open';
import { readSettings } from '@server/settings';
import { startServer } from '@server/start';

import { removeScratchFolder } from '../../../app/test/scratchFolder';
import { Client, password } from '../client';
import { startDevice } from '../devices/device';
import { writeSample } from './sample';

vi.mock(
  'react-native-quick-sqlite',
  () => import('../../../app/test/native/quickSqlite'),
);

const samples = join(import.meta.dirname, 'releases');
const wanted =
  process.env.WRITE_SAMPLE && join(samples, process.env.WRITE_SAMPLE);
if (wanted && !existsSync(wanted)) await writeSample(wanted);
afterAll(removeScratchFolder);

function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'gear-stored-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

test.each(readdirSync(samples))(
  'what release %s stored opens whole',
  async release => {
    const read = name => readFileSync(join(samples, release, name));
    const { writtenAt, email, workspaceId, memberId, kept, returned, replies } =
      JSON.parse(String(read('expected.json')));
    const dataDir = emptyFolder();
    writeFileSync(sqliteFile(dataDir), gunzipSync(read('gear.sqlite.gz')));
    const server = await startServer(
      readSettings({ PORT: '0', DATA_DIR: dataDir }),
      { now: () => writtenAt + 1000 },
    );
    onTestFinished(server.stop);

    const admin = new Client(server.url);
    Object.assign(admin, await admin.post('/auth/login', { email, password }), {
      workspaceId,
      memberId,
    });
    for (const [path, records] of Object.entries<object>(replies))
      expect((await admin.get(path)).data, path).toMatchObject(records);

    const device = await startDevice(
      admin,
      JSON.parse(String(read('device.json'))),
    );
    onTestFinished(device.stop);
    expect(device.state().records.items.size).toBe(replies['/items'].length);
    expect(device.view().checkoutOf(kept.id).openItemIds).toEqual([kept.id]);
    expect(device.state().queue.entries).toHaveLength(5);

    expect(await device.replica.sync()).toBeNull();
    expect(device.state().queue).toEqual({ entries: [], notices: [] });
    expect([
      await admin.statusOf(kept),
      await admin.statusOf(returned),
    ]).toEqual(['checked_out', 'in_repair']);
  },
);

test('a database from a newer release is refused with a clear message', async () => {
  const dataDir = emptyFolder();
  const db = await openDatabase({ dataDir });
  await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(
    db,
  );
  await db.destroy();
  await expect(openDatabase({ dataDir })).rejects.toThrow(/newer release/);
});
