import { startSmtp } from '../server/test/smtp';
import { button, heldBy, openTab, shown } from './support/app';
import { ServerProcess } from './support/server';
import {
  expect,
  inHours,
  newEmail,
  newWorkspace,
  password,
  test as base,
} from './support/test';

const test = base.extend<{ mailing: any }>({
  // eslint-disable-next-line no-empty-pattern
  async mailing({}, use) {
    const smtp = await startSmtp();
    const server = await new ServerProcess({ SMTP_URL: smtp.url }).start();
    const linkFor = async (address, subject) =>
      /http\S+#\S+/.exec((await smtp.waitFor(address, subject)).text)[0];
    await use({ url: server.url, linkFor });
    await server.remove();
    await smtp.stop();
  },
  baseURL: ({ mailing }, use) => use(mailing.url),
});

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a freelancer joins from the mail, scans out their one item, and is revoked', async ({
  mailing,
  device,
}) => {
  const alex = await newWorkspace(mailing.url);
  const [a1, a2] = [await alex.addItem('A1'), await alex.addItem('A2')];
  const email = newEmail('Fay');
  const { page: desk } = await device(alex, { path: '/app/members' });
  await button(desk, 'Invite someone').click();
  await field(desk, 'Email').fill(email);
  await field(desk, 'Name').fill('Fay');
  await button(desk, 'Role: Crew').click();
  await desk.getByRole('radio', { name: /^Freelancer/ }).click();
  await button(desk, 'Choose items').click();
  await desk.getByRole('checkbox', { name: /Item A1/ }).click();
  await button(desk, /^Done/).click();
  await button(desk, 'Invite').click();
  await expect(
    shown(desk, `The link is on its way to ${email}.`),
  ).toBeVisible();
  await button(desk, 'Done').click();

  const { page, camera } = await device(null, {
    path: await mailing.linkFor(email, /^Join/),
  });
  await field(page, 'Name').fill('Fay');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  await openTab(page, 'Gear');
  await expect(shown(page, a1.name)).toBeVisible();
  await expect(page.getByText(a2.name)).toHaveCount(0);
  await openTab(page, 'Scan');
  await camera.show([a1, a2]);
  await button(page, 'Check out 1').click();
  await expect.poll(() => alex.statusOf(a1)).toBe('checked_out');

  await button(desk, /^Fay/).click();
  await expect(shown(desk, '0 events, 1 item')).toBeVisible();
  await button(desk, 'Revoke access').click();
  await button(desk.getByRole('dialog'), 'Revoke access').click();
  await expect(
    page.getByText(/no longer a member of Northlight/),
  ).toBeVisible();

  await desk.goto('/app/');
  await openTab(desk, 'Who has what');
  await heldBy(desk, a1, 'Fay').click();
  await expect.poll(() => alex.statusOf(a1)).toBe('available');
});

test('a scope of one event shows its gear, and loses it with the event', async ({
  mailing,
  device,
}) => {
  const alex = await newWorkspace(mailing.url);
  const [a1, a2] = [await alex.addItem('A1'), await alex.addItem('A2')];
  const event = await alex.post('/events', {
    name: 'Harbour',
    start: inHours(48),
    end: inHours(56),
  });
  await alex.post(`/events/${event.id}/reservations`, { itemIds: [a1.id] });
  const fay = await alex.addColleague('Fay', 'Freelancer');
  const { page } = await device(fay);
  await openTab(page, 'Gear');
  const { page: desk } = await device(alex, {
    path: `/app/members/${fay.memberId}`,
  });

  async function toggleEvent() {
    await button(desk, 'Change role or scope').click();
    await button(desk, /^Events:/).click();
    await desk.getByRole('checkbox', { name: /^Harbour/ }).click();
    await button(desk, /^Done/).click();
    await button(desk, 'Save').click();
  }
  await toggleEvent();
  await expect(shown(page, a1.name)).toBeVisible();
  await expect(page.getByText(a2.name)).toHaveCount(0);
  await toggleEvent();
  await expect(page.getByText(a1.name)).toHaveCount(0);
});

test('a mailed link resets a password, which Settings can change again', async ({
  mailing,
  device,
}) => {
  const { email } = await newWorkspace(mailing.url);
  const { page } = await device(null);
  await button(page, 'No password, or forgot it?').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send link').click();
  await expect(
    page.getByRole('heading', { name: 'Check your mail' }),
  ).toBeVisible();
  await page.goto(await mailing.linkFor(email, /^Sign in/));
  await button(page, 'Sign in').click();
  await field(page, 'New password').fill('the second password');
  await button(page, 'Save password').click();

  await openTab(page, 'More');
  await button(page, 'Settings').click();
  await button(page, 'Password').click();
  await field(page, 'Current password').fill(password);
  await field(page, 'New password').fill('the third password');
  await button(page, 'Save').click();
  await expect(shown(page, 'This is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill('the second password');
  await button(page, 'Save').click();
  await expect(page.getByText('Password saved')).toBeVisible();
});

test('an Admin shapes a role, changes settings and deletes the workspace', async ({
  mailing,
  device,
}) => {
  const alex = await newWorkspace(mailing.url);
  const sam = await alex.addColleague('Sam');
  const { page } = await device(alex, { path: '/app/members' });
  await button(page, 'Roles').click();
  await button(page, 'New role').click();
  await field(page, 'Name').fill('Prep tech');
  await page.getByRole('checkbox', { name: /^Edit gear/ }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Prep tech/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Sam/).click();
  await button(page, 'Change role or scope').click();
  await button(page, 'Role: Crew').click();
  await page.getByRole('radio', { name: /^Prep tech/ }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Change role or scope')).toBeVisible();
  await sam.addItem('A1');

  await page.goto('/app/settings');
  await page.getByRole('switch', { name: 'Load-outs' }).click();
  await button(page, /^Name/).click();
  await field(page, 'Name').fill('Alexandra');
  await button(page, 'Save').click();
  await expect
    .poll(() => alex.get(`/members/${alex.memberId}`))
    .toMatchObject({ displayName: 'Alexandra', mutedReminders: ['loadOut'] });
  await button(page, /^Currency/).click();
  await field(page, 'Workspace name').fill('Southlight');
  await field(page, 'Currency').fill('eur');
  await button(page, 'Save').click();
  await expect(shown(page, 'EUR')).toBeVisible();

  await button(page, 'Delete workspace').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Southlight');
  await button(page, 'Delete').click();
  await expect(button(page, 'Create workspace')).toBeVisible();
  expect((await sam.get('/me')).memberships).toEqual([]);
});
