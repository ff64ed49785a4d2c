import { useEffect, useState } from 'react';

import { useReplica, useSelect } from '@app/store';

export interface Fetched<T> {
  data: T | null;
  error: string | null;
  retry(): void;
}

/** Moves with each sync, which follows every change to the workspace. */
export const useLastSync = (): number | null =>
  useSelect(state => state.sync.lastSyncAt);

/** One record that the device does not keep. What was read stays on show while it is read again. */
export function useFetched<T>(url: string): Fetched<T> {
  const { call } = useReplica();
  const lastSync = useLastSync();
  const [tries, setTries] = useState(0);
  const [read, setRead] = useState<{ url: string; data: T } | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    let isLatest = true;
    call<T>({ url }).then(
      data => {
        if (!isLatest) return;
        setRead({ url, data });
        setError(null);
      },
      (failure: Error) => isLatest && setError(failure.message),
    );
    return () => void (isLatest = false);
  }, [call, url, lastSync, tries]);

  return {
    data: read?.url === url ? read.data : null,
    error,
    retry: () => setTries(tries + 1),
  };
}
