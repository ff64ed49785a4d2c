import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type Mail = Email & { recipients: string[] };

/** A real mail server on loopback. Give its `url` to a server as SMTP_URL. */
export async function startSmtp() {
  const arrivals = new EventEmitter().setMaxListeners(0);
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const mail: Mail = {
        ...(await PostalMime.parse(await buffer(stream))),
        recipients: envelope.rcptTo.map(({ address }) => address),
      };
      const responseCode = await smtp.refuse(mail);
      (responseCode ? smtp.refused : smtp.taken).push(mail);
      done(
        responseCode
          ? Object.assign(new Error('Not taken'), { responseCode })
          : null,
      );
      arrivals.emit('mail');
    },
  });
  // A sender that is killed drops its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const smtp = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    taken: [] as Mail[],
    refused: [] as Mail[],
    /** Replace it to refuse a message with a reply code, such as 451, or to answer late. */
    refuse: (_mail: Mail): number | void | Promise<number | void> => {},

    mailTo: (address: string, subject = /(?:)/) =>
      smtp.taken.filter(
        mail =>
          mail.recipients.includes(address) && subject.test(mail.subject ?? ''),
      ),

    /** The first such message, once it has arrived. */
    async waitFor(address: string, subject?: RegExp): Promise<Mail> {
      for (;;) {
        const [mail] = smtp.mailTo(address, subject);
        if (mail) return mail;
        await once(arrivals, 'mail');
      }
    },

    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
  return smtp;
}
