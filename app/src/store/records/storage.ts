import { groupBy, type RecordKind, recordKinds } from '@gear-tracker/domain';

import type { Cache, CacheBatch } from '@app/platform/contracts';

import { emptyRecords, type Records, type RecordsDraft } from './records';

// Records are stored in chunks, which load several times faster than a row for each.

const prefix = 'records:';
const cursorKey = `${prefix}cursor`;
const kindsKey = `${prefix}kinds`;

const chunkOf = (id: string): string => id.charAt(0);

function chunksOf(
  records: Records,
  kind: RecordKind,
  only?: ReadonlySet<string>,
): [string, string][] {
  const all = [...records[kind].values()];
  const chunks = groupBy(
    only ? all.filter(({ id }) => only.has(chunkOf(id))) : all,
    ({ id }) => chunkOf(id),
  );
  return [...(only ?? chunks.keys())].map(chunk => [
    `${prefix}${kind}:${chunk}`,
    JSON.stringify(chunks.get(chunk) ?? []),
  ]);
}

export async function loadRecords(
  cache: Cache,
): Promise<{ records: Records; cursor: string }> {
  const stored = await cache.read(prefix);
  const records = emptyRecords();
  for (const [key, json] of stored) {
    const [, kind, chunk] = key.split(':');
    const map = records[kind as RecordKind] as Map<string, unknown> | undefined;
    if (chunk && map)
      for (const record of JSON.parse(json) as { id: string }[])
        map.set(record.id, record);
  }
  // A release that knows more kinds of record shows what it has, and fetches everything again.
  const isComplete = stored.get(kindsKey) === recordKinds.join();
  return { records, cursor: (isComplete && stored.get(cursorKey)) || '' };
}

/** Stores what changed since `previousCursor`, together with the rest of `batch`. */
export async function saveRecords(
  cache: Cache,
  draft: RecordsDraft,
  previousCursor: string,
  batch: CacheBatch,
): Promise<void> {
  const { records, cursor, touched } = draft;
  const putting = (chunks: [string, string][]): CacheBatch => ({
    ...batch,
    put: {
      ...batch.put,
      ...Object.fromEntries(chunks),
      [cursorKey]: cursor,
      [kindsKey]: recordKinds.join(),
    },
  });
  if (touched) {
    const changed = putting(
      [...touched].flatMap(([kind, ids]) =>
        chunksOf(records, kind, new Set([...ids].map(chunkOf))),
      ),
    );
    // Another tab writes here too. Changed chunks fit only on top of the state that they were made from.
    if (
      await cache.write({
        ...changed,
        onlyIf: { key: cursorKey, value: previousCursor },
      })
    )
      return;
    if (
      await cache.write({ ...batch, onlyIf: { key: cursorKey, value: cursor } })
    )
      return;
  }
  await cache.write({
    ...putting(recordKinds.flatMap(kind => chunksOf(records, kind))),
    removePrefix: prefix,
  });
}

export const eraseRecords = (cache: Cache): Promise<unknown> =>
  cache.write({ removePrefix: prefix });
