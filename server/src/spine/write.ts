import { Refusal, refuse } from '@gear-tracker/domain';

import {
  type Db,
  insertBatches,
  insertRows,
  prepared,
  type Row,
} from '@server/db';

import { admit, demand, type Requirement } from './admit';
import type { Services, WriteContext } from './context';
import { historyBatches } from './history';
import { withWorkspaceLock } from './locks';
import type { Caller } from './vault';

export { withWorkspaceLock };

type RequestKey = Pick<Row<'requests'>, 'workspaceId' | 'memberId' | 'key'>;

export const findRequest = prepared((db, args: RequestKey) =>
  db
    .selectFrom('requests')
    .select(['route', 'rev', 'status', 'reply', 'undo'])
    .where('workspaceId', '=', args.workspaceId)
    .where('memberId', '=', args.memberId)
    .where('key', '=', args.key),
);

export interface Answer {
  status: number;
  json: string;
}

export interface WriteRequest {
  caller: Caller;
  workspaceId: string;
  /** Method and path. */
  route: string;
  idempotencyKey: string | undefined;
  permission: Requirement;
  status: number;
  /** The reply carries a token, so its stored copy is encrypted. */
  secret?: boolean;
}

/** Thrown to roll back a transaction whose key was answered before. */
class Repeated {
  constructor(
    readonly first: Pick<Row<'requests'>, 'route' | 'status' | 'reply'>,
  ) {}
}

/** A late copy of a refused request must not succeed after its sender was told "no". */
const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && [403, 404, 409].includes(error.status);

/** Every write to a workspace goes through here. */
export async function write(
  services: Services,
  request: WriteRequest,
  apply: (context: WriteContext) => Promise<unknown>,
): Promise<Answer> {
  const {
    caller,
    workspaceId,
    route,
    idempotencyKey: key,
    status,
    secret,
  } = request;
  let unanswered: RequestKey | undefined;
  let accessChanged = false;

  async function attempt(db: Db, rev: number): Promise<Answer> {
    const context: WriteContext = {
      ...(await admit(services, db, caller, workspaceId)),
      rev,
      history: [],
    };
    const { memberId } = context.actor;
    if (key !== undefined) {
      const [first] = await findRequest(db, { workspaceId, memberId, key });
      if (first) throw new Repeated(first);
      unanswered = { workspaceId, memberId, key };
    }
    demand(context, request.permission);
    const json = JSON.stringify((await apply(context)) ?? {});
    const trail = historyBatches(
      { workspaceId, rev, now: context.now, actorId: memberId },
      context.history,
      route,
    );
    if (unanswered) {
      const reply = secret ? services.vault.seal(json) : json;
      const undo = context.undo ? JSON.stringify(context.undo) : null;
      trail.push([
        'requests',
        [{ ...unanswered, route, rev, status, reply, undo }],
      ]);
    }
    await insertBatches(db, trail);
    accessChanged = context.accessChanged ?? false;
    return { status, json };
  }

  function repeat(first: Repeated['first']): Answer {
    if (first.route !== route)
      throw refuse.conflict(
        'key_reused',
        'This idempotency key was used for another request.',
      );
    return {
      status: first.status,
      json:
        secret && first.status < 400
          ? services.vault.unseal(first.reply)
          : first.reply,
    };
  }

  try {
    const answer = await withWorkspaceLock(services, workspaceId, attempt);
    services.nudges.send(workspaceId, { accessChanged });
    return answer;
  } catch (error) {
    if (error instanceof Repeated) return repeat(error.first);
    if (!unanswered || !isFinal(error)) throw error;
    const requestKey = unanswered;
    const refusal = {
      route,
      status: error.status,
      reply: JSON.stringify(error.body),
    };
    return withWorkspaceLock(services, workspaceId, async (db, rev) => {
      const [first] = await findRequest(db, requestKey);
      if (!first)
        await insertRows(db, 'requests', [
          { ...requestKey, ...refusal, rev, undo: null },
        ]);
      return repeat(first ?? refusal);
    });
  }
}
