import { useCallback, useEffect, useRef, useState } from 'react';

import type { Page } from '@gear-tracker/domain';

import { useReplica } from './hooks';

export interface Pages<T> {
  data: T[];
  loading: boolean;
  error: string | null;
  hasMore: boolean;
  /** Fetches the next page, or tries the failed one again. */
  loadMore(): void;
}

/** A list that the device does not keep, such as a history. It starts over when `version` changes. */
export function usePages<T>(
  url: string,
  version: unknown,
  limit = 25,
): Pages<T> {
  const { call } = useReplica();
  const [state, setState] = useState<
    Page<T> & Pick<Pages<T>, 'loading' | 'error'>
  >({ data: [], next: null, loading: true, error: null });
  const latest = useRef(0);
  const failedAt = useRef<string | null>(null);

  const load = useCallback(
    async (cursor: string | null): Promise<void> => {
      const attempt = (latest.current += 1);
      setState(shown => ({ ...shown, loading: true, error: null }));
      const outcome = await call<Page<T>>({
        url,
        params: { limit, ...(cursor && { cursor }) },
      }).catch((error: Error) => error);
      if (attempt !== latest.current) return;
      failedAt.current = cursor;
      setState(shown =>
        outcome instanceof Error
          ? { ...shown, loading: false, error: outcome.message }
          : {
              data: [...(cursor ? shown.data : []), ...outcome.data],
              next: outcome.next,
              loading: false,
              error: null,
            },
      );
    },
    [call, url, limit],
  );

  useEffect(() => void load(null), [load, version]);

  const { data, next, loading, error } = state;
  return {
    data,
    loading,
    error,
    hasMore: next !== null,
    loadMore() {
      if (!loading && (error || next))
        void load(error ? failedAt.current : next);
    },
  };
}
