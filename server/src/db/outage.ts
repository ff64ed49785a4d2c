/** A failure that passes, or that the operator mends, with no change to the request. */
export type Outage = 'storage' | 'database';

const storageCodes = /^(SQLITE_(FULL|IOERR)|ENOSPC|EDQUOT|EFBIG|53100|58030)/;

// On a failed write SQLite rolls back by itself. Our own rollback then fails, and hides the cause.
const rolledBackBySqlite = /^cannot rollback - no transaction is active/;

const databaseCodes = [
  /^SQLITE_(BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/,
  /^(ECONN(REFUSED|RESET|ABORTED)|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/,
  // PostgreSQL: connection lost, out of resources, shutting down or starting.
  /^(08|53|57)\w{3}$/,
  // PostgreSQL: read-only in a failover, timed out, or lost a deadlock.
  /^(25006|25P03|55P03|40001|40P01)$/,
];

// The pg driver gives these no code.
const lostConnection =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$|connection has been discarded$/;

export function outageOf(error: unknown): Outage | null {
  if (!(error instanceof Error)) return null;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  if (storageCodes.test(code) || rolledBackBySqlite.test(error.message))
    return 'storage';
  const isDown =
    syscall === 'connect' ||
    databaseCodes.some(codes => codes.test(code)) ||
    lostConnection.test(error.message);
  return isDown ? 'database' : null;
}
