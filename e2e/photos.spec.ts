import sharp from 'sharp';

import { newId } from '@gear-tracker/domain';

import { download, upload } from '../server/test/photos';
import { button, shown } from './support/app';
import { smallCrew, syncState } from './support/offline';
import { choosePhotos, photoFile } from './support/photos';
import { expect, test } from './support/test';

/** Sam holds A1, and has its check-in form open. */
async function startReturn({ server, device }) {
  const { alex, sam, items } = await smallCrew(server);
  await sam.checkOut([items[0]]);
  const opened = await device(sam, { path: `/app/gear/${items[0].id}` });
  await button(opened.page, /^Check in with/).click();
  const returnedKeys = async () =>
    (await alex.get(`/items/${items[0].id}/history`)).data[0].photoKeys;
  return { ...opened, alex, item: items[0], returnedKeys };
}

async function checkIn(page) {
  await button(page, 'Check in').last().click();
  await expect(button(page, 'Choose photos')).toBeHidden();
}

test('photos taken offline outlive a restart, and never hold up their return', async ({
  server,
  device,
}) => {
  const { page, context, alex, item, returnedKeys } = await startReturn({
    server,
    device,
  });
  await context.setOffline(true);
  await choosePhotos(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('words'),
  });
  await expect(page.getByText(/notes.jpg is not a picture/)).toBeVisible();
  await choosePhotos(page, await photoFile('red'), 'Take a photo');
  await button(page, 'Enlarge photo 1').click();
  await expect(
    page.getByRole('img', { name: 'Enlarged photo' }),
  ).toBeAttached();
  await button(page, 'Close').last().click();
  await choosePhotos(page, await photoFile('blue'));
  await expect(button(page, 'Enlarge photo 2')).toBeVisible();
  await checkIn(page);

  // The signal is back, but too weak for a photo to get through.
  await context.route('**/media?*', () => {});
  await context.setOffline(false);
  await expect.poll(() => alex.statusOf(item)).toBe('available');
  await page.goto('/app');
  await expect(syncState(page, 'Sending 2')).toBeVisible();
  const keys = await returnedKeys();
  expect((await download(alex, keys[0])).status).toBe(404);

  await context.unrouteAll();
  await page.reload();
  await expect(syncState(page, 'Synced')).toBeVisible();
  const second = sharp((await download(alex, keys[1])).bytes);
  expect(await second.metadata()).toMatchObject({ width: 2048, height: 1024 });
  expect((await second.stats()).dominant.b).toBeGreaterThan(240);
});

test('a refused photo is told and can be sent again, and its return stands', async ({
  server,
  device,
}) => {
  const { page, context, alex, item, returnedKeys } = await startReturn({
    server,
    device,
  });
  await context.route('**/media?*', route =>
    route.fulfill({
      status: 403,
      json: { code: 'forbidden', message: 'Not allowed today.' },
    }),
  );
  await choosePhotos(page, await photoFile('red'));
  await expect(
    page.getByText('The server refused one of your changes.'),
  ).toBeVisible();
  await checkIn(page);
  await expect.poll(() => alex.statusOf(item)).toBe('available');

  await page.goto('/app');
  await syncState(page, '1 refused').click();
  await expect(shown(page, 'Not allowed today.')).toBeVisible();
  await context.unrouteAll();
  await button(page, 'Retry photo').click();
  await expect(shown(page, 'Nothing is waiting to be sent.')).toBeVisible();
  expect((await download(alex, (await returnedKeys())[0])).status).toBe(200);
});

test("a colleague's photo appears when it arrives, and its thumbnail stays offline", async ({
  server,
  device,
}) => {
  const { alex, sam } = await smallCrew(server);
  const key = newId();
  const { id } = await alex.addItem('CAM-1', { photoKeys: [key] });
  const { page, context } = await device(sam, { path: `/app/gear/${id}` });
  const thumbnail = button(page, 'Enlarge photo 1');
  await expect(thumbnail).toBeVisible();
  await expect(thumbnail.locator('img')).toHaveCount(0);

  await upload(alex, undefined, key);
  await expect(thumbnail.locator('img')).toBeAttached();
  await thumbnail.click();
  const enlarged = page.getByRole('img', { name: 'Enlarged photo' });
  await expect(enlarged).toHaveJSProperty('naturalWidth', 60);

  await context.route('**/media/**', route => route.abort());
  await page.reload();
  await thumbnail.click();
  await expect(page.getByText(/^The full photo shows once/)).toBeVisible();
  await expect(enlarged).toHaveJSProperty('naturalWidth', 256);
});
