import { EventEmitter } from 'node:events';

import pg from 'pg';

import { connectionOptions } from '@server/db/postgres';

export interface Nudge {
  accessChanged: boolean;
}

/** Hints that a workspace changed. One may be lost, so devices also pull on their own. */
export interface Nudges {
  send(workspaceId: string, nudge: Nudge): void;
  listen(workspaceId: string, listener: (nudge: Nudge) => void): () => void;
  close(): Promise<void>;
}

const channel = 'gear_tracker';
const reconnectDelay = 1000;

function localNudges(): Nudges & { emitter: EventEmitter } {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    emitter,
    send: (workspaceId, nudge) => void emitter.emit(workspaceId, nudge),
    listen(workspaceId, listener) {
      emitter.on(workspaceId, listener);
      return () => void emitter.off(workspaceId, listener);
    },
    close: async () => {},
  };
}

/** Carries nudges between processes, outside the write's transaction, where NOTIFY would queue every commit. */
async function postgresNudges(connectionString: string): Promise<Nudges> {
  const local = localNudges();
  const sender = crypto.randomUUID();
  const unsent = new Map<string, Nudge>();
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  let flushing = false;

  async function flush(): Promise<void> {
    if (flushing) return;
    flushing = true;
    for (const [workspaceId, nudge] of unsent) {
      if (!client) break;
      unsent.delete(workspaceId);
      const payload = JSON.stringify([sender, workspaceId, nudge]);
      await client
        .query('select pg_notify($1, $2)', [channel, payload])
        .catch(() => {});
    }
    flushing = false;
  }

  async function connect(): Promise<void> {
    const attempt = new pg.Client(connectionOptions(connectionString));
    attempt.on('error', () => {});
    attempt.on('end', () => {
      client = undefined;
      if (!closed) retry = setTimeout(connect, reconnectDelay);
    });
    attempt.on('notification', ({ payload = '' }) => {
      const [from, workspaceId, nudge] = JSON.parse(payload) as [
        string,
        string,
        Nudge,
      ];
      if (from !== sender) local.send(workspaceId, nudge);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${channel}`);
    } catch {
      return attempt.end();
    }
    if (closed) return attempt.end();
    client = attempt;
    // Whatever was sent while we were away is lost, so everyone looks again.
    for (const workspaceId of local.emitter.eventNames())
      local.send(String(workspaceId), { accessChanged: true });
    await flush();
  }

  await connect();
  return {
    listen: local.listen,
    send(workspaceId, nudge) {
      local.send(workspaceId, nudge);
      if (!unsent.get(workspaceId)?.accessChanged)
        unsent.set(workspaceId, nudge);
      void flush();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}

export const openNudges = async (
  databaseUrl: string | undefined,
): Promise<Nudges> =>
  databaseUrl ? postgresNudges(databaseUrl) : localNudges();
