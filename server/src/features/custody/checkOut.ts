import {
  actionTime,
  type Checkout,
  type CheckoutWithStatus,
  limits,
  mayActFor,
  type NewCheckout,
  newId,
  Refusal,
  refuse,
  requireDueAfter,
  toIso,
  tooManyItems,
  unique,
} from '@gear-tracker/domain';

import { fromJson, isIn, prepared, toJson } from '@server/db';
import { events } from '@server/features/events/collections';
import { kitContents, kits } from '@server/features/gear/collections';
import { visibleRows } from '@server/spine/collection';
import { seesItem, type WriteContext } from '@server/spine/context';

import { describeCheckout } from './collection';
import { type CheckoutRow, loadCheckouts, openCheckout } from './ledger';
import type { Reversal } from './reversal';
import { availabilityBlockers, loadStandings, requireClear } from './standing';

const selectMemberStatus = prepared(
  (db, args: { workspaceId: string; id: string }) =>
    db
      .selectFrom('members')
      .select(['status', 'displayName'])
      .where('workspaceId', '=', args.workspaceId)
      .where('id', '=', args.id),
);

/** Invited members can hold gear. Revoked ones cannot take more. */
export async function requireHolder(
  { db, workspaceId, actor }: WriteContext,
  id: string,
): Promise<void> {
  if (id === actor.memberId) return;
  const [member] = await selectMemberStatus(db, { workspaceId, id });
  if (!member) throw refuse.notFound('member');
  if (member.status === 'revoked')
    throw refuse.conflict(
      'holder_revoked',
      `${member.displayName} is no longer a member.`,
    );
}

/** A checkout that this member already made under this id: the request is a repeat. */
export async function findRepeat(
  context: WriteContext,
  id: string | undefined,
  itemIds: readonly string[] = [],
): Promise<CheckoutRow | undefined> {
  const earlier = id ? (await loadCheckouts(context, [id])).get(id) : undefined;
  if (!earlier) return undefined;
  const itsItems = new Set(fromJson(earlier.itemIds));
  if (
    earlier.byMemberId === context.actor.memberId &&
    itemIds.every(itemId => itsItems.has(itemId))
  )
    return earlier;
  throw refuse.conflict('id_taken', 'Another checkout has this id.');
}

async function expandKits(
  context: WriteContext,
  kitIds: readonly string[],
): Promise<Checkout['kits']> {
  if (!kitIds.length) return [];
  const found = await visibleRows(context, kits, query =>
    query.where(isIn(context.db, 'id', kitIds)),
  );
  const contents = await kitContents(
    context,
    found.map(({ id }) => id),
  );
  const whole = found
    .map(({ id }) => ({ kitId: id, itemIds: contents.get(id) ?? [] }))
    .filter(kit => kit.itemIds.every(id => seesItem(context, id)));
  const missing = kitIds.filter(id => !whole.some(kit => kit.kitId === id));
  if (missing.length) throw refuse.notFound('kit', { kitIds: missing });
  return whole;
}

type Holder = Pick<
  CheckoutRow,
  'holderMemberId' | 'clientId' | 'partnerWorkspaceId' | 'outsideHolderName'
>;

export interface Loan
  extends
    Partial<Holder>,
    Partial<
      Pick<CheckoutRow, 'id' | 'eventId' | 'bookingId' | 'outLat' | 'outLng'>
    > {
  itemIds: string[];
  kits?: Checkout['kits'];
  outAt: number;
  dueAt: number;
  override?: boolean;
}

export const checkoutRow = (
  {
    workspaceId,
    rev,
    actor,
  }: Pick<WriteContext, 'workspaceId' | 'rev'> & {
    actor: { memberId: string };
  },
  loan: Loan,
): CheckoutRow => ({
  workspaceId,
  id: loan.id ?? newId(),
  rev,
  itemIds: toJson(loan.itemIds),
  openItemIds: toJson(loan.itemIds),
  kits: toJson(loan.kits ?? []),
  holderMemberId: loan.holderMemberId ?? null,
  clientId: loan.clientId ?? null,
  partnerWorkspaceId: loan.partnerWorkspaceId ?? null,
  outsideHolderName: loan.outsideHolderName ?? null,
  byMemberId: actor.memberId,
  eventId: loan.eventId ?? null,
  bookingId: loan.bookingId ?? loan.eventId ?? null,
  outAt: loan.outAt,
  dueAt: loan.dueAt,
  returnedAt: null,
  outLat: loan.outLat ?? null,
  outLng: loan.outLng ?? null,
  undone: 0,
});

/** Lends gear to a member, a client or a partner: all of it, or none. The caller checks who may. */
export async function lend(
  context: WriteContext,
  loan: Loan,
): Promise<CheckoutRow> {
  const { itemIds, outAt, dueAt } = loan;
  if (!itemIds.length)
    throw refuse.invalid('itemIds', 'There is nothing to check out.');
  if (itemIds.length > limits.itemsPerAction)
    throw refuse.invalid('itemIds', tooManyItems);
  requireDueAfter(outAt, dueAt);

  const row = checkoutRow(context, loan);
  const items = [...(await loadStandings(context, itemIds)).values()];
  const overrode = await requireClear(context, {
    items,
    span: { start: outAt, end: dueAt },
    bookingId: row.bookingId,
    override: loan.override,
    blockers: await availabilityBlockers(context, items, outAt),
    kits: loan.kits,
  });
  await openCheckout(context, row);
  context.history.push({
    action: 'checked_out',
    itemIds,
    checkout: row,
    at: outAt,
    lat: row.outLat,
    lng: row.outLng,
    details: { dueAt: toIso(dueAt), ...(overrode && { overrode }) },
  });
  return row;
}

export async function checkOut(
  context: WriteContext,
  input: NewCheckout,
): Promise<CheckoutWithStatus> {
  const holderMemberId = input.holderMemberId ?? context.actor.memberId;
  if (!mayActFor(context.actor, holderMemberId))
    throw refuse.forbidden(
      'Your role lets you check gear out only to yourself.',
    );
  const repeat = await findRepeat(context, input.id, input.itemIds);
  if (repeat) return describeCheckout(context, repeat);

  await requireHolder(context, holderMemberId);
  const { eventId } = input;
  if (
    eventId &&
    !(
      await visibleRows(context, events, query =>
        query.where('id', '=', eventId),
      )
    ).length
  ) {
    throw new Refusal(404, {
      code: 'event_gone',
      message: 'That event was not found.',
    });
  }
  const wholeKits = await expandKits(context, unique(input.kitIds ?? []));
  const row = await lend(context, {
    ...input,
    holderMemberId,
    kits: wholeKits,
    itemIds: unique([
      ...(input.itemIds ?? []),
      ...wholeKits.flatMap(kit => kit.itemIds),
    ]),
    outAt: actionTime(input.outAt, context.now),
    dueAt: Date.parse(input.dueAt),
  });
  context.undo = { action: 'checked_out', opened: row.id } satisfies Reversal;
  return describeCheckout(context, row);
}
