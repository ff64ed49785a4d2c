import { readdirSync } from 'node:fs';

import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { limits, newId } from '@gear-tracker/domain';

import { newWorkspace } from '../../../test/client';
import { download, picture, upload } from '../../../test/photos';
import { startTestServer } from '../../../test/server';
import { mediaFolder } from './files';

const server = await startTestServer();
afterAll(() => server.stop());

const newKey = async client => (await upload(client)).body.key;
const statusFor = async (client, key) => (await download(client, key)).status;
const filesOf = ({ workspaceId }) =>
  readdirSync(mediaFolder(server.services, workspaceId)).sort();

test('a photo comes back upright, downsized and without its location', async () => {
  const admin = await newWorkspace(server.url);
  const sideways = await picture(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();
  const { key } = (await upload(admin, sideways)).body;

  const full = await download(admin, key);
  expect(full.headers.get('content-type')).toBe('image/jpeg');
  const metadata = await sharp(full.bytes).metadata();
  expect(metadata).toMatchObject({ width: 1024, height: 2048 });
  expect(metadata.exif).toBeUndefined();
  const thumb = await download(admin, key, '?size=thumb');
  expect((await sharp(thumb.bytes).metadata()).width).toBe(256);
});

test('takes the common formats, and refuses what is no photo or too large', async () => {
  const admin = await newWorkspace(server.url);
  for (const format of ['png', 'webp', 'gif'])
    expect(
      (await upload(admin, await picture()[format]().toBuffer())).status,
    ).toBe(201);
  const kept = filesOf(admin);

  const jpeg = await picture(800, 800).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'words', svg, jpeg.subarray(0, jpeg.length / 2)]) {
    const { status, body } = await upload(admin, bytes);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['file']]);
  }
  const heavy = await upload(admin, Buffer.alloc(limits.photoBytes + 1));
  expect([heavy.status, heavy.body.message]).toEqual([
    413,
    expect.stringContaining('25 MB'),
  ]);
  // The frame header, rewritten to claim 12,000 pixels each way.
  jpeg.writeUInt32BE(12_000 * 0x10001, jpeg.indexOf('ffc0', 0, 'hex') + 5);
  expect((await upload(admin, jpeg)).body.message).toContain('120 megapixels');
  expect((await upload(admin, undefined, '../secret')).status).toBe(400);
  expect(filesOf(admin)).toEqual(kept);
});

test('a record may name a photo first, and a repeat replaces nothing', async () => {
  const admin = await newWorkspace(server.url);
  const crew = await admin.addColleague('Sam');
  const key = newId();
  await admin.addItem('CAM-1', { photoKeys: [key] });
  expect(await statusFor(crew, key)).toBe(404);

  expect((await upload(admin, undefined, key)).body).toEqual({ key });
  const first = await download(crew, key);
  expect(first.status).toBe(200);
  const other = await picture(90, 90, 'blue').jpeg().toBuffer();
  expect((await upload(admin, other, key)).body).toEqual({ key });
  expect((await upload(crew, other, key)).status).toBe(409);
  expect((await download(crew, key)).bytes).toEqual(first.bytes);
  expect(filesOf(admin)).toEqual([`${key}.full.jpg`, `${key}.thumb.jpg`]);
});

test('only those who see a record that names a photo get it', async () => {
  const admin = await newWorkspace(server.url);
  const [shown, hidden, unnamed] = await Promise.all(
    [admin, admin, admin].map(newKey),
  );
  const granted = await admin.addItem('CAM-1', { photoKeys: [shown] });
  const other = await admin.addItem('CAM-2', { photoKeys: [hidden] });
  const crew = await admin.addColleague('Sam');
  const freelancer = await admin.addColleague('Kim', 'Freelancer', {
    scopeItemIds: [granted.id],
  });
  const [dent, scratch] = await Promise.all([crew, crew].map(newKey));
  await crew.checkIn(await crew.checkOut([granted]), [granted], {
    photoKeys: [dent],
  });
  await crew.post('/reports', {
    items: [{ itemId: other.id, photoKeys: [scratch], notes: unnamed }],
  });

  const seenBy = client =>
    Promise.all(
      [shown, hidden, unnamed, dent, scratch].map(key =>
        statusFor(client, key),
      ),
    );
  expect(await seenBy(admin)).toEqual([200, 200, 200, 200, 200]);
  expect(await seenBy(crew)).toEqual([200, 200, 404, 200, 200]);
  expect(await seenBy(freelancer)).toEqual([200, 404, 404, 200, 404]);

  const outsider = await newWorkspace(server.url);
  await outsider.addItem('CAM-1', { photoKeys: [shown] });
  expect(await statusFor(outsider, shown)).toBe(404);
});

test("naming someone else's key in a record of your own does not reveal it", async () => {
  const admin = await newWorkspace(server.url);
  const [shown, hidden] = await Promise.all([admin, admin].map(newKey));
  const granted = await admin.addItem('CAM-1', { photoKeys: [shown] });
  await admin.addItem('CAM-2', { photoKeys: [hidden] });
  await admin.post('/roles', {
    name: 'Guest editor',
    permissions: ['gear.view', 'gear.edit'],
    limitedToScope: true,
  });
  const guest = await admin.addColleague('Kim', 'Guest editor', {
    scopeItemIds: [granted.id],
  });
  const edit = async photoKeys =>
    (await guest.send('PATCH', `/items/${granted.id}`, { photoKeys })).status;

  await guest.post('/reports', {
    items: [{ itemId: granted.id, photoKeys: [hidden] }],
  });
  expect(await edit([shown, hidden])).toBe(404);
  expect(await statusFor(guest, hidden)).toBe(404);
  expect(await edit([shown, await newKey(guest), newId()])).toBe(200);
});
