// Runs the server and the web app from source, and reloads each when it is edited.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { createServer } from 'vite';

import { root } from './lib/run.mjs';

process.env.API_URL = `http://127.0.0.1:${process.env.PORT || 3000}`;
const vite = await createServer({
  configFile: join(root, 'app/vite.config.mts'),
  clearScreen: false,
});
await vite.listen();
const [appUrl] = vite.resolvedUrls.local;

const server = spawn(
  process.execPath,
  [
    fileURLToPath(import.meta.resolve('tsx/cli')),
    ...['watch', '--clear-screen=false', '--tsconfig=tsconfig.base.json'],
    'server/src/main.ts',
  ],
  {
    cwd: root,
    env: { PUBLIC_URL: appUrl, ...process.env },
    stdio: 'inherit',
  },
);
server.on('exit', code => process.exit(code ?? 1));
process.on('exit', () => server.kill());
process.on('SIGINT', () => process.exit());
console.log(`Open the app at ${appUrl}`);
