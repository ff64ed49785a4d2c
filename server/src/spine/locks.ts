import { sql } from 'kysely';

import { refuse, unique } from '@gear-tracker/domain';

import { type Db, prepared } from '@server/db';

import type { Services, WriteContext } from './context';
import { appendHistory } from './history';

/** A locked workspace. In a partner's, the caller is no member, so there is no actor. */
export type Side = Omit<WriteContext, 'actor'>;

type Job<T> = (db: Db, rev: number) => Promise<T>;

const raiseRevision = prepared((db, args: { workspaceId: string }) =>
  db
    .updateTable('workspaces')
    .set({ revision: sql`revision + 1` })
    .where('id', '=', args.workspaceId)
    .returning('revision'),
);

/** Thrown to roll a transaction back and start it again with these locks too. */
class NeedsLocks {
  constructor(readonly workspaceIds: readonly string[]) {}
}

/** The partners that a transaction has locked. Null is one that no longer exists. */
const partnersOf = new WeakMap<Db, Map<string, Side | null>>();

/**
 * Adds other workspaces to a write. Locks taken out of order would deadlock, so the write is rolled
 * back and run again from its start: it must do nothing outside the database before this.
 */
export function lockPartners(
  { db }: Pick<Side, 'db'>,
  workspaceIds: readonly string[],
): Side[] {
  const locked = partnersOf.get(db);
  if (!workspaceIds.every(id => locked?.has(id)))
    throw new NeedsLocks(workspaceIds);
  return workspaceIds.flatMap(id => locked?.get(id) ?? []);
}

export function lockPartner(own: Pick<Side, 'db'>, workspaceId: string): Side {
  const [partner] = lockPartners(own, [workspaceId]);
  if (!partner) throw refuse.notFound('collaborator');
  return partner;
}

async function openSide(
  services: Services,
  db: Db,
  workspaceId: string,
): Promise<Side | null> {
  const [raised] = await raiseRevision(db, { workspaceId });
  if (!raised) return null;
  const workspace = await db
    .selectFrom('workspaces')
    .select(['name', 'plan', 'currency', 'timeZone', 'revision', 'epoch'])
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return {
    db,
    services,
    now: services.now(),
    workspaceId,
    workspace,
    scope: null,
    rev: raised.revision,
    history: [],
  };
}

/** Takes turns and locks in id order, and gives each partner its revision, history and nudge. */
async function withPartners<T>(
  services: Services,
  ownId: string,
  partnerIds: readonly string[],
  job: Job<T>,
): Promise<T> {
  const ordered = unique([ownId, ...partnerIds]).sort();
  async function run(db: Db): Promise<T> {
    const sides = new Map<string, Side | null>();
    for (const id of ordered) sides.set(id, await openSide(services, db, id));
    const rev = sides.get(ownId)?.rev ?? 0;
    partnersOf.set(db, sides);
    const result = await job(db, rev);
    for (const side of sides.values())
      if (side && side.workspaceId !== ownId)
        await appendHistory(
          db,
          { ...side, actorId: null },
          side.history,
          `Collaborator ${ownId}`,
        );
    return result;
  }
  const result = await ordered.reduceRight(
    (next, id) => () => services.turns(id, next),
    () => services.db.transaction().execute(run),
  )();
  for (const id of partnerIds)
    services.nudges.send(id, { accessChanged: false });
  return result;
}

/**
 * One transaction that holds the workspace's lock from its first statement. Writes wait their
 * turn in this process first, so that a busy workspace cannot use up the connections.
 */
export async function withWorkspaceLock<T>(
  services: Services,
  workspaceId: string,
  job: Job<T>,
  partnerIds: readonly string[] = [],
): Promise<T> {
  try {
    return await (partnerIds.length
      ? withPartners(services, workspaceId, partnerIds, job)
      : services.turns(workspaceId, () =>
          services.db.transaction().execute(async db => {
            const [raised] = await raiseRevision(db, { workspaceId });
            return job(db, raised?.revision ?? 0);
          }),
        ));
  } catch (error) {
    if (!(error instanceof NeedsLocks)) throw error;
    const wider = unique([...partnerIds, ...error.workspaceIds]);
    return withWorkspaceLock(services, workspaceId, job, wider);
  }
}
