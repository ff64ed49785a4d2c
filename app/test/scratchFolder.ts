import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const shared = globalThis as { phoneStorage?: string };

/** The phone's storage for one test file. It outlasts `jest.resetModules()`, as it does a restart. */
export function scratchFolder() {
  return (shared.phoneStorage ??= mkdtempSync(join(tmpdir(), 'gear-phone-')));
}

export function removeScratchFolder() {
  if (shared.phoneStorage) rmSync(shared.phoneStorage, { recursive: true });
}
