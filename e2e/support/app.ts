import type { Page } from '@playwright/test';

// The controls that many tests share, found as a screen reader would find them.

export const button = (scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export const tray = (page: Page) => page.getByRole('region', { name: 'Tray' });

/** Text on the screen in front. Screens behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));

/** An item's row under its holder in Who has what, for someone who may check it in. */
export const heldBy = (page: Page, item, holder: string) =>
  button(page, `Check in ${item.name} (${item.assetTag}) from ${holder}`);

/** Types a code as a USB scanner does. */
export async function typeCode(page: Page, code: string) {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}
