import { expect, onTestFinished, test } from 'vitest';

import {
  Client,
  newEmail,
  newWorkspace,
  password,
  signUp,
} from '../../test/client';
import { startTestServer } from '../../test/server';
import { allowances } from './rateLimits';

/** `lowered` brings the per-sender limits within a test's reach. */
async function serverWith({ env = {}, lowered = {} }) {
  const usual = Object.keys(lowered).map(name => [
    name,
    allowances[name].perSender,
  ]);
  const setLimits = limits => {
    for (const [name, limit] of limits) allowances[name].perSender = limit;
  };
  setLimits(Object.entries(lowered));
  const server = await startTestServer(env).finally(() => setLimits(usual));
  onTestFinished(server.stop);
  const post = (path, body, from = '203.0.113.1') =>
    new Client(server.url).send('POST', path, body, {
      'x-forwarded-for': from,
    });
  return { url: server.url, post };
}

async function tally(count, send) {
  const statuses = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, (_, index) => send(index)),
  ))
    statuses[status] = (statuses[status] ?? 0) + 1;
  return statuses;
}

test('guessing stops after ten tries, for that account from that address only', async () => {
  const { url, post } = await serverWith({});
  const [sam, kim] = [await signUp(url, 'Sam'), await signUp(url, 'Kim')];
  const signIn = ({ email }, password, from?) =>
    post('/auth/login', { email, password }, from);

  expect(await tally(15, () => signIn(sam, password))).toEqual({ 200: 15 });
  expect(await tally(15, () => signIn(sam, 'guess'))).toEqual({
    401: 10,
    429: 5,
  });

  const refused = await signIn(sam, password);
  expect(refused.body).toEqual({
    code: 'rate_limited',
    message: expect.stringMatching(
      /^Too many wrong passwords. Try again in \d+ minutes.$/,
    ),
  });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  // The proxy appends the true address to whatever the caller claimed.
  expect(
    (await signIn(sam, password, '198.51.100.9, 203.0.113.1')).status,
  ).toBe(429);
  expect((await signIn(sam, password, '203.0.113.2')).status).toBe(200);
  expect((await signIn(kim, password)).status).toBe(200);
});

test('a forwarded address is ignored unless its proxy is trusted', async () => {
  const { post } = await serverWith({
    env: { TRUST_PROXY: 'none' },
    lowered: { signIn: 3 },
  });
  const guess = index =>
    post(
      '/auth/login',
      { email: newEmail('Sam'), password },
      `203.0.113.${index}`,
    );
  expect(await tally(5, guess)).toEqual({ 401: 3, 429: 2 });
});

test('a crew of a hundred signs up behind one address', async () => {
  const { post } = await serverWith({});
  const join = () =>
    post('/auth/signup', { email: newEmail('Crew'), password });
  expect(await tally(100, join)).toEqual({ 201: 100 });
});

test('sign-ups and mail are limited, while scanning and sync go on', async () => {
  const { url, post } = await serverWith({ lowered: { signUp: 2, mail: 2 } });
  const alex = await newWorkspace(url, { plan: 'free' });
  const join = () =>
    post('/auth/signup', { email: newEmail('Crew'), password });
  expect(await tally(3, join)).toEqual({ 201: 2, 429: 1 });

  // A refused invite sends no mail, so it does not count.
  await expect(alex.invite('Sam')).rejects.toThrow('402');
  await alex.patch('/workspace', { plan: 'team' });
  await alex.invite('Sam');
  await alex.invite('Kim');
  await expect(alex.invite('Lee')).rejects.toThrow('429');

  const checkout = await alex.checkOut([await alex.addItem('A1')]);
  expect((await alex.get('/sync')).changes.checkouts).toMatchObject([
    { id: checkout.id },
  ]);
});
