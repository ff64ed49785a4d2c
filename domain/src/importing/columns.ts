import { limits, searchKey } from '../basics';
import { cellText, type SheetRow } from './cells';
import { type ColumnMapping, type ImportField, importFields } from './contract';

/** The best name comes first. They include the headers of Snipe-IT, Shelf.nu and Homebox. */
const headerNames: Record<ImportField, string> = {
  name: 'name, item name, asset name, title, item, equipment, gear, product, product name, bezeichnung, description',
  assetTag:
    'asset tag, tag, tag number, tag no, asset id, asset number, asset no, inventory number, inventarnummer, barcode, sequential id, import ref',
  serial: 'serial, serial number, serial no, sn, seriennummer',
  brand: 'brand, manufacturer, make, hersteller, marke',
  model: 'model, model name, asset model, model number, model no, modell',
  category: 'category, category name, kategorie',
  location:
    'home location, default location, location, location name, storage location, standort, lagerort',
  kit: 'kit, kit name',
  condition: 'condition, zustand',
  value:
    'value, replacement value, replacement cost, valuation, purchase cost, purchase price, cost, price, wert, preis',
  currency: 'currency, wahrung',
  ownership: 'ownership',
  rentalReturnDate: 'vendor return date, rental return date, return date',
  retired: 'retired, archived',
};

/** Without case, accents, punctuation, a note in brackets or Homebox's prefix. */
const headerKey = (header: string): string =>
  searchKey(header.slice(0, limits.nameLength))
    .replace(/^hb\.|\(.*\)|\[.*\]/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const fieldKeys = importFields.map(
  field => [field, headerNames[field].split(',').map(headerKey)] as const,
);

export function guessMapping({ cells }: SheetRow): ColumnMapping {
  const keys = cells.map(cell => headerKey(cellText(cell)));
  const mapping: ColumnMapping = keys.map(() => null);
  for (const [field, known] of fieldKeys) {
    const best = known.find(key => keys.includes(key));
    if (best) mapping[keys.indexOf(best)] = field;
  }
  return mapping;
}

/** How far down a header may be. */
export const headerSearchRows = 30;

export interface HeaderGuess {
  index: number;
  /** How many of its cells name a field. */
  known: number;
}

/** The row that names the most fields or, where none names any, the first of the fullest. */
export function findHeader(rows: readonly SheetRow[]): HeaderGuess {
  const top = rows.slice(0, headerSearchRows);
  const widths = top.map(({ cells }) => cells.filter(cellText).length);
  const knowns = top.map((row, at) => {
    const count = guessMapping(row).filter(Boolean).length;
    const width = Math.max(2, widths[at] ?? 0);
    // Under a header in another language, one cell of gear may well say "Equipment".
    const isInTable = widths.slice(0, at).some(above => above >= width);
    return count === 1 && isInTable ? 0 : count;
  });
  const known = Math.max(0, ...knowns);
  const scores = known ? knowns : widths;
  return { index: Math.max(0, scores.indexOf(Math.max(...scores))), known };
}
