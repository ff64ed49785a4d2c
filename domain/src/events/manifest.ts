import { countOf, groupBy } from '../basics';
import type { Block, FlowingDocument, Paper } from '../documents';
import type { Item } from '../gear';
import { toCsv } from '../importing';
import type { ProductionEvent } from './events';

export type ManifestItem = Pick<
  Item,
  'name' | 'assetTag' | 'serial' | 'category'
> & {
  kitName: string | null;
};

const compare = (a: string, b: string): number =>
  a.localeCompare(b, 'en', { numeric: true });

/** Kits first, as they are packed, then loose gear by category. */
export function manifestGroups<T extends ManifestItem>(
  items: readonly T[],
): [title: string, items: T[]][] {
  const rank = (item: T): number => (item.kitName ? 0 : item.category ? 1 : 2);
  const titleOf = ({ kitName, category }: T): string =>
    kitName ? `Kit: ${kitName}` : (category ?? 'Other gear');
  const sorted = [...items].sort(
    (a, b) =>
      rank(a) - rank(b) ||
      compare(titleOf(a), titleOf(b)) ||
      compare(a.name, b.name) ||
      compare(a.assetTag, b.assetTag),
  );
  return [...groupBy(sorted, titleOf)];
}

const cellsOf = ({ name, assetTag, serial }: ManifestItem): string[] => [
  name,
  assetTag,
  serial ?? '',
];

export const manifestCsv = (items: readonly ManifestItem[]): string =>
  toCsv([
    ['name', 'tag', 'serial'],
    ...manifestGroups(items).flatMap(([, group]) => group.map(cellsOf)),
  ]);

const columns = [
  { title: 'Out', tickBox: true, share: 0.5 },
  { title: 'Back', tickBox: true, share: 0.6 },
  { title: 'Name', share: 5 },
  { title: 'Tag', share: 2 },
  { title: 'Serial', share: 2.5 },
];

export function manifestDocument(
  event: ProductionEvent,
  items: readonly ManifestItem[],
  { paper, timeZone }: { paper: Paper; timeZone: string },
): FlowingDocument {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  const at = (time: string): string => clock.format(new Date(time));
  const facts = [
    event.place,
    `Load-out: ${at(event.loadOutAt)}`,
    `Event: ${at(event.start)} to ${at(event.end)}`,
    `${countOf(items.length, 'item')}. Times are in ${timeZone}.`,
  ];
  return {
    title: `Manifest: ${event.name}`,
    paper,
    blocks: [
      { kind: 'text', lines: facts.filter(Boolean) },
      ...manifestGroups(items).flatMap(([title, group]): Block[] => [
        { kind: 'heading', text: title },
        {
          kind: 'table',
          columns,
          rows: group.map(item => ['', '', ...cellsOf(item)]),
        },
      ]),
    ],
  };
}
