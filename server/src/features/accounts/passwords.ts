import { hash, verify } from '@node-rs/argon2';

import {
  nameFromEmail,
  newId,
  refuse,
  type SignInInput,
  type SignUpInput,
} from '@gear-tracker/domain';

import type { Services } from '@server/spine/context';

import { type Session, startSession } from './sessions';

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

export async function signIn(
  services: Services,
  { email, password }: SignInInput,
): Promise<Session> {
  const user = await services.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
    throw refuse.signedOut('Wrong email or password.');
  }
  return services.db
    .transaction()
    .execute(db => startSession(services, db, user));
}
