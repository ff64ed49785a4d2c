import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { newId } from '@gear-tracker/domain';

import type { Services } from '@server/spine/context';

import type { Message } from './queue';

type MailServices = Pick<Services, 'settings' | 'publicUrl'>;

export type Delivery =
  /** `filed` means that no mail server is set, so nobody received it. */
  | { outcome: 'taken' | 'filed' }
  | { outcome: 'failed'; reason: string; isPermanent: boolean };

export const mailFolder = (dataDir: string): string => join(dataDir, 'mail');

/** The library's own wait for minutes, which would hold up a request or a shutdown. */
const timeouts = {
  connectionTimeout: 10_000,
  greetingTimeout: 15_000,
  socketTimeout: 30_000,
};

/** An address given like this is never read as a list. */
const mailbox = (address: string): { name: string; address: string } => ({
  name: '',
  address,
});

/** One line, in which nothing reads as an encoded word. */
const headerText = (text: string): string =>
  text.replace(/\p{Cc}+/gu, ' ').replaceAll('=?', '= ?');

async function file(folder: string, id: string, raw: Buffer): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Whoever watches the folder never sees half a message.
  const draft = join(folder, `.${id}.part`);
  await writeFile(draft, raw, { mode: 0o600, flush: true });
  await rename(draft, join(folder, `${id}.eml`));
}

async function handOff(
  { settings, publicUrl }: MailServices,
  message: Message,
  id: string,
): Promise<'taken' | 'filed'> {
  const { createTransport } = await import('nodemailer');
  const mail = {
    from: settings.mailFrom,
    to: mailbox(message.to),
    replyTo: message.replyTo && mailbox(message.replyTo),
    subject: headerText(message.subject),
    text: message.text,
    html: message.html,
    messageId: `<${id}@${new URL(publicUrl()).hostname}>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
  if (settings.smtpUrl) {
    await createTransport({ url: settings.smtpUrl, ...timeouts }).sendMail(
      mail,
    );
    return 'taken';
  }
  const composed = await createTransport({
    streamTransport: true,
    buffer: true,
    newline: 'windows',
  }).sendMail(mail);
  await file(mailFolder(settings.dataDir), id, composed.message as Buffer);
  return 'filed';
}

/**
 * Sends one message at once, with no retry, and never throws. The same `id` gives the same
 * Message-ID. Call it outside any transaction, as a mail server can be slow.
 */
export async function sendMailNow(
  services: MailServices,
  message: Message,
  id = newId(24),
): Promise<Delivery> {
  try {
    return { outcome: await handOff(services, message, id) };
  } catch (error) {
    const { message: reason, responseCode = 0 } = error as Error & {
      responseCode?: number;
    };
    return { outcome: 'failed', reason, isPermanent: responseCode >= 500 };
  }
}
