import { startAsana } from '../packages/asana/test/standIn';
import { button, shown } from './support/app';
import { ServerProcess } from './support/server';
import { expect, inHours, newWorkspace, test } from './support/test';

test("an Admin connects Asana and syncs an event's tasks, and a failure is shown", async ({
  device,
}) => {
  const asana = await startAsana();
  const server = await new ServerProcess({ ASANA_URL: asana.url }).start();
  try {
    const alex = await newWorkspace(server.url);
    const event = await alex.post('/events', {
      name: 'Harbour',
      start: inHours(48),
      end: inHours(56),
    });
    await alex.post('/tasks', { eventId: event.id, title: 'Charge batteries' });
    const { page } = await device(alex, {
      baseURL: server.url,
      path: `/app/events/${event.id}?tab=sync`,
    });

    await button(page, 'Open Integrations').click();
    await button(page, 'Connect Asana').click();
    await page
      .getByLabel('Personal access token', { exact: true })
      .fill(asana.state.token);
    await button(page, 'Connect').click();
    await expect(button(page, 'Disconnect Asana')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Link to Asana').click();
    await page.getByRole('radio', { name: 'Shoot 7' }).click();
    await button(page, 'Sync tasks').click();
    await expect(shown(page, /^Today, \d/).last()).toBeVisible();
    await expect
      .poll(() => asana.state.tasks.map(task => task.name))
      .toEqual(['Charge batteries']);

    asana.expireToken();
    await button(page, 'Sync tasks').click();
    await expect(
      shown(page, /Asana no longer accepts this connection/),
    ).toBeVisible();
  } finally {
    await server.remove();
    await asana.stop();
  }
});
