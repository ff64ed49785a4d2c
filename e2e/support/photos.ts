import type { Page } from '@playwright/test';

import { picture } from '../../server/test/photos';
import { button } from './app';

export const photoFile = async (colour: string) => ({
  name: `${colour}.png`,
  mimeType: 'image/png',
  buffer: await picture(2400, 1200, colour).png().toBuffer(),
});

export async function choosePhotos(page: Page, files, from = 'Choose photos') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, from).click();
  await (await chooser).setFiles(files);
}
