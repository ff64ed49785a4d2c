import { readFile } from 'node:fs/promises';

import { startSmtp } from '../server/test/smtp';
import { button, heldBy, openTab, shown } from './support/app';
import { ServerProcess } from './support/server';
import { expect, newWorkspace, test as base } from './support/test';

const test = base.extend<{ mailing: any }>({
  // eslint-disable-next-line no-empty-pattern
  async mailing({}, use) {
    const smtp = await startSmtp();
    const server = await new ServerProcess({ SMTP_URL: smtp.url }).start();
    await use({ url: server.url, smtp });
    await server.remove();
    await smtp.stop();
  },
  baseURL: ({ mailing }, use) => use(mailing.url),
});

test('acceptance 9: a client rents two items, is mailed the invoice, and pays', async ({
  mailing,
  device,
}) => {
  const alex = await newWorkspace(mailing.url);
  const items = [await alex.addItem('A1'), await alex.addItem('A2')];
  const { page } = await device(alex, { path: '/app/clients' });
  const field = name => page.getByRole('textbox', { name });

  await button(page, 'Add client').click();
  await field(/^Name/).fill('Harbour');
  await field(/^Email/).fill('accounts@harbour.example');
  await button(page, 'Save').click();

  await button(page, 'New order').click();
  await button(page, 'Choose items').click();
  for (const { name } of items)
    await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  for (const { name } of items) await field(`Day rate for ${name}`).fill('150');
  await field('Tax (%)').fill('10');
  await expect(shown(page, /330\.00/)).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Generate invoice').click();
  const download = page.waitForEvent('download');
  await button(page, 'Create PDF').click();
  expect((await download).suggestedFilename()).toMatch(/INV-0001/i);
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(
    /^%PDF/,
  );

  await button(page, 'Send by email').click();
  await button(page, 'Send').click();
  const mail = await mailing.smtp.waitFor(
    'accounts@harbour.example',
    /INV-0001/,
  );
  expect(mail.text).toMatch(/Total: \D+330\.00/);
  await expect(shown(page, 'Sent')).toBeVisible();
  await button(page, 'Mark paid').click();
  await expect(shown(page, 'Paid')).toBeVisible();

  await page.goto('/app/');
  await openTab(page, 'Who has what');
  for (const item of items)
    await expect(heldBy(page, item, 'Harbour')).toBeVisible();
});
