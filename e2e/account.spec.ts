import {
  expect,
  newEmail,
  newWorkspace,
  password,
  signUp,
  test,
} from './support/test';

const field = (page, name) => page.getByLabel(name, { exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name });

async function createAccount(page, name, email) {
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
}

async function signIn(page, email, typed = password) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(typed);
  await field(page, 'Password').press('Enter');
}

test('an owner signs up and invites a colleague, who joins from the link', async ({
  device,
}) => {
  const { page } = await device(null, {
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'New here? Sign up').click();
  await createAccount(page, 'Alex Moreau', newEmail('Alex'));
  await field(page, 'Workspace name').fill('Northlight Films');
  const created = page.waitForResponse('**/workspaces');
  await button(page, 'Create workspace').click();
  expect(await (await created).json()).toMatchObject({
    timeZone: 'Europe/London',
    currency: 'GBP',
  });

  await tab(page, 'More').click();
  await button(page, 'Members').click();
  await button(page, 'Invite someone').click();
  const email = newEmail('Sam');
  await field(page, 'Email').fill(email);
  await field(page, 'Name').fill('Sam Okafor');
  await button(page, 'Invite').click();
  await button(page, 'Add your team').click();
  await expect(page.getByText('Mail is not set up')).toBeVisible();
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Done').click();
  const row = page.getByRole('button', { name: /Sam Okafor/ });
  await expect(row).toContainText(/Crew.*Invited/);

  const { page: sam } = await device(null, { path: link });
  await sam.reload();
  await createAccount(sam, 'Sam', email);
  await expect(tab(sam, 'Home')).toBeVisible();
  expect(sam.url()).not.toContain('#');
  await expect(row).toContainText('Active');
});

test('someone in another workspace joins with one tap, and can switch back', async ({
  device,
  server,
}) => {
  const inviter = await newWorkspace(server.url, { name: 'Harbour Stage' });
  const { token } = await inviter.invite('Kim');
  const kim = await newWorkspace(server.url, { owner: 'Kim' });
  const { page } = await device(kim, { path: `/app/join#${token}` });

  await button(page, 'Join workspace').click();
  await tab(page, 'More').click();
  await page.getByRole('button', { name: /Switch.*Harbour Stage/ }).click();
  await page.getByRole('dialog').getByText('Northlight Films').click();
  await expect(
    page.getByRole('button', { name: /Switch.*Northlight Films/ }),
  ).toBeVisible();
});

test('a pasted invite is checked at its field', async ({ device, server }) => {
  const { token } = await (await newWorkspace(server.url)).invite('Jo');
  const { page } = await device(await signUp(server.url, 'Jo'));
  await button(page, 'I have an invite').click();
  const invite = field(page, 'Invite link');

  for (const [text, message] of [
    ['hello', /Paste the whole invite link/],
    [`${token}x`, /used, cancelled or has expired/],
  ] as const) {
    await invite.fill(text);
    await invite.press('Enter');
    await expect(invite).toHaveAccessibleDescription(message);
  }
  await invite.fill(` ${token} `);
  await button(page, 'Join workspace').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('bad input is named at its field, and nothing typed is lost', async ({
  device,
  server,
}) => {
  const { email } = await signUp(server.url, 'Alex');
  const { page } = await device(null);
  await signIn(page, 'alex', 'short');
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/such as/);

  await signIn(page, email, 'short');
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await button(page, 'New here? Sign up').click();
  await button(page, 'Create account').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription(/a name/);
  await expect(field(page, 'Password')).toHaveAccessibleDescription(/least 8/);
  await expect(field(page, 'Email')).toHaveValue(email);

  await createAccount(page, 'Alex', email);
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/account/);
  await expect(field(page, 'Password')).toHaveValue(password);
});

test('a deep link waits for sign-in, and scripts never see the refresh token', async ({
  device,
  server,
}) => {
  const { email } = await newWorkspace(server.url);
  const { page, context } = await device(null, { path: '/app/members' });
  const reply = page.waitForResponse('**/auth/login');
  await signIn(page, email);
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();

  const [cookie] = await context.cookies();
  expect(cookie.httpOnly).toBe(true);
  const readable = JSON.stringify([
    await (await reply).json(),
    await page.evaluate(() => [document.cookie, { ...sessionStorage }]),
    (await context.storageState({ indexedDB: true })).origins,
  ]);
  expect(readable).toContain(email);
  expect(readable).not.toContain(cookie.value);

  await tab(page, 'More').click();
  await button(page, 'Sign out').click();
  await expect.poll(() => context.cookies()).toEqual([]);
  await page.reload();
  await signIn(page, email);
  await expect(tab(page, 'Home')).toBeVisible();
});
