import { hash, verify } from '@node-rs/argon2';

import {
  nameFromEmail,
  newId,
  type PasswordChange,
  Refusal,
  refuse,
  type SignInInput,
  type SignUpInput,
} from '@gear-tracker/domain';

import type { Db, Row } from '@server/db';
import type { Services } from '@server/spine/context';
import type { Caller } from '@server/spine/vault';

import { recheckConnections, type Session, startSession } from './sessions';

// Keyboards differ in how they compose accents.
export const hashPassword = (password: string): Promise<string> =>
  hash(password.normalize('NFKC'));

export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  // Takes as long as a real check, so that timing does not tell who has an account.
  await hashPassword(password);
  return false;
}

export async function signUp(
  services: Services,
  { email, password, displayName }: SignUpInput,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return services.db.transaction().execute(async db => {
    const user = await db
      .insertInto('users')
      .values({
        id: newId(),
        email,
        displayName: displayName ?? nameFromEmail(email),
        passwordHash,
        emailConfirmedAt: null,
        createdAt: services.now(),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) {
      const message = 'This address already has an account. Sign in instead.';
      throw refuse.conflict('email_taken', message, {
        fields: { email: message },
      });
    }
    return startSession(services, db, user);
  });
}

/** Locks the account. False if its password changed while we were checking it. */
async function swapPassword(
  db: Db,
  checked: Pick<Row<'users'>, 'id' | 'passwordHash'>,
  passwordHash: string | null,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', checked.id)
    .where(
      'passwordHash',
      checked.passwordHash ? '=' : 'is',
      checked.passwordHash,
    )
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function signIn(
  services: Services,
  { email, password }: SignInInput,
): Promise<Session> {
  const user = await services.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const wrong = refuse.signedOut('Wrong email or password.');
  if (!(await passwordMatches(user?.passwordHash, password)) || !user)
    throw wrong;
  return services.db.transaction().execute(async db => {
    if (!(await swapPassword(db, user, user.passwordHash))) throw wrong;
    return startSession(services, db, user);
  });
}

/** Also ends the account's other sessions and its unused sign-in links. */
export async function changePassword(
  services: Services,
  { userId, sessionId }: Caller,
  { currentPassword = '', newPassword }: PasswordChange,
): Promise<void> {
  const user = await services.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'email', 'passwordHash', 'mayResetUntil'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(() => refuse.signedOut());
  const message = 'This is not your current password.';
  const wrong = new Refusal(401, {
    code: 'wrong_password',
    message,
    fields: { currentPassword: message },
  });
  const mayChange =
    !user.passwordHash ||
    (user.mayResetUntil ?? 0) > services.now() ||
    (await passwordMatches(user.passwordHash, currentPassword));
  if (!mayChange) throw wrong;

  const passwordHash = await hashPassword(newPassword);
  await services.db.transaction().execute(async db => {
    if (!(await swapPassword(db, user, passwordHash))) throw wrong;
    await db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', sessionId)
      .execute();
    await db
      .updateTable('sessions')
      .set({ mayResetUntil: null })
      .where('id', '=', sessionId)
      .execute();
    await db
      .deleteFrom('signInLinks')
      .where('email', '=', user.email)
      .execute();
  });
  await recheckConnections(services, userId);
}
