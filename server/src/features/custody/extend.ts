import {
  actionTime,
  type CheckoutWithStatus,
  type Extension,
  mayActFor,
  refuse,
  requireDueAfter,
  toIso,
} from '@gear-tracker/domain';

import { fromJson } from '@server/db';
import { followLoan } from '@server/features/sharing/followLoan';
import { findRow, updateRows } from '@server/spine/collection';
import { seesItem, type WriteContext } from '@server/spine/context';

import { checkouts, describeCheckout } from './collection';
import type { Reversal } from './reversal';
import { loadStandings, requireClear } from './standing';

export async function extend(
  context: WriteContext,
  id: string,
  { override, lat, lng, ...input }: Extension,
): Promise<CheckoutWithStatus> {
  const checkout = await findRow(context, checkouts, id);
  if (!mayActFor(context.actor, checkout.holderMemberId))
    throw refuse.forbidden('Your role lets you extend only your own loans.');
  const itemIds = fromJson(checkout.openItemIds);
  if (!itemIds.every(itemId => seesItem(context, itemId)))
    throw refuse.forbidden(
      'This loan also holds gear that is not shared with you.',
    );
  if (checkout.returnedAt !== null)
    throw refuse.conflict(
      'closed',
      'That gear has come back or changed hands since.',
    );
  const dueAt = Date.parse(input.dueAt);
  requireDueAfter(checkout.outAt, dueAt);

  const at = actionTime(input.at, context.now);
  const overrode =
    dueAt > checkout.dueAt &&
    (await requireClear(context, {
      items: [...(await loadStandings(context, itemIds)).values()],
      span: { start: at, end: dueAt },
      bookingId: checkout.bookingId,
      override,
    }));
  await updateRows(context, 'checkouts', [id], { dueAt });
  await followLoan(context, checkout);
  context.history.push({
    action: 'extended',
    itemIds,
    checkout,
    at,
    lat,
    lng,
    details: { dueAt: toIso(dueAt), ...(overrode && { overrode }) },
  });
  context.undo = {
    action: 'extended',
    due: { checkoutId: id, itemIds, from: checkout.dueAt, to: dueAt },
  } satisfies Reversal;
  return describeCheckout(context, { ...checkout, dueAt });
}
