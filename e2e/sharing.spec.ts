import { button, openTab, shown } from './support/app';
import { expect, newWorkspace, phone, test } from './support/test';

test('two workspaces link, and one borrows, scans and returns gear', async ({
  device,
  server,
}) => {
  const owner = await newWorkspace(server.url);
  const guest = await newWorkspace(server.url, { name: 'Harbour Sound' });
  const item = await owner.addItem('CAM1');
  const options = { path: '/app/collaborators', viewport: phone };
  const { page: lender } = await device(owner, options);
  const { page, camera } = await device(guest, options);

  await button(lender, 'Make a code').click();
  const code = await shown(lender, /^\w{4}-\w{4}-\w{4}$/).innerText();
  await button(page, 'Enter a code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await button(page, 'Link').click();

  await button(lender, /^Harbour Sound/).click();
  await button(lender, 'Choose items').click();
  await lender.getByRole('checkbox', { name: /Item CAM1/ }).click();
  await button(lender, 'Done').click();
  await button(lender, 'Save shared gear').click();

  await button(page, /^Northlight Films/).click();
  await button(page, /^See and borrow.*1 item/).click();
  await page.getByRole('checkbox', { name: /Item CAM1/ }).click();
  await button(page, 'Send').click();
  await expect(button(page, 'Cancel request')).toBeVisible();
  const requestUrl = page.url();

  await lender.goto('/app/collaborators');
  await button(lender, /^To Harbour Sound/).click();
  await button(lender, 'Approve').click();
  await button(lender, 'Hand over now').click();
  await expect(shown(page, 'Borrowed')).toBeVisible();

  await page.goto('/app/');
  await openTab(page, 'Scan');
  await camera.show([item]);
  await expect(button(page, 'Check out 1')).toBeVisible();

  await page.goto(requestUrl);
  await button(page, 'Mark as returned').click();
  await button(page, 'Yes').click();
  await expect(shown(lender, 'Returned')).toBeVisible();
  expect(await owner.statusOf(item)).toBe('available');
});
