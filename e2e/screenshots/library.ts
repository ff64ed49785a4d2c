import { button, shown } from '../support/app';
import { expect } from '../support/test';
import { tour } from '../support/tour';

tour('library', async ({ page, demo: { items }, shot }) => {
  await page.goto('/app/gear');
  await page.getByRole('searchbox', { name: 'Search gear' }).fill('co');
  await button(page, 'Filters').click();
  await expect(button(page, 'Kit: Any')).toBeInViewport({ ratio: 1 });
  await shot('gear-filters');
  await button(page, 'Location: Any').click();
  await page.getByRole('radio', { name: 'Camera cage' }).click();
  await button(page, 'Done').click();
  await shot('gear-filtered');

  await button(page, 'Add item').click();
  await button(page, /^Search the catalog/).click();
  await page.getByRole('radio', { name: /ALEXA 35/ }).click();
  await shot('item-from-catalog');

  await page.goto(`/app/gear/${items.RENT01.id}`);
  await expect(shown(page, /^Rented until/)).toBeVisible();
  await shot('item-rented');

  await page.goto('/app/repairs');
  await expect(button(page, /^Clear repair of/)).toBeVisible();
  await shot('repairs');

  await page.goto('/app/categories');
  await expect(button(page, 'Rename Cameras')).toBeVisible();
  await shot('categories');
});
