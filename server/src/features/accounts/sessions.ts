import {
  DAY,
  MINUTE,
  newId,
  refuse,
  type SignedIn,
  type User,
} from '@gear-tracker/domain';

import type { Db } from '@server/db';
import type { Services } from '@server/spine/context';
import { hashToken, newToken } from '@server/spine/vault';

import { findMemberships } from './me';

export const refreshTokenLife = 90 * DAY;
const rotationGrace = MINUTE;

export type Session = Required<SignedIn>;

async function issueTokens(
  services: Services,
  db: Db,
  user: User,
  sessionId: string,
  generation: number,
): Promise<Session> {
  const refreshToken = newToken();
  await db
    .insertInto('refreshTokens')
    .values({
      hash: hashToken(refreshToken),
      sessionId,
      generation,
      expiresAt: services.now() + refreshTokenLife,
    })
    .execute();
  return {
    accessToken: services.vault.issueAccessToken({
      userId: user.id,
      sessionId,
    }),
    refreshToken,
    user: { id: user.id, email: user.email, displayName: user.displayName },
  };
}

export async function startSession(
  services: Services,
  db: Db,
  user: User,
  mayResetUntil: number | null = null,
): Promise<Session> {
  const id = newId(24);
  await db
    .insertInto('sessions')
    .values({ id, userId: user.id, createdAt: services.now(), mayResetUntil })
    .execute();
  return issueTokens(services, db, user, id, 0);
}

/**
 * A token's grace starts once its successor is used, which proves that the reply arrived.
 * So a reply lost on the way into a basement signs nobody out, however long they stay there.
 */
export function refreshSession(
  services: Services,
  refreshToken: string,
): Promise<Session> {
  const now = services.now();
  const hash = hashToken(refreshToken);
  return services.db.transaction().execute(async db => {
    const found = await db
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select([
        'sessionId',
        'generation',
        'users.id',
        'users.email',
        'users.displayName',
      ])
      .where('hash', '=', hash)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    if (!found)
      throw refuse.signedOut('Your session has ended. Sign in again.');

    const { sessionId, generation } = found;
    // Locks the session, so that two tabs refreshing at once take turns.
    const locked = await db
      .updateTable('sessions')
      .set({ userId: found.id })
      .where('id', '=', sessionId)
      .executeTakeFirst();
    if (!locked.numUpdatedRows) throw refuse.signedOut();
    await db
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', sessionId)
      .where('expiresAt', '<=', now)
      .execute();
    await db
      .updateTable('refreshTokens')
      .set({ expiresAt: now + rotationGrace })
      .where('sessionId', '=', sessionId)
      .where('generation', '<=', generation)
      .where('hash', '!=', hash)
      .where('expiresAt', '>', now + rotationGrace)
      .execute();
    return issueTokens(services, db, found, sessionId, generation + 1);
  });
}

export async function endSession(
  { db }: Services,
  refreshToken: string,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where(
      'id',
      'in',
      db
        .selectFrom('refreshTokens')
        .select('sessionId')
        .where('hash', '=', hashToken(refreshToken)),
    )
    .execute();
}

/** After sessions were ended, so that their live connections close too. */
export async function recheckConnections(
  { db, nudges }: Services,
  userId: string,
): Promise<void> {
  for (const { workspaceId } of await findMemberships(db, userId))
    nudges.send(workspaceId, { accessChanged: true });
}
