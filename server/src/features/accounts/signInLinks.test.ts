import { afterAll, expect, test } from 'vitest';

import { MINUTE } from '@gear-tracker/domain';

import { Client, newEmail, newWorkspace, password } from '../../../test/client';
import { eventually, openLive } from '../../../test/live';
import { startTestServer } from '../../../test/server';
import { startSmtp } from '../../../test/smtp';

const smtp = await startSmtp();
const server = await startTestServer({ SMTP_URL: smtp.url });
afterAll(() => server.stop().then(smtp.stop));

const stranger = new Client(server.url);
const newPassword = 'a longer new phrase';
const verify = token => stranger.send('POST', '/auth/magic/verify', { token });
const signIn = (email, typed) =>
  stranger.send('POST', '/auth/login', { email, password: typed });
const clientOf = ({ body }) =>
  Object.assign(new Client(server.url), { accessToken: body.accessToken });

async function mailedToken(email) {
  const before = smtp.mailTo(email).length;
  expect(await stranger.post('/auth/magic', { email })).toEqual({
    mailIsSetUp: true,
  });
  return eventually(
    () => /magic#(\S+)/.exec(smtp.mailTo(email)[before].text)[1],
  );
}

test('a link signs up once, outlives a scanner’s visit, and lasts fifteen minutes', async () => {
  const email = newEmail('Sam');
  const token = await mailedToken(email);
  await stranger.send('GET', `/app/magic#${token}`);
  const replies = await Promise.all([verify(token), verify(token)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);

  const late = await mailedToken(email);
  server.clock.advance(15 * MINUTE);
  expect((await verify(late)).status).toBe(401);
});

test('the first link shuts out whoever had the address before, and later ones do not', async () => {
  const earlier = await newWorkspace(server.url);
  const { email } = earlier;
  const live = await openLive(earlier);
  const owner = clientOf(await verify(await mailedToken(email)));
  expect(await live.closed).toBe(4401);
  expect((await signIn(email, password)).status).toBe(401);
  expect(await owner.get('/me')).toMatchObject({ hasPassword: false });
  await owner.post('/auth/password', { newPassword });

  const forgetful = clientOf(await verify(await mailedToken(email)));
  expect(await owner.get('/me')).toMatchObject({ hasPassword: true });
  await forgetful.post('/auth/password', { newPassword: password });
  expect((await signIn(email, password)).status).toBe(200);
  await expect(
    forgetful.post('/auth/password', { newPassword }),
  ).rejects.toThrow('wrong_password');
});

test('changing a password takes the current one, and ends other sessions', async () => {
  const alex = await newWorkspace(server.url);
  const elsewhere = clientOf(await signIn(alex.email, password));
  await expect(
    alex.post('/auth/password', { currentPassword: 'a guess', newPassword }),
  ).rejects.toThrow('wrong_password');
  await alex.post('/auth/password', { currentPassword: password, newPassword });
  expect((await elsewhere.send('GET', '/me')).status).toBe(401);
  expect((await alex.send('GET', '/me')).status).toBe(200);
  expect((await signIn(alex.email, newPassword)).status).toBe(200);
});
