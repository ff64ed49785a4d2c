import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach } from 'vitest';

import { HOUR, newId } from '@gear-tracker/domain';

import { withWorkspaceLock } from '@server/spine/write';

import { inHours, newWorkspace } from './client';
import { startTestServer } from './server';

export { inHours };

// Each test gets a new workspace: Alex is its Admin, Sam is crew, and it owns three items.
export let server, alex, sam, a1, a2, a3;

export function useStage() {
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());
  beforeEach(async () => {
    alex = await newWorkspace(server.url);
    sam = await alex.addColleague('Sam');
    a1 = await alex.addItem('A1');
    a2 = await alex.addItem('A2');
    a3 = await alex.addItem('A3');
  });
}

export const idsOf = records => records.map(({ id }) => id);

export const tryCheckOut = (who, items, fields = {}, headers = {}) =>
  who.send(
    'POST',
    '/checkouts',
    { itemIds: idsOf(items), dueAt: inHours(24), ...fields },
    headers,
  );

export const tryHandOver = (who, checkout, items, fields = {}) =>
  who.send('POST', '/handovers', {
    checkoutId: checkout.id,
    itemIds: idsOf(items),
    ...fields,
  });

export const returnOf = (checkout, items, findings = {}) => ({
  items: items.map(({ id }) => ({
    itemId: id,
    checkoutId: checkout.id,
    ...findings,
  })),
});

export const historyOf = async item =>
  (await alex.get(`/items/${item.id}/history`)).data;

export const actionsOf = async item =>
  (await historyOf(item)).map(({ action }) => action);

export async function holderOf(item) {
  const { checkoutId } = await alex.get(`/items/${item.id}`);
  return checkoutId
    ? (await alex.get(`/checkouts/${checkoutId}`)).holderMemberId
    : null;
}

/** Sends a request under a new key, and gives its reply with a way to undo it. */
export async function undoable(who, method, path, body) {
  const key = randomUUID();
  const reply = await who.send(method, path, body, { 'idempotency-key': key });
  return { ...reply, undo: (by = who) => by.send('POST', '/undo', { key }) };
}

/** Stores an event that reserves the items, between two hours counted from now. Gives its id. */
export function reserve(name, items, fromHour, toHour, { cancelled = 0 } = {}) {
  const { workspaceId } = alex;
  const id = newId();
  const start = Date.now() + fromHour * HOUR;
  const end = Date.now() + toHour * HOUR;
  return withWorkspaceLock(
    server.services,
    workspaceId,
    async (db: any, rev) => {
      const common = { workspaceId, rev, start, end };
      await db
        .insertInto('events')
        .values({
          ...common,
          id,
          name,
          loadOutAt: start,
          place: '',
          crew: '[]',
        })
        .execute();
      await db
        .insertInto('reservations')
        .values(
          items.map(item => ({
            ...common,
            id: newId(),
            eventId: id,
            bookingId: id,
            itemId: item.id,
            cancelled,
          })),
        )
        .execute();
      return id;
    },
  );
}
