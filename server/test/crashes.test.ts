import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { newId } from '@gear-tracker/domain';

import { inHours, newWorkspace } from './client';
import { openLive } from './live';
import { startServerProcess, storageForTest } from './process';

/** A device that checks its own items out and in, over and over, as an outbox would. */
class Device {
  acknowledged = [];
  pending;

  constructor(readonly itemIds) {
    this.queueNext();
  }

  queueNext() {
    const { itemIds } = this;
    const last = this.acknowledged.at(-1);
    const id = newId();
    this.pending =
      last?.path === '/checkouts'
        ? {
            id,
            path: '/returns',
            action: 'returned',
            body: {
              items: itemIds.map(itemId => ({ itemId, checkoutId: last.id })),
            },
          }
        : {
            id,
            path: '/checkouts',
            action: 'checked_out',
            body: { id, itemIds, dueAt: inHours(2) },
          };
  }

  /** False when the server died before it answered. */
  async sendPending(client) {
    const { id, path, body } = this.pending;
    const reply = await client
      .send('POST', path, body, { 'idempotency-key': id })
      .catch(() => null);
    if (!reply) return false;
    expect(reply.status).toBe(201);
    this.acknowledged.push(this.pending);
    this.queueNext();
    return true;
  }

  /** The actions that the server holds, which must be the same for every item. */
  async stored(client) {
    const [first, ...others] = await Promise.all(
      this.itemIds.map(async id => ({
        status: await client.statusOf({ id }),
        actions: (await client.get(`/items/${id}/history?limit=1000`)).data
          .map(({ action }) => action)
          .reverse()
          .slice(1),
      })),
    );
    for (const other of others) expect(other).toEqual(first);
    expect(first.status).toBe(
      first.actions.length % 2 ? 'checked_out' : 'available',
    );
    return first.actions;
  }
}

const actionsOf = entries => entries.map(({ action }) => action);

test('kill -9 under load loses no acknowledged write and leaves none half done', async () => {
  const env = await storageForTest();
  let server = await startServerProcess(env);
  let alex = await newWorkspace(server.url);
  const devices = [];
  for (const name of 'ABCDEF') {
    const items = await Promise.all([1, 2, 3].map(n => alex.addItem(name + n)));
    devices.push(new Device(items.map(({ id }) => id)));
  }

  for (const killAfter of [7, 40, 19, 61]) {
    let answered = 0;
    await Promise.all(
      devices.map(async device => {
        while (await device.sendPending(alex))
          if (++answered === killAfter) void server.stop('SIGKILL');
      }),
    );
    await server.stop('SIGKILL');
    server = await startServerProcess(env);
    alex = alex.at(server.url);

    for (const device of devices) {
      // The write that got no answer is there whole, or not at all.
      expect([
        actionsOf(device.acknowledged),
        actionsOf([...device.acknowledged, device.pending]),
      ]).toContainEqual(await device.stored(alex));
      expect(await device.sendPending(alex)).toBe(true);
      expect(await device.stored(alex)).toEqual(actionsOf(device.acknowledged));
    }
  }
});

/** Sends the start of a request now, and the rest when asked. */
async function startRequest(url, start) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  await once(socket, 'connect');
  socket.write(start);
  return rest => {
    socket.write(rest);
    return text(socket);
  };
}

test('SIGTERM finishes requests in flight, turns later ones away and closes live sockets', async () => {
  const env = await storageForTest();
  const server = await startServerProcess(env);
  const alex = await newWorkspace(server.url);
  const live = await openLive(alex);
  const body = JSON.stringify({ name: 'Last one in' });
  const head = [
    'POST /items HTTP/1.1',
    'Host: localhost',
    `Authorization: Bearer ${alex.accessToken}`,
    `X-Workspace-Id: ${alex.workspaceId}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ].join('\r\n');
  const finishInFlight = await startRequest(server.url, `${head}\r\n\r\n`);
  const finishLate = await startRequest(server.url, head);
  // Once this is answered, the server has read what was sent before it.
  await alex.addItem('A1');

  const exitCode = server.stop('SIGTERM');
  expect(await live.closed).toBe(1001);

  const late = await finishLate(`\r\n\r\n${body}`);
  expect(late).toMatch(/^HTTP\/1.1 503.*retry-after: 5.*"code":"unavailable"/s);
  expect(await finishInFlight(body)).toMatch(/^HTTP\/1.1 201/);
  expect(await exitCode).toBe(0);
  const restarted = alex.at((await startServerProcess(env)).url);
  expect((await restarted.get('/items?q=last')).data).toHaveLength(1);
});
