import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import PostalMime from 'postal-mime';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { newEmail, newWorkspace } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { startSmtp } from '../../../test/smtp';
import { mailFolder, sendMailNow } from './deliver';
import { queueMail } from './queue';

let smtp, server;
beforeAll(async () => {
  smtp = await startSmtp();
  server = await startTestServer({ SMTP_URL: smtp.url });
  server.fastify.log.level = 'silent';
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const eventually = check => vi.waitFor(check, 30_000);
const note = to => ({ to, subject: 'Hello', text: 'Hello' });
const queue = to => queueMail(server.services.db, server.services, note(to));

test('mail that is not taken is sent again under the same Message-ID', async () => {
  const to = newEmail('Sam');
  smtp.refuse = () => (smtp.refused.length ? undefined : 451);
  await queue(to);
  const mail = await smtp.waitFor(to);
  expect(smtp.refused.map(({ messageId }) => messageId)).toEqual([
    mail.messageId,
  ]);
});

test('a refused address and a stalled one hold up neither other mail nor requests', async () => {
  const [bad, slow, good] = ['Bad', 'Slow', 'Good'].map(newEmail);
  let answer;
  const stalled = new Promise(resolve => (answer = resolve));
  smtp.refuse = ({ recipients: [to] }) => ({ [bad]: 550, [slow]: stalled })[to];
  for (const to of [bad, slow, good]) {
    await queue(to);
    server.clock.advance(1);
  }
  await smtp.waitFor(good);
  await newWorkspace(server.url);
  expect(smtp.mailTo(slow)).toEqual([]);
  answer();
  await smtp.waitFor(slow);

  server.clock.advance(8 * 24 * 3_600_000);
  await eventually(async () =>
    expect(
      await server.services.db.selectFrom('mail').select('id').execute(),
    ).toEqual([]),
  );
  expect(smtp.mailTo(bad)).toEqual([]);
});

test("users' text stays text in headers", async () => {
  const to = newEmail('Sam');
  smtp.refuse = () => {};
  const subject = 'Kamera Ü\r\nBcc: other@example.com =?utf-8?q?x?=';
  await sendMailNow(server.services, { to, subject, text: '.\r\n' });
  expect(await smtp.waitFor(to)).toMatchObject({
    recipients: [to],
    subject: 'Kamera Ü Bcc: other@example.com = ?utf-8?q?x?=',
  });
});

test('sending at once says whether the mail server took it', async () => {
  const message = { ...note(newEmail('Client')), html: '<p>Invoice</p>' };
  smtp.refuse = () => 554;
  expect(await sendMailNow(server.services, message)).toMatchObject({
    outcome: 'failed',
    isPermanent: true,
  });
  smtp.refuse = () => {};
  expect(await sendMailNow(server.services, message)).toEqual({
    outcome: 'taken',
  });
  expect((await smtp.waitFor(message.to)).html).toContain('<p>Invoice</p>');
});

test('without SMTP an invite becomes a file that only its owner reads', async () => {
  const plain = await startTestServer();
  onTestFinished(() => plain.stop());
  const { link } = await (await newWorkspace(plain.url)).invite('Sam');
  const folder = mailFolder(plain.services.settings.dataDir);
  const file = await eventually(() =>
    join(
      folder,
      readdirSync(folder).find(name => name.endsWith('.eml')),
    ),
  );
  expect((await PostalMime.parse(readFileSync(file))).text).toContain(link);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(statSync(folder).mode & 0o777).toBe(0o700);
});
