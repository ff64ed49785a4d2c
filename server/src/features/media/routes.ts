import * as z from 'zod';

import { idSchema, limits, newId, refuse } from '@gear-tracker/domain';

import { insertRows } from '@server/db';
import { answerWithWrite, type Api } from '@server/http/api';
import { readUpload, uploadOptions, withUploads } from '@server/http/upload';
import type { WriteContext } from '@server/spine/context';

import { findPhoto, guardItemPhotos, maySee } from './access';
import { sendPhoto, withStagedPhoto } from './files';
import { photoSizes, renderPhoto } from './images';

const permission = ['gear.view', 'gear.edit', 'checkout.any'] as const;

/** The first photo under a key stays. */
async function claimKey(
  context: WriteContext,
  key: string,
  keepAs: (key: string) => Promise<void>,
): Promise<{ key: string }> {
  const { db, workspaceId, actor, now } = context;
  const first = await findPhoto(context, key);
  if (first && first.uploaderId !== actor.memberId)
    throw refuse.conflict('key_taken', 'Another photo has this key.');
  if (!first) {
    await keepAs(key);
    await insertRows(db, 'media', [
      { workspaceId, key, uploaderId: actor.memberId, createdAt: now },
    ]);
  }
  return { key };
}

function uploadRoute(api: Api): void {
  api.read({
    method: 'POST',
    url: '/media',
    summary: 'Store a photo',
    permission,
    status: 201,
    options: uploadOptions,
    query: z.object({
      key: idSchema
        .optional()
        .describe(
          'A random key made by the device, so that a record can name the photo before it arrives. Sending it again changes nothing.',
        ),
    }),
    reply: z.object({ key: z.string() }) as z.ZodType,
    async handle({ workspaceId }, input) {
      const key = input.query.key ?? newId();
      const original = await readUpload(input.request, limits.photoBytes);
      const renditions = await renderPhoto(original);
      return withStagedPhoto(api.services, workspaceId, renditions, keepAs =>
        answerWithWrite(
          api.services,
          input,
          { permission, status: 201 },
          context => claimKey(context, key, keepAs),
        ),
      );
    },
  });
}

export function mediaRoutes(api: Api): void {
  guardItemPhotos(api);
  withUploads(api, uploadRoute);

  api.read({
    url: '/media/:key',
    summary: 'Get a photo as a JPEG',
    permission,
    query: z.object({ size: z.enum(photoSizes).optional() }),
    async handle(context, { request, reply, query }) {
      const { key } = request.params as { key: string };
      const photo = await findPhoto(context, key);
      if (!photo || !(await maySee(context, photo)))
        throw refuse.notFound('photo');
      const { services, workspaceId } = context;
      return sendPhoto(services, reply, workspaceId, key, query.size);
    },
  });
}
