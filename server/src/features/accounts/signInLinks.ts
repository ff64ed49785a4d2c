import {
  MINUTE,
  nameFromEmail,
  newId,
  refuse,
  signInLinkMinutes,
  type SignInLinkSent,
  type User,
} from '@gear-tracker/domain';

import type { Db } from '@server/db';
import { queueMail } from '@server/features/mail/queue';
import type { Services } from '@server/spine/context';
import { hashToken, newToken } from '@server/spine/vault';

import { recheckConnections, type Session, startSession } from './sessions';

const linkLife = signInLinkMinutes * MINUTE;

function wording(server: string, token: string): string {
  return [
    `Open this link to sign in, or to choose a new password:\n${server}/app/magic#${token}`,
    `For the phone app:\ngeartracker://magic?server=${encodeURIComponent(server)}#${token}`,
    `It works once, for ${signInLinkMinutes} minutes. If you did not ask for it, ignore this message.\n`,
  ].join('\n\n');
}

/** Never looks for an account, so neither the reply nor its timing tells who has one. */
export async function mailSignInLink(
  services: Services,
  email: string,
): Promise<SignInLinkSent> {
  const now = services.now();
  const token = newToken();
  await services.db
    .deleteFrom('signInLinks')
    .where('expiresAt', '<=', now)
    .execute();
  await services.db.transaction().execute(async db => {
    await db
      .insertInto('signInLinks')
      .values({ hash: hashToken(token), email, expiresAt: now + linkLife })
      .execute();
    const message = {
      to: email,
      subject: 'Sign in to Gear Tracker',
      text: wording(services.publicUrl(), token),
    };
    await queueMail(db, services, message, `sign-in ${email}`);
  });
  return { mailIsSetUp: services.settings.smtpUrl !== undefined };
}

/** Anyone can sign up with any address, so its first proof shuts out whoever came before. */
async function confirmAddress(
  db: Db,
  email: string,
  now: number,
): Promise<User> {
  const user = await db
    .insertInto('users')
    .values({
      id: newId(),
      email,
      displayName: nameFromEmail(email),
      passwordHash: null,
      emailConfirmedAt: now,
      createdAt: now,
    })
    // Changes nothing, but locks the account and gives it back.
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (user.emailConfirmedAt === null) {
    await db
      .updateTable('users')
      .set({ emailConfirmedAt: now, passwordHash: null })
      .where('id', '=', user.id)
      .execute();
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
  }
  return user;
}

export async function signInWithLink(
  services: Services,
  token: string,
): Promise<Session> {
  const now = services.now();
  const session = await services.db.transaction().execute(async db => {
    const link = await db
      .deleteFrom('signInLinks')
      .where('hash', '=', hashToken(token))
      .where('expiresAt', '>', now)
      .returning('email')
      .executeTakeFirst();
    if (!link)
      throw refuse.signedOut(
        'This link was used or has expired. Ask for a new one.',
      );
    const user = await confirmAddress(db, link.email, now);
    return startSession(services, db, user, now + linkLife);
  });
  await recheckConnections(services, session.user.id);
  return session;
}
