import { outageOf } from '@server/db/outage';

/**
 * Runs jobs of one key in order of arrival, and jobs of different keys side by side. When one
 * finds the database gone, those behind it fail too, or each would wait out its own timeout.
 */
export type Turns = <T>(key: string, job: () => Promise<T>) => Promise<T>;

export function createTurns(): Turns {
  const tails = new Map<string, Promise<unknown>>();
  return (key, job) => {
    const result =
      tails
        .get(key)
        ?.then(job, error =>
          outageOf(error) === 'database' ? Promise.reject(error) : job(),
        ) ?? job();
    const leave = (): void => {
      if (tails.get(key) === result) tails.delete(key);
    };
    result.then(leave, leave);
    tails.set(key, result);
    return result;
  };
}
