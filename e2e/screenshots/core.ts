import { button, openTab, tray } from '../support/app';
import { expect } from '../support/test';
import { tour } from '../support/tour';

tour(
  'scanning',
  async ({ page, context, camera, demo: { items, kits }, shot }) => {
    await expect(button(page, 'Quick checkout')).toBeVisible();
    await shot('home');

    await openTab(page, 'Scan');
    await shot('scan-empty');
    await camera.show([items.CAM03, items.CAM05, items.LEN07]);
    await expect(button(page, 'Check out 3')).toBeVisible();
    await shot('scan-out');

    await context.setOffline(true);
    await button(page, 'Check out 3').click();
    await expect(tray(page).getByText('Unsynced')).toBeVisible();
    await shot('scan-confirmed-offline');

    await camera.show([kits['A camera'], 'https://example.com']);
    await expect(button(page, 'Check in 6')).toBeVisible();
    await shot('scan-kit-in');
    await button(page, /^Condition of/)
      .first()
      .click();
    await shot('condition');
    await button(page, 'Cancel').click();

    await button(page, 'Search gear').click();
    await page.getByRole('searchbox', { name: 'Search gear' }).fill('sony');
    await shot('scan-search');

    await button(page, /^Sync: /).click();
    await shot('sync');
  },
);

tour('who has what', async ({ page, shot }) => {
  await openTab(page, 'Who has what');
  await expect(button(page, 'Extend').first()).toBeVisible();
  await shot('who-has-what');
  await button(page, 'Extend').first().click();
  await shot('extend-choices');
  await page.getByText('Another time…').click();
  await shot('extend');
  await button(page, 'Cancel').click();

  await button(page, 'Select').click();
  await button(page, /^Select all/)
    .first()
    .click();
  await shot('who-has-what-selecting');
  await button(page, 'Hand over').click();
  await shot('hand-over');

  await page.goto('/app/more');
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await shot('more');
});
