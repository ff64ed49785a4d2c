import type { DuePreset, Findings } from '../custody';
import { type CodeLibrary, type CodeMatch, resolveCode } from '../gear';

/** What has been scanned and not yet confirmed. Devices store it as it stands here. */
export interface Tray {
  /** Newest first. */
  picks: CodeMatch[];
  findings: Record<string, Findings>;
  /** Pieces of a returning kit that were marked as not back. */
  notBack: string[];
  /** Null is whoever holds the device. */
  holderId: string | null;
  /** A preset, or a chosen instant. */
  due: DuePreset | number;
  eventId: string | null;
}

export const emptyTray: Tray = {
  picks: [],
  findings: {},
  notBack: [],
  holderId: null,
  due: 'tomorrow',
  eventId: null,
};

const problemsKept = 3;

export const pickKey = (pick: CodeMatch): string =>
  `${pick.kind}:${pick.kind === 'problem' ? pick.code : pick.id}`;

/** Each pick once, and only the latest problems. A code that has become known since turns into its gear. */
export function settlePicks(
  picks: readonly CodeMatch[],
  library: CodeLibrary,
): CodeMatch[] {
  const settled = new Map<string, CodeMatch>();
  let problems = 0;
  for (const stored of picks) {
    const retried =
      stored.kind === 'problem' ? resolveCode(stored.code, library) : stored;
    const pick = retried.kind === 'problem' ? stored : retried;
    if (settled.has(pickKey(pick))) continue;
    const isKept =
      pick.kind === 'problem'
        ? (problems += 1) <= problemsKept
        : (pick.kind === 'kit' ? library.kits : library.items).has(pick.id);
    if (isKept) settled.set(pickKey(pick), pick);
  }
  return [...settled.values()];
}

/** The tray without these picks and what was noted about these items. Once no gear is left, it starts afresh. */
export function trayWithout(
  tray: Tray,
  picks: readonly CodeMatch[],
  itemIds: readonly string[],
): Tray {
  const gone = new Set([
    ...picks.map(pickKey),
    ...itemIds.map(id => pickKey({ kind: 'item', id })),
  ]);
  const left = tray.picks.filter(pick => !gone.has(pickKey(pick)));
  if (left.every(pick => pick.kind === 'problem')) {
    return {
      ...emptyTray,
      eventId: tray.eventId,
      picks: itemIds.length ? [] : left,
    };
  }
  const stays = (id: string): boolean =>
    !gone.has(pickKey({ kind: 'item', id }));
  return {
    ...tray,
    picks: left,
    notBack: tray.notBack.filter(stays),
    findings: Object.fromEntries(
      Object.entries(tray.findings).filter(([id]) => stays(id)),
    ),
  };
}
