import { limits, matchKey, type Refusal, refuse } from '../basics';
import { currencyOfSign, decimalMarksIn } from './amounts';
import { type Cell, CellProblem, cellText, type SheetRow } from './cells';
import { findHeader, guessMapping } from './columns';
import type {
  ImportField,
  ImportQuery,
  ImportResult,
  RowNote,
} from './contract';
import { dateOrderIn, UnclearDate } from './dates';
import { type GearFields, readGearFields } from './gearFields';

export type GearLine = GearFields & { row: number };

export interface GearSheet extends Pick<
  ImportResult,
  'columns' | 'needsDateOrder'
> {
  lines: GearLine[];
  errors: RowNote[];
}

export const tooManyImportRows = (): Refusal =>
  refuse.tooLarge(
    `An import holds at most ${limits.importRows.toLocaleString('en')} rows. Split the file.`,
  );

const totalLabel = /^(grand |sub-?)?(totals?|sum|summe|gesamt):?$/i;

/** Ruled lines, headers repeated down a long list, and the sums under it. */
function isNotGear({ cells }: SheetRow, headers: readonly string[]): boolean {
  const texts = cells.map(cellText);
  if (texts.every(text => /^[\p{P}=+|`~\s]*$/u.test(text))) return true;
  const words = texts.filter(text => /\p{L}/u.test(text));
  if (words.length === 1 && totalLabel.test(words[0] ?? '')) return true;
  return headers.every((header, at) => header === (texts[at] ?? ''));
}

/** The currency in a header such as "Value (EUR)". */
function currencyInHeader(header: string, usual: string): string | undefined {
  const sign = /\p{Sc}|(?<=[([])[A-Z]{3}(?=[)\]])/u.exec(header)?.[0];
  return sign && currencyOfSign(sign, usual);
}

/** Reads a sheet's rows as gear. It knows nothing of the items that already exist. */
export function readGearSheet(
  sheet: readonly SheetRow[],
  options: Pick<ImportQuery, 'columns' | 'dateOrder'> & { currency: string },
): GearSheet {
  const [header, ...below] = sheet.slice(findHeader(sheet).index);
  if (!header || !below.length)
    throw refuse.invalid('file', 'This file has no rows under its header.');
  if (below.length > limits.importRows) throw tooManyImportRows();

  const headers = header.cells.map(cellText);
  const rows = below.filter(row => !isNotGear(row, headers));
  const mapping = options.columns ?? guessMapping(header);
  const cellIn = ({ cells }: SheetRow, field: ImportField): Cell => {
    const at = mapping.indexOf(field);
    return at < 0 ? '' : (cells[at] ?? '');
  };
  const headerCurrency = currencyInHeader(
    cellText(cellIn(header, 'value')),
    options.currency,
  );
  const conventions = {
    currency: headerCurrency ?? options.currency,
    decimalMarks: decimalMarksIn(rows.map(row => cellIn(row, 'value'))),
    dateOrder:
      options.dateOrder ??
      dateOrderIn(rows.map(row => cellText(cellIn(row, 'rentalReturnDate')))),
  };
  const rowOfTag = new Map<string, number>();

  function readLine(row: SheetRow): GearLine {
    if (row.cells.slice(headers.length).some(cellText)) {
      throw new CellProblem(
        'This row has more cells than the header. Put quotes around text that holds the separator.',
      );
    }
    const fields = readGearFields(field => cellIn(row, field), conventions);
    if (fields.value) fields.currency ??= headerCurrency;
    if (fields.assetTag) {
      const first = rowOfTag.get(matchKey(fields.assetTag));
      if (first)
        throw new CellProblem(
          `Tag ${fields.assetTag} is also in row ${first}.`,
        );
      rowOfTag.set(matchKey(fields.assetTag), row.row);
    }
    return { ...fields, row: row.row };
  }

  const result: GearSheet = {
    lines: [],
    errors: [],
    needsDateOrder: false,
    columns: headers.map((text, at) => ({
      header: text.slice(0, limits.nameLength),
      example: cellText(rows.find(({ cells }) => cells[at])?.cells[at]).slice(
        0,
        limits.nameLength,
      ),
      field: mapping[at] ?? null,
    })),
  };
  for (const row of rows) {
    try {
      result.lines.push(readLine(row));
    } catch (error) {
      if (!(error instanceof CellProblem)) throw error;
      result.needsDateOrder ||= error instanceof UnclearDate;
      result.errors.push({ row: row.row, message: error.message });
    }
  }
  return result;
}
