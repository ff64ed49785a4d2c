import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { type Demo, demoPassword, seedDemo } from '../../server/src/demo';
import { desktop, type Device, expect, phone, test } from './test';

const looks = {
  'phone-light': {
    viewport: phone,
    colorScheme: 'light',
    deviceScaleFactor: 2,
  },
  'phone-dark': { viewport: phone, colorScheme: 'dark', deviceScaleFactor: 2 },
  'narrow-light': {
    viewport: { width: 320, height: 568 },
    colorScheme: 'light',
  },
  'desktop-light': { viewport: desktop, colorScheme: 'light' },
  'desktop-dark': { viewport: desktop, colorScheme: 'dark' },
} as const;

interface Tour extends Device {
  demo: Demo;
  /** Saves the screen as screenshots/LOOK/NAME.png, and checks it with axe. */
  shot(name: string): Promise<void>;
}

async function expectAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(serious, `axe on ${name}`).toEqual([]);
}

/** Walks through some screens of the demo workspace, once for each size and theme. */
export function tour(
  title: string,
  walk: (tour: Tour) => Promise<void>,
  { as = 'alex', ...options }: any = {},
) {
  for (const [look, settings] of Object.entries(looks)) {
    test(`${title} (${look})`, async ({ server, device }) => {
      test.slow();
      const demo = await seedDemo(server.url, {
        emailDomain: `${randomUUID().slice(0, 4)}.example`,
      });
      const person = as && {
        email: demo.team[as].email,
        password: demoPassword,
      };
      const opened = await device(person, { ...settings, ...options });
      const { page } = opened;
      await walk({
        ...opened,
        demo,
        async shot(name) {
          await expect(
            page.getByRole('progressbar', { name: /^(Loading|Downloading)/ }),
          ).toHaveCount(0);
          await page.evaluate(() => document.fonts.ready);
          await page.screenshot({
            path: join(__dirname, '../../screenshots', look, `${name}.png`),
            animations: 'disabled',
          });
          await expectAccessible(page, name);
        },
      });
    });
  }
}
