import { DAY, HOUR, MINUTE } from '@gear-tracker/domain';

import { prepared, type Row } from '@server/db';
import type { Services } from '@server/spine/context';

import { sendMailNow } from './deliver';
import { everySecond, type Job, type Log } from './job';
import type { Message } from './queue';

/** If the process that claimed a message dies, another takes it after this long. */
const claimLasts = 5 * MINUTE;
/** Even a refusal is tried again for a while, since a wrong password causes one too. */
const refusedMailLasts = 7 * DAY;

const retryDelay = (attempts: number): number =>
  Math.min(1000 * 2 ** attempts, HOUR / 4);

// New mail goes ahead of retries, so a pile of failures never delays a sign-in link.
const findWaiting = prepared((db, args: { now: number }) =>
  db
    .selectFrom('mail')
    .select(['id', 'attempts'])
    .where('sendAt', '<=', args.now)
    .orderBy('attempts')
    .orderBy('sendAt')
    .limit(1),
);

async function claimNext({ db, now }: Services): Promise<Row<'mail'> | null> {
  for (;;) {
    const [waiting] = await findWaiting(db, { now: now() });
    if (!waiting) return null;
    // Of several processes, only one finds the count unchanged.
    const claimed = await db
      .updateTable('mail')
      .set({ attempts: waiting.attempts + 1, sendAt: now() + claimLasts })
      .where('id', '=', waiting.id)
      .where('attempts', '=', waiting.attempts)
      .returningAll()
      .executeTakeFirst();
    if (claimed) return claimed;
  }
}

async function send(
  services: Services,
  log: Log,
  { id, sealedMessage, attempts, createdAt }: Row<'mail'>,
): Promise<void> {
  const { db, vault, now } = services;
  const message = JSON.parse(vault.unseal(sealedMessage)) as Message;
  const delivery = await sendMailNow(services, message, id);
  if (delivery.outcome === 'failed') {
    const givesUp =
      delivery.isPermanent && now() - createdAt > refusedMailLasts;
    log.warn(
      { to: message.to, attempts, reason: delivery.reason },
      givesUp
        ? 'Mail was refused for a week and is dropped.'
        : 'Mail was not taken and will be retried.',
    );
    if (!givesUp) {
      await db
        .updateTable('mail')
        .set({ sendAt: now() + retryDelay(attempts) })
        .where('id', '=', id)
        .execute();
      return;
    }
  }
  await db.deleteFrom('mail').where('id', '=', id).execute();
}

/** Sends what `queueMail` queued. Rounds overlap, so one slow message holds up no other. */
export const startMailer = (services: Services, log: Log): Job =>
  everySecond({ name: 'Sending mail', log, most: 4 }, async stopping => {
    while (!stopping.aborted) {
      const row = await claimNext(services);
      if (!row) return;
      await send(services, log, row);
    }
  });
