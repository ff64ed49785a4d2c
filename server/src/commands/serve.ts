import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { readSettings, type Settings } from '@server/settings';
import { type RunningServer, startServer } from '@server/start';

import { explainFailure } from './startupFailure';

const drainSeconds = 20;

/** The build puts dist/web beside dist/server. Run from source, Vite serves the app. */
function builtWebApp(): string | undefined {
  const folder = join(import.meta.dirname, '../web');
  return existsSync(folder) ? folder : undefined;
}

function drainOnSignal(server: RunningServer): void {
  let draining = false;
  async function drain(): Promise<void> {
    // Under npm, one Ctrl-C arrives twice.
    if (draining) return;
    draining = true;
    setTimeout(() => {
      console.error(`Requests were still open after ${drainSeconds} seconds.`);
      process.exit(1);
    }, drainSeconds * 1000);
    await server.stop();
    process.exit(0);
  }
  process.on('SIGINT', drain).on('SIGTERM', drain);
}

/** Serves until a signal asks it to stop. */
export async function serveWith(settings: Settings): Promise<void> {
  const server = await startServer(settings, { webRoot: builtWebApp() }).catch(
    (error: unknown) => {
      throw explainFailure(error, settings);
    },
  );
  drainOnSignal(server);
  // Links in mail say localhost, and a browser keeps its session by host name.
  const address = server.url.replace('//127.0.0.1:', '//localhost:');
  console.log(`Gear Tracker is running at ${address}`);
}

export function serve(): Promise<void> {
  return serveWith(readSettings(process.env));
}
