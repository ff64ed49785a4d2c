import type { SyncPage } from '@gear-tracker/domain';

import type { Cache } from '@app/platform/contracts';

import { type Call, isRefusal, Unreachable } from '../api/client';
import { callFor } from '../outbox/entries';
import type { Outbox } from '../outbox/Outbox';
import { thumbnailPrefix } from '../photos/pictures';
import { RecordsDraft } from '../records/records';
import { saveRecords } from '../records/storage';
import {
  neverSynced,
  syncChanged,
  type SyncState,
  type WorkspaceStore,
} from '../state';

const statusKey = 'sync';

export async function loadSyncState(cache: Cache): Promise<SyncState> {
  return {
    ...neverSynced,
    ...(JSON.parse(
      (await cache.read(statusKey)).get(statusKey) ?? '{}',
    ) as Partial<SyncState>),
  };
}

export const isRemoval = (error: unknown): boolean =>
  isRefusal(error) && error.body.code === 'not_a_member';

interface Parts {
  store: WorkspaceStore;
  cache: Cache;
  outbox: Outbox;
  cursor: string;
  call<T>(call: Call): Promise<T>;
  /** Keeps other tabs from sending at the same time. */
  exclusive(job: () => Promise<void>): Promise<void>;
}

/** One exchange with the server: send the outbox in order, then pull what changed. */
export class Synchronizer {
  private readonly parts: Parts;
  private cursor: string;
  /** Kept across failures, so that a long download carries on where the signal dropped. */
  private draft: RecordsDraft | undefined;
  private expectedItems = 0;

  constructor(parts: Parts) {
    this.parts = parts;
    this.cursor = parts.cursor;
  }

  async exchange(): Promise<void> {
    try {
      if (this.parts.outbox.next) await this.parts.exclusive(() => this.push());
    } catch (error) {
      // A server that cannot take writes may still have news.
      if (error instanceof Unreachable && error.answered) await this.pull();
      throw error;
    }
    await this.pull();
  }

  private async push(): Promise<void> {
    const { outbox, call } = this.parts;
    await outbox.reload();
    for (let entry = outbox.next; entry; entry = outbox.next) {
      try {
        await call(callFor(entry));
        await outbox.markSent(entry);
      } catch (error) {
        if (!isRefusal(error) || error.status === 401 || isRemoval(error))
          throw error;
        await outbox.markRefused(entry, error);
      }
    }
  }

  private async pull(): Promise<void> {
    const { store, cache, outbox, call } = this.parts;
    const included = outbox.entries
      .filter(({ sent }) => sent)
      .map(({ key }) => key);
    const draft = (this.draft ??= new RecordsDraft(
      store.getState().records,
      this.cursor,
    ));
    let page: SyncPage;
    do {
      page = await call<SyncPage>({
        url: '/sync',
        params: draft.cursor ? { cursor: draft.cursor } : {},
      });
      if (typeof page.cursor !== 'string') throw new Unreachable();
      draft.add(page);
      this.expectedItems = page.total ?? this.expectedItems;
      if (page.more && !draft.touched) {
        store.dispatch(
          syncChanged({
            progress: Math.min(
              1,
              draft.records.items.size / (this.expectedItems || 1),
            ),
          }),
        );
      }
    } while (page.more);

    // Measured on arrival, so the corrected clock may lag the server's but never leads it.
    const lastSyncAt = Date.parse(page.serverTime);
    const status = { lastSyncAt, clockOffset: lastSyncAt - Date.now() };
    const previousCursor = this.cursor;
    // Gear that has left a scope takes its pictures along.
    const lostGear =
      !draft.touched &&
      [...store.getState().records.items.keys()].some(
        id => !draft.records.items.has(id),
      );
    this.cursor = draft.cursor;
    this.draft = undefined;
    store.dispatch(syncChanged({ ...status, progress: null }));
    await outbox.replaceWithRecords(included, draft.records, batch =>
      saveRecords(cache, draft, previousCursor, {
        ...batch,
        put: { [statusKey]: JSON.stringify(status) },
      }),
    );
    if (lostGear) await cache.write({ removePrefix: thumbnailPrefix });
  }
}
