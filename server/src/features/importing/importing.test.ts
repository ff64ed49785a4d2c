import { strToU8, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

import { newWorkspace, sendRaw } from '../../../test/client';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
afterAll(() => server.stop());

function send(client, content, query = 'commit=true') {
  const form = new FormData();
  form.append('file', new Blob([content]), 'gear');
  return client.send('POST', `/items/import?${query}`, form);
}
const load = async (...request: Parameters<typeof send>) =>
  (await send(...request)).body;
const all = async (client, kind = 'items') =>
  (await client.get(`/${kind}`)).data;

function workbook(rows, extraParts = {}) {
  const parts = {
    'xl/workbook.xml':
      '<workbook xmlns:r="r"><sheets><sheet name="Gear" sheetId="1" r:id="s"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels':
      '<Relationships><Relationship Id="s" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet1.xml"/></Relationships>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  };
  const entries = Object.entries(parts).map(([at, xml]) => [at, strToU8(xml)]);
  return zipSync({ ...Object.fromEntries(entries), ...extraParts });
}
const textCell = (at, text) =>
  `<c r="${at}" t="inlineStr"><is><t>${text}</t></is></c>`;

test.each([
  ['semicolons and a decimal comma', 'name;tag;value\nFX6;A1;1.000,99'],
  ['a byte-order mark', '\uFEFFAsset Tag,Name,Cost\r\nA1,FX6,"$1,000.99"\r\n'],
  [
    'a title and blank rows',
    'Gear, as of May\r\r;NAME;TAG;VALUE\r;;;\r;FX6;A1;1000,99\r;Total;;1000,99',
  ],
  [
    'UTF-16',
    Buffer.from('\uFEFFname\ttag\tvalue\nFX6\tA1\t1000.99', 'utf16le'),
  ],
  [
    'a workbook',
    workbook(
      `<row r="2">${textCell('A2', 'Name')}${textCell('B2', 'Tag')}${textCell('C2', 'Value')}</row>` +
        `<row r="3">${textCell('A3', 'FX6')}${textCell('B3', 'A1')}<c r="C3"><v>1000.9899999999</v></c></row>`,
    ),
  ],
])('reads a file with %s', async (_, file) => {
  const admin = await newWorkspace(server.url);
  expect(await load(admin, file)).toMatchObject({ created: 1, errors: [] });
  expect(await all(admin)).toMatchObject([
    { name: 'FX6', assetTag: 'A1', value: '1000.99' },
  ]);
});

test('matches a Windows-1252 location to the existing one', async () => {
  const admin = await newWorkspace(server.url);
  const { id } = await admin.post('/locations', { name: 'München' });
  await load(admin, Buffer.from('name,location\nFX6,München', 'latin1'));
  expect(await all(admin)).toMatchObject([{ locationId: id }]);
  expect(await all(admin, 'locations')).toHaveLength(1);
});

test('previews, commits all or nothing, and never duplicates', async () => {
  const admin = await newWorkspace(server.url);
  const camera = await admin.addItem('A1', { serial: 'S1' });
  await admin.checkOut([camera]);
  const file =
    'name,tag,serial,kit,value\nFX6,a1,,Cam,\nXLR,,,cam,\nXLR,,,,\nLens,G0001,,,\nBad,B1,,Unused,lots\nTwin,A1,,,';
  const errors = [
    { row: 6, message: expect.stringContaining('"lots"') },
    { row: 7, message: 'Tag A1 is also in row 2.' },
  ];
  const counts = { created: 3, updated: 1, errors };

  expect(await load(admin, file, '')).toMatchObject(counts);
  expect(await send(admin, file)).toMatchObject({
    status: 400,
    body: { errors },
  });
  expect(await all(admin)).toHaveLength(1);

  const skipping = 'commit=true&skipRefused=true';
  expect(await load(admin, file, skipping)).toMatchObject(counts);
  expect(await load(admin, file, skipping)).toMatchObject({
    created: 0,
    updated: 4,
    unchanged: 4,
  });
  const tags = (await all(admin)).map(({ assetTag }) => assetTag);
  expect(tags.sort()).toEqual(['A1', 'G0001', 'G0002', 'G0003']);
  expect(await admin.get(`/items/${camera.id}`)).toMatchObject({
    name: 'FX6',
    serial: 'S1',
    status: 'checked_out',
  });
  expect(await all(admin, 'kits')).toMatchObject([
    { name: 'Cam', itemIds: { length: 2 } },
  ]);
});

test('an export keeps formulas as text and imports back unchanged', async () => {
  const admin = await newWorkspace(server.url);
  const names = [
    '=1+1',
    "'=2",
    '<b>x</b>',
    '7" monitor, D&B',
    '-3 dB',
    'Total',
  ];
  for (const [at, name] of names.entries())
    await admin.addItem(`00${at}`, { name, category: '@Größe', value: 27.83 });
  await admin.addItem('R1', {
    ownership: 'rented_in',
    rentalReturnDate: '2027-03-23',
  });
  const file = await admin.get('/items/export.csv');
  expect(file).toContain(`"'=1+1","000"`);
  expect(await load(admin, file)).toMatchObject({ created: 0, unchanged: 7 });

  const other = await newWorkspace(server.url);
  await load(other, file);
  expect(await other.get('/items/export.csv')).toBe(file);
});

test('a scope limits the export and forbids the import', async () => {
  const admin = await newWorkspace(server.url);
  const granted = await admin.addItem('A1');
  await admin.addItem('A2');
  const freelancer = await admin.addColleague('Fran', 'Freelancer', {
    scopeItemIds: [granted.id],
  });
  const file = await freelancer.get('/items/export.csv');
  expect(file).toContain('A1');
  expect(file).not.toContain('A2');
  expect((await send(freelancer, file, '')).status).toBe(403);
  expect((await send(await admin.addColleague('Cam'), file)).status).toBe(403);
});

test('refuses what is past a limit or not a spreadsheet', async () => {
  const admin = await newWorkspace(server.url, { plan: 'free' });
  const statusOf = async file => (await send(admin, file)).status;
  const farCell = `<row r="900000">${textCell('XFD900000', 'x')}</row>`;
  const padding = { 'xl/big.xml': [new Uint8Array(81 << 20), { level: 1 }] };

  expect(await statusOf(`name\n${'XLR\n'.repeat(51)}`)).toBe(402);
  expect(await statusOf(`name\n${'XLR\n'.repeat(50_001)}`)).toBe(413);
  expect(await statusOf(workbook(farCell))).toBe(413);
  expect(await statusOf(workbook('', padding))).toBe(413);
  for (const file of ['', 'name', 'name\n"open\nFX6', 'PK\x03\x04', '\x01\0\0'])
    expect(await statusOf(file), file).toBe(400);
  const huge = await sendRaw(admin, 'POST', '/items/import', {
    length: 21 << 20,
    type: 'multipart/form-data; boundary=b',
  });
  expect(huge.body.message).toContain('20 MB');
  expect(await all(admin)).toEqual([]);
}, 30_000);
