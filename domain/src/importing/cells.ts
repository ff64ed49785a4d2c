import { withoutFormulaGuard } from './csv';

/** Only a workbook has numbers. Its dates arrive as ISO text. */
export type Cell = string | number;

/** A row that is not blank, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  row: number;
  cells: Cell[];
}

/** A cell that cannot be read. It refuses its row and no other. */
export class CellProblem extends Error {}

/** How some programs keep a tag's leading zeros from a spreadsheet. */
const textFormula = /^="([^"]*)"$/;

export function cellText(cell: Cell | undefined): string {
  const text = String(cell ?? '').trim();
  return textFormula.exec(text)?.[1] ?? withoutFormulaGuard(text);
}

export const quotedCell = (text: string): string =>
  `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
