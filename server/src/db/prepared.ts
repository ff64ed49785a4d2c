import type { Compilable, CompiledQuery } from 'kysely';

import { type Db, isPostgres } from './dialect';
import { keepParsed } from './postgres';

class Slot {
  constructor(readonly name: string) {}
}

const slots = new Proxy({}, { get: (_, name) => new Slot(String(name)) });

/**
 * Builds a query once and runs it many times, for the path that every scan takes.
 * `build` gets placeholders, so it may pass its arguments on but must not look at them.
 */
export function prepared<Args extends object, Result>(
  build: (db: Db, args: Args) => Compilable<Result>,
): (db: Db, args: Args) => Promise<Result[]> {
  const compiled = new Map<boolean, CompiledQuery<Result>>();
  return async (db, args) => {
    const dialect = isPostgres(db);
    let query = compiled.get(dialect);
    if (!query) {
      compiled.set(dialect, (query = build(db, slots as Args).compile()));
      if (dialect) keepParsed(query.sql);
    }
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}
