import { button, heldBy, openTab, shown, typeCode } from './support/app';
import { expect, inHours, newWorkspace, test } from './support/test';

test('an item is taken over, handed on, extended, lost and found, and its history says so', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const sam = await admin.addColleague('Sam');
  await admin.addColleague('Jo');
  const item = await admin.addItem('A1');
  await admin.checkOut([item]);

  const crew = await device(sam, { path: '/app/scan' });
  await crew.camera.show([item]);
  await expect(shown(crew.page, 'A1 · With Alex')).toBeVisible();
  await button(crew.page, 'Take over 1').click();
  await crew.camera.clear();

  const { page } = await device(admin);
  await openTab(page, 'Who has what');
  await expect(heldBy(page, item, 'Sam')).toBeVisible();
  await button(page, 'Extend').click();
  await page.getByRole('dialog').getByText('In a week').click();
  await button(page, /^Item A1/).click();
  await button(page, 'Hand over').click();
  await button(page, /Jo$/).click();
  await expect(shown(page, /^Alex handed it over/)).toBeVisible();

  await button(page, 'Check in').click();
  await expect.poll(() => admin.statusOf(item)).toBe('available');
  await button(page, 'Undo').click();
  await expect(shown(page, /^Alex undid/)).toBeVisible();

  await button(page, 'Close as lost').click();
  await page
    .getByRole('button', { name: 'Close as lost' })
    .and(page.locator('[aria-modal="true"] *'))
    .click();
  await expect.poll(() => admin.statusOf(item)).toBe('retired');
  await button(page, 'Reinstate').click();
  await expect.poll(() => admin.statusOf(item)).toBe('available');

  await page.setViewportSize({ width: 390, height: 1400 });
  await button(page, 'Full history').click();
  await expect(shown(page, /^(Alex|Sam) [a-z]/)).toHaveText([
    'Alex reinstated it',
    'Alex marked it as lost while with Jo',
    'Alex undid the check-in of it',
    'Alex checked it in from Jo',
    'Alex handed it over from Sam to Jo',
    'Alex changed the due time for it with Sam',
    'Sam took it over from Alex',
    'Alex checked it out',
    'Alex added it',
  ]);
});

test('Who has what puts the overdue first, filters, and checks in any part', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const sam = await admin.addColleague('Sam');
  const items = [];
  for (const tag of ['A1', 'A2', 'A3', 'A4', 'A5', 'B1'])
    items.push(await admin.addItem(tag));
  await admin.checkOut(items.slice(5));
  await sam.checkOut(items.slice(0, 5), {
    outAt: inHours(-9),
    dueAt: inHours(-3),
  });
  const { page } = await device(admin);
  const rows = button(page, /^Item [AB]/);

  await button(page, 'Overdue: 5').click();
  await expect(rows).toHaveText(Array(5).fill(/A\d · Overdue/));
  await openTab(page, 'Mine');
  await expect(rows).toHaveText([/B1/]);
  await openTab(page, 'Everyone');
  await expect(heldBy(page, items[5], 'Alex')).toBeVisible();
  const top = async locator => (await locator.boundingBox()).y;
  expect(await top(heldBy(page, items[0], 'Sam'))).toBeLessThan(
    await top(heldBy(page, items[5], 'Alex')),
  );
  const search = page.getByRole('searchbox');
  await search.fill('sam a2');
  await expect(rows).toHaveText([/A2/]);
  await search.fill('');

  await heldBy(page, items[0], 'Sam').click();
  await expect(shown(page, '4 items · 4 overdue')).toBeVisible();
  await expect(shown(page, /^Overdue by 3 hours/)).toBeVisible();

  await button(page, /^Item A2/).hover({ position: { x: 250, y: 20 } });
  const y = (await top(button(page, /^Item A2/))) + 20;
  await page.mouse.down();
  await page.mouse.move(40, y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => admin.statusOf(items[1])).toBe('available');

  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Item A3' }).click();
  await page.getByRole('checkbox', { name: 'Item B1' }).click();
  await button(page, 'Check in 2').click();
  await expect(rows).toHaveCount(2);

  await button(page, 'Check in all from Sam').click();
  await expect(shown(page, 'Nothing is out')).toBeVisible();
  await expect
    .poll(() => Promise.all(items.map(admin.statusOf)))
    .toEqual(Array(6).fill('available'));
});

test('a checkout in Los Angeles keeps its instant, and turns overdue on screen', async ({
  device,
  server,
}) => {
  const admin = await newWorkspace(server.url);
  const item = await admin.addItem('A1');
  const year = new Date().getFullYear() + 1;
  const { page, context } = await device(admin, {
    timezoneId: 'America/Los_Angeles',
  });
  await page.clock.install();
  await page.reload();
  await expect(button(page, 'All gear: 1')).toBeVisible();
  // Online, the app would follow the server's clock.
  await context.setOffline(true);
  await page.clock.setSystemTime(`${year}-03-01T17:30-08:00`);
  await openTab(page, 'Scan');
  await expect(shown(page, 'Ready to scan')).toBeVisible();
  await typeCode(page, 'A1');

  await button(page, 'Due…').click();
  const due = page.getByLabel('Date and time');
  await due.fill('2020-03-01T19:00');
  await button(page, 'Done').click();
  await expect(shown(page, 'Choose a time in the future.')).toBeVisible();
  await due.fill(`${year}-03-01T19:00`);
  await button(page, 'Done').click();
  await button(page, 'Check out 1').click();

  await openTab(page, 'Who has what');
  await expect(shown(page, /^Due today, 7:00\sPM/)).toBeVisible();
  await page.clock.fastForward('01:32:00');
  await expect(shown(page, /^Overdue by .*7:00\sPM/)).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => admin.statusOf(item)).toBe('checked_out');
  expect((await admin.get('/checkouts')).data).toMatchObject([
    { dueAt: `${year}-03-02T03:00:00.000Z` },
  ]);
});
