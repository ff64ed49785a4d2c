import { sql } from 'kysely';

import { refuse, toIso, zoneOffset } from '@gear-tracker/domain';

import { fromJson, isIn, type Row } from '@server/db';
import {
  type CheckoutRow,
  loadCheckouts,
} from '@server/features/custody/ledger';
import { updateRows } from '@server/spine/collection';
import type { Side } from '@server/spine/locks';

import {
  bringCopies,
  findCopies,
  requireCopiesIn,
  retireCopies,
} from './borrowedItems';
import { mailAboutRequest } from './notify';
import { lockPair, type Pair, updateOnBoth } from './pair';

const dateIn = (timeZone: string, time: number): string =>
  toIso(time + zoneOffset(time, timeZone)).slice(0, 10);

/** Brings the request, its reservations and the borrower's items in line with the lender's checkout. */
export async function alignWithLoan(
  pair: Pair,
  request: Row<'borrowRequests'>,
  checkout: CheckoutRow,
  { lost = false } = {},
): Promise<void> {
  const { lender, borrower } = pair;
  const names = fromJson(request.itemNames);
  const sources = fromJson(request.itemIds).map((id, index) => ({
    id,
    name: names[index] ?? '',
  }));
  const before = new Set(fromJson(request.lentItemIds));
  const lentIds = fromJson(checkout.openItemIds);
  const lent = new Set(lentIds);
  const back = sources.filter(({ id }) => before.has(id) && !lent.has(id));
  const backIds = back.map(({ id }) => id);

  if (!lost) await requireCopiesIn(pair, back);
  await retireCopies(pair, backIds);
  await updateRows(
    lender,
    'reservations',
    sql<boolean>`"bookingId" = ${request.id} and ${isIn(lender.db, 'itemId', backIds)}`,
    { cancelled: 1 },
  );
  await bringCopies(
    pair,
    sources.filter(({ id }) => lent.has(id) && !before.has(id)),
  );
  await updateRows(
    borrower,
    'items',
    (await findCopies(pair, lentIds)).map(({ id }) => id),
    { rentalReturnDate: dateIn(borrower.workspace.timeZone, checkout.dueAt) },
  );
  await updateOnBoth(pair, 'borrowRequests', request.id, {
    checkoutId: checkout.id,
    lentItemIds: checkout.openItemIds,
    start: checkout.outAt,
    end: checkout.dueAt,
    status: lent.size ? 'approved' : 'returned',
  });
}

/**
 * Custody calls this after it changes a checkout. For a loan to a partner, the partner's side
 * changes in the same transaction. Any other loan costs no query.
 */
export async function followLoan(
  lender: Side,
  { id, partnerWorkspaceId, bookingId }: CheckoutRow,
  options?: { lost: boolean },
): Promise<void> {
  if (!partnerWorkspaceId) return;
  const request = await lender.db
    .selectFrom('borrowRequests')
    .innerJoin('shares', join =>
      join
        .onRef('shares.workspaceId', '=', 'borrowRequests.workspaceId')
        .onRef('shares.id', '=', 'borrowRequests.shareId'),
    )
    .selectAll('borrowRequests')
    .where('borrowRequests.workspaceId', '=', lender.workspaceId)
    .where('borrowRequests.id', '=', bookingId)
    .where('shares.status', '=', 'active')
    .executeTakeFirst();
  if (!request)
    throw refuse.conflict('ended', 'You no longer share gear with them.');
  const pair = lockPair(lender, request);
  const checkout = (await loadCheckouts(lender, [id])).get(id) as CheckoutRow;
  await alignWithLoan(pair, request, checkout, options);
  if (checkout.dueAt !== request.end)
    await mailAboutRequest(
      pair.borrower,
      `${lender.workspace.name} changed when its gear is due`,
      { ...request, end: checkout.dueAt },
    );
}
