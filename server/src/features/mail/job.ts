import { Cron } from 'croner';
import type { FastifyBaseLogger } from 'fastify';

export type Log = Pick<FastifyBaseLogger, 'warn'>;

export interface Job {
  /** Waits for the work in hand. */
  stop(): Promise<void>;
}

/**
 * Starts a round each second, unless `most` are still running. A failed round is simply
 * followed by the next, and only the first failure in a row is logged.
 */
export function everySecond(
  { name, log, most = 1 }: { name: string; log: Log; most?: number },
  round: (stopping: AbortSignal) => Promise<void>,
): Job {
  const stopping = new AbortController();
  const running = new Set<Promise<void>>();
  let failing = false;

  async function attempt(): Promise<void> {
    try {
      await round(stopping.signal);
      failing = false;
    } catch (error) {
      if (!failing) log.warn({ err: error }, `${name} failed and will retry.`);
      failing = true;
    }
  }

  const timer = new Cron('* * * * * *', () => {
    if (running.size >= most) return;
    const work = attempt().finally(() => running.delete(work));
    running.add(work);
  });
  return {
    async stop() {
      timer.stop();
      stopping.abort();
      await Promise.all(running);
    },
  };
}
