import type { Cache } from '@app/platform/contracts';

import { remember, type State, type WorkspaceStore } from './state';

/** A small value that this device keeps for one workspace, such as the scan tray. */
export interface Remembered<T> {
  name: string;
  initial: T;
}

export const rememberedPrefix = 'remembered:';

export const recall = <T>(state: State, { name, initial }: Remembered<T>): T =>
  (state.remembered[name] as T | undefined) ?? initial;

export async function loadRemembered(
  cache: Cache,
): Promise<Record<string, unknown>> {
  const stored = await cache.read(rememberedPrefix);
  return Object.fromEntries(
    [...stored].map(([key, json]) => [
      key.slice(rememberedPrefix.length),
      JSON.parse(json),
    ]),
  );
}

export interface Memory {
  get<T>(what: Remembered<T>): T;
  /** On screen at once, and on disk right after. */
  set<T>(what: Remembered<T>, value: T): void;
}

export function createMemory(store: WorkspaceStore, cache: Cache): Memory {
  return {
    get: what => recall(store.getState(), what),
    set({ name }, value) {
      store.dispatch(remember({ name, value }));
      // A failing disk is reported by the outbox, where it matters.
      cache
        .write({ put: { [rememberedPrefix + name]: JSON.stringify(value) } })
        .catch(() => {});
    },
  };
}
