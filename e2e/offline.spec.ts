import { startSmtp } from '../server/test/smtp';
import { button, heldBy, openTab, shown, tray, typeCode } from './support/app';
import {
  expectSyncState,
  openScanner,
  scan,
  smallCrew,
  syncState,
} from './support/offline';
import { ServerProcess } from './support/server';
import { expect, test as base } from './support/test';

const test = base.extend<{ ownServer(settings): Promise<ServerProcess> }>({
  // eslint-disable-next-line no-empty-pattern
  async ownServer({}, use) {
    let server;
    await use(settings => (server = new ServerProcess(settings)).start());
    await server?.remove();
  },
});

test('acceptance 10: a quick checkout made offline is marked Unsynced, and syncs on reconnect', async ({
  device,
  server,
}) => {
  const { sam, loans } = await smallCrew(server);
  const { page, context } = await device(sam);
  await expect(syncState(page, 'Synced')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Quick checkout').click();
  await page.getByRole('checkbox', { name: /Item A2/ }).click();
  await button(page, 'Check out 1').click();
  await expect(tray(page).getByText('Unsynced')).toBeVisible();
  await expectSyncState(page, 'Offline · 1 waiting');
  await expect(shown(page, 'Unsynced')).toBeVisible();
  expect(await loans()).toEqual([]);

  await context.setOffline(false);
  await expect(syncState(page, 'Synced')).toBeVisible();
  await expect(page.getByText('Unsynced')).toHaveCount(0);
  expect(await loans()).toEqual(['Sam: A2 → A2']);
});

test('acceptance 5: a loan turns red in the open list, and its holder gets an e-mail and a notification', async ({
  device,
  ownServer,
}) => {
  const smtp = await startSmtp();
  const server = await ownServer({ SMTP_URL: smtp.url });
  const { sam, items } = await smallCrew(server);
  const { page } = await device(sam, {
    baseURL: server.url,
    permissions: ['notifications'],
  });
  await page.evaluate(() => {
    const titles = ((window as any).notified = []);
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        titles.push(title);
      }
    };
  });
  await openTab(page, 'Who has what');
  const loan = await sam.checkOut([items[0]]);
  await expect(shown(page, 'A1')).toBeVisible();

  await sam.patch(`/checkouts/${loan.id}`, {
    dueAt: new Date(Date.now() + 4000).toISOString(),
  });
  const overdue = shown(page, 'A1 · Overdue');
  await expect(overdue).toBeVisible();
  const [red, green, blue] = await overdue.evaluate(text =>
    getComputedStyle(text).color.match(/\d+/g).map(Number),
  );
  expect(red).toBeGreaterThan(2 * Math.max(green, blue));

  const title = 'Item A1 (A1) is overdue';
  const mail = await smtp.waitFor(sam.email, /overdue/);
  expect(mail.subject).toContain(title);
  await expect.poll(() => page.evaluate('notified')).toEqual([title]);
  await smtp.stop();
});

test('of a batch taken offline, the item that a colleague got first is refused and the rest goes through', async ({
  device,
  server,
}) => {
  const { alex, sam, items, loans } = await smallCrew(server);
  const [a1, a2, a3] = items;
  const [cage, office] = await Promise.all([device(sam), device(alex)]);
  await openScanner(cage.page);
  await cage.context.setOffline(true);
  await scan(cage.page, 'Check out', a1, a2, a3);
  // This entry names the checkout that is about to be split.
  await scan(cage.page, 'Check in', a3);
  await openScanner(office.page);
  await scan(office.page, 'Check out', a2);
  await expectSyncState(office.page, 'Synced');

  await cage.context.setOffline(false);
  await expectSyncState(cage.page, '1 refused');
  await expect.poll(loans).toEqual(['Alex: A2 → A2', 'Sam: A1,A3 → A1']);
  await cage.page.reload();
  await expect(
    shown(cage.page, 'Checkout refused: Item A2 (A2)'),
  ).toBeVisible();
  await expect(
    shown(cage.page, /is with Alex.*The other 2 items went ahead/),
  ).toBeVisible();
  await button(cage.page.getByRole('alert'), 'Dismiss').click();
  await expect(syncState(cage.page, 'Synced')).toBeVisible();
});

test('the app reopens with no network, with its outbox, tray, lists, search and camera', async ({
  device,
  ownServer,
}) => {
  // A server that is really gone, since the browser's offline switch may miss a service worker.
  const server = await ownServer({});
  const { sam, items, loans } = await smallCrew(server);
  const [a1, a2, a3, a4] = items;
  const { page, camera } = await device(sam, {
    baseURL: server.url,
    serviceWorkers: 'allow',
  });
  await openScanner(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();
  await scan(page, 'Check out', a1, a2);
  await scan(page, 'Check in', a2);
  await typeCode(page, a3.assetTag);
  await expect(button(page, 'Check out 1')).toBeVisible();
  await expectSyncState(page, 'Offline · 2 waiting');

  await page.reload();
  await syncState(page, 'Offline · 2 waiting').click();
  await expect(shown(page, /^Check(out|-in): /)).toHaveText([
    'Checkout: Item A2 (A2), Item A1 (A1)',
    'Check-in: Item A2 (A2)',
  ]);
  await page.goto('/app/gear');
  await page.getByRole('searchbox').fill('a1');
  await expect(shown(page, /^Item A\d$/)).toHaveText(['Item A1']);
  await shown(page, 'Item A1').click();
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  await expect(shown(page, 'Unsynced')).toBeVisible();
  await page.goto('/app/who-has-what');
  await expect(heldBy(page, a1, 'Sam')).toBeVisible();
  await openScanner(page);
  await expect(tray(page).getByText('Item A3')).toBeVisible();
  await camera.show([a4]);
  await button(page, 'Check out 2').click();
  await expectSyncState(page, 'Offline · 3 waiting');

  await server.start();
  await page.reload();
  await expect(syncState(page, 'Synced')).toBeVisible();
  expect(await loans()).toEqual(['Sam: A1,A2 → A1', 'Sam: A3,A4 → A3,A4']);
});

test('a 503, a portal page and a lost reply are each retried unasked, and the checkout counts once', async ({
  device,
  server,
}) => {
  const { sam, items, loans } = await smallCrew(server);
  const { page } = await device(sam);
  const troubles = [
    route =>
      route.fulfill({
        status: 503,
        json: { code: 'unavailable', message: 'Back in a moment.' },
      }),
    route => route.fulfill({ contentType: 'text/html', body: 'Hotel Wi-Fi' }),
    async route => {
      await expect(await route.fetch()).toBeOK();
      await route.abort('connectionreset');
    },
  ];
  const keys = [];
  await page.route('**/checkouts', route => {
    keys.push(route.request().headers()['idempotency-key']);
    return troubles.shift()?.(route) ?? route.continue();
  });

  await openScanner(page);
  await scan(page, 'Check out', items[0], items[1]);
  await expectSyncState(page, 'Synced');
  expect(keys).toEqual(Array(4).fill(keys[0]));
  expect(await loans()).toEqual(['Sam: A1,A2 → A1,A2']);
});

test('a network that hangs delays neither the start, a scan nor a confirm', async ({
  device,
  server,
}) => {
  const { sam, items, loans } = await smallCrew(server);
  const [a1, a2] = items;
  const { page } = await device(sam);
  await openScanner(page);
  await expectSyncState(page, 'Synced');
  let recover;
  const recovery = new Promise(resolve => (recover = resolve));
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    route => recovery.then(() => route.continue()),
  );
  // With no timeout to end a request, anything that waited for one would wait for ever.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );

  await page.reload();
  await openScanner(page);
  await scan(page, 'Check out', a1, a2);
  await scan(page, 'Check in', a1);
  await expect(tray(page).getByText('Unsynced')).toBeVisible();
  await expectSyncState(page, 'Sending 2');
  expect(await loans()).toEqual([]);

  recover();
  await expect(syncState(page, 'Synced')).toBeVisible();
  expect(await loans()).toEqual(['Sam: A1,A2 → A2']);
});

test('two tabs outlast their access tokens, and neither lose nor double an entry', async ({
  device,
  ownServer,
}) => {
  const settings = { NODE_OPTIONS: '' };
  const server = await ownServer(settings);
  const { alex, sam, items, loans } = await smallCrew(server);
  const [a1, a2, a3] = items;
  const { page: first, context } = await device(sam, { baseURL: server.url });
  await openScanner(first);
  const second = await context.newPage();
  await second.goto('/app/');
  await openScanner(second);
  await context.setOffline(true);
  await scan(first, 'Check out', a1, a2);
  await scan(second, 'Check out', a3);
  await scan(second, 'Check in', a1);
  for (const tab of [first, second])
    await expectSyncState(tab, 'Offline · 3 waiting');

  await server.stop();
  settings.NODE_OPTIONS =
    '--import=data:text/javascript,Date.now=(now=>()=>now()+20*60000)(Date.now)';
  await server.start();
  expect((await alex.send('GET', '/me')).status).toBe(401);
  const { refreshToken } = alex;
  alex.accessToken = (
    await alex.post('/auth/refresh', { refreshToken })
  ).accessToken;

  await context.setOffline(false);
  for (const tab of [first, second]) await expectSyncState(tab, 'Synced');
  expect(await loans()).toEqual(['Sam: A1,A2 → A2', 'Sam: A3 → A3']);
  await Promise.all([first.reload(), second.reload()]);
  await alex.checkOut([a1]);
  for (const tab of [first, second]) {
    await openTab(tab, 'Who has what');
    await expect(shown(tab, 'Item A1')).toBeVisible();
  }
});

test('a change shows live on another device, also after its socket died unnoticed', async ({
  device,
  server,
}) => {
  const { alex, sam, items } = await smallCrew(server);
  const [a1, a2] = items;
  const [cage, office] = await Promise.all([device(sam), device(alex)]);
  const silencers = [];
  await office.page.routeWebSocket('**/live', socket => {
    const upstream = socket.connectToServer();
    silencers.push(() => upstream.onMessage(() => {}));
  });
  await office.page.goto('/app/who-has-what');
  await expect(shown(office.page, 'Nothing is out')).toBeVisible();
  await openScanner(cage.page);
  await scan(cage.page, 'Check out', a1);
  await expect(heldBy(office.page, a1, 'Sam')).toBeVisible();

  // As when a phone leaves the Wi-Fi: nothing more arrives, and nothing says so.
  await office.context.setOffline(true);
  for (const silence of silencers) silence();
  await expect(syncState(office.page, 'Offline')).toBeVisible();
  await office.context.setOffline(false);
  await expect(syncState(office.page, 'Offline')).toBeHidden();
  await scan(cage.page, 'Check out', a2);
  await expect(heldBy(office.page, a2, 'Sam')).toBeVisible();
  await scan(cage.page, 'Check in', a1, a2);
  await expect(shown(office.page, 'Nothing is out')).toBeVisible();
});
