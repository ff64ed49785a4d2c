import { afterAll, expect, test } from 'vitest';

import { HOUR, permissions } from '@gear-tracker/domain';

import { checkReminders } from '@server/features/reminders/job';

import { inHours } from '../client';
import { startTestServer } from '../server';
import { startSmtp } from '../smtp';
import { listOperations } from './requests';
import { seedWorld } from './world';

const smtp = await startSmtp();
const server = await startTestServer({ SMTP_URL: smtp.url });
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const marker = 'OutOfScope';
const wordedColumns = [
  'name',
  'title',
  'serial',
  'brand',
  'model',
  'place',
  'notes',
  'outsideHolderName',
  'billingAddress',
];
/** Everyone may know what their workspace and their role are called. */
const unmarkedTables = ['workspaces', 'roles'];

/** Writes the marker into every record that the workspace has so far. */
async function markEverything(workspaceId) {
  const db: any = server.services.db;
  for (const { name: table, columns } of await db.introspection.getTables()) {
    const has = column => columns.some(({ name }) => name === column);
    if (unmarkedTables.includes(table) || !has('workspaceId')) continue;
    const values = wordedColumns.filter(has).map(column => [column, marker]);
    if (table === 'members') values.push(['email', `${marker}@example.com`]);
    if (!values.length) continue;
    await db
      .updateTable(table)
      .set(Object.fromEntries(values))
      .where('workspaceId', '=', workspaceId)
      .execute();
  }
}

test.each(['Freelancer', 'Limited, with every permission'])(
  '%s: nothing outside the scope is in any reply or mail',
  async roleName => {
    const world = await seedWorld(server);
    const { admin } = world;
    await admin.post('/roles', {
      name: 'Limited, with every permission',
      permissions,
      limitedToScope: true,
    });
    const hidden = await admin.addItem('HIDDEN');
    await markEverything(admin.workspaceId);

    // The granted item shares a kit and a loan with a hidden one, and a hidden event wants it.
    const granted = await admin.addItem('GRANTED');
    await admin.post('/kits', {
      name: 'Mixed',
      itemIds: [granted.id, hidden.id],
    });
    const event = await admin.post('/events', {
      name: marker,
      start: inHours(100),
      end: inHours(110),
    });
    await admin.post(`/events/${event.id}/reservations`, {
      itemIds: [granted.id],
    });
    const noor = await admin.addColleague('Noor', roleName, {
      scopeItemIds: [granted.id],
    });
    const refusal = await noor.send('POST', '/checkouts', {
      itemIds: [granted.id],
      dueAt: inHours(105),
    });
    expect(refusal.body.message).toContain('another event');
    const loan = await admin.checkOut([granted, hidden], { dueAt: inHours(1) });
    await noor.post('/handovers', {
      checkoutId: loan.id,
      itemIds: [granted.id],
    });

    const replies = { refusal: JSON.stringify(refusal.body) };
    const ask = async (method, path, body?) =>
      (replies[`${method} ${path}`] = JSON.stringify(
        (await noor.send(method, path, body)).body,
      ));
    await ask('GET', `/items/${granted.id}/history`);
    await ask('GET', `/members/${admin.memberId}/history`);
    expect(await ask('GET', '/sync')).toContain('GRANTED');
    const operations = (await listOperations(noor)).filter(
      ({ inWorkspace }) => inWorkspace,
    );
    for (const { path } of operations.filter(
      ({ method }) => method === 'GET',
    )) {
      expect(await ask('GET', path(world))).not.toContain(hidden.id);
    }

    server.clock.advance(2 * HOUR);
    await checkReminders(server.services);
    const reminder = await smtp.waitFor(noor.email, /overdue/i);
    server.clock.advance(-2 * HOUR);
    expect(reminder.text).toContain('GRANTED');
    replies['mail'] = `${reminder.subject} ${reminder.text}`;

    for (const { method, path, body } of operations.filter(
      ({ method }) => method !== 'GET',
    )) {
      await ask(method, path(world), body(world));
    }
    expect(
      Object.entries(replies).filter(([, reply]) =>
        reply.toLowerCase().includes(marker.toLowerCase()),
      ),
    ).toEqual([]);
  },
);
