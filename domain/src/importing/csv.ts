import Papa from 'papaparse';

// Leading apostrophes count, so that text which really starts with one survives a round trip.
const formulaStart = /^'*[=+\-@\t\r\n＝＋－＠]/;

/** Tells spreadsheets that the file is UTF-8. */
const byteOrderMark = '\uFEFF';

/** A CSV file in which no cell runs as a formula: such a cell gets an apostrophe in front. */
export const toCsv = (rows: string[][]): string =>
  `${byteOrderMark}${Papa.unparse(rows, { quotes: true, escapeFormulae: formulaStart })}\r\n`;

/** Takes off the apostrophe that `toCsv` put in front. */
export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && formulaStart.test(cell) ? cell.slice(1) : cell;
