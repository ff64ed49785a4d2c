import { expect, test } from 'vitest';

import { readSettings, StartupError } from './settings';

test('nothing is required, and an empty value counts as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    databaseUrl: undefined,
    trustedProxies: ['loopback'],
  });
});

test.each([
  ['none', []],
  ['loopback, 10.0.0.0/8,fd00::1', ['loopback', '10.0.0.0/8', 'fd00::1']],
])('TRUST_PROXY=%s is read as a list', (TRUST_PROXY, list) => {
  expect(readSettings({ TRUST_PROXY }).trustedProxies).toEqual(list);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@host/gear'],
  ['PUBLIC_URL', 'gear.example.org'],
  ['SMTP_URL', 'https://user:hunter2@mail.example.com'],
  ['MAIL_FROM', 'Nobody'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(StartupError);
  expect(read).toThrow(new RegExp(`^${name} must `));
  expect(read).not.toThrow(value);
});
