import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { root, run } from './run.mjs';

/** SQLite is compiled where no ready binary can be had. */
const everyCore = { JOBS: 'max' };

function packagesIn(lockfile) {
  const path = join(root, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path)).packages : {};
}

/** npm writes its own lockfile into node_modules once an install has finished. */
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, wanted]) =>
      installed[path]
        ? installed[path].version === wanted.version
        : wanted.optional,
    );
}

/** SQLite's binary fits one major version of Node only. */
function sqliteLoads() {
  const probe = 'new (require("better-sqlite3"))(":memory:")';
  return spawnSync(process.execPath, ['-e', probe], { cwd: root }).status === 0;
}

export function installPackages() {
  if (!isInstalled()) {
    console.log('Installing packages. The first time takes a few minutes.');
    const isFirst = !existsSync(join(root, 'node_modules'));
    const install = isFirst ? 'npm ci' : 'npm install --no-save';
    run(`${install} --include=dev --no-audit --loglevel=error`, everyCore);
  }
  if (!sqliteLoads()) {
    console.log(`Building SQLite for Node ${process.versions.node}.`);
    run('npm rebuild better-sqlite3', everyCore);
  }
}
