import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { CacheBatch, OpenCache } from './contracts';

interface Schema extends DBSchema {
  entries: { key: string; value: string };
}
type Database = IDBPDatabase<Schema>;

function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

async function read(
  db: Database,
  prefix: string,
): Promise<Map<string, string>> {
  const { store } = db.transaction('entries');
  const range = startingWith(prefix);
  const [keys, values] = await Promise.all([
    store.getAllKeys(range),
    store.getAll(range),
  ]);
  return new Map(values.map((value, index) => [keys[index]!, value]));
}

async function write(db: Database, batch: CacheBatch): Promise<boolean> {
  const { onlyIf, removePrefix, remove = [], put = {} } = batch;
  const transaction = db.transaction('entries', 'readwrite', {
    durability: 'strict',
  });
  const { store } = transaction;

  async function apply(): Promise<boolean> {
    if (onlyIf && (await store.get(onlyIf.key)) !== onlyIf.value) return false;
    await Promise.all([
      removePrefix !== undefined && store.delete(startingWith(removePrefix)),
      ...remove.map(key => store.delete(key)),
      ...Object.entries(put).map(([key, value]) => store.put(value, key)),
    ]);
    return true;
  }

  const [written] = await Promise.all([apply(), transaction.done]);
  return written;
}

export const openCache: OpenCache = async name => {
  let connection: Promise<Database> | undefined;
  // Safari drops the connections of a page that sat in the background.
  const connect = (): Promise<Database> =>
    (connection ??= openDB<Schema>(`gear-tracker:${name}`, 1, {
      upgrade: db => db.createObjectStore('entries'),
      terminated: () => (connection = undefined),
    }));

  await connect();
  // Otherwise the browser may evict unsent work. Plain HTTP has no `storage`.
  navigator.storage?.persist().catch(() => undefined);

  return {
    read: async prefix => read(await connect(), prefix),
    write: async batch => write(await connect(), batch),
  };
};
