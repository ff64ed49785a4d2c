import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { limits, newId } from '@gear-tracker/domain';

import {
  Client,
  inHours,
  newWorkspace,
  password,
  sendRaw,
} from '../../test/client';
import { startTestServer } from '../../test/server';

const webRoot = mkdtempSync(join(tmpdir(), 'gear-web-'));
let server, alex;
beforeAll(async () => {
  writeFileSync(join(webRoot, 'index.html'), '<title>App</title>');
  server = await startTestServer({}, { webRoot });
  alex = await newWorkspace(server.url);
});
afterAll(async () => {
  await server.stop();
  rmSync(webRoot, { recursive: true });
});

test('replies carry a strict policy that works on plain HTTP, and only the app may be cached', async () => {
  for (const path of ['/items', '/nowhere', '/app/gear', '/app/missing.js']) {
    const { headers } = await alex.send('GET', path);
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'self'",
    );
    expect(headers.get('content-security-policy')).not.toContain('upgrade');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.has('strict-transport-security')).toBe(false);
    expect(headers.get('cache-control')).toBe(
      path === '/app/gear' ? 'public, max-age=0' : 'no-store',
    );
  }
});

test('a server with an HTTPS address tells browsers to keep to HTTPS', async () => {
  const secure = await startTestServer({
    PUBLIC_URL: 'https://gear.example.com',
  });
  onTestFinished(secure.stop);
  const { headers } = await new Client(secure.url).send('GET', '/health');
  expect(headers.get('strict-transport-security')).toMatch(/^max-age=/);
});

test('large replies are compressed and small ones are not', async () => {
  for (let count = 0; count < 30; count++) await alex.addItem(`Z${count}`);
  const get = path =>
    alex.send('GET', path, undefined, { 'accept-encoding': 'gzip' });
  const large = await get('/sync');
  expect(large.headers.get('content-encoding')).toBe('gzip');
  expect(large.body.changes.items.length).toBeGreaterThanOrEqual(30);
  expect((await get('/workspace')).headers.has('content-encoding')).toBe(false);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call without a body may still say %s',
  async type => {
    const kit = await alex.post('/kits', { name: 'Spare' });
    expect(
      (await sendRaw(alex, 'DELETE', `/kits/${kit.id}`, { type })).status,
    ).toBe(200);
    expect((await sendRaw(alex, 'POST', '/auth/logout', { type })).status).toBe(
      200,
    );
    expect((await sendRaw(alex, 'POST', '/items', { type })).status).toBe(400);
  },
);

test('the fullest return is read, and anything larger is refused by its limit', async () => {
  const entry = () => ({
    itemId: newId(),
    checkoutId: newId(),
    condition: 'poor',
    needsRepair: true,
    notes: 'a, "b" '.padEnd(limits.noteLength, ','),
    photoKeys: Array.from({ length: limits.photosPerRecord }, () => newId()),
  });
  const items = Array.from({ length: limits.itemsPerAction }, entry);
  // It got as far as looking the items up.
  expect((await alex.send('POST', '/returns', { items })).status).toBe(404);

  const refusals = [
    await sendRaw(alex, 'POST', '/returns', { length: 17 * 2 ** 20 }),
    await sendRaw(alex, 'POST', '/auth/login', { length: 2 ** 20 }),
    await alex.send('POST', '/returns', { items: Array(100_000).fill({}) }),
  ];
  expect(refusals.map(({ status, body }) => [status, body.message])).toEqual([
    [413, expect.stringContaining('16 MB')],
    [413, expect.stringContaining('64 kB')],
    [413, expect.stringContaining('1000 items')],
  ]);
});

test('half an emoji is replaced, and other text is kept as it was sent', async () => {
  const { id } = await alex.post('/items', {
    name: '🎥 \ud83c \\ud83c \\\udfa5',
  });
  expect((await alex.get(`/items/${id}`)).name).toBe(
    '🎥 \ufffd \\ud83c \\\ufffd',
  );
});

test('invalid fields are explained in plain words', async () => {
  const checkout = await alex.send('POST', '/checkouts', {
    itemIds: 'all',
    dueAt: inHours(1),
    outLat: 91,
  });
  expect(checkout.body).toEqual({
    code: 'invalid',
    message: 'Item ids: This must be a list.',
    fields: { itemIds: 'This must be a list.', outLat: 'Use at most 90.' },
  });
  const report = await alex.send('POST', '/reports', {
    items: [{ condition: 'wet' }],
  });
  expect(report.body.fields).toEqual({
    'items.0.condition': 'Choose one of: new, good, fair, poor.',
    'items.0.itemId': 'This is required.',
  });
});

test('a failure is logged without the passwords and tokens of its request', async () => {
  const broken = await startTestServer();
  onTestFinished(broken.stop);
  const sam = await newWorkspace(broken.url);
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  await sql`alter table sessions rename to gone`.execute(broken.services.db);

  const { email, accessToken, refreshToken } = sam;
  const replies = [
    await sam.send('POST', '/auth/login', { email, password }),
    await sam.send('POST', '/auth/refresh', { refreshToken }),
    await sam.send('GET', `/me?token=${accessToken}`, undefined, {
      cookie: `gear_session=${refreshToken}`,
    }),
  ];

  for (const { status, body } of replies) {
    expect(status).toBe(500);
    expect(body.message).not.toContain('sessions');
  }
  const logged = log.mock.calls.join('\n');
  for (const route of ['POST /auth/login', 'POST /auth/refresh', 'GET /me'])
    expect(logged).toContain(route);
  for (const secret of [password, accessToken, refreshToken, 'argon2id'])
    expect(logged).not.toContain(secret);
});
