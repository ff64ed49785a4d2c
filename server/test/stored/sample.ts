import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { sql } from 'kysely';

import { DAY } from '@gear-tracker/domain';

import { startDevice } from '../devices/device';
import { startTestServer } from '../server';
import { seedWorld } from '../walk/world';

const paths = [
  '/items',
  '/kits',
  '/checkouts',
  '/members',
  '/roles',
  '/events',
  '/tasks',
  '/clients',
  '/orders',
  '/invoices',
  '/shares',
  '/borrow-requests',
];

/** Writes what this release stores: a server database with every feature's records, and a device with unsent work. */
export async function writeSample(folder: string) {
  const server = await startTestServer({ DATABASE_URL: '' });
  const { admin } = await seedWorld(server);
  const [kept, returned] = [
    await admin.addItem('KEPT'),
    await admin.addItem('RETURNED'),
  ];
  const device = await startDevice(admin);
  await device.replica.sync();
  device.link.stop();
  const { custody } = device.replica;
  await custody.checkOut({
    itemIds: [kept.id, returned.id],
    holderMemberId: admin.memberId,
    dueAt: Date.now() + DAY,
  });
  await custody.checkIn([
    { itemId: returned.id, needsRepair: true, notes: 'Loose mount' },
  ]);
  await custody.extend(
    [device.view().checkoutOf(kept.id)],
    Date.now() + 2 * DAY,
  );
  await custody.undo(await custody.checkIn([{ itemId: kept.id }]));

  const replies = {};
  for (const path of [...paths, `/items/${kept.id}/history`])
    replies[path] = (await admin.get(path)).data;
  const { email, workspaceId, memberId } = admin;
  const cache = Object.fromEntries(await device.replica.cache.read(''));
  const { dataDir } = server.services.settings;
  await sql`vacuum into ${join(dataDir, 'copy')}`.execute(server.services.db);

  mkdirSync(folder, { recursive: true });
  writeFileSync(
    join(folder, 'gear.sqlite.gz'),
    gzipSync(readFileSync(join(dataDir, 'copy'))),
  );
  writeFileSync(join(folder, 'device.json'), JSON.stringify(cache));
  writeFileSync(
    join(folder, 'expected.json'),
    JSON.stringify({
      writtenAt: Date.now(),
      email,
      workspaceId,
      memberId,
      kept,
      returned,
      replies,
    }),
  );
  await device.stop();
  await server.stop();
}
