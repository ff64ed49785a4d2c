import { button, shown } from './support/app';
import { choosePhotos, photoFile } from './support/photos';
import { expect, newWorkspace, test } from './support/test';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const search = (page, text) =>
  page.getByRole('searchbox', { name: 'Search', exact: true }).fill(text);
const choose = (page, name) => page.getByRole('radio', { name }).click();
const answer = (page, name) => button(page.getByRole('dialog'), name).click();

test('a shelf is entered from the catalog, filtered, and its rented lens goes back', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  await admin.addItem('A1', { category: 'Glass' });
  const { page } = await device(admin, { path: '/app/gear' });

  await button(page, 'Add item').click();
  await button(page, /^Search the catalog/).click();
  await search(page, 'angenieux');
  await choose(page, /EZ-1/);
  await button(page, 'Location: None').click();
  await search(page, 'Cage');
  await button(page, 'Create “Cage”').click();
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(field(page, 'Brand')).toHaveValue('');
  await expect(button(page, 'Category: Glass')).toBeVisible();
  await expect(button(page, 'Location: Cage')).toBeVisible();

  await field(page, 'Name').fill('Cooke 32mm');
  await button(page, 'Ownership: Owned').click();
  await choose(page, 'Rented in');
  await button(page, 'Save').click();
  await expect(
    shown(page, 'Rented-in gear needs its return date.'),
  ).toBeVisible();
  await page.getByLabel('Return date', { exact: true }).fill('2099-03-05');
  await button(page, 'Save').click();
  await expect(shown(page, 'Rented until Mar 5, 2099')).toBeVisible();
  expect((await admin.get('/items?q=EZ-1')).data).toMatchObject([
    { brand: 'Angénieux', category: 'Glass', catalogRef: expect.any(String) },
  ]);

  await button(page, 'Back').click();
  await button(page, 'Filters').click();
  await button(page, 'Location: Any').click();
  await choose(page, 'Cage');
  await button(page, 'Ownership: Any').click();
  await choose(page, 'Rented in');
  await button(page, 'Done').click();
  await expect(shown(page, '1 item')).toBeVisible();
  await button(page, 'Remove filter Rented in').click();
  await expect(shown(page, '2 items')).toBeVisible();

  await button(page, /^Cooke 32mm.*Rented until/).click();
  await button(page, 'Returned to vendor').click();
  await answer(page, 'Mark as returned');
  await expect(shown(page, 'Alex retired it')).toBeVisible();
});

test('repairs are listed and cleared, used gear is retired and unused gear deleted', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const [used, unused] = [await admin.addItem('A1'), await admin.addItem('A2')];
  await admin.checkIn(await admin.checkOut([used]), [used], {
    needsRepair: true,
    notes: 'Loose mount',
  });
  const { page } = await device(admin, { path: '/app/repairs' });

  await button(page, 'Clear repair of Item A1 (A1)').click();
  await answer(page, 'Clear repair');
  await expect(shown(page, 'Nothing needs repair')).toBeVisible();

  await page.goto(`/app/gear/${used.id}`);
  await button(page, 'Repair history').click();
  await expect(shown(page, /Loose mount/)).toBeVisible();
  await expect(shown(page, 'Alex marked it as repaired')).toBeVisible();
  await expect(shown(page, 'Alex checked it out')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Delete item').click();
  await expect(page.getByText(/retired instead of deleted/)).toBeVisible();
  await answer(page, 'Retire');
  await expect(button(page, 'Reinstate')).toBeVisible();

  await page.goto(`/app/gear/${unused.id}`);
  await button(page, 'Delete item').click();
  await answer(page, 'Delete');
  await expect(shown(page, 'Item A2 was deleted')).toBeVisible();
  expect((await admin.get('/items')).data).toMatchObject([
    { assetTag: 'A1', status: 'retired' },
  ]);
});

test('a category is renamed and deleted, and its gear stays', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const { id } = await admin.addItem('A1', { category: 'Cams' });
  await admin.post('/categories', { name: 'Sound' });
  const { page } = await device(admin, { path: '/app/categories' });

  await button(page, 'Rename Cams').click();
  await field(page, 'Name').fill('sound');
  await answer(page, 'Save');
  await expect(field(page, 'Name')).toHaveAccessibleDescription(
    'That name is in use.',
  );
  await field(page, 'Name').fill('Cameras');
  await answer(page, 'Save');
  await button(page, 'Delete Cameras').click();
  await expect(page.getByText('1 item will stay')).toBeVisible();
  await answer(page, 'Delete');
  await expect(button(page, 'Delete Cameras')).toBeHidden();
  expect((await admin.get(`/items/${id}`)).category).toBeNull();
});

test("an item's photos are edited in its form, and a return's show in its history", async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const item = await admin.addItem('A1');
  const url = `/items/${item.id}`;
  const { page } = await device(admin, { path: `/app/gear/${item.id}` });

  await button(page, 'Edit').click();
  await choosePhotos(page, [await photoFile('red'), await photoFile('blue')]);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(button(page, 'Enlarge photo 2')).toBeVisible();
  const [red] = (await admin.get(url)).photoKeys;

  await button(page, 'Edit').click();
  await field(page, 'Name').fill('B camera');
  await admin.patch(url, { photoKeys: [red] });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'B camera' })).toBeVisible();
  expect((await admin.get(url)).photoKeys).toEqual([red]);

  await admin.checkIn(await admin.checkOut([item]), [item], {
    photoKeys: [red],
  });
  await page.goto(`/app/gear/${item.id}/history`);
  await expect(button(page, 'Enlarge photo 1')).toBeVisible();
});
