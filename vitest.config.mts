import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    alias: { '@server': folder('server/src'), '@app': folder('app/src') },
  },
  test: {
    include: ['{domain,server,packages}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
