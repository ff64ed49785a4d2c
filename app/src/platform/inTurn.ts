const lastJobs = new Map<string, Promise<unknown>>();

/** Runs the job once the earlier jobs of that name have ended, well or badly. */
export function inTurn<T>(name: string, job: () => Promise<T>): Promise<T> {
  const result = (lastJobs.get(name) ?? Promise.resolve()).then(job);
  lastJobs.set(
    name,
    result.catch(() => undefined),
  );
  return result;
}
