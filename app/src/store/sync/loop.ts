import { MINUTE } from '@gear-tracker/domain';

import { retryDelay } from './backoff';

export interface Loop {
  /** Resolves after a run that began no earlier than this call, to its error or null. */
  run(): Promise<Error | null>;
  stop(): void;
}

/** Runs the job one at a time: when asked, soon again after a failure, and once a minute in any case. */
export function createLoop(
  job: () => Promise<void>,
  onResult: (error: Error | null) => void,
): Loop {
  let current: Promise<Error | null> | undefined;
  let following: Promise<Error | null> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function once(): Promise<Error | null> {
    clearTimeout(timer);
    const error = await job().then(
      () => null,
      (thrown: Error) => thrown,
    );
    current = undefined;
    if (stopped) return error;
    failures = error ? failures + 1 : 0;
    timer = setTimeout(run, error ? retryDelay(failures) : MINUTE);
    onResult(error);
    return error;
  }

  function run(): Promise<Error | null> {
    if (stopped)
      return Promise.resolve(new Error('This workspace was closed.'));
    if (!current) return (current = once());
    return (following ??= current.then(() => {
      following = undefined;
      return run();
    }));
  }

  return {
    run,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
