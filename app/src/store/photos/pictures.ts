import { MINUTE } from '@gear-tracker/domain';

import type { Cache } from '@app/platform/contracts';
import { inTurn } from '@app/platform/inTurn';

import type { Call } from '../api/client';
import type { PhotoQueue } from './PhotoQueue';

export const thumbnailPrefix = 'thumbnail:';

/** How many characters of data URLs stay in memory. */
const memoryLimit = 16_000_000;

/** A long list's thumbnails must leave connections free for a checkout. */
const thumbnailsAtOnce = 3;

export const photoUrl = (key: string, size?: 'thumb'): string =>
  `/media/${key}${size ? `?size=${size}` : ''}`;

/** Turns a photo's address on the server into a data URL that an image can show. */
export interface Pictures {
  /** At once, if it was shown lately. */
  peek(url: string): string | undefined;
  load(url: string): Promise<string>;
}

const toDataUrl = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read.'));
    reader.readAsDataURL(blob);
  });

export function createPictures(
  call: <T>(call: Call) => Promise<T>,
  cache: Cache,
  queue: PhotoQueue,
): Pictures {
  const recent = new Map<string, string>();
  const loading = new Map<string, Promise<string>>();
  let held = 0;
  let downloads = 0;

  function remember(url: string, dataUrl: string): string {
    recent.set(url, dataUrl);
    held += dataUrl.length;
    for (const [oldest, { length }] of recent) {
      if (held <= memoryLimit) break;
      recent.delete(oldest);
      held -= length;
    }
    return dataUrl;
  }

  const download = async (url: string): Promise<string> =>
    toDataUrl(await call<Blob>({ url, responseType: 'blob', timeout: MINUTE }));

  /** The workspace's own thumbnails stay on the device, so that lists keep them offline. */
  async function find(url: string): Promise<string> {
    const [, key, isThumbnail] =
      /^\/media\/(\w+)(\?size=thumb)?$/.exec(url) ?? [];
    const waiting = key && (await queue.read(key));
    if (waiting) return waiting;
    if (!isThumbnail) return download(url);
    const name = thumbnailPrefix + key;
    const kept = (await cache.read(name)).get(name);
    if (kept) return kept;
    const lane = `thumbnails:${downloads++ % thumbnailsAtOnce}`;
    const dataUrl = await inTurn(lane, () => download(url));
    cache.write({ put: { [name]: dataUrl } }).catch(() => {});
    return dataUrl;
  }

  return {
    peek: url => recent.get(url),
    async load(url) {
      // A request that began before the photo arrived says nothing about now.
      while (loading.has(url)) await loading.get(url)?.catch(() => {});
      const known = recent.get(url);
      if (known) return known;
      const found = find(url)
        .then(dataUrl => remember(url, dataUrl))
        .finally(() => loading.delete(url));
      loading.set(url, found);
      return found;
    },
  };
}
