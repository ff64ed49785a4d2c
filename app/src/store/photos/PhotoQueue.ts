import { MINUTE, newId } from '@gear-tracker/domain';

import type { Cache, CacheBatch } from '@app/platform/contracts';
import { inTurn } from '@app/platform/inTurn';
import type { Photos } from '@app/platform/photosContract';

import { type Call, isRefusal, Unreachable } from '../api/client';
import { photosChanged, type QueuedPhoto, type WorkspaceStore } from '../state';
import { createLoop } from '../sync/loop';
import { isRemoval } from '../sync/Synchronizer';

const entryPrefix = 'photo:entry:';
const dataPrefix = 'photo:data:';
const uploadTimeout = 3 * MINUTE;

export const loadPhotoQueue = async (cache: Cache): Promise<QueuedPhoto[]> =>
  [...(await cache.read(entryPrefix)).values()]
    .map(json => JSON.parse(json) as QueuedPhoto)
    .sort((a, b) => a.at - b.at);

interface Parts {
  store: WorkspaceStore;
  cache: Cache;
  call<T>(call: Call): Promise<T>;
  now(): number;
  /** True while a custody entry waits, which a photo must not take the signal from. */
  mustYield(): boolean;
  /** Keeps other tabs from sending photos at the same time. */
  exclusive(job: () => Promise<void>): Promise<void>;
  tellOtherTabs(): void;
}

/** The outbox's second lane. The device names each photo, so its record never waits for it. */
export class PhotoQueue {
  private readonly turn = newId();
  private readonly parts: Parts;
  private asUpload: Photos['asUpload'] | undefined;
  private readonly loop = createLoop(
    () => this.parts.exclusive(() => this.sendAll()),
    () => {},
  );

  constructor(parts: Parts) {
    this.parts = parts;
  }

  /** Nothing is sent until the platform has said how. */
  start(asUpload: Photos['asUpload']): void {
    this.asUpload = asUpload;
    void this.send();
  }

  stop(): void {
    this.loop.stop();
  }

  /** Resolves to the photo's key once the photo is on the device's disk. */
  async add(dataUrl: string): Promise<string> {
    const photo: QueuedPhoto = { key: newId(), at: this.parts.now() };
    await this.edit({
      put: {
        [entryPrefix + photo.key]: JSON.stringify(photo),
        [dataPrefix + photo.key]: dataUrl,
      },
    }).catch(() => {
      throw new Error(
        'This device could not store the photo. Free some space and try again.',
      );
    });
    void this.send();
    return photo.key;
  }

  /** The picture, for as long as it waits on this device. */
  async read(key: string): Promise<string | undefined> {
    if (!this.queued.some(photo => photo.key === key)) return undefined;
    const name = dataPrefix + key;
    return (await this.parts.cache.read(name)).get(name);
  }

  async retry(photo: QueuedPhoto): Promise<void> {
    await this.mark(photo, undefined);
    void this.send();
  }

  drop(key: string): Promise<void> {
    return this.edit({ remove: [entryPrefix + key, dataPrefix + key] });
  }

  /** Resolves to the error, or null. After an error it tries again by itself. */
  async send(): Promise<Error | null> {
    return this.queued.some(({ refusal }) => !refusal) ? this.loop.run() : null;
  }

  /** Picks up what is on disk, other tabs' changes included. */
  reload(): Promise<void> {
    return inTurn(this.turn, async () => {
      const stored = await loadPhotoQueue(this.parts.cache);
      if (JSON.stringify(stored) !== JSON.stringify(this.queued))
        this.parts.store.dispatch(photosChanged(stored));
    });
  }

  private get queued(): readonly QueuedPhoto[] {
    return this.parts.store.getState().photos;
  }

  private async sendAll(): Promise<void> {
    await this.reload();
    let trouble: Unreachable | undefined;
    for (const photo of this.queued.filter(({ refusal }) => !refusal)) {
      if (this.parts.mustYield()) break;
      try {
        await this.upload(photo.key);
      } catch (error) {
        // A photo that the server trips over must not block those behind it.
        if (error instanceof Unreachable && error.answered) trouble = error;
        else if (isRefusal(error) && error.status !== 401 && !isRemoval(error))
          await this.mark(photo, error.message);
        else throw error;
      }
    }
    if (trouble) throw trouble;
  }

  private async upload(key: string): Promise<void> {
    const dataUrl = await this.read(key);
    if (!dataUrl || !this.asUpload) return;
    await this.asUpload(dataUrl, async formPart => {
      const body = new FormData();
      body.append('file', formPart);
      const stored = await this.parts.call<{ key?: string }>({
        method: 'POST',
        url: '/media',
        params: { key },
        body,
        headers: { 'content-type': 'multipart/form-data' },
        timeout: uploadTimeout,
      });
      if (stored.key !== key) throw new Unreachable();
    });
    await this.drop(key);
  }

  private mark(photo: QueuedPhoto, refusal: string | undefined): Promise<void> {
    const key = entryPrefix + photo.key;
    return this.edit({
      put: { [key]: JSON.stringify({ ...photo, refusal }) },
      // It may have been dropped meanwhile.
      onlyIf: { key, value: JSON.stringify(photo) },
    });
  }

  private async edit(batch: CacheBatch): Promise<void> {
    await this.parts.cache.write(batch);
    await this.reload();
    this.parts.tellOtherTabs();
  }
}
