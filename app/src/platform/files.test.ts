import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { pick } from '../../test/native/documentPicker';
import Share from '../../test/native/share';
import { scratchFolder } from '../../test/scratchFolder';
import { files } from './files';

test('shares text as a UTF-8 file in the cache folder, whatever its name', async () => {
  const text = 'name\nKöln 🎥';
  await files.shareText({
    name: 'Köln 1/2 #3.csv',
    mimeType: 'text/csv',
    text,
  });
  const path = fileURLToPath(Share.open.mock.calls[0][0].url);
  expect(path).toBe(`${scratchFolder()}/Köln-1-2-3.csv`);
  expect(readFileSync(path, 'utf8')).toBe(text);
});

test('gives the picked spreadsheet, null on cancel, and any other failure', async () => {
  const file = { uri: 'content://1', name: 'gear.csv', type: 'text/csv' };
  pick.mockResolvedValueOnce([{ ...file, size: 9 }]);
  expect(await files.pickSpreadsheet()).toEqual({
    name: 'gear.csv',
    mimeType: 'text/csv',
    size: 9,
    formPart: file,
  });
  expect(await files.pickSpreadsheet()).toBeNull();
  pick.mockRejectedValueOnce(new Error('unreadable'));
  await expect(files.pickSpreadsheet()).rejects.toThrow('unreadable');
});
