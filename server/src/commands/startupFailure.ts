import { outageOf } from '@server/db/outage';
import { type Settings, StartupError } from '@server/settings';

type SystemError = NodeJS.ErrnoException;

/** PostgreSQL's codes for a wrong user or password, an unknown database and missing rights. */
const refusedCodes = /^(28\w{3}|3D000|42501)$/;

function describeListening(
  { code }: SystemError,
  { host, port }: Settings,
): string {
  if (code === 'EADDRINUSE')
    return `Port ${port} is in use. Stop what is using it, or set PORT to another.`;
  if (code === 'EACCES')
    return `This user may not listen on port ${port}. Set PORT to another.`;
  return `${host} is not an address of this machine. Check HOST.`;
}

function describe(error: SystemError, settings: Settings): string | undefined {
  const { code, syscall, message } = error;
  const namesHost = 'hostname' in error && error.hostname === settings.host;
  if (syscall === 'listen' || namesHost)
    return describeListening(error, settings);

  if (error.path?.startsWith(settings.dataDir) || code?.startsWith('SQLITE_'))
    return `The data in ${settings.dataDir} cannot be opened (${message}). Check DATA_DIR.`;

  // The address is left out of the message, since it may hold a password.
  const isShutOut = outageOf(error) || refusedCodes.test(code ?? '');
  if (settings.databaseUrl && isShutOut)
    return `The PostgreSQL database cannot be opened (${message || code}). Check that it is running, and check DATABASE_URL.`;
  return undefined;
}

/** Turns a failure that the operator can mend into a StartupError, and leaves a defect as it is. */
export function explainFailure(error: unknown, settings: Settings): unknown {
  if (!(error instanceof Error) || error instanceof StartupError) return error;
  const message = describe(error, settings);
  return message ? new StartupError(message) : error;
}
