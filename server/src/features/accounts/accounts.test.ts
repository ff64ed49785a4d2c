import { afterAll, beforeAll, expect, test } from 'vitest';

import { cookieSessionHeader, DAY, MINUTE } from '@gear-tracker/domain';

import {
  Client,
  newEmail,
  newWorkspace,
  password,
  signUp,
} from '../../../test/client';
import { openLive } from '../../../test/live';
import { startTestServer } from '../../../test/server';

let server, visitor;
beforeAll(async () => {
  server = await startTestServer();
  visitor = new Client(server.url);
});
afterAll(() => server.stop());

const refresh = refreshToken =>
  visitor.send('POST', '/auth/refresh', { refreshToken });

test('an account signs in whatever the case of its address or the form of its accents', async () => {
  const email = newEmail('Zoe');
  await visitor.post('/auth/signup', { email, password: 'caf\u00e9 au lait' });
  const { user } = await visitor.post('/auth/login', {
    email: ` ${email.toUpperCase()}`,
    password: 'cafe\u0301 au lait',
  });
  expect(user.email).toBe(email);
  const stored = await server.services.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirst();
  expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
});

test('sign-up names the field at fault', async () => {
  const { email } = await signUp(server.url, 'Sam');
  expect(
    await visitor.send('POST', '/auth/signup', { email, password }),
  ).toMatchObject({
    status: 409,
    body: { code: 'email_taken', fields: { email: expect.any(String) } },
  });
  const short = await visitor.send('POST', '/auth/signup', {
    email: newEmail('Kim'),
    password: 'short',
  });
  expect(short.body.fields).toEqual({ password: 'Use at least 8 characters.' });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await signUp(server.url, 'Sam');
  const [wrong, unknown] = await Promise.all(
    [email, newEmail('Nobody')].map(email =>
      visitor.send('POST', '/auth/login', { email, password: 'not this one' }),
    ),
  );
  expect(wrong.status).toBe(401);
  expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
});

test('a refresh token ends shortly after its successor is used', async () => {
  const { refreshToken: first } = await signUp(server.url, 'Sam');
  const second = (await refresh(first)).body.refreshToken;
  const third = (await refresh(second)).body.refreshToken;
  expect(new Set([first, second, third]).size).toBe(3);
  expect((await refresh(first)).status).toBe(200);

  server.clock.advance(2 * MINUTE);
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third)).status).toBe(200);
});

test('a lost reply signs nobody out, but ninety idle days do', async () => {
  const { refreshToken } = await signUp(server.url, 'Sam');
  await refresh(refreshToken);
  server.clock.advance(7 * DAY);
  const retried = await refresh(refreshToken);
  expect(retried.status).toBe(200);

  server.clock.advance(91 * DAY);
  expect((await refresh(retried.body.refreshToken)).status).toBe(401);
});

test('two tabs may refresh at once', async () => {
  const { refreshToken } = await signUp(server.url, 'Sam');
  for (const { body } of await Promise.all(
    [refreshToken, refreshToken].map(refresh),
  ))
    expect((await refresh(body.refreshToken)).status).toBe(200);
});

test('signing out ends that session at once, and no other', async () => {
  const alex = await newWorkspace(server.url);
  const elsewhere = await visitor.post('/auth/login', {
    email: alex.email,
    password,
  });
  await visitor.post('/auth/logout', { refreshToken: alex.refreshToken });

  for (const path of ['/me', '/items'])
    expect((await alex.send('GET', path)).status).toBe(401);
  expect(await (await openLive(alex)).closed).toBe(4401);
  expect((await refresh(alex.refreshToken)).status).toBe(401);
  expect((await refresh(elsewhere.refreshToken)).status).toBe(200);
});

test('a browser keeps its refresh token in a cookie that only our own pages can use', async () => {
  const { email } = await signUp(server.url, 'Sam');
  const fromApp = { [cookieSessionHeader]: '1' };
  const signedIn = await visitor.send(
    'POST',
    '/auth/login',
    { email, password },
    fromApp,
  );
  expect(signedIn.body).not.toHaveProperty('refreshToken');
  const [cookie, ...attributes] = signedIn.headers
    .get('set-cookie')
    .split('; ');
  expect(attributes.sort()).toEqual([
    'HttpOnly',
    'Max-Age=7776000',
    'Path=/auth',
    'SameSite=Strict',
  ]);

  const post = (path, headers = {}) =>
    visitor.send('POST', path, undefined, { cookie, ...headers });
  expect((await post('/auth/refresh')).status).toBe(401);
  const proxied = await post('/auth/refresh', {
    ...fromApp,
    'x-forwarded-proto': 'https',
  });
  expect(proxied.headers.get('set-cookie')).toContain('; Secure');

  const signedOut = await post('/auth/logout', fromApp);
  expect(signedOut.headers.get('set-cookie')).toContain('Max-Age=0');
  expect((await post('/auth/refresh', fromApp)).status).toBe(401);
});
