import { useMemo, useState } from 'react';

import {
  hasAllWords,
  itemLabel,
  type Kit,
  kitLabel,
  type Label,
  searchKey,
  searchWords,
} from '@gear-tracker/domain';

import type { Routes } from '@app/navigation/routes';
import {
  type ItemIndex,
  searchItems,
  selectItemIndex,
  selectKits,
  useSelect,
} from '@app/store';

export interface Candidate {
  id: string;
  /** What the screen was opened for stays on top, ticked or not. */
  section: 'To print' | 'Kits' | 'Items';
  label: Label;
}

export interface LabelChoice {
  query: string;
  search(query: string): void;
  matches: Candidate[];
  isChosen(id: string): boolean;
  toggle(id: string): void;
  allMatchesChosen: boolean;
  toggleMatches(): void;
  /** In the list's order, including those that the search hides. */
  labels: Label[];
}

function findCandidates(
  items: ItemIndex,
  kits: readonly Kit[],
  given: ReadonlySet<string>,
  query: string,
): Candidate[] {
  const words = searchWords(query);
  const found = [
    ...kits
      .filter(kit => hasAllWords(searchKey(kit.name), words))
      .map((kit): Candidate => ({
        id: kit.id,
        section: 'Kits',
        label: kitLabel(kit),
      })),
    ...searchItems(items, query)
      .filter(item => !item.retired || given.has(item.id))
      .map((item): Candidate => ({
        id: item.id,
        section: 'Items',
        label: itemLabel(item),
      })),
  ];
  return [
    ...found
      .filter(({ id }) => given.has(id))
      .map((one): Candidate => ({ ...one, section: 'To print' })),
    ...found.filter(({ id }) => !given.has(id)),
  ];
}

const idsIn = (params: Routes['Labels']): Set<string> =>
  new Set([...(params?.itemIds ?? []), ...(params?.kitIds ?? [])]);

export function useLabelChoice(params: Routes['Labels']): LabelChoice {
  const items = useSelect(selectItemIndex);
  const kits = useSelect(selectKits);
  const [given] = useState(() => idsIn(params));
  const [chosen, setChosen] = useState(given);
  const [query, search] = useState('');
  const all = useMemo(
    () => findCandidates(items, kits, given, ''),
    [items, kits, given],
  );
  const matches = useMemo(
    () => (query ? findCandidates(items, kits, given, query) : all),
    [items, kits, given, query, all],
  );
  const allMatchesChosen = matches.every(({ id }) => chosen.has(id));

  function choose(ids: string[], wanted: boolean): void {
    const next = new Set(chosen);
    for (const id of ids) next[wanted ? 'add' : 'delete'](id);
    setChosen(next);
  }

  return {
    query,
    search,
    matches,
    allMatchesChosen,
    isChosen: id => chosen.has(id),
    toggle: id => choose([id], !chosen.has(id)),
    toggleMatches: () =>
      choose(
        matches.map(({ id }) => id),
        !allMatchesChosen,
      ),
    labels: all.filter(({ id }) => chosen.has(id)).map(({ label }) => label),
  };
}
