import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FastifyReply } from 'fastify';

import { idSchema, newId, refuse } from '@gear-tracker/domain';

import type { Services } from '@server/spine/context';

import { type PhotoSize, photoSizes, type Renditions } from './images';

type Disk = Pick<Services, 'settings'>;

export const mediaFolder = ({ settings }: Disk, workspaceId: string): string =>
  join(settings.dataDir, 'media', idSchema.parse(workspaceId));

const fileName = (key: string, size: PhotoSize): string =>
  `${idSchema.parse(key)}.${size}.jpg`;

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/**
 * Writes the files under passing names, so that the slow part needs no lock. `decide` calls
 * `keepAs` if they are to stay, and whatever it does not keep is removed.
 */
export async function withStagedPhoto<T>(
  services: Disk,
  workspaceId: string,
  renditions: Renditions,
  decide: (keepAs: (key: string) => Promise<void>) => Promise<T>,
): Promise<T> {
  const folder = mediaFolder(services, workspaceId);
  const passingName = newId();
  const staged = (size: PhotoSize): string =>
    join(folder, `${passingName}.${size}.part`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    for (const size of photoSizes)
      await writeFile(staged(size), renditions[size], { flush: true });
    return await decide(async key => {
      for (const size of photoSizes)
        await rename(staged(size), join(folder, fileName(key, size)));
      await flushFolder(folder);
    });
  } finally {
    for (const size of photoSizes) await rm(staged(size), { force: true });
  }
}

/** Resolves to the body, for the handler to return. The caller has checked who is asking. */
export async function sendPhoto(
  services: Disk,
  reply: FastifyReply,
  workspaceId: string,
  key: string,
  size: PhotoSize = 'full',
): Promise<Buffer> {
  const path = join(mediaFolder(services, workspaceId), fileName(key, size));
  const bytes = await readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? refuse.notFound('photo') : error;
  });
  reply.type('image/jpeg');
  return bytes;
}
