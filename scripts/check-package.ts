// Installs the package outside the checkout, from `npm pack` and from a git URL, and uses the command.
// The git install takes the last commit, so uncommitted changes are not part of it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

const root = resolve(__dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'gear-package-'));
const versionIn = (folder: string): string =>
  (
    JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as {
      version: string;
    }
  ).version;

const env = {
  ...process.env,
  npm_config_better_sqlite3_local_prebuilds: scratch,
};
const run = (cwd: string, program: string, ...args: string[]): string =>
  execFileSync(program, args, { cwd, env, encoding: 'utf8' });

/** Offers the SQLite binary that is already built here, which saves compiling it three more times. */
function offerSqliteBinary(): void {
  const sqlite = join(root, 'node_modules/better-sqlite3');
  const name = `better-sqlite3-v${versionIn(sqlite)}-node-v${process.versions.modules}-${process.platform}-${process.arch}.tar.gz`;
  run(
    sqlite,
    'tar',
    '-czf',
    join(scratch, name),
    'build/Release/better_sqlite3.node',
  );
}

async function check(name: string, source: string): Promise<void> {
  const project = join(scratch, name);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{"private":true}');
  run(
    project,
    'npm',
    'install',
    '--no-audit',
    '--prefer-offline',
    '--loglevel=error',
    source,
  );
  const command = join(project, 'node_modules/.bin/gear-tracker');
  assert.equal(run(project, command, '--version').trim(), versionIn(root));

  const server = spawn(command, [], {
    cwd: project,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  try {
    const [line] = (await Promise.race([
      once(createInterface(server.stdout), 'line'),
      exit,
    ])) as unknown[];
    const url = /running at (\S+)/.exec(String(line))?.[1];
    assert.match(await (await fetch(`${url}/app/`)).text(), /id="root"/);
    const signUp = await fetch(`${url}/auth/signup`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        email: 'alex@example.com',
        password: 'a long password',
      }),
    });
    assert.equal(signUp.status, 201);
    assert.match(run(project, command, 'backup', 'gear.tar.gz'), /^Saved/);
  } finally {
    server.kill();
    await exit;
  }
  console.log(
    `Installed from ${name}, the command serves the app and the API.`,
  );
}

async function main(): Promise<void> {
  offerSqliteBinary();
  run(root, 'npm', 'pack', '--loglevel=error', '--pack-destination', scratch);
  await check(
    'tarball',
    join(
      scratch,
      readdirSync(scratch).find(file => file.endsWith('.tgz')) ?? '',
    ),
  );
  await check('git', `git+${pathToFileURL(root).href}`);
}

void main().finally(() => rmSync(scratch, { recursive: true, force: true }));
