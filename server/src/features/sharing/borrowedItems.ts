import { sql } from 'kysely';

import { groupBy, listSome, refuse, unique } from '@gear-tracker/domain';

import { insertRows, isIn, type Row } from '@server/db';
import {
  type CheckoutRow,
  loadCheckouts,
  releaseItems,
} from '@server/features/custody/ledger';
import { blankItemRow, changedItemRow } from '@server/features/gear/itemRows';
import { generateTags } from '@server/features/gear/tags';
import { updateRows } from '@server/spine/collection';
import type { ReadContext } from '@server/spine/context';
import type { Side } from '@server/spine/locks';

import type { Pair } from './pair';

// The borrower's own item for each lent one. Between loans it is retired, which keeps its history.

type Copy = Pick<Row<'items'>, 'id' | 'name' | 'kitId' | 'sourceItemId'>;

const idsOf = (rows: readonly { id: string }[]): string[] =>
  rows.map(({ id }) => id);

export const findCopies = (
  { lender, borrower }: Pair,
  sourceItemIds: readonly string[],
): Promise<Copy[]> =>
  borrower.db
    .selectFrom('items')
    .select(['id', 'name', 'kitId', 'sourceItemId'])
    .where('workspaceId', '=', borrower.workspaceId)
    .where('sourceWorkspaceId', '=', lender.workspaceId)
    .where(isIn(borrower.db, 'sourceItemId', sourceItemIds))
    .execute();

export async function bringCopies(
  pair: Pair,
  sources: readonly { id: string; name: string }[],
): Promise<void> {
  const { lender, borrower } = pair;
  const known = await findCopies(pair, idsOf(sources));
  const copied = new Set(known.map(({ sourceItemId }) => sourceItemId));
  const fresh = sources.filter(({ id }) => !copied.has(id));
  const tags = await generateTags(borrower, fresh.length);
  const rows = fresh.map(({ id, name }, index) =>
    changedItemRow(
      {
        ...blankItemRow(borrower),
        ownership: 'borrowed',
        sourceWorkspaceId: lender.workspaceId,
        sourceItemId: id,
      },
      { name, assetTag: tags[index] },
    ),
  );
  await insertRows(borrower.db, 'items', rows);
  await updateRows(borrower, 'items', idsOf(known), {
    retired: 0,
    needsRepair: 0,
  });
  if (rows.length)
    borrower.history.push({ action: 'added', itemIds: idsOf(rows) });
  if (known.length)
    borrower.history.push({ action: 'reinstated', itemIds: idsOf(known) });
}

const holdingsOf = (
  { db, workspaceId }: Side,
  copies: readonly Copy[],
): Promise<Row<'holdings'>[]> =>
  db
    .selectFrom('holdings')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(isIn(db, 'itemId', idsOf(copies)))
    .execute();

/** Speaks of the lender's items, since either side may read the refusal. */
export async function requireCopiesIn(
  pair: Pair,
  sources: readonly { id: string; name: string }[],
): Promise<void> {
  const copies = await findCopies(pair, idsOf(sources));
  const held = new Set(
    (await holdingsOf(pair.borrower, copies)).map(({ itemId }) => itemId),
  );
  const outIds = new Set(
    copies.filter(({ id }) => held.has(id)).map(copy => copy.sourceItemId),
  );
  const out = sources.filter(({ id }) => outIds.has(id));
  if (out.length)
    throw refuse.conflict(
      'still_out',
      `${pair.borrower.workspace.name} must first check in ${listSome(out.map(({ name }) => name))}.`,
      { itemIds: idsOf(out) },
    );
}

/** A copy that is still out can only be one that the lender has given up as lost. */
export async function retireCopies(
  pair: Pair,
  sourceItemIds: readonly string[],
): Promise<void> {
  const { borrower } = pair;
  const copies = await findCopies(pair, sourceItemIds);
  if (!copies.length) return;
  const loans = groupBy(
    await holdingsOf(borrower, copies),
    holding => holding.checkoutId,
  );
  const checkouts = await loadCheckouts(borrower, [...loans.keys()]);
  for (const [checkoutId, holdings] of loans) {
    const checkout = checkouts.get(checkoutId) as CheckoutRow;
    const lost = holdings.map(({ itemId }) => itemId);
    await releaseItems(borrower, checkout, lost, borrower.now);
    borrower.history.push({ action: 'lost', itemIds: lost, checkout });
  }

  const itemIds = idsOf(copies);
  await updateRows(borrower, 'items', itemIds, {
    retired: 1,
    kitId: null,
    rentalReturnDate: null,
  });
  const kitIds = unique(copies.flatMap(({ kitId }) => kitId ?? []));
  await updateRows(borrower, 'kits', kitIds, {});
  await updateRows(
    borrower,
    'reservations',
    sql<boolean>`${isIn(borrower.db, 'itemId', itemIds)} and "end" > ${borrower.now} and cancelled = 0`,
    { cancelled: 1 },
  );
  borrower.history.push({ action: 'retired', itemIds });
}

/** Only the lender can bring back a borrowed item that has gone home. */
export async function requireStillLent(
  { db, workspaceId }: ReadContext,
  copy: Row<'items'>,
): Promise<void> {
  const loan = await db
    .selectFrom('holdings')
    .innerJoin('checkouts', join =>
      join
        .onRef('checkouts.workspaceId', '=', 'holdings.workspaceId')
        .onRef('checkouts.id', '=', 'holdings.checkoutId'),
    )
    .select('checkoutId')
    .where('holdings.workspaceId', '=', copy.sourceWorkspaceId)
    .where('itemId', '=', copy.sourceItemId)
    .where('partnerWorkspaceId', '=', workspaceId)
    .executeTakeFirst();
  if (!loan)
    throw refuse.conflict(
      'given_back',
      'This item went back to its owner. Ask to borrow it again.',
    );
}
