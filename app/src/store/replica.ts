import type { Cache, Host, Position } from '@app/platform/contracts';

import type { ApiClient, Call } from './api/client';
import { createCustody, type Custody } from './custody';
import {
  createMemory,
  loadRemembered,
  type Memory,
  rememberedPrefix,
} from './memory';
import { loadQueue, Outbox } from './outbox/Outbox';
import { loadPhotoQueue, PhotoQueue } from './photos/PhotoQueue';
import {
  createPictures,
  type Pictures,
  thumbnailPrefix,
} from './photos/pictures';
import { eraseRecords, loadRecords } from './records/storage';
import { createSave, type Save } from './save';
import {
  createWorkspaceStore,
  type Identity,
  syncChanged,
  type WorkspaceStore,
} from './state';
import { listenLive, type Live } from './sync/live';
import { createLoop } from './sync/loop';
import { isRemoval, loadSyncState, Synchronizer } from './sync/Synchronizer';

/** This device's copy of one workspace, and all the ways to change it. */
export interface Replica extends Identity {
  store: WorkspaceStore;
  custody: Custody;
  photos: PhotoQueue;
  pictures: Pictures;
  memory: Memory;
  cache: Cache;
  save: Save;
  /** Asks the server, for what the device does not keep. */
  call<T>(call: Call): Promise<T>;
  /** The server's time, as best the device knows it. */
  now(): number;
  /** Resolves to the error, or null. */
  sync(): Promise<Error | null>;
  /** Starts syncing by itself: now, on a nudge, on reconnect and in the foreground. */
  goLive(): void;
  close(): Promise<void>;
}

export interface ReplicaParts {
  identity: Identity;
  cache: Cache;
  api: ApiClient;
  host: Pick<
    Host,
    | 'exclusive'
    | 'tellOtherTabs'
    | 'onOtherTabs'
    | 'watchOnline'
    | 'onForeground'
  >;
  position: Pick<Position, 'recent'>;
  /** The server says that this person is no longer a member. */
  onRemoved(): void;
}

/** Leaves only the outbox: unsent work goes out when its owner is back. */
export async function eraseReplica(cache: Cache): Promise<void> {
  await eraseRecords(cache);
  await cache.write({ removePrefix: rememberedPrefix });
  await cache.write({ removePrefix: thumbnailPrefix });
}

/** Opens from the cache alone, without the network. */
export async function openReplica({
  identity,
  cache,
  api,
  host,
  position,
  onRemoved,
}: ReplicaParts): Promise<Replica> {
  const { workspaceId, memberId } = identity;
  // The queue first: an entry that another tab finishes meanwhile is then in the records.
  const [queue, { records, cursor }, sync, remembered, queuedPhotos] =
    await Promise.all([
      loadQueue(cache),
      loadRecords(cache),
      loadSyncState(cache),
      loadRemembered(cache),
      loadPhotoQueue(cache),
    ]);
  const store = createWorkspaceStore({
    identity,
    records,
    queue,
    photos: queuedPhotos,
    sync,
    remembered,
  });
  const channel = `outbox:${memberId}`;
  const outbox = new Outbox(store, cache, () => host.tellOtherTabs(channel));
  let closed = false;
  let live: Live | undefined;

  async function call<T>(request: Call): Promise<T> {
    const reply = await api.call<T>({
      ...request,
      headers: { ...request.headers, 'x-workspace-id': workspaceId },
    });
    // A reply that arrives after sign-out must not refill the cache.
    if (closed) throw new Error('This workspace was closed.');
    return reply;
  }

  const now = (): number => Date.now() + store.getState().sync.clockOffset;
  const photoChannel = `photos:${memberId}`;
  const photos = new PhotoQueue({
    store,
    cache,
    call,
    now,
    mustYield: () => !!outbox.next,
    exclusive: job => host.exclusive(photoChannel, job),
    tellOtherTabs: () => host.tellOtherTabs(photoChannel),
  });
  const synchronizer = new Synchronizer({
    store,
    cache,
    outbox,
    cursor,
    call,
    exclusive: job => host.exclusive(channel, job),
  });
  const loop = createLoop(
    () => synchronizer.exchange(),
    error => {
      // Signal can come back without the device ever having called itself offline.
      if (!error && store.getState().sync.problem) live?.wake();
      store.dispatch(syncChanged({ problem: error?.message ?? null }));
      if (isRemoval(error)) onRemoved();
      if (!error) void photos.send();
    },
  );
  const stoppers = [
    host.onOtherTabs(message => {
      if (message === channel) outbox.reload().then(loop.run, loop.run);
      if (message === photoChannel) photos.reload().catch(() => {});
    }),
  ];

  return {
    ...identity,
    store,
    cache,
    call,
    now,
    sync: loop.run,
    save: createSave(call, outbox, loop),
    photos,
    pictures: createPictures(call, cache, photos),
    memory: createMemory(store, cache),
    custody: createCustody({
      store,
      outbox,
      now,
      recentPosition: () => position.recent(),
      send: loop.run,
    }),
    goLive() {
      live = listenLive(api, workspaceId, loop.run);
      const wake = (): void => {
        live?.wake();
        void loop.run();
      };
      // Going offline syncs too: the attempt is what tells a dead network from a LAN without internet.
      stoppers.push(live.stop, host.watchOnline(wake), host.onForeground(wake));
    },
    async close() {
      closed = true;
      for (const stop of stoppers) stop();
      loop.stop();
      photos.stop();
      await outbox.idle();
    },
  };
}
