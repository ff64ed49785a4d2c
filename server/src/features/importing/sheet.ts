import {
  type Cell,
  cellText,
  findHeader,
  headerSearchRows,
  limits,
  refuse,
  type SheetRow,
  tooManyImportRows,
} from '@gear-tracker/domain';

export const mostColumns = 500;

/** As many as a spreadsheet has. Some programs write them all out, blank. */
export const mostLines = 2 ** 20;

/** Keeps a row unless it is blank, and refuses a sheet as soon as it is too big. */
export function keepRow(sheet: SheetRow[], row: number, cells: Cell[]): void {
  if (row > mostLines) throw tooManyImportRows();
  const last = cells.findLastIndex(cellText);
  if (last >= mostColumns)
    throw refuse.tooLarge(`An import holds at most ${mostColumns} columns.`);
  if (last >= 0) sheet.push({ row, cells: cells.slice(0, mostColumns) });
  if (sheet.length > limits.importRows + headerSearchRows)
    throw tooManyImportRows();
}

/** The first of the candidates whose header names the most fields. */
export function mostLikeGear<T>(
  candidates: readonly T[],
  rowsOf: (candidate: T) => SheetRow[],
): T | undefined {
  const scores = candidates.map(one => findHeader(rowsOf(one)).known);
  return candidates[scores.indexOf(Math.max(...scores))];
}
