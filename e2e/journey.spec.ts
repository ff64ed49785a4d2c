import { readFile } from 'node:fs/promises';

import { button, heldBy, openTab, shown } from './support/app';
import { expect, newEmail, password, test } from './support/test';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('from signing up to a printed label that is scanned out and back', async ({
  device,
  cameraFromPdf,
}) => {
  const email = newEmail('Alex');
  const { page: desk } = await device(null);
  await button(desk, 'New here? Sign up').click();
  await field(desk, 'Name').fill('Alex');
  await field(desk, 'Email').fill(email);
  await field(desk, 'Password').fill(password);
  await button(desk, 'Create account').click();
  await field(desk, 'Workspace name').fill('Northlight Films');
  await button(desk, 'Create workspace').click();

  await openTab(desk, 'More');
  await button(desk, 'Members').click();
  await button(desk, 'Invite someone').click();
  await field(desk, 'Email').fill(newEmail('Sam'));
  await field(desk, 'Name').fill('Sam');
  await button(desk, 'Invite').click();
  await button(desk, 'Add your team').click();
  await button(desk, 'Done').click();
  await button(desk, 'Back').click();

  await openTab(desk, 'Home');
  await button(desk, 'Add an item').click();
  await field(desk, 'Name').fill('Sony FX6');
  await button(desk, 'Save').click();
  await button(desk, 'Print label').click();
  const download = desk.waitForEvent('download');
  await button(desk, 'Create PDF').click();
  const sheet = await readFile(await (await download).path());

  const { page } = await device(null, { camera: await cameraFromPdf(sheet) });
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await button(page, 'Scan').click();
  await button(page, 'Sam').click();
  await button(page, 'Check out 1').click();

  await openTab(page, 'Who has what');
  const camera = { name: 'Sony FX6', assetTag: 'G0001' };
  await expect(heldBy(page, camera, 'Sam')).toBeVisible();
  await expect(shown(page, /^Due tomorrow/)).toBeVisible();

  await openTab(page, 'Scan');
  await button(page, /^Condition of Sony FX6/).click();
  await page.getByRole('switch', { name: 'Needs repair' }).click();
  await button(page, 'Done').click();
  await button(page, 'Check in 1').click();

  await desk.goto('/app/');
  await expect(button(desk, 'In repair: 1')).toBeVisible();
  await expect(button(desk, 'Out: 0')).toBeVisible();
});
