import { useMemo, useState } from 'react';

export interface Selection {
  /** Null while the list is not in selection mode. */
  ids: ReadonlySet<string> | null;
  /** Selects these, or unselects them if they all are. It also enters selection mode. */
  toggle(ids: readonly string[]): void;
  end(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  return useMemo(
    () => ({
      ids,
      toggle(some) {
        const areAll = some.every(id => ids?.has(id));
        const next = new Set(ids);
        for (const id of some) next[areAll ? 'delete' : 'add'](id);
        setIds(next);
      },
      end: () => setIds(null),
    }),
    [ids],
  );
}
