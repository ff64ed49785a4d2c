import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { createWatchdog } from './watchdog';

/** Gives up on a server that has gone without a word, as when its host loses power. */
export const connectionOptions = (
  connectionString: string,
): pg.ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

const statementNames = new Map<string, string>();

/**
 * Has each connection parse this SQL once. PostgreSQL may keep its plan too, until the table is
 * next analysed, so this is for inserts and for lookups by key.
 */
export function keepParsed(sql: string): void {
  if (!statementNames.has(sql))
    statementNames.set(sql, `s${statementNames.size}`);
}

export function postgresDialect(connectionString: string): Dialect {
  // Times and money are bigint columns, and fit a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connectionOptions(connectionString),
    // A process that froze or lost its network must not keep a workspace locked.
    idle_in_transaction_session_timeout: 60_000,
    // A plan kept from when a table was tiny reads all of it. New connections plan afresh.
    maxUses: 500,
  });
  // A dropped connection fails its own query. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const watch = createWatchdog(connectionOptions(connectionString));
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      watch(
        client,
        client.query({ name: statementNames.get(text), text, values }),
      );
    // Kysely's type also has a form for cursors, which we do not use.
    return { query, release: client.release } as unknown as PostgresPoolClient;
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
