import { matchKey, newId } from '@gear-tracker/domain';

import type { Row } from '@server/db';
import { type Collection, visibleRows } from '@server/spine/collection';
import type { ReadContext } from '@server/spine/context';

import { categories, items, kits, locations } from '../gear/collections';

export interface Named {
  id: string;
  name: string;
}

/** A workspace's categories, locations or kits, with those that an import would add. */
export class Names {
  readonly added: Named[] = [];
  private readonly byKey = new Map<string, Named>();
  private readonly byId = new Map<string | null, string>();

  constructor(known: readonly Named[]) {
    for (const named of known) this.remember(named);
  }

  nameOf(id: string | null): string {
    return this.byId.get(id) ?? '';
  }

  find(name: string): Named | undefined {
    return this.byKey.get(matchKey(name));
  }

  findOrAdd(name: string): Named {
    const known = this.find(name);
    if (known) return known;
    const named = { id: newId(), name };
    this.added.push(named);
    this.remember(named);
    return named;
  }

  private remember(named: Named): void {
    this.byId.set(named.id, named.name);
    if (!this.find(named.name)) this.byKey.set(matchKey(named.name), named);
  }
}

export interface Library {
  items: Row<'items'>[];
  categories: Names;
  locations: Names;
  kits: Names;
}

/** All the gear that the caller may see. */
export async function loadLibrary(context: ReadContext): Promise<Library> {
  const all = <K extends 'items' | 'kits' | 'categories' | 'locations'>(
    collection: Collection<K>,
  ): Promise<Row<K>[]> =>
    visibleRows(context, collection, query => query.orderBy('id'));
  return {
    items: await all(items),
    categories: new Names(await all(categories)),
    locations: new Names(await all(locations)),
    kits: new Names(await all(kits)),
  };
}
