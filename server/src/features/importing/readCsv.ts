import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';

import Decoder from 'autodetect-decoder-stream';
import Papa from 'papaparse';

import { refuse, type SheetRow } from '@gear-tracker/domain';

import { keepRow, mostLikeGear } from './sheet';

/** The decoder is slow to study text, and other requests wait while it does. */
const studiedBytes = 256 * 1024;

const decode = (bytes: Buffer): Promise<string> =>
  readText(
    Readable.from([
      bytes.subarray(0, studiedBytes),
      bytes.subarray(studiedBytes),
    ]).compose(new Decoder({ consumeSize: studiedBytes })),
  );

/** The parser's own guess comes first. A title above the header can mislead it. */
const separators = ['', ',', ';', '\t', '|'];

const topRows = (text: string, delimiter: string): SheetRow[] =>
  Papa.parse<string[]>(text.slice(0, 16_384), {
    delimiter,
    skipEmptyLines: 'greedy',
  }).data.map((cells, row) => ({ row, cells }));

export async function readCsv(bytes: Buffer): Promise<SheetRow[]> {
  const text = (await decode(bytes)).replace(/\r\n?/g, '\n');
  if (text.slice(0, 1024).includes('\0'))
    throw refuse.invalid(
      'file',
      'This file holds NUL characters, so it is not plain text. Save it as CSV or XLSX.',
    );
  const sheet: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: mostLikeGear(separators, mark => topRows(text, mark)),
    newline: '\n',
    step({ data, errors }) {
      row += 1;
      // The rows after a stray quote would vanish into one cell.
      if (errors.some(({ type }) => type === 'Quotes'))
        throw refuse.invalid(
          'file',
          `Row ${row} has a quotation mark that is not closed or not doubled.`,
        );
      keepRow(sheet, row, data);
    },
  });
  return sheet;
}
