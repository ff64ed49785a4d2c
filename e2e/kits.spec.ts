import { expect, newWorkspace, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const nameField = page => page.getByRole('textbox', { name: 'Name' });

async function stockedWorkspace(server) {
  const admin = await newWorkspace(server.url);
  const items = [];
  for (const tag of ['A1', 'A2', 'A3']) items.push(await admin.addItem(tag));
  const contents = async () =>
    (await admin.get('/kits')).data.map(kit => kit.itemIds.toSorted());
  return { admin, items, contents };
}

const idsOf = (...items) => items.map(item => item.id).toSorted();

test('a kit is made by picking, then edited and deleted', async ({
  device,
  server,
}) => {
  const { admin, items, contents } = await stockedWorkspace(server);
  const { page } = await device(admin, { path: '/app/kits' });

  await button(page, 'Make your first kit').click();
  await button(page, 'Choose items').click();
  await page.getByRole('checkbox', { name: /Item A1/ }).click();
  await page.getByRole('searchbox', { name: 'Search gear' }).fill('a3');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: /Item A3/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(nameField(page)).toHaveAccessibleDescription('Enter a name.');
  await nameField(page).fill('A camera');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('img', { name: 'QR code for A camera' }),
  ).toBeVisible();
  expect(await contents()).toEqual([idsOf(items[0], items[2])]);

  await button(page, 'Edit').click();
  await button(page, 'Remove Item A1 (A1)').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '1 item' })).toBeVisible();
  expect(await contents()).toEqual([idsOf(items[2])]);

  await button(page, 'Delete kit').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Make your first kit')).toBeVisible();
  expect((await admin.get('/items')).data).toHaveLength(3);
});

test('a kit is made by scanning, and cannot take a piece of another', async ({
  device,
  server,
}) => {
  const { admin, items, contents } = await stockedWorkspace(server);
  await admin.post('/kits', { name: 'Sound', itemIds: idsOf(items[2]) });
  const { page, camera } = await device(admin, { path: '/app/kits/edit' });

  await nameField(page).fill('A camera');
  await button(page, 'Scan items').click();
  await camera.show(items);
  await expect(page.getByText('3 items chosen')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText(/Already in Sound/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'Already in another kit: Item A3 (A3).',
  );

  await button(page, 'Remove Item A3 (A3)').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '2 items' })).toBeVisible();
  expect(await contents()).toContainEqual(idsOf(items[0], items[1]));

  await camera.clear();
  await button(page, 'Check out').click();
  await page.getByRole('button', { name: /^Check out 2/ }).click();
  await expect.poll(() => admin.statusOf(items[1])).toBe('checked_out');
});

test('an item joins a kit from its own page', async ({ device, server }) => {
  const { admin, items, contents } = await stockedWorkspace(server);
  await admin.post('/kits', { name: 'Sound', itemIds: idsOf(items[0]) });
  await admin.checkOut([items[0]]);
  const { page } = await device(admin, { path: `/app/gear/${items[1].id}` });

  await button(page, 'Add to kit').click();
  await page.getByRole('radio', { name: /Sound/ }).click();

  await expect(
    page.getByRole('button', { name: /Sound.*1 of 2 out/ }),
  ).toBeVisible();
  expect(await contents()).toEqual([idsOf(items[0], items[1])]);
});
