import { expect, test } from 'vitest';

import { newWorkspace } from '../../../test/client';
import {
  a1,
  a2,
  a3,
  alex,
  idsOf,
  sam,
  server,
  useStage,
} from '../../../test/stage';

useStage();

const tryAdd = (fields, who = alex) =>
  who.send('POST', '/items', { name: 'Camera', ...fields });
const search = async q =>
  (await alex.get(`/items?q=${encodeURIComponent(q)}`)).data.map(
    ({ name }) => name,
  );

test('acceptance 1: a first item is available and has a QR code', async () => {
  const owner = await newWorkspace(server.url, { plan: 'free' });
  const { id } = await owner.addItem('A1');
  expect((await owner.get('/items')).data).toMatchObject([
    {
      assetTag: 'A1',
      status: 'available',
      qrPayload: `gear:${owner.workspaceId}:${id}`,
    },
  ]);
});

test('acceptance 2: a second item with tag A1 is refused at the field', async () => {
  expect(await tryAdd({ assetTag: 'A1' })).toMatchObject({
    status: 409,
    body: { fields: { assetTag: 'Tag A1 is already used by Item A1.' } },
  });
});

test('tags are trimmed text, unique whatever their case or Unicode form', async () => {
  expect((await alex.addItem(' 007 ')).assetTag).toBe('007');
  await alex.addItem('7');
  await alex.addItem('\u00c41');
  for (const assetTag of [' a1', 'a\u03081'])
    expect((await tryAdd({ assetTag })).status).toBe(409);
  expect(
    (await alex.send('PATCH', `/items/${a2.id}`, { assetTag: 'a1' })).status,
  ).toBe(409);
  expect(
    (await alex.patch(`/items/${a1.id}`, { assetTag: 'a1' })).assetTag,
  ).toBe('a1');
});

test('a generated tag passes over those in use', async () => {
  await alex.addItem('g0001');
  expect((await tryAdd({})).body.assetTag).toBe('G0002');
});

test('a change touches only the fields sent, and reuses a category', async () => {
  const item = await alex.addItem('C1', {
    category: 'Cameras',
    value: '27.83',
    serial: 'S1',
    brand: 'Sony',
  });
  expect(await alex.patch(`/items/${item.id}`, { serial: '' })).toEqual({
    ...item,
    serial: null,
  });
  expect(
    (await alex.patch(`/items/${a1.id}`, { category: 'cameras' })).category,
  ).toBe('Cameras');
});

test.each([
  ['value', { value: '-1' }],
  ['rentalReturnDate', { ownership: 'rented_in' }],
  ['name', { name: 'x'.repeat(201) }],
])('a bad %s is refused at its field', async (field, fields) => {
  const { status, body } = await tryAdd(fields);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('crew cannot add gear', async () => {
  expect((await tryAdd({}, sam)).status).toBe(403);
});

test('search wants every word, ignores accents and takes wildcards as text', async () => {
  await tryAdd({ name: 'Angénieux 100% zoom', serial: 'SN-42' });
  for (const query of ['ANGENIEUX sn-42', '%'])
    expect(await search(query)).toEqual(['Angénieux 100% zoom']);
  for (const query of ['zoom item', '_'])
    expect(await search(query)).toEqual([]);
});

test('a list pages through every item once', async () => {
  const first = await alex.get('/items?limit=2');
  const second = await alex.get(`/items?limit=2&cursor=${first.next}`);
  expect(idsOf([...first.data, ...second.data]).sort()).toEqual(
    idsOf([a1, a2, a3]).sort(),
  );
  expect(second.next).toBeNull();
});

test('an item is in one kit at most, kits do not nest, and deleting one frees its items', async () => {
  const kit = await alex.post('/kits', { name: 'K', itemIds: [a1.id] });
  const tryKit = members =>
    alex.send('POST', '/kits', { name: 'L', itemIds: idsOf(members) });
  expect(await tryKit([a1, a2])).toMatchObject({
    status: 409,
    body: { itemIds: [a1.id] },
  });
  expect((await tryKit([kit])).status).toBe(404);
  await alex.delete(`/kits/${kit.id}`);
  expect((await tryKit([a1, a2])).status).toBe(201);
});
