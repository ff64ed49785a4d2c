import { seedEvents } from '../../server/src/demo/events';
import { button, shown } from '../support/app';
import { expect } from '../support/test';
import { tour } from '../support/tour';

tour('shoots', async ({ page, camera, demo, shot }) => {
  const id = await seedEvents(demo.team, demo);
  await expect(shown(page, 'My tasks')).toBeVisible();
  await shot('home-with-events');
  await button(page, 'Scan for Harbour interviews').click();
  await camera.show([demo.items.GRP03, demo.items.LEN07]);
  await expect(button(page, 'Check out 2')).toBeVisible();
  await shot('scan-load-out');

  await page.goto('/app/events');
  await shown(page, 'Calendar').click();
  await shot('events-calendar');

  await page.goto(`/app/events/${id}`);
  await expect(button(page, 'Manifest')).toBeVisible();
  await shot('event-gear');
  await shown(page, 'Tasks').click();
  await shot('event-tasks');
  await button(page, 'Edit').click();
  await shot('event-form');
});
