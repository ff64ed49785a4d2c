import { expect, inHours, newWorkspace, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test('acceptance 1: an item added with tag A1 is available and has a QR code', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url, { plan: 'free' });
  const { page } = await device(admin, { path: '/app/gear' });

  await button(page, 'Add your first item').click();
  await field(page, 'Name').fill('Sony FX6');
  await field(page, 'Asset tag').fill('A1');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Sony FX6' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code for A1' })).toBeVisible();
  await expect(shown(page, 'Alex added it')).toBeVisible();
  await button(page, 'Back').click();
  await expect(
    page.getByRole('button', { name: /Sony FX6.*A1.*Available/ }),
  ).toBeVisible();
});

test('acceptance 2: a second item with tag A1 is refused at the field', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  await admin.addItem('A1', { name: 'Sony FX6' });
  const { page } = await device(admin, { path: '/app/gear' });

  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Tripod');
  await field(page, 'Asset tag').fill('A1');
  await button(page, 'Save').click();

  await expect(field(page, 'Asset tag')).toHaveAccessibleDescription(
    'Tag A1 is already used by Sony FX6.',
  );
  await expect(field(page, 'Name')).toHaveValue('Tripod');
  expect((await admin.get('/items')).data).toHaveLength(1);
});

test('bad input and a lost connection keep what was typed', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const { page, context } = await device(admin, { path: '/app/gear/edit' });

  await field(page, 'Value').fill('-5');
  await field(page, 'Currency').fill('euros');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription(
    'Enter a name.',
  );
  await expect(field(page, 'Value')).toHaveAccessibleDescription(/0 or more/);
  await expect(field(page, 'Currency')).toHaveAccessibleDescription(
    /three-letter/,
  );

  await field(page, 'Name').fill('Gaffer tape');
  await field(page, 'Value').fill('27,83');
  await field(page, 'Currency').fill('eur');
  await button(page, 'Category: None').click();
  await page
    .getByRole('searchbox', { name: 'Search', exact: true })
    .fill('Expendables');
  await button(page, 'Create “Expendables”').click();
  await context.setOffline(true);
  await button(page, 'Save').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'cannot be reached' }),
  ).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Save').click();
  await expect(
    page.getByRole('img', { name: 'QR code for G0001' }),
  ).toBeVisible();
  expect((await admin.get('/items')).data).toMatchObject([
    {
      name: 'Gaffer tape',
      value: '27.83',
      currency: 'EUR',
      category: 'Expendables',
    },
  ]);
});

test('an edit leaves alone what a colleague changed meanwhile', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const { id } = await admin.addItem('A1', { brand: 'Sony', value: '100' });
  const { page } = await device(admin, { path: `/app/gear/${id}` });

  await button(page, 'Edit').click();
  await field(page, 'Name').fill('B camera');
  await field(page, 'Value').fill('');
  await admin.patch(`/items/${id}`, { brand: 'Canon' });
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'B camera' })).toBeVisible();
  expect(await admin.get(`/items/${id}`)).toMatchObject({
    name: 'B camera',
    brand: 'Canon',
    value: null,
  });
});

test('the list searches, filters by status and hides retired gear', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  await admin.addItem('A1', { serial: 'SN-778' });
  const [out, lost] = [await admin.addItem('A2'), await admin.addItem('A3')];
  const checkout = await admin.checkOut([out, lost]);
  await admin.post(`/items/${lost.id}/lost`, { checkoutId: checkout.id });
  const crew = await admin.addColleague('Sam');
  const { page } = await device(crew, { path: '/app/gear?status=checked_out' });
  const rows = page.getByRole('button', { name: /^Item A/ });

  await expect(rows).toHaveText([/A2 · Alex/]);
  await button(page, 'Retired').click();
  await expect(rows).toHaveText([/A3/]);
  await button(page, 'All').click();
  await expect(rows).toHaveCount(2);
  await page.getByRole('searchbox', { name: 'Search gear' }).fill('sn-778');
  await expect(rows).toHaveText([/A1/]);
  await expect(button(page, 'Add item')).toBeHidden();
});

test('histories say who did what, when and where', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const sam = await admin.addColleague('Sam');
  const [camera, tripod] = [
    await admin.addItem('A1'),
    await admin.addItem('A2'),
  ];
  const { page } = await device(admin, {
    path: `/app/gear/${camera.id}/history`,
  });
  await expect(shown(page, 'Alex added it')).toBeVisible();

  const checkout = await admin.checkOut([camera, tripod], {
    holderMemberId: sam.memberId,
    outAt: inHours(-3),
    outLat: 52.52,
    outLng: 13.405,
  });
  await expect(shown(page, 'Alex checked it out to Sam')).toBeVisible();
  await expect(
    page.getByText(/Synced [^]*At 52\.52000, 13\.40500/),
  ).toBeVisible();
  await sam.checkIn(checkout, [camera], {
    needsRepair: true,
    notes: 'Loose mount',
  });
  await expect(shown(page, 'Sam checked it in')).toBeVisible();
  await expect(page.getByText('Loose mount')).toBeVisible();
  await expect(shown(page, 'Needs repair')).toBeVisible();

  await page.goto(`/app/members/${sam.memberId}/history`);
  await expect(
    page.getByRole('button', { name: /Item A2.*Due/ }),
  ).toBeVisible();
  await expect(shown(page, 'Alex checked out 2 items to Sam')).toBeVisible();
  await expect(shown(page, 'Sam checked in Item A1 (A1)')).toBeVisible();
});

test('an item opens offline, and one that is gone says so', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  await admin.addItem('A1', { serial: 'SN-778' });
  const { page, context } = await device(admin, {
    path: '/app/gear/000000000000',
  });
  await expect(shown(page, 'This item is not here')).toBeVisible();
  await button(page, 'Go back').click();
  await page.getByRole('tab', { name: 'Gear' }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: /^Item A1/ }).click();
  await expect(shown(page, 'SN-778')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code for A1' })).toBeVisible();
  await expect(shown(page, 'History needs a connection')).toBeVisible();
});
