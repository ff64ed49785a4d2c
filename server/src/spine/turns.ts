/** Runs jobs of one key in order of arrival, and jobs of different keys side by side. */
export type Turns = <T>(key: string, job: () => Promise<T>) => Promise<T>;

export function createTurns(): Turns {
  const tails = new Map<string, Promise<void>>();
  return (key, job) => {
    const result = tails.get(key)?.then(job) ?? job();
    const leave = (): void => {
      if (tails.get(key) === tail) tails.delete(key);
    };
    const tail = result.then(leave, leave);
    tails.set(key, tail);
    return result;
  };
}
