import { expect, test } from './support/test';

test('the root address opens the app', async ({ device, server }) => {
  const { page } = await device(null, { path: '/' });

  expect(page.url()).toContain(`${server.url}/app/`);
  await expect(page.getByRole('heading').first()).toBeVisible();
});
