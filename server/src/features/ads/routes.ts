import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as z from 'zod';

import { type Ad, adSchema } from '@gear-tracker/domain';

import type { Api } from '@server/http/api';
import { StartupError } from '@server/settings';

const houseAds: Ad[] = [
  {
    title: 'Label everything in one go',
    text: 'Print QR labels on Avery sheets, or on a Dymo or Brother roll.',
    link: '/labels',
  },
  {
    title: 'One scan for a whole case',
    text: 'Group gear into a kit, and it goes out and comes back together.',
    link: '/kits',
  },
  {
    title: 'A dozen labels at a glance',
    text: 'Switch the scanner to the whole view and point it at an open case.',
    link: '/scan',
  },
];

const adsSchema = z.array(adSchema).max(50);

export const adsFile = (dataDir: string): string => join(dataDir, 'ads.json');

/** The operator's own cards replace ours. An empty list turns ads off. */
function loadAds(file: string): Ad[] {
  if (!existsSync(file)) return houseAds;
  try {
    return adsSchema.parse(
      JSON.parse(new TextDecoder().decode(readFileSync(file))),
    );
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new StartupError(
      `${file} must be a JSON list of cards with a title, a text and an optional link.\n${reason}`,
    );
  }
}

export function adRoutes(api: Api): void {
  const data = loadAds(adsFile(api.services.settings.dataDir));
  api.account({
    method: 'GET',
    url: '/ads',
    summary: 'List the cards shown under lists',
    reply: z.object({ data: adsSchema }),
    handle: async () => ({ data }),
  });
}
