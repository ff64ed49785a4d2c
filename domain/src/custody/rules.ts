import {
  listSome,
  overlaps,
  type Refusal,
  refuse,
  type Span,
  unique,
} from '../basics';
import { type Item, itemTitle } from '../gear';
import { type Actor, can } from '../team';
import type { Findings } from './actions';

export type Blocker = { itemId: string; title: string } & (
  | { reason: 'taken' | 'moved_since'; holderName: string }
  | { reason: 'in_repair' | 'retired' }
  | { reason: 'reserved'; bookingName: string }
);

type Checkable = Pick<
  Item,
  'id' | 'name' | 'assetTag' | 'retired' | 'needsRepair'
>;

/** A loan that is open, or that began after the checkout in question. */
export interface RivalLoan {
  holderName: string;
  ended: boolean;
}

/** Why the item cannot go out. Nothing overrides these. */
export function availabilityBlocker(
  item: Checkable,
  rival: RivalLoan | undefined,
): Blocker | null {
  const about = { itemId: item.id, title: itemTitle(item) };
  if (rival)
    return {
      ...about,
      reason: rival.ended ? 'moved_since' : 'taken',
      holderName: rival.holderName,
    };
  if (item.retired) return { ...about, reason: 'retired' };
  return item.needsRepair ? { ...about, reason: 'in_repair' } : null;
}

/** An active reservation. */
export interface Hold extends Span {
  bookingId: string;
  bookingName: string;
}

/** The reservation that would be let down if the item were away for this span. */
export function reservationBlocker(
  item: Pick<Item, 'id' | 'name' | 'assetTag'>,
  holds: readonly Hold[],
  span: Span,
  ownBookingId: string | null,
): Blocker | null {
  const hold = holds.find(
    other => other.bookingId !== ownBookingId && overlaps(other, span),
  );
  return hold
    ? {
        itemId: item.id,
        title: itemTitle(item),
        reason: 'reserved',
        bookingName: hold.bookingName,
      }
    : null;
}

/** Finishes a sentence that starts with the item. */
export function blockerPredicate(blocker: Blocker): string {
  switch (blocker.reason) {
    case 'taken':
      return `is with ${blocker.holderName}`;
    case 'moved_since':
      return `went out to ${blocker.holderName} in the meantime`;
    case 'reserved':
      return `is reserved for ${blocker.bookingName}`;
    case 'in_repair':
      return 'is in repair';
    case 'retired':
      return 'is retired';
  }
}

export const describeBlocker = (blocker: Blocker): string =>
  `${blocker.title} ${blockerPredicate(blocker)}`;

export function blockedRefusal(
  blockers: readonly Blocker[],
  kitIds: readonly string[] = [],
): Refusal {
  const code = blockers.every(({ reason }) => reason === 'reserved')
    ? 'reserved'
    : 'unavailable';
  return refuse.conflict(
    code,
    `${listSome(blockers.map(describeBlocker), 5, '; ')}.`,
    {
      itemIds: unique(blockers.map(({ itemId }) => itemId)),
      kitIds: [...kitIds],
      blockers,
    },
  );
}

/** Checking out to, checking in for, or extending for this holder. Null is a client or partner. */
export const mayActFor = (
  actor: Actor,
  holderMemberId: string | null,
): boolean =>
  can(actor, holderMemberId === actor.memberId ? 'gear.view' : 'checkout.any');

/** Anyone may take a colleague's gear over; a client's or partner's takes `checkout.any`. */
export const mayHandOver = (
  actor: Actor,
  fromMemberId: string | null,
  toMemberId: string,
): boolean =>
  mayActFor(actor, toMemberId) &&
  (fromMemberId !== null || can(actor, 'checkout.any'));

export const mayOverride = (actor: Actor): boolean =>
  can(actor, 'checkout.any');

/** A device's time may lie in the past, but never in the future. */
export const actionTime = (claimed: string | undefined, now: number): number =>
  claimed === undefined ? now : Math.min(Date.parse(claimed), now);

export function requireDueAfter(outAt: number, dueAt: number): void {
  if (dueAt <= outAt)
    throw refuse.invalid('dueAt', 'Choose a due time after the gear goes out.');
}

export type ItemHealth = Pick<Item, 'condition' | 'needsRepair'>;

/** Findings can raise the repair flag; only clearing the repair lowers it. */
export const healthAfter = (
  item: ItemHealth,
  findings: Findings,
): ItemHealth => ({
  condition: findings.condition ?? item.condition,
  needsRepair: item.needsRepair || findings.needsRepair === true,
});
