#!/usr/bin/env node
import { parseArgs } from 'node:util';

import { version } from '../package.json';
import { StartupError } from './settings';

interface Command {
  summary: string;
  /** What follows the command's name, such as FILE. All are required. */
  operands?: string[];
  /** Loads its own code, so that a server does not carry the other commands. */
  run(operands: string[], force: boolean): Promise<void>;
}

const commands: Record<string, Command> = {
  serve: {
    summary: 'Serve the API and the web app (the default)',
    run: async () => (await import('./commands/serve')).serve(),
  },
  demo: {
    summary: 'Serve a sample film company from ./demo-data',
    run: async () => (await import('./commands/demo')).demo(),
  },
  backup: {
    summary: 'Save the built-in database and the photos as one file',
    operands: ['FILE'],
    run: async ([file = '']) =>
      (await import('./commands/backup')).backup(file),
  },
  restore: {
    summary: 'Bring a backup back, with the server stopped',
    operands: ['FILE'],
    run: async ([file = ''], force) =>
      (await import('./commands/restore')).restore(file, force),
  },
};

const usageOf = (name: string): string =>
  [name, ...(commands[name]?.operands ?? [])].join(' ');

const help = `Usage: gear-tracker [command]

${Object.entries(commands)
  .map(([name, { summary }]) => `  ${usageOf(name).padEnd(16)}${summary}`)
  .join('\n')}
  --force         Let restore replace the data that is there
  -h, --help      Show this text
  -v, --version   Show the version

Settings are environment variables, and none is required:

  PORT, HOST      Where to listen (3000, 127.0.0.1)
  DATA_DIR        Where data is kept (./data)
  DATABASE_URL    A PostgreSQL database, in place of the built-in SQLite
  TRUST_PROXY     Which reverse proxies are believed (loopback)
  PUBLIC_URL      The address that links in mail lead to
  SMTP_URL        The mail server; without it, mail is saved in DATA_DIR/mail
  MAIL_FROM       The sender of that mail
  BASECAMP_CLIENT_ID, BASECAMP_CLIENT_SECRET
                  This server's registration with Basecamp`;

const misuse = (problem: string): StartupError =>
  new StartupError(`${problem} See gear-tracker --help.`);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    strict: false,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      force: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(help);
  if (values.version) return console.log(version);
  const [option] = Object.keys(values).filter(name => name !== 'force');
  if (option) throw misuse(`There is no option "${option}".`);

  const [name = 'serve', ...operands] = positionals;
  const command = Object.hasOwn(commands, name) && commands[name];
  if (!command) throw misuse(`There is no command "${name}".`);
  if (operands.length !== (command.operands?.length ?? 0))
    throw misuse(`Usage: gear-tracker ${usageOf(name)}.`);
  await command.run(operands, values.force === true);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
