import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';

import { root, run } from './run.mjs';

const shared = ['package-lock.json', 'tsconfig.base.json', 'domain/src'];

const targets = {
  server: {
    sources: [
      ...shared,
      'packages',
      'scripts/bundle-server.mjs',
      'server/package.json',
      'server/src',
    ],
    command: 'node scripts/bundle-server.mjs',
  },
  web: {
    sources: [
      ...shared,
      'app/assets',
      'app/index.html',
      'app/public',
      'app/src',
      'app/vite.config.mts',
    ],
    command: 'npx vite build -c app/vite.config.mts --logLevel error',
  },
};

function filesUnder(path) {
  const stats = fs.statSync(path, { throwIfNoEntry: false });
  if (!stats || /\.test\.tsx?$|\.tsbuildinfo$/.test(path)) return [];
  if (stats.isFile()) return [path];
  return fs
    .readdirSync(path)
    .filter(name => name !== 'node_modules')
    .sort()
    .flatMap(name => filesUnder(join(path, name)));
}

function fingerprintOf(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(path => filesUnder(join(root, path))))
    hash.update(file.slice(root.length)).update(fs.readFileSync(file));
  return hash.digest('hex');
}

/** Builds dist/server or dist/web, unless it was built from the present sources. */
export function build(name) {
  const { sources, command } = targets[name];
  const output = join(root, 'dist', name);
  const stamp = `${output}.fingerprint`;
  const fingerprint = fingerprintOf(sources);
  const isCurrent =
    fs.existsSync(output) &&
    fs.existsSync(stamp) &&
    fs.readFileSync(stamp, 'utf8') === fingerprint;
  if (isCurrent) return;

  console.log(`Building dist/${name}.`);
  fs.rmSync(stamp, { force: true });
  run(command, { NODE_ENV: 'production' });
  fs.writeFileSync(stamp, fingerprint);
}
