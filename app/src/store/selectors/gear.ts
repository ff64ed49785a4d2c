import { createSelector } from '@reduxjs/toolkit';

import {
  type CodeLibrary,
  hasAllWords,
  indexCodes,
  type Item,
  itemSearchKey,
  matchKey,
  searchWords,
} from '@gear-tracker/domain';

import type { Records } from '../records/records';
import type { State } from '../state';
import { compareKeys, sortedBy, sortKey } from './team';

export const selectItems = (state: State): Records['items'] =>
  state.records.items;

interface Indexed {
  item: Item;
  order: string;
  words: string;
}

// Kept for each record, so that one changed item does not redo the other 10,000.
const indexed = new WeakMap<Item, Indexed>();

export function keysOf(item: Item): Indexed {
  let keys = indexed.get(item);
  if (!keys)
    indexed.set(
      item,
      (keys = {
        item,
        order: sortKey(`${item.name}\u0001${item.assetTag}`),
        words: itemSearchKey(item),
      }),
    );
  return keys;
}

export const compareItems = (a: Item, b: Item): number =>
  compareKeys(keysOf(a).order, keysOf(b).order);

export type ItemIndex = readonly Indexed[];

/** All items by name, ready for `searchItems`. */
export const selectItemIndex = createSelector(
  [selectItems],
  (items): ItemIndex =>
    Array.from(items.values(), keysOf).sort((a, b) =>
      compareKeys(a.order, b.order),
    ),
);

/** The items that hold every typed word, by name. One whose whole tag was typed comes first. */
export function searchItems(index: ItemIndex, query: string): Item[] {
  const words = searchWords(query);
  const typedTag = matchKey(query);
  const found: Item[] = [];
  for (const { item, words: key } of index) {
    if (!hasAllWords(key, words)) continue;
    if (
      item.assetTag.length === typedTag.length &&
      matchKey(item.assetTag) === typedTag
    )
      found.unshift(item);
    else found.push(item);
  }
  return found;
}

const selectCodeIndex = createSelector([selectItems], items =>
  indexCodes(items.values()),
);

export const codeLibraryOf = (state: State): CodeLibrary => ({
  workspaceId: state.identity.workspaceId,
  items: state.records.items,
  kits: state.records.kits,
  index: () => selectCodeIndex(state),
});

export const selectKits = createSelector(
  [(state: State) => state.records.kits],
  kits => sortedBy(kits.values(), kit => kit.name),
);

/** Builds the indexes ahead of the first search or barcode. */
export function warmIndexes(state: State): void {
  selectItemIndex(state);
  selectCodeIndex(state);
}
