import { expect, newWorkspace, test } from './support/test';

test('the root address opens the app', async ({ device, server }) => {
  const { page } = await device(await newWorkspace(server.url), { path: '/' });

  expect(page.url()).toContain(`${server.url}/app/`);
  await expect(page.getByRole('tab', { name: 'Who has what' })).toBeVisible();
});
