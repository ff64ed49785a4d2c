import { newId, type Refusal } from '@gear-tracker/domain';

import type { Cache, CacheBatch } from '@app/platform/contracts';
import { inTurn } from '@app/platform/inTurn';

import type { Records } from '../records/records';
import {
  pulled,
  type Queue,
  queueChanged,
  type WorkspaceStore,
} from '../state';
import {
  type CustodyAction,
  type Entry,
  inOrder,
  type Notice,
} from './entries';
import { settleRefusal } from './refusals';

const entryPrefix = 'queue:entry:';
const noticePrefix = 'queue:notice:';

export async function loadQueue(cache: Cache): Promise<Queue> {
  const stored = [...(await cache.read('queue:'))];
  const under = <T>(prefix: string): T[] =>
    stored
      .filter(([key]) => key.startsWith(prefix))
      .map(([, json]) => JSON.parse(json) as T);
  return {
    entries: inOrder(under<Entry>(entryPrefix)),
    notices: inOrder(under<Notice>(noticePrefix)),
  };
}

interface Edit {
  entries?: readonly Entry[];
  notices?: readonly Notice[];
  dropEntries?: readonly string[];
  dropNotices?: readonly string[];
}

const toBatch = ({
  entries = [],
  notices = [],
  dropEntries = [],
  dropNotices = [],
}: Edit): CacheBatch => ({
  remove: [
    ...dropEntries.map(key => entryPrefix + key),
    ...dropNotices.map(key => noticePrefix + key),
  ],
  put: Object.fromEntries([
    ...entries.map(entry => [entryPrefix + entry.key, JSON.stringify(entry)]),
    ...notices.map(notice => [
      noticePrefix + notice.key,
      JSON.stringify(notice),
    ]),
  ]),
});

function merged<T extends Entry | Notice>(
  list: readonly T[],
  put: readonly T[] = [],
  drop: readonly string[] = [],
): readonly T[] {
  if (!put.length && !drop.length) return list;
  const replaced = new Set([...drop, ...put.map(({ key }) => key)]);
  return inOrder([...list.filter(({ key }) => !replaced.has(key)), ...put]);
}

/** The queue of custody actions. Every change is on disk before it is on screen, and each entry has a key of its own there, so tabs cannot overwrite each other. */
export class Outbox {
  private readonly turn = newId();
  private readonly store: WorkspaceStore;
  private readonly cache: Cache;
  private readonly tellOtherTabs: () => void;

  constructor(store: WorkspaceStore, cache: Cache, tellOtherTabs: () => void) {
    this.store = store;
    this.cache = cache;
    this.tellOtherTabs = tellOtherTabs;
  }

  get entries(): readonly Entry[] {
    return this.store.getState().queue.entries;
  }

  get next(): Entry | undefined {
    return this.entries.find(entry => !entry.sent);
  }

  /** Resolves to the new entries' keys. `replacing` is the notice that they answer. */
  async add(
    actions: readonly CustodyAction[],
    replacing?: Notice,
  ): Promise<string[]> {
    const keys = actions.map(() => newId(20));
    await this.edit(() => {
      const first = Math.max(
        Date.now(),
        Math.floor(this.entries.at(-1)?.order ?? 0) + 1,
      );
      // A retry goes ahead of later entries, which may depend on it.
      const entries = actions.map((action, index) => ({
        key: keys[index] as string,
        order: replacing?.order ?? first + index,
        action,
      }));
      return { entries, dropNotices: replacing ? [replacing.key] : [] };
    });
    return keys;
  }

  markSent(entry: Entry): Promise<void> {
    return this.edit(() => ({ entries: [{ ...entry, sent: true }] }));
  }

  markRefused(entry: Entry, refusal: Refusal): Promise<void> {
    const { requeue, notice } = settleRefusal(entry, refusal.body);
    return this.edit(() => ({
      entries: requeue,
      notices: notice ? [notice] : [],
      dropEntries: [entry.key],
    }));
  }

  dismiss(notice: Notice): Promise<void> {
    return this.edit(() => ({ dropNotices: [notice.key] }));
  }

  /** Shows pulled records in place of the entries that they include, then has `save` store both changes together. */
  replaceWithRecords(
    keys: readonly string[],
    records: Records,
    save: (batch: CacheBatch) => Promise<void>,
  ): Promise<void> {
    return inTurn(this.turn, () => {
      this.store.dispatch(
        pulled({ records, queue: this.edited({ dropEntries: keys }) }),
      );
      return save(toBatch({ dropEntries: keys }));
    });
  }

  /** Picks up other tabs' changes. What they have finished with stays on screen until our own next pull. */
  reload(): Promise<void> {
    return inTurn(this.turn, async () => {
      const stored = await loadQueue(this.cache);
      const finished = this.entries.filter(
        ({ key }) => !stored.entries.some(entry => entry.key === key),
      );
      const queue = {
        ...stored,
        entries: merged(
          stored.entries,
          finished.map(entry => ({ ...entry, sent: true })),
        ),
      };
      if (JSON.stringify(queue) !== JSON.stringify(this.store.getState().queue))
        this.store.dispatch(queueChanged(queue));
    });
  }

  /** Resolves once the writes under way are on disk. */
  idle(): Promise<void> {
    return inTurn(this.turn, async () => {});
  }

  private edited(edit: Edit): Queue {
    const { entries, notices } = this.store.getState().queue;
    return {
      entries: merged(entries, edit.entries, edit.dropEntries),
      notices: merged(notices, edit.notices, edit.dropNotices),
    };
  }

  private edit(plan: () => Edit): Promise<void> {
    return inTurn(this.turn, async () => {
      const edit = plan();
      await this.cache.write(toBatch(edit));
      this.store.dispatch(queueChanged(this.edited(edit)));
      this.tellOtherTabs();
    });
  }
}
