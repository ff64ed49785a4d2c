import {
  type RecordKind,
  recordKinds,
  type RecordOf,
  type SyncPage,
} from '@gear-tracker/domain';

/** The server's confirmed state. Maps, because copying one of 10,000 entries is far cheaper than copying an object. */
export type Records = {
  readonly [K in RecordKind]: ReadonlyMap<string, RecordOf<K>>;
};

export const emptyRecords = (): Records =>
  Object.fromEntries(recordKinds.map(kind => [kind, new Map()])) as Record<
    RecordKind,
    Map<string, never>
  >;

/** Sync pages gathered until the last one makes them consistent. Kinds that no page touches are shared, not copied. */
export class RecordsDraft {
  records: Records;
  cursor: string;
  /** The ids that changed, or null after a reset. */
  touched: Map<RecordKind, Set<string>> | null = new Map();

  constructor(base: Records, cursor: string) {
    this.records = base;
    this.cursor = cursor;
  }

  add({ reset, changes, deleted, cursor }: SyncPage): void {
    if (reset) {
      this.records = emptyRecords();
      this.touched = null;
    }
    for (const kind of recordKinds) {
      const [changed, gone] = [changes[kind] ?? [], deleted[kind] ?? []];
      if (!changed.length && !gone.length) continue;
      if (this.touched && !this.touched.has(kind)) {
        this.touched.set(kind, new Set());
        this.records = {
          ...this.records,
          [kind]: new Map<string, unknown>(this.records[kind]),
        };
      }
      const map = this.records[kind] as Map<string, unknown>;
      for (const record of changed) map.set(record.id, record);
      for (const id of gone) map.delete(id);
      const ids = this.touched?.get(kind);
      if (ids)
        for (const id of [...changed.map(record => record.id), ...gone])
          ids.add(id);
    }
    this.cursor = cursor;
  }
}
