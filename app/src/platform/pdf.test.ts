import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  labelStocks,
  layOutDocument,
  layOutLabels,
} from '@gear-tracker/domain';

import { generatePDF } from '../../test/native/htmlToPdf';
import Share from '../../test/native/share';
import { sharePdf } from './pdf';

const sharedPath = () => fileURLToPath(Share.open.mock.lastCall[0].url);

test('shares a PDF of the exact page size, with names kept as text', async () => {
  const label = { payload: 'gear:W:I', tag: 'A1', name: '<b>x</b> 東京' };
  await sharePdf(layOutLabels([label, label], labelStocks.averyL7160, 21));

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      padding: 0,
      bgColor: '#FFFFFF',
    }),
  );
  expect(Share.open.mock.lastCall[0].type).toBe('application/pdf');
  const html = readFileSync(sharedPath(), 'utf8');
  expect(html.match(/<svg/g)).toHaveLength(2);
  expect(html).toContain('&#60;b&#62;x&#60;/b&#62; 東京');
  expect(html).not.toContain('<b>');
});

test('any title makes a plain file name', async () => {
  const title = 'Köln 1/2 </title>';
  await sharePdf(layOutDocument({ title, paper: 'letter', blocks: [] }));
  expect(sharedPath()).toMatch(/\/Köln-1-2-title-\.pdf$/);
  expect(readFileSync(sharedPath(), 'utf8').match(/<\/title>/g)).toHaveLength(
    1,
  );
});
