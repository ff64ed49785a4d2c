import {
  actionTime,
  type CheckoutWithStatus,
  mayHandOver,
  narrowKits,
  type NewHandover,
  refuse,
  requireDueAfter,
  toIso,
  unique,
} from '@gear-tracker/domain';

import { fromJson } from '@server/db';
import { followLoan } from '@server/features/sharing/followLoan';
import type { WriteContext } from '@server/spine/context';

import { loadLoans } from './checkIn';
import { checkoutRow, findRepeat, requireHolder } from './checkOut';
import { describeCheckout } from './collection';
import { type CheckoutRow, openCheckout, releaseItems } from './ledger';
import type { Reversal } from './reversal';
import { availabilityBlockers, loadStandings, requireClear } from './standing';

/** Ends one loan and starts the next. Items that came back meanwhile go out as in a plain checkout. */
export async function handOver(
  context: WriteContext,
  input: NewHandover,
): Promise<CheckoutWithStatus> {
  const { checkoutId, lat, lng } = input;
  const itemIds = unique(input.itemIds);
  const holderMemberId = input.holderMemberId ?? context.actor.memberId;
  const repeat = await findRepeat(context, input.id, itemIds);
  if (repeat) return describeCheckout(context, repeat);

  // Having held an item once does not let a member take it again from outside their scope.
  if (context.scope) await loadStandings(context, itemIds);
  const { checkouts, standings } = await loadLoans(
    context,
    itemIds.map(itemId => ({ itemId, checkoutId })),
  );
  const previous = checkouts.get(checkoutId) as CheckoutRow;
  if (!mayHandOver(context.actor, previous.holderMemberId, holderMemberId)) {
    throw refuse.forbidden(
      "Your role lets you only take a colleague's gear over yourself.",
    );
  }
  await requireHolder(context, holderMemberId);

  const at = Math.max(actionTime(input.at, context.now), previous.outAt);
  const dueAt = input.dueAt ? Date.parse(input.dueAt) : previous.dueAt;
  if (dueAt !== previous.dueAt) requireDueAfter(at, dueAt);
  const items = [...standings.values()];
  const moving = items
    .filter(item => item.checkoutId === checkoutId)
    .map(({ id }) => id);
  const lapsed = items.filter(item => item.checkoutId !== checkoutId);
  const overrode = await requireClear(context, {
    items: dueAt > previous.dueAt ? items : lapsed,
    span: { start: at, end: dueAt },
    bookingId: previous.bookingId,
    override: input.override,
    blockers: await availabilityBlockers(context, lapsed, at),
  });

  const row = checkoutRow(context, {
    id: input.id,
    itemIds,
    holderMemberId,
    kits: narrowKits(fromJson(previous.kits), itemIds),
    eventId: previous.eventId,
    bookingId: previous.bookingId,
    outAt: at,
    dueAt,
    outLat: lat,
    outLng: lng,
  });
  await releaseItems(context, previous, moving, at);
  await openCheckout(context, row);
  if (moving.length) await followLoan(context, previous);

  const common = {
    checkout: row,
    at,
    lat,
    lng,
    details: { dueAt: toIso(dueAt), ...(overrode && { overrode }) },
  };
  if (moving.length)
    context.history.push({
      ...common,
      action: 'handed_over',
      itemIds: moving,
      previousCheckout: previous,
    });
  if (lapsed.length)
    context.history.push({
      ...common,
      action: 'checked_out',
      itemIds: lapsed.map(({ id }) => id),
    });
  context.undo = {
    action: 'handed_over',
    opened: row.id,
    released: moving.length ? [{ checkoutId, itemIds: moving }] : [],
  } satisfies Reversal;
  return describeCheckout(context, row);
}
