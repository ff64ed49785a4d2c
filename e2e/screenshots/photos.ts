import { button } from '../support/app';
import { choosePhotos, photoFile } from '../support/photos';
import { expect } from '../support/test';
import { tour } from '../support/tour';

tour('photos', async ({ page, context, demo: { items }, shot }) => {
  await context.route('**/media?*', route => route.abort());
  await page.goto(`/app/gear/${items.CAM03.id}`);
  await button(page, 'Flag for repair').click();
  await choosePhotos(
    page,
    await Promise.all(['teal', 'peru', 'slateblue'].map(photoFile)),
  );
  await expect(button(page, 'Enlarge photo 3')).toBeEnabled();
  await shot('photo-field');

  await button(page, 'Enlarge photo 2').click();
  await shot('photo-enlarged');

  await page.goto('/app');
  await button(page, 'Sync: Sending 3').click();
  await shot('sync-photos');
});
