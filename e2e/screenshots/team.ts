import { button } from '../support/app';
import { expect } from '../support/test';
import { tour } from '../support/tour';

tour('team', async ({ page, shot }) => {
  await page.goto('/app/members');
  await button(page, /Freelancer/)
    .first()
    .click();
  await shot('member');
  await button(page, 'Change role or scope').click();
  await shot('member-access');

  await page.goto('/app/roles');
  await expect(button(page, 'New role')).toBeVisible();
  await shot('roles');
  await button(page, 'New role').click();
  await shot('role-form');

  await page.goto('/app/settings');
  await expect(button(page, 'Password')).toBeVisible();
  await shot('settings');
});
