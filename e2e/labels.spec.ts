import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { rasterisePdf } from './support/rasterisePdf';
import { expect, newWorkspace, test } from './support/test';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

const dotsPerInch = 200;
const mm = dots => (dots * 25.4) / dotsPerInch;

// From the makers' templates, in millimetres. Kept apart from the app's own table on purpose.
// prettier-ignore
const stocks = {
  'Avery 5160':       { page: [215.9, 279.4], grid: [3, 10], label: [66.675, 25.4], first: [4.763, 12.7], pitch: [69.85, 25.4] },
  'Avery 22805':      { page: [215.9, 279.4], grid: [4, 6],  label: [38.1, 38.1],   first: [19.84, 12.7], pitch: [46.04, 43.18] },
  'Avery L7160':      { page: [210, 297],     grid: [3, 7],  label: [63.5, 38.1],   first: [7.21, 15.15], pitch: [66.04, 38.1] },
  'Avery L7651':      { page: [210, 297],     grid: [5, 13], label: [38.1, 21.2],   first: [4.7, 10.9],   pitch: [40.6, 21.2] },
  'Dymo 30334':       { page: [57, 32],       grid: [1, 1],  label: [51, 26],       first: [3, 3],        pitch: [57, 32] },
  'Brother DK-11209': { page: [62, 29],       grid: [1, 1],  label: [58.9, 22.9],   first: [1.55, 3.05],  pitch: [62, 29] },
};

/** The cell, counted from 1, that holds all of a code; null if it strays outside. */
function cellOf({ position }, { grid, label, first, pitch }) {
  const [column, row] = ['x', 'y'].map((axis, at) => {
    const from = mm(position.topLeft[axis]) - first[at];
    const to = mm(position.bottomRight[axis]) - first[at];
    const index = Math.floor(from / pitch[at]);
    return index >= 0 && to <= index * pitch[at] + label[at] ? index : NaN;
  });
  return row * grid[0] + column + 1 || null;
}

/** Presses Create PDF, and reads each page's codes as `{ cell: payload }`. */
async function print(page, stockName = 'Avery 5160') {
  const stock = stocks[stockName];
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create PDF' }).click();
  const bytes = readFileSync(await (await download).path());
  const sheets = await rasterisePdf(bytes, dotsPerInch);
  const cells = [];
  for (const sheet of sheets) {
    expect(mm(sheet.width)).toBeCloseTo(stock.page[0], 0);
    expect(mm(sheet.height)).toBeCloseTo(stock.page[1], 0);
    const codes = await readBarcodes(sheet, { formats: ['QRCode'] });
    cells.push(
      Object.fromEntries(codes.map(code => [cellOf(code, stock), code.text])),
    );
  }
  return { sheets, cells };
}

async function pick(page, field, option) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('radio', { name: option }).click();
}

const inCells = (records, perPage) =>
  Array.from({ length: Math.ceil(records.length / perPage) }, (_, sheet) =>
    Object.fromEntries(
      records
        .slice(sheet * perPage, (sheet + 1) * perPage)
        .map((record, index) => [index + 1, record.qrPayload]),
    ),
  );

/** Whether anything is printed in this part of a sheet. */
function hasInk({ data, width }, [left, top, right, bottom]) {
  const dots = length => Math.round(length / mm(1));
  for (let y = dots(top); y < dots(bottom); y++)
    for (let x = dots(left); x < dots(right); x++)
      if (data[(y * width + x) * 4] < 128) return true;
  return false;
}

const labelsPage = { path: '/app/labels', locale: 'en-US' };

test('every stock puts each code in its own cell', async ({
  server,
  device,
}) => {
  const admin = await newWorkspace(server.url);
  const items = [];
  for (let n = 10; n < 99; n++) {
    const name = `${n < 13 ? 'Camera' : 'Lens'} ${n}`;
    items.push(await admin.addItem(`A${n}`, { name }));
  }
  items.push(await admin.addItem('A99', { name: '東京 Ünï' }));
  const { page } = await device(admin, labelsPage);
  await page.getByRole('button', { name: 'Select all' }).click();
  await expect(page.getByText('90 labels on 3 sheets')).toBeVisible();

  const { sheets, cells } = await print(page);
  expect(cells).toEqual(inCells(items, 30));
  // The last label's name is a picture, with its Western letters as text.
  expect(hasInk(sheets[2], [168.5, 255, 174, 259])).toBe(true);
  expect(sheets[2].text).toContain('Ünï');

  for (const name of ['Avery 22805', 'Avery L7160', 'Avery L7651']) {
    await pick(page, 'Label stock', name);
    const [columns, rows] = stocks[name].grid;
    expect((await print(page, name)).cells, name).toEqual(
      inCells(items, columns * rows),
    );
  }

  await page.getByRole('button', { name: 'Select none' }).click();
  await page.getByRole('searchbox').fill('camera');
  await page.getByRole('button', { name: 'Select all' }).click();
  for (const name of ['Dymo 30334', 'Brother DK-11209']) {
    await pick(page, 'Label stock', name);
    expect((await print(page, name)).cells, name).toEqual(
      inCells(items.slice(0, 3), 1),
    );
  }

  await page.goto(labelsPage.path);
  await expect(
    page.getByRole('button', { name: 'Label stock: Brother DK-11209' }),
  ).toBeVisible();
});

test('a part-used sheet is filled first, with long names cut and markup as text', async ({
  server,
  device,
}) => {
  const admin = await newWorkspace(server.url);
  const longName = 'Wide angle zoom lens '.repeat(6).slice(0, 120);
  const long = await admin.addItem('A1', { name: longName });
  const markup = await admin.addItem('A2', { name: '<b>x</b>' });
  await admin.addItem('A3', { name: 'Not chosen' });
  const kit = await admin.post('/kits', { name: 'Interview kit' });
  const { page } = await device(admin, {
    ...labelsPage,
    path: `/app/labels?itemIds=${long.id},${markup.id}&kitIds=${kit.id}`,
  });
  await pick(page, 'Start at', /Label 29/);
  await expect(page.getByText('3 labels on 2 sheets')).toBeVisible();

  const { sheets, cells } = await print(page);
  expect(cells).toEqual([
    { 29: kit.qrPayload, 30: markup.qrPayload },
    { 1: long.qrPayload },
  ]);
  expect(sheets[0].text).toContain('<b>x</b>');
  expect(sheets[0].text).toContain('Interview kit');
  expect(sheets[1].text).toMatch(/^A1\s+Wide angle[^]*…$/);
});
