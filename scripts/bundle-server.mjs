// One bundle starts in a third of the time of the loose sources, and in less memory.
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { root } from './lib/run.mjs';

const outdir = join(root, 'dist/server');

rmSync(outdir, { recursive: true, force: true });
buildSync({
  absWorkingDir: root,
  entryPoints: ['server/src/main.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // What is imported with import() stays out of memory until it is used.
  splitting: true,
  sourcemap: 'linked',
  external: ['@node-rs/argon2', 'better-sqlite3', 'pg-native', 'sharp'],
  // Bundled CommonJS packages still require Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
writeFileSync(join(outdir, 'package.json'), '{ "type": "module" }\n');
