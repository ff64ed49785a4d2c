import { button, heldBy, openTab, shown, tray, typeCode } from './support/app';
import { expect, newWorkspace, test } from './support/test';

const scanTab = { path: '/app/scan' };
const inTray = (page, item) =>
  button(page, `Remove ${item.name} (${item.assetTag})`);

async function addItems(admin, ...tags) {
  const items = [];
  for (const tag of tags) items.push(await admin.addItem(tag));
  return items;
}

/** Gives a function that returns the taps and writes since it was last called. */
async function meter(page) {
  let writes = [];
  page.on('request', request => {
    if (request.method() !== 'GET')
      writes.push(new URL(request.url()).pathname);
  });
  await page.evaluate(
    'window.taps = 0; addEventListener("click", () => taps++, true)',
  );
  return async () => {
    const taps = await page.evaluate('[taps, (taps = 0)][0]');
    const spent = { taps, writes };
    writes = [];
    return spent;
  };
}

test('acceptance 4: gear goes to me in 2 taps, back in 2, and to Sam in 4', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const sam = await admin.addColleague('Sam');
  const items = await addItems(admin, 'C1', 'C2', 'C3');
  const { page, camera } = await device(admin, {
    geolocation: { latitude: 34.05, longitude: -118.25 },
  });
  await expect(button(page, 'All gear: 3')).toBeVisible();
  const spent = await meter(page);
  const lookups = [];
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (!/^\/(app|sync|checkouts|returns)/.test(pathname))
      lookups.push(pathname);
  });
  await camera.show(items);

  async function fromHome(taps, write, status) {
    for (const name of taps) await button(page, name).click();
    await expect.poll(() => admin.statusOf(items[2])).toBe(status);
    expect(await spent()).toEqual({ taps: taps.length, writes: [write] });
    // The labels are still in view, and must not come straight back.
    await camera.framesRead();
    await expect(shown(page, 'Ready to scan')).toBeVisible();
    await openTab(page, 'Home');
    await expect.poll(() => camera.isOn()).toBe(false);
    await spent();
  }

  await fromHome(['Scan', 'Check out 3'], '/checkouts', 'checked_out');
  await expect(button(page, 'Out: 3')).toBeVisible();
  await expect(shown(page, 'Due tomorrow, 6:00 PM')).toHaveCount(3);
  await fromHome(['Scan', 'Check in 3'], '/returns', 'available');
  await fromHome(
    ['Scan', 'Sam', 'In 3 days', 'Check out 3'],
    '/checkouts',
    'checked_out',
  );
  expect(lookups).toEqual([]);

  await openTab(page, 'Who has what');
  for (const item of items)
    await expect(heldBy(page, item, 'Sam')).toBeVisible();
  const loan = (await admin.get('/checkouts')).data.find(
    ({ holderMemberId }) => holderMemberId === sam.memberId,
  );
  expect(loan).toMatchObject({ outLat: 34.05, outLng: -118.25 });
  const days = (Date.parse(loan.dueAt) - Date.parse(loan.outAt)) / 86_400_000;
  expect(days).toBeGreaterThan(2.7);
});

test('a case of twelve is read in one look, and five fast taps make one checkout', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const items = await addItems(admin, ...'ABCDEFGHIJKL');
  const { page, camera } = await device(admin);

  // The tab leads to the camera even after a search.
  await button(page, 'Quick checkout').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await openTab(page, 'Home');
  await openTab(page, 'Scan');

  await button(page, 'Scan the whole view').click();
  await camera.show(items);
  await expect(shown(page, '12 items in the tray')).toBeVisible();

  const spent = await meter(page);
  await button(page, 'Check out 12').click({ clickCount: 5 });
  await expect(shown(page, '12 items checked out to you')).toBeVisible();
  await expect.poll(() => admin.statusOf(items[0])).toBe('checked_out');
  await expect(shown(page, 'Unsynced')).toBeHidden();
  expect((await spent()).writes).toEqual(['/checkouts']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('old labels and keyboard scanners find exactly their item', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const [, typed, , bars, wide, capsLock, german] = await addItems(
    admin,
    ...['CAM1001', 'CAM1002', 'CAM10020', '04196275', 'LX-7', 'A1', 'YZ-1'],
  );
  const matrix = await admin.addItem('A2', { serial: 'SN-778' });
  const { page, camera } = await device(admin, scanTab);

  for (const [item, text, format] of [
    [bars, '04196275', 'Code128'],
    [wide, 'LX-7', 'Code39'],
    [matrix, 'SN-778', 'DataMatrix'],
  ]) {
    await camera.show([{ text, format }]);
    await expect(inTray(page, item)).toBeVisible();
  }

  // The scanner's Enter must not press the button that has the focus.
  await button(page, 'Clear').focus();
  await typeCode(page, 'CAM1002');
  await expect(inTray(page, typed)).toBeVisible();
  await expect(shown(page, '4 items in the tray')).toBeVisible();

  await typeCode(
    page,
    capsLock.qrPayload.replace(/[a-z]/gi, letter =>
      letter < 'a' ? letter.toLowerCase() : letter.toUpperCase(),
    ),
  );
  await expect(inTray(page, capsLock)).toBeVisible();

  // A US scanner's keys for YZ-1, as a German layout reports them.
  await page.evaluate(() => {
    for (const [code, key] of [
      ['KeyY', 'Z'],
      ['KeyZ', 'Y'],
      ['Minus', 'ß'],
      ['Digit1', '1'],
      ['Enter', 'Enter'],
    ])
      document.body.dispatchEvent(
        new KeyboardEvent('keydown', {
          code,
          key,
          shiftKey: code.startsWith('Key'),
        }),
      );
  });
  await expect(inTray(page, german)).toBeVisible();
  await expect(shown(page, '6 items in the tray')).toBeVisible();
});

test('a problem shows on its row, and an unknown code can become an item', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const own = await admin.addItem('A1');
  const foreign = await (await newWorkspace(server.url)).addItem('A1');
  const { page, context, camera } = await device(admin, scanTab);
  const link = `${server.url}/elsewhere`;
  const fetched = [];
  context.on('request', request => fetched.push(request.url()));

  await camera.show([foreign]);
  await expect(shown(page, 'Not in this workspace')).toBeVisible();
  await camera.show([link]);
  await expect(shown(page, 'Not a gear label')).toBeVisible();
  await camera.show([own]);
  await expect(button(page, 'Check out 1')).toBeVisible();
  expect(fetched).not.toContain(link);

  await camera.show(['RENTAL-42']);
  await button(tray(page), 'Add item').click();
  await expect(page.getByLabel('Asset tag', { exact: true })).toHaveValue(
    'RENTAL-42',
  );
  await page.getByLabel('Name', { exact: true }).fill('Hazer');
  await button(page, 'Save').click();
  await expect(button(page, 'Remove Hazer (RENTAL-42)')).toBeVisible();
  await expect(shown(page, 'Unknown code')).toBeHidden();
  await button(page, 'Check out 2').click();
  await expect.poll(() => admin.statusOf(own)).toBe('checked_out');
});

test('acceptance 12: with the camera denied or absent, search is offered and says why', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  for (const [camera, reason] of [
    ['denied', /Camera access is denied/],
    ['absent', /has no camera/],
  ] as const) {
    const item = await admin.addItem(camera);
    const { page } = await device(admin, { ...scanTab, camera });
    await expect(shown(page, reason)).toBeVisible();
    await page.getByRole('searchbox', { name: 'Search gear' }).fill(camera);
    await page.getByRole('checkbox', { name: item.name }).click();
    await button(page, 'Check out 1').click();
    await expect.poll(() => admin.statusOf(item)).toBe('checked_out');
  }
});

test('acceptance 6: a mixed tray checks out, and checks in for repair', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const [going, broken] = await addItems(admin, 'A1', 'C');
  await admin.checkOut([broken]);
  const { page, camera } = await device(admin, scanTab);
  await camera.show([going, broken]);
  await expect(shown(page, /^Going out/i)).toBeVisible();
  await expect(shown(page, /^Coming back/i)).toBeVisible();
  await camera.clear();

  // Stray taps must not land on the button for the other group.
  const { x, y } = await button(page, 'Check out 1').boundingBox();
  await page.mouse.click(x + 40, y + 20);
  await expect(shown(page, '1 item checked out to you')).toBeVisible();
  await page.mouse.click(x + 40, y + 20);
  await button(tray(page), 'Undo').click();
  await button(page, 'Check out 1').click();

  await button(page, 'Condition of Item C (C)').click();
  await page.getByRole('switch', { name: 'Needs repair' }).click();
  await page.getByLabel('Notes', { exact: true }).fill('Loose mount');
  await button(page, 'Done').click();
  await button(page, 'Check in 1').click();
  await expect.poll(() => admin.statusOf(broken)).toBe('in_repair');
  expect(await admin.statusOf(going)).toBe('checked_out');

  await typeCode(page, 'C');
  await expect(shown(page, 'C · In repair')).toBeVisible();
  await expect(button(tray(page), /^Check out/)).toBeHidden();

  await page.goto(`/app/gear/${broken.id}`);
  await expect(shown(page, /Loose mount/)).toBeVisible();
  await button(page, 'Clear repair').click();
  await expect.poll(() => admin.statusOf(broken)).toBe('available');
});

test('acceptance 7: a kit moves as one, and is blocked by a piece in repair', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const items = await addItems(admin, 'A1', 'A2', 'A3', 'SPARE');
  const itemIds = items.slice(0, 3).map(({ id }) => id);
  const kit = await admin.post('/kits', { name: 'Interview kit', itemIds });
  const statuses = () => Promise.all(items.map(admin.statusOf));
  const [here, out] = ['available', 'checked_out'];
  const { page, camera } = await device(admin, scanTab);

  await camera.show([kit, items[0]]);
  await button(page, 'Check out 3').click();
  await expect.poll(statuses).toEqual([out, out, out, here]);

  await typeCode(page, kit.qrPayload);
  await page.getByRole('checkbox', { name: 'Item A2' }).click();
  await expect(shown(page, 'A2 · Not back')).toBeVisible();
  await button(page, 'Check in 2').click();
  await expect.poll(statuses).toEqual([here, out, here, here]);

  const [loan] = (await admin.get('/checkouts')).data;
  await admin.checkIn(loan, [items[1]], { needsRepair: true });
  await typeCode(page, kit.qrPayload);
  await expect(shown(page, /Item A2 \(A2\) is in repair/)).toBeVisible();
  await expect(button(tray(page), /^Check out/)).toBeHidden();

  await button(page, 'Take the other 2 items').click();
  await button(page, 'Check out 2').click();
  await expect.poll(statuses).toEqual([out, 'in_repair', out, here]);
});
