import { sql } from 'kysely';

import {
  availabilityBlocker,
  blockedRefusal,
  type Blocker,
  countOf,
  type Item,
  mayOverride,
  type Refusal,
  refuse,
  type RivalLoan,
  type Span,
} from '@gear-tracker/domain';

import { isIn, prepared } from '@server/db';
import { reservationBlockers } from '@server/features/events/holds';
import { type ReadContext, seesItem } from '@server/spine/context';

/** An item, as far as custody cares. */
export interface Standing extends Pick<
  Item,
  'id' | 'name' | 'assetTag' | 'condition' | 'needsRepair' | 'retired'
> {
  checkoutId: string | null;
}

const selectStandings = prepared(
  (db, args: { workspaceId: string; itemIds: readonly string[] }) =>
    db
      .selectFrom('items')
      .leftJoin('holdings', join =>
        join
          .onRef('holdings.workspaceId', '=', 'items.workspaceId')
          .onRef('holdings.itemId', '=', 'items.id'),
      )
      .select([
        'id',
        'name',
        'assetTag',
        'condition',
        'needsRepair',
        'retired',
        'checkoutId',
      ])
      .where('items.workspaceId', '=', args.workspaceId)
      .where(isIn(db, 'items.id', args.itemIds)),
);

export function missingItems(itemIds: string[]): Refusal {
  const message = `${countOf(itemIds.length, 'item')} could not be found: deleted, or not shared with you.`;
  return refuse.notFound('item', { message, itemIds });
}

/** The items in the order given. Any that is gone, or that `isVisible` rejects, makes a 404 that lists it. */
export async function loadStandings(
  context: ReadContext,
  itemIds: readonly string[],
  isVisible: (itemId: string) => boolean = itemId => seesItem(context, itemId),
): Promise<Map<string, Standing>> {
  const rows = await selectStandings(context.db, {
    workspaceId: context.workspaceId,
    itemIds,
  });
  const found = new Map(
    rows.map(row => [
      row.id,
      {
        ...row,
        needsRepair: row.needsRepair === 1,
        retired: row.retired === 1,
      },
    ]),
  );
  const missing = itemIds.filter(id => !found.has(id) || !isVisible(id));
  if (missing.length) throw missingItems(missing);
  return new Map(itemIds.map(id => [id, found.get(id) as Standing]));
}

const selectLoansSince = prepared(
  (
    db,
    args: { workspaceId: string; itemIds: readonly string[]; since: number },
  ) =>
    db
      .selectFrom('itemHistory')
      .select(query => [
        'itemId',
        query
          .selectFrom('history')
          .select('checkoutId')
          .whereRef('history.workspaceId', '=', 'itemHistory.workspaceId')
          .whereRef('history.rev', '=', 'itemHistory.rev')
          .whereRef('history.seq', '=', 'itemHistory.seq')
          .as('checkoutId'),
      ])
      .where('workspaceId', '=', args.workspaceId)
      .where(isIn(db, 'itemId', args.itemIds))
      .where('wentOutAt', '>', args.since),
);

export const holderNameSql = sql<string>`coalesce(members."displayName", checkouts."outsideHolderName", 'someone')`;

/** Open loans, and loans that began after `outAt` and have ended since, which only a late checkout can meet. */
async function findRivals(
  { db, workspaceId, now }: ReadContext,
  items: readonly Standing[],
  outAt: number,
): Promise<Map<string, RivalLoan>> {
  const itemIds = items.map(({ id }) => id);
  const loans = [
    ...(outAt < now
      ? await selectLoansSince(db, { workspaceId, itemIds, since: outAt })
      : []
    ).map(loan => ({ ...loan, ended: true })),
    ...items
      .filter(item => item.checkoutId)
      .map(({ id, checkoutId }) => ({ itemId: id, checkoutId, ended: false })),
  ];
  const rivals = new Map<string, RivalLoan>();
  if (!loans.length) return rivals;
  const holders = await db
    .selectFrom('checkouts')
    .leftJoin('members', join =>
      join
        .onRef('members.workspaceId', '=', 'checkouts.workspaceId')
        .onRef('members.id', '=', 'checkouts.holderMemberId'),
    )
    .select(['checkouts.id', holderNameSql.as('holderName')])
    .where('checkouts.workspaceId', '=', workspaceId)
    .where(
      isIn(
        db,
        'checkouts.id',
        loans.flatMap(({ checkoutId }) => checkoutId ?? []),
      ),
    )
    .where('undone', '=', 0)
    .execute();
  const names = new Map<string | null, string>(
    holders.map(({ id, holderName }) => [id, holderName]),
  );
  for (const { itemId, checkoutId, ended } of loans) {
    const holderName = names.get(checkoutId);
    if (holderName !== undefined) rivals.set(itemId, { holderName, ended });
  }
  return rivals;
}

export async function availabilityBlockers(
  context: ReadContext,
  items: readonly Standing[],
  outAt: number,
): Promise<Blocker[]> {
  const rivals = await findRivals(context, items, outAt);
  return items.flatMap(
    item => availabilityBlocker(item, rivals.get(item.id)) ?? [],
  );
}

interface Clearance {
  items: readonly Standing[];
  span: Span;
  bookingId: string | null;
  override?: boolean;
  /** What already blocks, reported in the same refusal. */
  blockers?: readonly Blocker[];
  kits?: readonly { kitId: string; itemIds: readonly string[] }[];
}

/** Refuses if anything blocks. Resolves to true when a reservation was overridden. */
export async function requireClear(
  context: ReadContext,
  { items, span, bookingId, override, blockers = [], kits = [] }: Clearance,
): Promise<boolean> {
  // A reservation that has ended is fulfilled, so it cannot hold up a late checkout.
  const ahead = { ...span, start: Math.max(span.start, context.now) };
  // Hard blockers go alone: a device requeues the rest, and only then is asked about reservations.
  const found = blockers.length
    ? blockers
    : await reservationBlockers(context, items, ahead, bookingId);
  if (!found.length) return false;
  if (!blockers.length && override) {
    if (mayOverride(context.actor)) return true;
    throw refuse.forbidden('Your role cannot override a reservation.');
  }
  const blocked = new Set(found.map(({ itemId }) => itemId));
  throw blockedRefusal(
    found,
    kits
      .filter(kit => kit.itemIds.some(id => blocked.has(id)))
      .map(({ kitId }) => kitId),
  );
}
