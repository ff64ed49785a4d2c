import { type Area, paperFor, papers, type Size } from './marks';

export interface LabelStock {
  name: string;
  description: string;
  page: Size;
  label: Size;
  rows: number;
  columns: number;
  /** The first label's top left corner. */
  origin: { x: number; y: number };
  /** From one label's corner to the next one's. */
  pitch: { x: number; y: number };
  /** The edge left blank, for paper that drifts or a head that cannot reach. */
  inset: number;
}

const roll = (name: string, size: Size): LabelStock => ({
  name,
  description: `Roll, ${size.width} × ${size.height} mm`,
  page: size,
  label: size,
  rows: 1,
  columns: 1,
  origin: { x: 0, y: 0 },
  pitch: { x: 0, y: 0 },
  inset: 3.1,
});

export const labelStocks = {
  avery5160: {
    name: 'Avery 5160',
    description: 'Letter, 30 a sheet, 2⅝ × 1 in',
    page: papers.letter,
    label: { width: 66.675, height: 25.4 },
    rows: 10,
    columns: 3,
    origin: { x: 4.763, y: 12.7 },
    pitch: { x: 69.85, y: 25.4 },
    inset: 1.5,
  },
  avery22805: {
    name: 'Avery 22805',
    description: 'Letter, 24 a sheet, 1½ in square',
    page: papers.letter,
    label: { width: 38.1, height: 38.1 },
    rows: 6,
    columns: 4,
    origin: { x: 19.84, y: 12.7 },
    pitch: { x: 46.04, y: 43.18 },
    inset: 1.5,
  },
  averyL7160: {
    name: 'Avery L7160',
    description: 'A4, 21 a sheet, 63.5 × 38.1 mm',
    page: papers.a4,
    label: { width: 63.5, height: 38.1 },
    rows: 7,
    columns: 3,
    origin: { x: 7.21, y: 15.15 },
    pitch: { x: 66.04, y: 38.1 },
    inset: 1.5,
  },
  averyL7651: {
    name: 'Avery L7651',
    description: 'A4, 65 a sheet, 38.1 × 21.2 mm',
    page: papers.a4,
    label: { width: 38.1, height: 21.2 },
    rows: 13,
    columns: 5,
    origin: { x: 4.7, y: 10.9 },
    pitch: { x: 40.6, y: 21.2 },
    inset: 1,
  },
  dymo30334: roll('Dymo 30334', { width: 57, height: 32 }),
  brotherDk11209: roll('Brother DK-11209', { width: 62, height: 29 }),
} satisfies Record<string, LabelStock>;
export type LabelStockId = keyof typeof labelStocks;

export const isLabelStockId = (id: unknown): id is LabelStockId =>
  Object.keys(labelStocks).some(known => known === id);

export const defaultLabelStock = (locale: string): LabelStockId =>
  paperFor(locale) === 'letter' ? 'avery5160' : 'averyL7160';

export const labelsPerPage = (stock: LabelStock): number =>
  stock.rows * stock.columns;

/** Cells count from 0, along each row and then down. */
export const labelCell = (stock: LabelStock, index: number): Area => ({
  ...stock.label,
  x: stock.origin.x + (index % stock.columns) * stock.pitch.x,
  y: stock.origin.y + Math.floor(index / stock.columns) * stock.pitch.y,
});
