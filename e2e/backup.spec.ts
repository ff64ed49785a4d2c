import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { button, heldBy, openTab } from './support/app';
import { program, ServerProcess } from './support/server';
import { expect, newWorkspace, password, test } from './support/test';

test('a backup taken while serving restores, and a device keeps its unsent work', async ({
  device,
}) => {
  const server = await new ServerProcess().start();
  const run = (...args) =>
    spawnSync(process.execPath, [program, ...args], {
      env: { DATA_DIR: server.dataDir },
      encoding: 'utf8',
    });
  const file = test.info().outputPath('gear.tar.gz');
  const photo = join(server.dataDir, 'media', 'kept');
  try {
    const alex = await newWorkspace(server.url);
    const a1 = await alex.addItem('A1');
    mkdirSync(join(server.dataDir, 'media'), { recursive: true });
    writeFileSync(photo, 'as backed up');
    expect(run('backup', file).stdout).toContain('Saved');
    expect(run('backup', file).stderr).toContain('already exists');
    writeFileSync(photo, 'changed');
    await alex.addItem('LATER');

    const { page, camera } = await device(alex, { baseURL: server.url });
    await expect(button(page, 'All gear: 2')).toBeVisible();
    await openTab(page, 'Scan');
    await camera.show([a1]);
    await expect(button(page, 'Check out 1')).toBeVisible();
    expect(run('restore', file).stderr).toContain('--force');
    expect(run('restore', file, '--force').stderr).toContain(
      'The server is running',
    );
    await server.stop();
    await button(page, 'Check out 1').click();
    await camera.clear();

    writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, 2000));
    expect(run('restore', `${file}.cut`, '--force').stderr).toContain(
      'nothing was changed',
    );
    expect(run('restore', file, '--force').stdout).toMatch(
      /revoked.*\n.*Invoice numbers/,
    );
    expect(readFileSync(photo, 'utf8')).toBe('as backed up');
    await server.start();
    expect((await alex.send('GET', '/items')).status).toBe(401);

    await page.reload();
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Sign in').click();
    await openTab(page, 'Home');
    await expect(button(page, 'All gear: 1')).toBeVisible();
    await expect(button(page, 'Sync: Synced')).toBeVisible();
    await openTab(page, 'Who has what');
    await expect(heldBy(page, a1, 'Alex')).toBeVisible();
  } finally {
    await server.remove();
  }
});
