import { chunk } from '../basics';
import type { Area, Mark } from './marks';
import type { PageFlow } from './PageFlow';
import { lineHeightOf, setLines, wrap } from './typeset';

export interface Column {
  title: string;
  /** Its part of the width, relative to the other columns. 1 by default. */
  share?: number;
  align?: 'left' | 'right';
  /** Every row has an empty box here, and its text is ignored. */
  tickBox?: boolean;
}

export interface Table {
  columns: readonly Column[];
  rows: readonly (readonly string[])[];
  /** Bold closing rows, such as an invoice's sums. */
  totals?: readonly (readonly string[])[];
}

const points = 9;
const line = lineHeightOf({ points });
const padding = 1.4;
const gutter = 3;
const tickBox = { width: 3.4, height: 3.4, thickness: 0.25 };

/** The first rows and the header, for keeping a heading with its table. */
export const tableOpening = 3 * (line + 2 * padding);

type RowKind = 'header' | 'body' | 'total';
type PlacedColumn = Column & { x: number; width: number };

function placeColumns(
  columns: readonly Column[],
  flow: PageFlow,
): PlacedColumn[] {
  const shares = columns.reduce((sum, { share = 1 }) => sum + share, 0);
  const unit = (flow.width - gutter * (columns.length - 1)) / shares;
  let next = flow.x;
  return columns.map(column => {
    const placed = { ...column, x: next, width: unit * (column.share ?? 1) };
    next += placed.width + gutter;
    return placed;
  });
}

export function flowTable(flow: PageFlow, table: Table): void {
  const columns = placeColumns(table.columns, flow);
  const styleOf = (kind: RowKind): { points: number; bold: boolean } => ({
    points,
    bold: kind !== 'body',
  });
  const wrapRow = (cells: readonly string[], kind: RowKind): string[][] =>
    columns.map(({ width }, at) => wrap(cells[at] ?? '', styleOf(kind), width));
  const heightOf = (cells: string[][]): number =>
    Math.max(...cells.map(lines => lines.length)) * line + 2 * padding;

  function drawRow(cells: string[][], kind: RowKind, area: Area): Mark[] {
    const y = area.y + padding;
    const marks = columns.flatMap(({ x, width, ...column }, at): Mark[] =>
      column.tickBox && kind === 'body'
        ? [{ kind: 'box', x, y: y + 0.3, ...tickBox }]
        : setLines(
            cells[at] ?? [],
            styleOf(kind),
            { x, y, width },
            column.align,
          ),
    );
    if (kind === 'total') return marks;
    const { x, width } = area;
    const thickness = kind === 'header' ? 0.35 : 0.1;
    return [
      ...marks,
      { kind: 'rule', x, y: area.y + area.height, width, thickness },
    ];
  }

  const header = wrapRow(
    columns.map(column => column.title),
    'header',
  );
  const placeHeader = (): void =>
    flow.place(heightOf(header), area => drawRow(header, 'header', area));
  const linesPerPage = Math.floor(
    (flow.height - heightOf(header) - 2 * padding) / line,
  );

  /** A row stays whole unless it is taller than a page. */
  function partsOf(row: readonly string[], kind: RowKind): string[][][] {
    const cells = wrapRow(row, kind).map(lines => chunk(lines, linesPerPage));
    return Array.from(
      { length: Math.max(...cells.map(parts => parts.length)) },
      (_, part) => cells.map(parts => parts[part] ?? []),
    );
  }

  const parts = [
    ...table.rows.map(row => ({ row, kind: 'body' as const })),
    ...(table.totals ?? []).map(row => ({ row, kind: 'total' as const })),
  ].flatMap(({ row, kind }) =>
    partsOf(row, kind).map(cells => ({ cells, kind })),
  );

  flow.reserve(heightOf(header) + heightOf(parts[0]?.cells ?? header));
  placeHeader();
  for (const { cells, kind } of parts) {
    if (flow.reserve(heightOf(cells))) placeHeader();
    flow.place(heightOf(cells), area => drawRow(cells, kind, area));
  }
}
