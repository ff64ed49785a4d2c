import { unique } from '../basics';
import {
  availabilityBlocker,
  type Blocker,
  type Checkout,
  mayActFor,
  mayHandOver,
  mayOverride,
} from '../custody';
import type { CodeMatch, Item, Kit } from '../gear';
import type { Actor } from '../team';
import type { Tray } from './tray';

/** The workspace as the device sees it. */
export interface TrayView {
  actor: Actor;
  item(id: string): Item | undefined;
  kit(id: string): Kit | undefined;
  checkoutOf(itemId: string): Checkout | undefined;
  /** The open checkouts that took this kit. */
  loansOfKit(kitId: string): readonly Checkout[];
  holderName(checkout: Checkout): string;
  /** Another booking's reservation during the loan that the tray would make. */
  reservationOn(item: Item): Blocker | null;
}

export type Direction = 'out' | 'in' | 'takeOver' | 'blocked';

/** One scanned item, kit or code, and what confirming would do with it. */
export interface TrayLine {
  pick: CodeMatch;
  direction: Direction;
  items: Item[];
  /** Why it is blocked. On a line that goes out, the reservations that it would override. */
  blockers: Blocker[];
}

type Verdict = Omit<TrayLine, 'pick'>;

const blockersOf = (items: readonly Item[], view: TrayView): Blocker[] =>
  items.flatMap(item => {
    const checkout = view.checkoutOf(item.id);
    return (
      availabilityBlocker(
        item,
        checkout && { holderName: view.holderName(checkout), ended: false },
      ) ?? []
    );
  });

function goingOut(items: Item[], view: TrayView): Verdict {
  const blockers = blockersOf(items, view);
  if (blockers.length || !items.length)
    return { direction: 'blocked', items, blockers };
  const reserved = items.flatMap(item => view.reservationOn(item) ?? []);
  return {
    direction: reserved.length && !mayOverride(view.actor) ? 'blocked' : 'out',
    items,
    blockers: reserved,
  };
}

/** Check in for those who may, and take over for everyone else. */
function alreadyOut(items: Item[], view: TrayView): Verdict {
  const { actor } = view;
  const holders = unique(
    items.map(({ id }) => view.checkoutOf(id)?.holderMemberId ?? null),
  );
  if (holders.every(holder => mayActFor(actor, holder)))
    return { direction: 'in', items, blockers: [] };
  return holders.every(holder => mayHandOver(actor, holder, actor.memberId))
    ? { direction: 'takeOver', items, blockers: [] }
    : { direction: 'blocked', items, blockers: blockersOf(items, view) };
}

/**
 * A kit is coming back while most of what it took is still out, or when none of it is on the shelf.
 * With only a straggler out, whoever scans it more likely wants to take it, and is told what is missing.
 */
function judgeKit(kit: Kit, view: TrayView): Verdict {
  const itemsOf = (ids: readonly string[]): Item[] =>
    ids.flatMap(id => view.item(id) ?? []);
  const lent = view
    .loansOfKit(kit.id)
    .flatMap(checkout =>
      (checkout.kits.find(({ kitId }) => kitId === kit.id)?.itemIds ?? []).map(
        id => ({ id, isOut: view.checkoutOf(id)?.id === checkout.id }),
      ),
    );
  const stillOut = unique(
    lent.filter(({ isOut }) => isOut).map(({ id }) => id),
  );
  if (stillOut.length * 2 > unique(lent.map(({ id }) => id)).length)
    return alreadyOut(itemsOf(stillOut), view);

  const pieces = itemsOf(kit.itemIds);
  const out = pieces.filter(({ id }) => view.checkoutOf(id));
  return out.length && blockersOf(pieces, view).length === pieces.length
    ? alreadyOut(out, view)
    : goingOut(pieces, view);
}

export function judgePick(pick: CodeMatch, view: TrayView): TrayLine {
  const kit = pick.kind === 'kit' && view.kit(pick.id);
  if (kit) return { pick, ...judgeKit(kit, view) };
  const item = pick.kind === 'item' && view.item(pick.id);
  if (item)
    return {
      pick,
      ...(view.checkoutOf(item.id) ? alreadyOut : goingOut)([item], view),
    };
  return { pick, direction: 'blocked', items: [], blockers: [] };
}

/** The lines, newest first. An item scanned beside its kit counts once, as part of the kit. */
export function planTray(
  picks: readonly CodeMatch[],
  view: TrayView,
): TrayLine[] {
  const lines = picks.map(pick => judgePick(pick, view));
  const inKits = new Set(
    lines.flatMap(line =>
      line.pick.kind === 'kit' && line.direction !== 'blocked'
        ? line.items.map(({ id }) => id)
        : [],
    ),
  );
  return lines.filter(
    ({ pick }) => pick.kind !== 'item' || !inKits.has(pick.id),
  );
}

/** The items that these lines move. */
export const movingItemIds = (
  lines: readonly TrayLine[],
  { notBack }: Pick<Tray, 'notBack'>,
): string[] =>
  unique(
    lines.flatMap(line =>
      line.items
        .map(({ id }) => id)
        .filter(
          id =>
            line.direction === 'out' ||
            line.pick.kind !== 'kit' ||
            !notBack.includes(id),
        ),
    ),
  );
