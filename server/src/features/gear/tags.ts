import { generatedTag, matchKey, refuse } from '@gear-tracker/domain';

import { isIn } from '@server/db';
import { seesItem, type WriteContext } from '@server/spine/context';

export async function requireFreeTag(
  context: WriteContext,
  assetTag: string,
  ownId: string,
): Promise<void> {
  const other = await context.db
    .selectFrom('items')
    .select(['id', 'name'])
    .where('workspaceId', '=', context.workspaceId)
    .where('tagKey', '=', matchKey(assetTag))
    .executeTakeFirst();
  if (!other || other.id === ownId) return;
  const message = `Tag ${assetTag} is already used by ${seesItem(context, other.id) ? other.name : 'another item'}.`;
  throw refuse.conflict('tag_taken', message, {
    fields: { assetTag: message },
  });
}

/** The next unused tags. `reserved` holds the match keys of tags that are about to be stored. */
export async function generateTags(
  { db, workspaceId }: Pick<WriteContext, 'db' | 'workspaceId'>,
  count: number,
  reserved: ReadonlySet<string> = new Set(),
): Promise<string[]> {
  let { nextTagNumber } = await db
    .selectFrom('workspaces')
    .select('nextTagNumber')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  const tags: string[] = [];
  while (tags.length < count) {
    // Extra candidates make a long run of taken tags cheap to pass.
    const candidates = Array.from(
      { length: count - tags.length + 100 },
      (_, index) => generatedTag(nextTagNumber + index),
    );
    const rows = await db
      .selectFrom('items')
      .select('tagKey')
      .where('workspaceId', '=', workspaceId)
      .where(isIn(db, 'tagKey', candidates.map(matchKey)))
      .execute();
    const taken = new Set(rows.map(({ tagKey }) => tagKey));
    for (const tag of candidates) {
      if (tags.length === count) break;
      nextTagNumber += 1;
      if (!taken.has(matchKey(tag)) && !reserved.has(matchKey(tag)))
        tags.push(tag);
    }
  }
  await db
    .updateTable('workspaces')
    .set({ nextTagNumber })
    .where('id', '=', workspaceId)
    .execute();
  return tags;
}
