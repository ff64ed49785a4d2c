import { idPattern, limits, matchKey } from '../basics';
import type { Item } from './items';

export const itemPayload = (workspaceId: string, itemId: string): string =>
  `gear:${workspaceId}:${itemId}`;
export const kitPayload = (workspaceId: string, kitId: string): string =>
  `kit:${workspaceId}:${kitId}`;

// Any one character may stand for the colon: scanners that type send Ö, Ñ or + on other layouts.
const payloadPattern = new RegExp(
  `^(gear|kit)(.)(${idPattern})\\2(${idPattern})$`,
  'i',
);
const foreignPayloadPattern = /^(gear|kit):[^:\s]+:[^:\s]+$/i;
const linkPattern =
  /^([a-z][a-z0-9+.-]*:\/\/|www\.|(mailto|tel|sms|geo|wifi|javascript|data|begin):)/i;

export interface CodeIndex {
  byTag: ReadonlyMap<string, string>;
  /** Null where several items share the serial. */
  bySerial: ReadonlyMap<string, string | null>;
  /** Borrowed gear keeps its lender's label. */
  byLenderPayload: ReadonlyMap<string, string>;
}

export function indexCodes(items: Iterable<Item>): CodeIndex {
  const byTag = new Map<string, string>();
  const bySerial = new Map<string, string | null>();
  const byLenderPayload = new Map<string, string>();
  for (const item of items) {
    byTag.set(matchKey(item.assetTag), item.id);
    if (item.serial) {
      const key = matchKey(item.serial);
      bySerial.set(key, bySerial.has(key) ? null : item.id);
    }
    if (item.sourceWorkspaceId && !item.retired)
      byLenderPayload.set(item.qrPayload, item.id);
  }
  return { byTag, bySerial, byLenderPayload };
}

export interface CodeLibrary {
  workspaceId: string;
  items: { has(id: string): boolean };
  kits: { has(id: string): boolean };
  /** Called only when needed: our own labels resolve without it. */
  index(): CodeIndex;
}

export type CodeProblem =
  'other_workspace' | 'gone' | 'not_a_label' | 'shared_serial' | 'unknown';

export type CodeMatch =
  | { kind: 'item' | 'kit'; id: string }
  | { kind: 'problem'; problem: CodeProblem; code: string };

const swapYAndZ = (code: string): string =>
  code.replace(/[YZ]/g, letter => (letter === 'Y' ? 'Z' : 'Y'));

/** What a payload names here: gear, gear that is gone, or nothing. */
function matchPayload(
  payload: string,
  library: CodeLibrary,
): CodeMatch | 'gone' | undefined {
  const [, prefix, , workspaceId = '', id = ''] =
    payloadPattern.exec(payload) ?? [];
  const kind = prefix === 'KIT' ? 'kit' : 'item';
  if (workspaceId === library.workspaceId) {
    return (kind === 'kit' ? library.kits : library.items).has(id)
      ? { kind, id }
      : 'gone';
  }
  const borrowedId = library
    .index()
    .byLenderPayload.get(itemPayload(workspaceId, id));
  return borrowedId && kind === 'item' ? { kind, id: borrowedId } : undefined;
}

/** Matches a payload, then a whole tag, then a unique whole serial. */
export function resolveCode(scanned: string, library: CodeLibrary): CodeMatch {
  const code = scanned.trim();
  const problem = (found: CodeProblem): CodeMatch => ({
    kind: 'problem',
    problem: found,
    code,
  });

  const isPayload = payloadPattern.test(code);
  if (isPayload) {
    const payload = code.toUpperCase();
    // Layouts that lose the colon, such as the German one, may also swap Y and Z.
    const readings = code.includes(':')
      ? [payload]
      : [payload, swapYAndZ(payload)];
    const matches = readings.map(reading => matchPayload(reading, library));
    const match = matches.find(found => typeof found === 'object');
    if (match) return match;
    if (matches.includes('gone')) return problem('gone');
  }

  const { byTag, bySerial } = library.index();
  const key = matchKey(code);
  const itemId = byTag.get(key) ?? bySerial.get(key);
  if (itemId) return { kind: 'item', id: itemId };
  if (itemId === null) return problem('shared_serial');
  if (isPayload || foreignPayloadPattern.test(code))
    return problem('other_workspace');
  const couldBeTag =
    code.length <= limits.nameLength &&
    !linkPattern.test(code) &&
    !code.includes('\n');
  return problem(couldBeTag ? 'unknown' : 'not_a_label');
}

/** The first reading that names gear; failing that, the most telling problem. */
export function resolveReadings(
  [typed = '', ...others]: readonly string[],
  library: CodeLibrary,
): CodeMatch {
  const first = resolveCode(typed, library);
  const matches = [
    first,
    ...others.map(reading => resolveCode(reading, library)),
  ];
  return (
    matches.find(match => match.kind !== 'problem') ??
    matches.find(
      match => match.kind === 'problem' && match.problem !== 'unknown',
    ) ??
    first
  );
}
