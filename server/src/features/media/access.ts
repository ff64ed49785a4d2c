import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import { refuse } from '@gear-tracker/domain';

import { fromJson, prepared, type Row } from '@server/db';
import { items } from '@server/features/gear/collections';
import type { Api } from '@server/http/api';
import { callerOf, workspaceIdOf } from '@server/http/callers';
import { admit, meets } from '@server/spine/admit';
import { type Condition, visibleRows } from '@server/spine/collection';
import { type ReadContext, seesItem } from '@server/spine/context';

type Photo = Row<'media'>;

const selectPhoto = prepared((db, args: Pick<Photo, 'workspaceId' | 'key'>) =>
  db
    .selectFrom('media')
    .selectAll()
    .where('workspaceId', '=', args.workspaceId)
    .where('key', '=', args.key),
);

export const findPhoto = async (
  { db, workspaceId }: ReadContext,
  key: string,
): Promise<Photo | undefined> =>
  (await selectPhoto(db, { workspaceId, key }))[0];

const mentions = (column: string, key: string): Condition =>
  sql`${sql.ref(column)} like ${`%"${key}"%`}`;

async function isOnVisibleItem(
  context: ReadContext,
  { key }: Photo,
): Promise<boolean> {
  const found = await visibleRows(context, items, query =>
    query.where(mentions('photoKeys', key)).limit(1),
  );
  return found.length > 0;
}

/** A return or report counts only if it is the uploader's own, so naming a key there reveals nothing. */
async function isInVisibleFindings(
  context: ReadContext,
  { key, uploaderId }: Photo,
): Promise<boolean> {
  const entries = await context.db
    .selectFrom('history')
    .select(['itemIds', 'details'])
    .where('workspaceId', '=', context.workspaceId)
    .where('actorId', '=', uploaderId)
    .where(mentions('details', key))
    .execute();
  return entries.some(
    ({ itemIds, details }) =>
      fromJson(details).photoKeys?.includes(key) &&
      fromJson(itemIds).some(itemId => seesItem(context, itemId)),
  );
}

export const maySee = async (
  context: ReadContext,
  photo: Photo,
): Promise<boolean> =>
  photo.uploaderId === context.actor.memberId ||
  (meets(context, items.permission) &&
    ((await isOnVisibleItem(context, photo)) ||
      (await isInVisibleFindings(context, photo))));

/** Whichever route edits an item: a member with a scope cannot pull a photo into it by naming its key. */
export function guardItemPhotos({ fastify, services }: Api): void {
  async function check(request: FastifyRequest, keys: string[]): Promise<void> {
    const context = await admit(
      services,
      services.db,
      callerOf(request),
      workspaceIdOf(request),
    );
    if (!context.scope) return;
    for (const key of keys) {
      const photo = await findPhoto(context, key);
      if (photo && !(await maySee(context, photo)))
        throw refuse.notFound('photo');
    }
  }

  fastify.addHook('preHandler', (request, _reply, done) => {
    const body = request.body as { photoKeys?: string[] } | null | undefined;
    // Without a schema the body is unchecked, and no route reads it.
    if (!body?.photoKeys?.length || !request.routeOptions.schema?.body)
      return done();
    check(request, body.photoKeys).then(() => done(), done);
  });
}
