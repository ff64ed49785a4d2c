import { seedEvents } from '../../server/src/demo/events';
import { button, shown } from '../support/app';
import { expect, newWorkspace } from '../support/test';
import { tour } from '../support/tour';

tour('kits, labels and histories', async ({ page, demo, shot }) => {
  const eventId = await seedEvents(demo.team, demo);
  const places = {
    kits: ['kits', 'Kits'],
    kit: [`kits/${demo.kits['A camera'].id}`, 'A camera'],
    'kit-form': ['kits/edit', 'New kit'],
    'item-out': [`gear/${demo.items.CAM01.id}`, 'Who has it'],
    'item-history': [`gear/${demo.items.CAM01.id}/history`, /history/i],
    'member-history': [
      `members/${demo.team.sam.memberId}/history`,
      'Sam Whitfield',
    ],
    labels: ['labels', 'Labels'],
    integrations: ['integrations', 'Integrations'],
    'event-sync': [`events/${eventId}?tab=sync`, 'Not connected'],
  } as const;
  for (const [name, [path, heading]] of Object.entries(places)) {
    await page.goto(`/app/${path}`);
    await expect(shown(page, heading).first()).toBeVisible();
    await shot(name);
  }
  await page.reload();
  await expect(shown(page, 'Not connected')).toBeVisible();
});

tour('collaborators', async ({ page, demo, shot }) => {
  const partner = await newWorkspace(new URL(page.url()).origin, {
    name: 'Harbour Sound',
  });
  const { code } = await partner.post('/shares', {
    itemIds: [(await partner.addItem('MIX1', { name: 'Field mixer' })).id],
  });
  await demo.team.alex.post('/shares/accept', { code });
  await page.goto('/app/collaborators');
  await expect(button(page, /^Harbour Sound/)).toBeVisible();
  await shot('collaborators');
  await button(page, /^Harbour Sound/).click();
  await shot('collaborator');
  await button(page, /^See and borrow/).click();
  await page.getByRole('checkbox', { name: /Field mixer/ }).click();
  await shot('borrow-form');
  await button(page, 'Send').click();
  await expect(button(page, 'Cancel request')).toBeVisible();
  await shot('borrow-request');
});

tour(
  'the way in',
  async ({ page, shot }) => {
    await expect(button(page, 'Sign in')).toBeVisible();
    await shot('sign-in');
    await button(page, 'New here? Sign up').click();
    await shot('sign-up');
  },
  { as: null },
);
