import {
  type BorrowRequest,
  type BorrowStep,
  byId,
  isLender,
  limits,
  type NewBorrowRequest,
  newId,
  nextBorrowSteps,
  refuse,
  unique,
} from '@gear-tracker/domain';

import { fromJson, type Row, toJson } from '@server/db';
import { lend } from '@server/features/custody/checkOut';
import { loadCheckouts, releaseItems } from '@server/features/custody/ledger';
import { cancelReservations, reserve } from '@server/features/events/reserve';
import { countPlanUse, requirePlanRoom } from '@server/features/team/plan';
import { findRecord, findRow } from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';

import { borrowRequests, presentRequest, shares } from './collections';
import { alignWithLoan } from './followLoan';
import { mailAboutRequest } from './notify';
import { insertOnBoth, lockPair, type Pair, updateOnBoth } from './pair';
import { offeredItems } from './sharedItems';
import { requireNotEnded } from './shares';

export async function requestBorrow(
  context: WriteContext,
  input: NewBorrowRequest,
): Promise<BorrowRequest> {
  const share = await findRow(context, shares, input.shareId);
  if (isLender(share))
    throw refuse.conflict('own_gear', 'This share is of your own gear.');
  requireNotEnded(share);
  const pair = lockPair(context, share);
  const itemIds = unique(input.itemIds);
  const offered = byId(await offeredItems(context, share));
  const itemNames = itemIds.flatMap(id => offered.get(id)?.name ?? []);
  if (itemNames.length < itemIds.length)
    throw refuse.notFound('item', {
      message: 'Some of this gear is no longer shared with you.',
    });
  const end = Date.parse(input.end);
  if (end <= context.now)
    throw refuse.invalid('end', 'Choose an end in the future.');
  await requirePlanRoom(context, 'items', itemIds.length);

  const request = {
    id: newId(),
    shareId: share.id,
    itemIds: toJson(itemIds),
    itemNames: toJson(itemNames),
    lentItemIds: toJson<string[]>([]),
    checkoutId: null,
    start: Date.parse(input.start),
    end,
    status: 'requested' as const,
  };
  await insertOnBoth(pair, 'borrowRequests', request);
  await mailAboutRequest(
    pair.lender,
    `${context.workspace.name} asks to borrow gear`,
    request,
  );
  return findRecord(context, borrowRequests, request.id);
}

type Step = (
  pair: Pair,
  request: Row<'borrowRequests'>,
  context: WriteContext,
) => Promise<void>;

function requireNotPast(end: number, now: number): void {
  if (end <= now)
    throw refuse.conflict(
      'past',
      'The dates of this request have passed. Ask for a new one.',
    );
}

const approve: Step = async (pair, { id, itemIds, start, end }, context) => {
  requireNotPast(end, context.now);
  await reserve(context, {
    bookingId: id,
    eventId: null,
    itemIds: fromJson(itemIds),
    start,
    end,
  });
  await updateOnBoth(pair, 'borrowRequests', id, { status: 'approved' });
};

const handOver: Step = async (pair, request, context) => {
  const { borrower } = pair;
  const itemIds = fromJson(request.itemIds);
  requireNotPast(request.end, context.now);
  // Not a 402, which would offer the team plan to the wrong workspace.
  if (
    borrower.workspace.plan === 'free' &&
    (await countPlanUse(borrower, 'items')) + itemIds.length >
      limits.freePlanItems
  )
    throw refuse.conflict(
      'no_room',
      `${borrower.workspace.name} has no room for this gear on its plan.`,
    );
  const checkout = await lend(context, {
    itemIds,
    partnerWorkspaceId: borrower.workspaceId,
    outsideHolderName: borrower.workspace.name,
    bookingId: request.id,
    outAt: context.now,
    dueAt: request.end,
  });
  await alignWithLoan(pair, request, checkout);
};

const giveBack: Step = async (pair, request) => {
  const { lender } = pair;
  const [checkout] = (
    await loadCheckouts(lender, [request.checkoutId ?? ''])
  ).values();
  if (!checkout) throw refuse.notFound('checkout');
  const itemIds = fromJson(checkout.openItemIds);
  const closed = await releaseItems(lender, checkout, itemIds, lender.now);
  lender.history.push({ action: 'returned', itemIds, checkout });
  await alignWithLoan(pair, request, closed);
};

const closeAs =
  (status: 'declined' | 'cancelled'): Step =>
  async (pair, { id }) => {
    await cancelReservations(pair.lender, id);
    await updateOnBoth(pair, 'borrowRequests', id, { status });
  };

const steps: Record<BorrowStep, { take: Step; news: string }> = {
  approve: { take: approve, news: 'approved your request' },
  decline: { take: closeAs('declined'), news: 'declined your request' },
  cancel: { take: closeAs('cancelled'), news: 'cancelled a borrow request' },
  lend: { take: handOver, news: 'handed gear over to you' },
  return: { take: giveBack, news: 'marked borrowed gear as returned' },
};

export async function takeStep(
  context: WriteContext,
  id: string,
  step: BorrowStep,
): Promise<BorrowRequest> {
  const request = await findRow(context, borrowRequests, id);
  if (!nextBorrowSteps(presentRequest(request)).includes(step))
    throw refuse.conflict(
      'not_your_move',
      'This request has moved on, or that step is for the other workspace.',
    );
  const pair = lockPair(context, request);
  const { take, news } = steps[step];
  await take(pair, request, context);
  await mailAboutRequest(
    pair.partner,
    `${context.workspace.name} ${news}`,
    request,
  );
  return findRecord(context, borrowRequests, id);
}
