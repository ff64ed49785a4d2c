import { expect, test } from 'vitest';

import { readGearSheet } from './gearRows';

const read = (rows, options = {}) =>
  readGearSheet(
    rows.map((text, at) => ({ row: at + 1, cells: text.split('|') })),
    { currency: 'CAD', ...options },
  );
const column = (header, cells, options?) =>
  read([`name|${header}`, ...cells.map(cell => `FX6|${cell}`)], options);

test.each([
  'Asset Name|Asset Tag|Model No.|Model|Manufacturer|Purchase Cost',
  'title|sequentialId|tags|assetModel|brand|valuation',
  'HB.name|HB.asset_id|HB.description|HB.model_number|HB.manufacturer|HB.purchase_price',
])('maps the header %s', header => {
  expect(read([header, 'A cam|007|x|FX6|Sony|12']).lines).toMatchObject([
    { name: 'A cam', assetTag: '007', model: 'FX6', value: '12' },
  ]);
});

test('passes over ruled lines, repeated headers and totals', () => {
  const rows = ['name|cost', '---|-', 'FX6|5', 'name|cost', 'Total|5', '```'];
  expect(read(rows)).toMatchObject({ lines: [{ row: 3 }], errors: [] });
});

test('does not take a row of gear for an unknown header', () => {
  const { columns } = read(['Nom|Genre', 'FX6|Caméra', 'Pied|Equipment']);
  expect(columns).toMatchObject([{ header: 'Nom' }, { header: 'Genre' }]);
});

test('follows a mapping that is given', () => {
  const columns = ['assetTag', null, 'name'];
  expect(read(['a|b|c', 'A1|x|FX6'], { columns }).lines).toEqual([
    { row: 2, assetTag: 'A1', name: 'FX6' },
  ]);
});

test.each([
  ['1.000,99 €', '1000.99', 'EUR'],
  ['$1,200', '1200', 'CAD'],
  ["CHF 1'200.-", '1200', 'CHF'],
  ['27,83', '27.83', undefined],
  ['1.25075E+03', '1250.75', undefined],
  ['１２', '12', undefined],
  ['N/A', undefined, undefined],
])('reads the value %s', (cell, value, currency) => {
  expect(column('value', [cell]).lines).toMatchObject([{ value, currency }]);
});

test.each([
  ['value', ['12.50', '1.250'], 'thousands or decimals'],
  ['value', ['1', '-5'], 'not an amount'],
  ['value', ['1', '5k'], 'not a currency'],
  ['serial', ['1', '1.23457E+11'], 'shortened'],
  ['return date', ['', '2027-02-30'], 'not a date'],
  ['condition', ['Good', 'shiny'], 'new, good, fair, poor'],
  ['location', ['Sony α7, 600 kΩ, Склад', 'Bόro'], 'damaged'],
  ['brand', ['Sony', 'Sony|stray'], 'more cells'],
])('refuses a row whose %s is unclear: %s', (header, cells, reason) => {
  expect(column(header, cells).errors).toEqual([
    { row: 3, message: expect.stringContaining(reason) },
  ]);
});

test.each([
  [['2027-04-03T23:30:00-10:00']],
  [['3 April 2027']],
  [['Apr 3, 2027']],
  [['03.04.27']],
  [['03/04/2027', '23/04/2027']],
  [['4/3/2027', '4/23/2027']],
])('reads %s as 3 April', cells => {
  expect(column('return date', cells).lines[0].rentalReturnDate).toBe(
    '2027-04-03',
  );
});

test('asks for the order of a date that nothing settles', () => {
  const dates = options => column('return date', ['03/04/2027'], options);
  expect(dates({})).toMatchObject({ needsDateOrder: true, lines: [] });
  expect(dates({ dateOrder: 'month_first' }).lines).toMatchObject([
    { rentalReturnDate: '2027-03-04' },
  ]);
});
