import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { program } from './support/server';
import { Client, expect, test } from './support/test';

let folder;

test.beforeEach(() => {
  folder = test.info().outputPath('work');
  mkdirSync(folder, { recursive: true });
});

const run = (args, env = {}) =>
  spawnSync(process.execPath, [program, ...args], {
    cwd: folder,
    env,
    encoding: 'utf8',
  });

/** Runs the demo, signs in as it says to, reads these paths, and stops it. */
async function readDemo(paths) {
  const child = spawn(process.execPath, [program, 'demo'], {
    cwd: folder,
    env: { PORT: '0', DATA_DIR: 'real', DATABASE_URL: 'not for the demo' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  try {
    let printed = '';
    for await (const line of createInterface(child.stdout)) {
      printed += `${line}\n`;
      if (line.includes('afresh')) break;
    }
    const admin = new Client(/running at (\S+)/.exec(printed)[1]);
    const session = await admin.post('/auth/login', {
      email: /(\S+) +Admin/.exec(printed)[1],
      password: /password (\S+)/.exec(printed)[1],
    });
    admin.accessToken = session.accessToken;
    admin.workspaceId = (await admin.get('/me')).memberships[0].workspaceId;
    return await Promise.all(
      paths.map(async path => (await admin.get(path)).data),
    );
  } finally {
    child.kill('SIGTERM');
    expect(await exit).toEqual([0, null]);
  }
}

test('the command explains itself', () => {
  expect(run(['--help']).stdout).toMatch(/serve[^]*demo[^]*DATA_DIR/);
  expect(run(['--version']).stdout).toMatch(/^\d+\.\d+\.\d+\n$/);
});

test('a mistake at start gets one line that says what to mend', ({
  server,
}) => {
  writeFileSync(join(folder, 'file'), '');
  const takenPort = new URL(server.url).port;
  const mistakes = [
    [run(['sevre']), 'There is no command "sevre"'],
    [run(['--port=80']), 'There is no option "port"'],
    [run([], { PORT: 'eighty' }), 'PORT must be a number'],
    [run([], { PORT: takenPort }), `Port ${takenPort} is in use`],
    [run([], { DATA_DIR: 'file/data' }), 'Check DATA_DIR'],
    [
      run([], { DATABASE_URL: `postgres:///gear?host=${folder}` }),
      'DATABASE_URL',
    ],
    [run(['demo'], { DATA_DIR: 'demo-data' }), 'Unset it'],
  ] as const;

  for (const [{ status, stderr }, advice] of mistakes) {
    expect(stderr).toContain(advice);
    expect(stderr.trim().split('\n')).toHaveLength(1);
    expect(status).toBe(1);
  }
});

test('the demo is seeded once, apart from the real data', async () => {
  const paths = ['/items?limit=100', '/checkouts?open=true'];
  const [items, checkouts] = await readDemo(paths);

  const statuses = rows => [...new Set(rows.map(row => row.status))].sort();
  expect(items).toHaveLength(70);
  expect(statuses(items)).toEqual(['available', 'checked_out', 'in_repair']);
  expect(statuses(checkouts)).toContain('overdue');
  expect(await readDemo(paths)).toEqual([items, checkouts]);
  expect(readdirSync(folder)).toEqual(['demo-data']);
});
