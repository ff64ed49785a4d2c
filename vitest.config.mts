import { fileURLToPath } from 'node:url';

import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

const folder = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const onSqlite: TestProjectConfiguration = {
  extends: true,
  test: {
    name: 'sqlite',
    include: ['{domain,server,packages}/**/*.test.ts'],
    env: { TEST_DATABASE_URL: '' },
  },
};

const onPostgres: TestProjectConfiguration = {
  extends: true,
  test: {
    name: 'postgres',
    include: ['server/**/*.test.ts'],
    // These are slow, and what they check does not depend on the database.
    exclude: [
      '**/node_modules/**',
      'server/test/{devices,stored}/**',
      'server/test/walk/roles.test.ts',
    ],
  },
};

export default defineConfig({
  resolve: {
    alias: { '@server': folder('server/src'), '@app': folder('app/src') },
  },
  test: {
    projects: process.env.TEST_DATABASE_URL
      ? [onSqlite, onPostgres]
      : [onSqlite],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
