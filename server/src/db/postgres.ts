import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  // Times and money are bigint columns, and fit a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
