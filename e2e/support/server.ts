import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const program = join(__dirname, '../../dist/server/main.js');

/** The built server as a process of its own. `stop` then `start` keeps its address and data. */
export class ServerProcess {
  url = '';
  dataDir = mkdtempSync(join(tmpdir(), 'gear-e2e-'));
  private child;

  constructor(private settings = {}) {}

  async start() {
    // None of the developer's own settings reach it.
    this.child = spawn(process.execPath, [program], {
      env: {
        PORT: this.url ? new URL(this.url).port : '0',
        DATA_DIR: this.dataDir,
        // Fetch refuses port 1 without connecting, so no test reaches the real service.
        ASANA_URL: 'http://127.0.0.1:1',
        ...this.settings,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.url = await new Promise((resolve, reject) => {
      this.child.once('exit', () => reject(new Error('The server ended.')));
      createInterface(this.child.stdout).on('line', line => {
        const address = /running at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
        else console.log(`server: ${line}`);
      });
    });
    return this;
  }

  async stop(signal = 'SIGKILL') {
    if (this.child.kill(signal)) await once(this.child, 'exit');
  }

  async remove() {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
