import { noteTold, type Told } from '@gear-tracker/domain';

import type { Cache } from '@app/platform/contracts';

/** What this device has shown and has scheduled for one workspace, in the server's time. */
export interface Ledger {
  told: Told;
  scheduled: { id: string; at: number; keys: string[] }[];
}

const storageKey = 'reminders';

/** The notifier may fire this long before the corrected clock gets there. */
const earlyBy = 4000;

export async function loadLedger(cache: Cache): Promise<Ledger> {
  const stored = (await cache.read(storageKey)).get(storageKey);
  return stored ? (JSON.parse(stored) as Ledger) : { told: {}, scheduled: [] };
}

export const saveLedger = (cache: Cache, ledger: Ledger): Promise<boolean> =>
  cache.write({ put: { [storageKey]: JSON.stringify(ledger) } });

export const eraseLedger = (cache: Cache): Promise<boolean> =>
  cache.write({ remove: [storageKey] });

/**
 * Adds the scheduled reminders that have fired. A phone fires them with the app closed, but a
 * closed tab drops them, which shows in that its later ones are gone too.
 */
export function toldBy(
  now: number,
  { told, scheduled }: Ledger,
  notifier: {
    isPending(id: string): boolean;
    wasSetInThisRun(id: string): boolean;
  },
): Told {
  const gone = scheduled.filter(({ id }) => !notifier.isPending(id));
  const wereDropped = gone.some(({ at }) => at > now + earlyBy);
  return gone
    .filter(
      ({ id, at }) =>
        at <= now + earlyBy && (!wereDropped || notifier.wasSetInThisRun(id)),
    )
    .reduce((soFar, { keys, at }) => noteTold(soFar, keys, at), told);
}
