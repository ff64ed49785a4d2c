import { readFile } from 'node:fs/promises';

import { button, openTab, shown, tray, typeCode } from './support/app';
import { openScanner, scan, smallCrew } from './support/offline';
import { expect, inHours, newWorkspace, test } from './support/test';

async function eventWith(admin, name, items, times = {}) {
  const event = await admin.post('/events', {
    name,
    start: inHours(-1),
    end: inHours(30),
    ...times,
  });
  await admin.post(`/events/${event.id}/reservations`, {
    itemIds: items.map(({ id }) => id),
  });
  return event;
}

test('acceptance 3: a reservation that overlaps another event is blocked, naming it', async ({
  device,
  server,
}) => {
  const alex = await newWorkspace(server.url);
  const camera = await alex.addItem('C', { name: 'Camera' });
  await alex.addItem('T', { name: 'Tripod' });
  await eventWith(alex, 'Event X', [camera], {
    start: '2040-03-01T10:00:00+01:00',
    end: '2040-03-01T12:00:00+01:00',
  });
  const { page } = await device(alex, {
    path: '/app/events',
    timezoneId: 'Europe/Berlin',
  });

  await button(page, 'Add event').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Event Y');
  await page.getByLabel('Start', { exact: true }).fill('2040-03-01T11:00');
  await expect(page.getByLabel('End', { exact: true })).toHaveValue(
    /^2040-03-01/,
  );
  await page.getByLabel('End', { exact: true }).fill('2040-03-01T13:00');
  await button(page, 'Choose crew').click();
  await page.getByRole('checkbox', { name: /Alex/ }).click();
  await button(page, 'Done').click();
  await page.getByRole('textbox', { name: 'Role of Alex' }).fill('Gaffer');
  await button(page, 'Save').click();

  await button(page, 'Reserve gear').click();
  await page
    .getByRole('checkbox', { name: /Camera.*Reserved for Event X/ })
    .click();
  await page.getByRole('checkbox', { name: /Tripod/ }).click();
  await button(page, 'Done').click();
  await expect(
    shown(page, 'Camera (C) is reserved for Event X.'),
  ).toBeVisible();
  expect((await alex.get('/reservations')).data).toHaveLength(1);
  await button(page, 'Reserve the other 1').click();
  await expect(button(page, 'Remove Tripod (T)')).toBeVisible();
  expect(
    (await alex.get('/events')).data.find(({ name }) => name === 'Event Y'),
  ).toMatchObject({
    start: '2040-03-01T10:00:00.000Z',
    crew: [{ memberId: alex.memberId, label: 'Gaffer' }],
  });

  await shown(page, 'Tasks').click();
  await button(page, 'Add a task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Charge batteries');
  await button(page, 'Save').click();
  await button(page, 'Edit Charge batteries').click();
  await button(page, 'Delete task').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No tasks yet')).toBeVisible();
});

test("acceptance 8: a freelancer scoped to an event sees only that event's gear", async ({
  device,
  server,
}) => {
  const { alex, items } = await smallCrew(server);
  const event = await eventWith(alex, 'Harbour', items.slice(0, 2));
  await eventWith(alex, 'Gala', [items[2]]);
  const fran = await alex.addColleague('Fran', 'Freelancer', {
    scopeEventIds: [event.id],
  });
  const task = await alex.post('/tasks', {
    eventId: event.id,
    title: 'Charge batteries',
    assigneeId: fran.memberId,
  });
  const { page } = await device(fran);

  await expect(button(page, /^Scan for /)).toHaveAccessibleName(
    'Scan for Harbour',
  );
  await page.getByRole('checkbox', { name: /Charge batteries/ }).click();
  await expect(shown(page, 'My tasks')).toBeHidden();
  expect((await alex.get(`/tasks/${task.id}`)).done).toBe(true);

  await openTab(page, 'Gear');
  await expect(shown(page, /^Item A\d$/)).toHaveText(['Item A1', 'Item A2']);
});

test('acceptance 11: the CSV manifest has a row for each reservation, also of a past event', async ({
  device,
  server,
}) => {
  const alex = await newWorkspace(server.url);
  const items = [];
  for (const [index, name] of [
    '7" monitor, D&B',
    '=Boom',
    'Camera',
    'Tripod',
  ].entries())
    items.push(await alex.addItem(`A${index}`, { name, serial: `S${index}` }));
  const event = await eventWith(alex, 'Harbour', items, {
    start: inHours(-50),
    end: inHours(-48),
  });
  const { page } = await device(alex, { path: `/app/events/${event.id}` });
  async function manifest(format) {
    const download = page.waitForEvent('download');
    await button(page, 'Manifest').click();
    await button(page, format).click();
    return readFile(await (await download).path(), 'utf8');
  }

  expect((await manifest(/^CSV/)).trim().split('\r\n')).toEqual([
    '"name","tag","serial"',
    `"'=Boom","A1","S1"`,
    '"7"" monitor, D&B","A0","S0"',
    '"Camera","A2","S2"',
    '"Tripod","A3","S3"',
  ]);
  expect(await manifest(/^PDF/)).toMatch(/^%PDF/);
});

test("a load-out counts a colleague's scans, goes on offline, and turns into the return", async ({
  device,
  server,
}) => {
  const { alex, sam, items } = await smallCrew(server);
  const [a1, a2, a3, a4] = items;
  const event = await eventWith(alex, 'Harbour', [a1, a2, a3]);
  const { page, context } = await device(alex);
  const says = text =>
    expect(tray(page).getByText(text, { exact: true })).toBeVisible();

  await openScanner(page);
  await button(tray(page), 'Harbour').click();
  await says('0 of 3');
  await sam.checkOut([a1], { eventId: event.id });
  await says('1 of 3');

  await context.setOffline(true);
  await scan(page, 'Check out', a2, a4);
  await says('2 of 3');
  await says('1 not on the list');
  await button(page, 'Add Item A3 (A3) to the tray').click();
  await says('3 of 3');
  await button(page, 'Check out 1').click();
  await context.setOffline(false);
  const ownLoans = async () =>
    (await alex.get('/checkouts')).data.filter(
      loan => loan.holderMemberId === alex.memberId,
    );
  const terms = { eventId: event.id, dueAt: event.end };
  await expect.poll(ownLoans).toMatchObject([terms, terms]);

  for (const { assetTag } of [a2, a3, a4]) await typeCode(page, assetTag);
  await says('1 not back');
  await button(page, 'Add Item A1 (A1) to the tray').click();
  await says('All back');
});
