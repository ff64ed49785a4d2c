import { useCallback, useRef, useState } from 'react';

export interface Submission {
  submit(): void;
  forgetFailure(): void;
  busy: boolean;
  failure: string | null;
}

/** Runs a form's action one at a time, and keeps the message of what it throws. */
export function useSubmission(action: () => Promise<unknown>): Submission {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const submit = useCallback(() => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    action()
      .catch((error: Error) => setFailure(error.message))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }, [action]);
  return { submit, busy, failure, forgetFailure: () => setFailure(null) };
}
