import type { PrintedDocument } from '@gear-tracker/domain';

import { download } from './download.web';
import { fileNameOf } from './printing/fileName';

/** Downloads the file. */
export async function sharePdf(printed: PrintedDocument): Promise<void> {
  const { pdfBytes } = await import('./printing/pdfBytes.web');
  const bytes = new Uint8Array(await pdfBytes(printed));
  download(
    `${fileNameOf(printed.title)}.pdf`,
    new Blob([bytes], { type: 'application/pdf' }),
  );
}
