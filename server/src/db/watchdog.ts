import pg from 'pg';

const probeTimeout = 5000;

/** Waits for an answer on a connection, and ends that connection if the database has frozen. */
export type Watchdog = <T>(client: pg.Client, answer: Promise<T>) => Promise<T>;

async function responds(options: pg.ClientConfig): Promise<boolean> {
  const client = new pg.Client({ ...options, query_timeout: probeTimeout });
  client.on('error', () => {});
  try {
    await client.connect();
    await client.query('select 1');
    return true;
  } catch (error) {
    // A refusal, such as "too many connections", is a sign of life.
    return error instanceof pg.DatabaseError;
  } finally {
    void client.end();
  }
}

/**
 * A fixed limit would cut off migrations, large imports and whoever waits for their locks. So a
 * slow query times out only when a new connection gets no answer either.
 */
export function createWatchdog(
  options: pg.ClientConfig,
  patience = 5000,
): Watchdog {
  let probe: Promise<boolean> | undefined;
  return (client, answer) => {
    let waiting = true;
    const timer = setTimeout(async () => {
      probe ??= responds(options).finally(() => (probe = undefined));
      const isAlive = await probe;
      if (!waiting) return;
      if (isAlive) timer.refresh();
      // Ending it fails the query, and keeps a half-done transaction out of the pool.
      else void client.end();
    }, patience);
    return answer.finally(() => {
      waiting = false;
      clearTimeout(timer);
    });
  };
}
