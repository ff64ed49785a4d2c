import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import {
  type Cell,
  limits,
  Refusal,
  refuse,
  type SheetRow,
} from '@gear-tracker/domain';

import { keepRow, mostLikeGear, mostLines } from './sheet';

const mostUnzippedBytes = 4 * limits.importBytes;
const mostCells = 100 * limits.importRows;

/** No part is inflated past the size that it declares. */
function unzipWithinLimit(bytes: Buffer): Unzipped {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total <= mostUnzippedBytes) return true;
      throw refuse.tooLarge(
        `This workbook is over the limit of ${mostUnzippedBytes / 2 ** 20} MB once unzipped. Save the gear sheet as CSV.`,
      );
    },
  });
}

/** The reader fills every gap, so one far-off cell in a tiny file could use up the memory. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let columns = 1;
  for (const [, letters = '', row, isEmpty] of xml.matchAll(
    /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>/]{0,200}(\/)?/g,
  )) {
    if (Number(row) > mostLines) return Infinity;
    if (isEmpty || !letters) continue;
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, next) => sum * 26 + next.charCodeAt(0) - 64, 0),
    );
  }
  return rows * columns;
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' && Number.isFinite(value)
    ? value
    : String(value ?? '');
}

async function readSheets(bytes: Buffer): Promise<SheetRow[][]> {
  const parts = unzipWithinLimit(bytes);
  const spans = Object.values(parts).map(xml => cellsSpanned(strFromU8(xml)));
  if (spans.reduce((sum, span) => sum + span, 0) > mostCells) {
    throw refuse.tooLarge(
      `This workbook spans more than ${mostCells.toLocaleString('en')} cells. Save the gear sheet as CSV.`,
    );
  }
  // The reader gets the parts that were measured, not the original archive.
  const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
  return sheets.map(({ data }) => {
    const sheet: SheetRow[] = [];
    data.forEach((cells, at) => keepRow(sheet, at + 1, cells.map(toCell)));
    return sheet;
  });
}

/** The workbook's sheet that looks most like a gear list. */
export async function readWorkbook(bytes: Buffer): Promise<SheetRow[]> {
  const sheets = await readSheets(bytes).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw refuse.invalid(
      'file',
      'This workbook cannot be read. Save it again as XLSX or CSV.',
    );
  });
  const filled = sheets.filter(sheet => sheet.length);
  return mostLikeGear(filled, sheet => sheet) ?? [];
}
