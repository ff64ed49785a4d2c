import {
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import {
  existsSync,
  linkSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { createSigner, createVerifier } from 'fast-jwt';

import { MINUTE, refuse } from '@gear-tracker/domain';

import { StartupError } from '@server/settings';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Everything that needs the server's secret. */
export interface Vault {
  issueAccessToken(caller: Caller): string;
  readAccessToken(token: string): Caller;
  seal(text: string): string;
  unseal(sealed: string): string;
}

const accessTokenLife = 15 * MINUTE;

export const secretFile = (dataDir: string): string => join(dataDir, 'secret');

export const newToken = (): string => randomBytes(32).toString('base64url');
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

function loadSecret(file: string): string {
  if (!existsSync(file)) {
    // Linking is atomic and never replaces, so processes that start together agree on one secret.
    const draft = `${file}.${newToken()}`;
    writeFileSync(draft, newToken(), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  const secret = readFileSync(file, 'utf8').trim();
  // With an empty secret, anyone could sign a token.
  if (secret.length < 32)
    throw new StartupError(
      `${file} is damaged. Restore it from a backup, or delete it to get a new one.`,
    );
  return secret;
}

export function openVault(dataDir: string): Vault {
  const secret = loadSecret(secretFile(dataDir));
  const keyFor = (use: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, '', use, 32));
  const sign = createSigner({
    key: keyFor('access'),
    algorithm: 'HS256',
    expiresIn: accessTokenLife,
  });
  const verify = createVerifier({
    key: keyFor('access'),
    algorithms: ['HS256'],
    cache: true,
  });
  const sealingKey = keyFor('sealing');

  return {
    issueAccessToken: ({ userId, sessionId }) =>
      sign({ sub: userId, sid: sessionId }),
    readAccessToken(token) {
      try {
        const { sub, sid } = verify(token) as { sub: string; sid: string };
        return { userId: sub, sessionId: sid };
      } catch {
        throw refuse.signedOut();
      }
    },
    seal(text) {
      const iv = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, iv);
      const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64');
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv(
        'aes-256-gcm',
        sealingKey,
        bytes.subarray(0, 12),
      );
      decipher.setAuthTag(bytes.subarray(12, 28));
      return Buffer.concat([
        decipher.update(bytes.subarray(28)),
        decipher.final(),
      ]).toString('utf8');
    },
  };
}
