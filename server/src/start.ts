import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { openDatabase } from './db/open';
import type { Job } from './features/mail/job';
import { startMailer } from './features/mail/mailer';
import { startReminders } from './features/reminders/job';
import { buildServer } from './http/server';
import type { Settings } from './settings';
import type { Services } from './spine/context';
import { openNudges } from './spine/nudges';
import { createTurns } from './spine/turns';
import { openVault } from './spine/vault';

export interface RunningServer {
  /** Where it listens. */
  url: string;
  fastify: FastifyInstance;
  services: Services;
  /** Finishes the requests in flight first. */
  stop(): Promise<void>;
}

interface StartOptions {
  /** The built web app. Without it only the API is served. */
  webRoot?: string;
  now?: () => number;
}

export async function startServer(
  settings: Settings,
  { webRoot, now = () => Date.now() }: StartOptions = {},
): Promise<RunningServer> {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  let port = settings.port;
  const services: Services = {
    settings,
    now,
    vault: openVault(settings.dataDir),
    db: await openDatabase(settings),
    nudges: await openNudges(settings.databaseUrl),
    turns: createTurns(),
    publicUrl: () => settings.publicUrl ?? `http://localhost:${port}`,
  };
  const fastify = await buildServer(services, webRoot);
  const jobs: Job[] = [];

  async function stop(): Promise<void> {
    await Promise.all([fastify.close(), ...jobs.map(job => job.stop())]);
    await services.nudges.close();
    await services.db.destroy();
  }

  try {
    const url = await fastify.listen({ port, host: settings.host });
    port = (fastify.server.address() as AddressInfo).port;
    // Only now is the port known, which links in mail may need.
    jobs.push(
      startMailer(services, fastify.log),
      startReminders(services, fastify.log),
    );
    return { url, fastify, services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
