import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import type { PrintedDocument } from '@gear-tracker/domain';

import { fileNameOf } from './printing/fileName';
import { documentHtml, pageInPoints } from './printing/html';

/** Opens the share sheet, which offers Print. */
export async function sharePdf(printed: PrintedDocument): Promise<void> {
  const { filePath } = await generatePDF({
    html: documentHtml(printed),
    fileName: fileNameOf(printed.title),
    ...pageInPoints(printed.size),
    // Unless told otherwise, iOS adds a 10 pt margin and a cream background.
    padding: 0,
    bgColor: '#FFFFFF',
  });
  await Share.open({
    url: `file://${encodeURI(filePath)}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}
