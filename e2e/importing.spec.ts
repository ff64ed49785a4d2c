import { readFile } from 'node:fs/promises';

import { button, shown } from './support/app';
import { chooseSpreadsheet } from './support/importing';
import { expect, newWorkspace, test } from './support/test';

test('a file is previewed, corrected, imported past the free plan and exported', async ({
  server,
  device,
}) => {
  const admin = await newWorkspace(server.url, { plan: 'free' });
  const { page } = await device(admin, { path: '/app/import' });
  await chooseSpreadsheet(
    page,
    [
      'Name;Sticker;Value;Return date',
      '=1+1;A1;1.000,99;',
      '<b>Größe</b>;A2;;03/04/2027',
      'Tripod;A3;lots;',
      ...Array(50).fill('XLR cable;;;'),
    ].join('\r\n'),
  );
  await expect(shown(page, 'Refused: 2')).toBeVisible();
  await expect(shown(page, /"lots" is not an amount/)).toBeVisible();

  await button(page, 'Date order: Choose').click();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(shown(page, 'Refused: 1')).toBeVisible();
  await button(page, 'Sticker: Leave out').click();
  await page.getByRole('radio', { name: 'Asset tag' }).click();
  await expect(shown(page, '<b>Größe</b> (A2)')).toBeVisible();
  expect((await admin.get('/items')).data).toEqual([]);

  await button(page, 'Import 52 items, skip 1').click();
  await button(page, 'Add your team').click();
  await expect(shown(page, /^52 items added/)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export gear as CSV').click();
  const exported = await readFile(await (await download).path());
  expect(String(exported)).toMatch(
    /^\uFEFF"Name".*\s+"'=1\+1","A1".*"1000\.99".*\s+.*"2027-04-03"/,
  );
  await chooseSpreadsheet(page, exported);
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});
