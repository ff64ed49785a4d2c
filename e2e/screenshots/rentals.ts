import { button } from '../support/app';
import { expect, inHours } from '../support/test';
import { tour } from '../support/tour';

tour('rentals', async ({ page, demo, shot }) => {
  const { alex } = demo.team;
  const client = await alex.post<{ id: string }>('/clients', {
    name: 'Harbour Pictures',
    contactEmail: 'accounts@harbour.example',
  });
  const now = Date.now();
  const order = await alex.post<{ id: string }>('/orders', {
    clientId: client.id,
    start: inHours(2400, now),
    end: inHours(2472, now),
    taxRate: '0.1',
    lines: [demo.items.GRP03, demo.items.LEN07].map(({ id }) => ({
      itemId: id,
      dayRate: '50',
    })),
  });
  await page.goto(`/app/orders/${order.id}`);
  await expect(button(page, 'Generate invoice')).toBeVisible();
  await shot('rental-order');
  await button(page, 'Generate invoice').click();
  await expect(button(page, 'Mark paid')).toBeVisible();
  await shot('rental-invoice');
});
