import type { Page } from '@playwright/test';

import { button } from './app';

export async function chooseSpreadsheet(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (
    await chooser
  ).setFiles({
    name: 'gear.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
