import { writeFile } from 'node:fs/promises';

import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { password } from '../../server/test/client';
import { launchOptions } from './browser';
import { Camera, type CameraKind } from './camera';
import { videoOfPdf } from './pdfVideo';
import { ServerProcess } from './server';

export * from '../../server/test/client';
export { desktop, phone } from './browser';
export { expect };

/** A test client, or a member of the demo's team. */
interface Person {
  email: string;
  password?: string;
}

interface DeviceOptions extends BrowserContextOptions {
  /** A steerable camera of this kind, or a browser from `cameraFromPdf`. */
  camera?: CameraKind | Browser;
  /** Where the app opens. */
  path?: string;
}

export interface Device {
  page: Page;
  context: BrowserContext;
  /** Missing when the camera plays a PDF. */
  camera: Camera;
}

interface Fixtures {
  /** Opens the app in a browser of its own, signed in as this person, or signed out without one. */
  device(person?: Person | null, options?: DeviceOptions): Promise<Device>;
  /** Starts a Chromium whose real camera shows the PDF's labels. Give it to `device` as `camera`. */
  cameraFromPdf(pdf: Uint8Array): Promise<Browser>;
  /** Uncaught errors and content policy violations. Any that is left fails the test. */
  pageProblems: string[];
}

async function reportProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', failure => {
    const { stack, message } = failure.error();
    problems.push(stack || message);
  });
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', event =>
      reportError(
        new Error(`${event.violatedDirective} blocked ${event.blockedURI}`),
      ),
    ),
  );
}

async function signIn(context: BrowserContext, person: Person) {
  const reply = await context.request.post('/auth/login', {
    data: { email: person.email, password: person.password ?? password },
    headers: { 'x-session-cookie': '1' },
  });
  await expect(reply).toBeOK();
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    // Playwright reads a fixture's needs from this pattern, so it must be there.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await new ServerProcess().start();
      await use(server);
      await server.remove();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern
  async pageProblems({}, use) {
    const problems = [];
    await use(problems);
    expect(problems, 'errors in the page').toEqual([]);
  },

  async context({ context, pageProblems }, use) {
    await reportProblems(context, pageProblems);
    await use(context);
  },

  async cameraFromPdf({ playwright }, use, testInfo) {
    const browsers = [];
    await use(async pdf => {
      const video = testInfo.outputPath(`camera-${browsers.length}.y4m`);
      await writeFile(video, await videoOfPdf(pdf));
      const browser = await playwright.chromium.launch({
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-video-capture=${video}`,
        ],
      });
      browsers.push(browser);
      return browser;
    });
    await Promise.all(browsers.map(browser => browser.close()));
  },

  // Naming cameraFromPdf keeps its browsers open until their devices are closed.
  async device({ browser, pageProblems, cameraFromPdf: _browsers }, use) {
    const contexts = [];
    await use(
      async (person, { camera = 'working', path = '/app/', ...rest } = {}) => {
        const steerable = typeof camera === 'string';
        const context = await (steerable ? browser : camera).newContext({
          ...(rest.geolocation && { permissions: ['geolocation'] }),
          ...rest,
        });
        contexts.push(context);
        await reportProblems(context, pageProblems);
        if (person) await signIn(context, person);
        const page = await context.newPage();
        const lens = steerable ? await Camera.attach(page, camera) : undefined;
        await page.goto(path);
        return { page, context, camera: lens };
      },
    );
    await Promise.all(contexts.map(context => context.close()));
  },
});
