import { resolve } from 'node:path';

import * as z from 'zod';

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const asanaUrl = 'https://app.asana.com/api/1.0';
const launchpadUrl = 'https://launchpad.37signals.com';

const portMessage = 'must be a number from 0 to 65535';

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// A range of every address would let any caller choose its own.
const isProxy = (entry: string): boolean =>
  proxySchema.safeParse(entry).success && !entry.endsWith('/0');

const environmentSchema = z.object({
  PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/gear',
    )
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://gear.example.com').optional(),
  TRUST_PROXY: z
    .string()
    .transform(list =>
      list === 'none' ? [] : list.split(',').map(entry => entry.trim()),
    )
    .refine(
      entries => entries.every(isProxy),
      'must be none, or addresses and ranges such as loopback,10.0.0.0/8',
    )
    .default(['loopback']),
  SMTP_URL: address(
    /^smtps?$/,
    'smtps://user:password@mail.example.com',
  ).optional(),
  ASANA_URL: address(/^https?$/, asanaUrl).default(asanaUrl),
  BASECAMP_URL: address(/^https?$/, launchpadUrl).default(launchpadUrl),
  BASECAMP_CLIENT_ID: z.string().optional(),
  BASECAMP_CLIENT_SECRET: z.string().optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an email address')
    .default('Gear Tracker <gear-tracker@localhost>'),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Unset, it is localhost with the port that the server got. */
  publicUrl?: string;
  /** Whose X-Forwarded-For and X-Forwarded-Proto headers are believed. */
  trustedProxies: string[];
  smtpUrl?: string;
  mailFrom: string;
  asanaUrl: string;
  basecamp?: { launchpadUrl: string; clientId: string; clientSecret: string };
}

/** A failure to start that the operator can mend, shown without a stack trace. */
export class StartupError extends Error {}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const { data, error } = environmentSchema.safeParse(given);
  if (error) {
    throw new StartupError(
      error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}.`)
        .join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    trustedProxies: data.TRUST_PROXY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    asanaUrl: data.ASANA_URL,
    basecamp:
      data.BASECAMP_CLIENT_ID && data.BASECAMP_CLIENT_SECRET
        ? {
            launchpadUrl: data.BASECAMP_URL,
            clientId: data.BASECAMP_CLIENT_ID,
            clientSecret: data.BASECAMP_CLIENT_SECRET,
          }
        : undefined,
  };
}
