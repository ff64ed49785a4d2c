import {
  actionTime,
  type CheckoutWithStatus,
  groupBy,
  hasFindings,
  itemTitle,
  listSome,
  mayActFor,
  type NewReturn,
  refuse,
} from '@gear-tracker/domain';

import { fromJson } from '@server/db';
import { followLoan } from '@server/features/sharing/followLoan';
import {
  type HistoryDraft,
  seesItem,
  type WriteContext,
} from '@server/spine/context';

import { describeCheckout } from './collection';
import { applyFindings, findingsOf } from './findings';
import { type CheckoutRow, loadCheckouts, releaseItems } from './ledger';
import type { Reversal } from './reversal';
import { loadStandings, type Standing } from './standing';

type Entry = NewReturn['items'][number];

interface Loans {
  checkouts: Map<string, CheckoutRow>;
  standings: Map<string, Standing>;
}

const titlesOf = ({ standings }: Loans, itemIds: readonly string[]): string =>
  listSome(itemIds.map(id => itemTitle(standings.get(id) as Standing)));

/** The named checkouts and items. Each item must have gone out on the checkout named with it. */
export async function loadLoans(
  context: WriteContext,
  entries: readonly Pick<Entry, 'itemId' | 'checkoutId'>[],
): Promise<Loans> {
  const groups = groupBy(entries, entry => entry.checkoutId);
  const checkouts = await loadCheckouts(context, [...groups.keys()]);
  const strays: string[] = [];
  // What someone held stays theirs to report on, also once it has left their scope.
  const own = new Set<string>();
  for (const [checkoutId, group] of groups) {
    const checkout = checkouts.get(checkoutId);
    const lent = new Set(checkout ? fromJson(checkout.itemIds) : []);
    for (const { itemId } of group) {
      if (!lent.has(itemId)) strays.push(itemId);
      else if (checkout?.holderMemberId === context.actor.memberId)
        own.add(itemId);
    }
  }
  const standings = await loadStandings(
    context,
    entries.map(({ itemId }) => itemId),
    id => own.has(id) || seesItem(context, id),
  );
  const loans = { checkouts, standings };
  if (strays.length) {
    throw refuse.notFound('checkout', {
      message: `Not on that checkout: ${titlesOf(loans, strays)}.`,
      itemIds: strays,
    });
  }
  return loans;
}

/** Items without findings share one history entry. */
function returnHistory(
  entries: readonly Entry[],
  common: Omit<HistoryDraft, 'itemIds'>,
): HistoryDraft[] {
  const plain = entries
    .filter(entry => !hasFindings(entry))
    .map(({ itemId }) => itemId);
  return [
    ...(plain.length ? [{ ...common, itemIds: plain }] : []),
    ...entries.filter(hasFindings).map(entry => ({
      ...common,
      itemIds: [entry.itemId],
      details: { ...common.details, ...findingsOf(entry) },
    })),
  ];
}

/** Ends only the named loans, so a return that arrives late never ends somebody's newer one. */
export async function checkIn(
  context: WriteContext,
  { items, at: claimedAt, lat, lng }: NewReturn,
): Promise<{ checkouts: CheckoutWithStatus[] }> {
  const loans = await loadLoans(context, items);
  const checkoutOf = (checkoutId: string): CheckoutRow =>
    loans.checkouts.get(checkoutId) as CheckoutRow;
  const forbidden = items
    .filter(
      entry =>
        !mayActFor(context.actor, checkoutOf(entry.checkoutId).holderMemberId),
    )
    .map(({ itemId }) => itemId);
  if (forbidden.length) {
    throw refuse.forbidden(
      `Your role lets you check in only your own gear, not ${titlesOf(loans, forbidden)}.`,
      { itemIds: forbidden },
    );
  }

  const released: Reversal['released'] = [];
  const changed: CheckoutWithStatus[] = [];
  for (const [checkoutId, entries] of groupBy(
    items,
    entry => entry.checkoutId,
  )) {
    const checkout = checkoutOf(checkoutId);
    const at = Math.max(actionTime(claimedAt, context.now), checkout.outAt);
    const isOut = (entry: Entry): boolean =>
      loans.standings.get(entry.itemId)?.checkoutId === checkoutId;
    const itemIds = entries.filter(isOut).map(({ itemId }) => itemId);
    changed.push(
      describeCheckout(
        context,
        await releaseItems(context, checkout, itemIds, at),
      ),
    );
    if (itemIds.length) {
      released.push({ checkoutId, itemIds });
      await followLoan(context, checkout);
    }

    const common = { checkout, at, lat, lng };
    context.history.push(
      ...returnHistory(entries.filter(isOut), {
        ...common,
        action: 'returned',
      }),
      ...returnHistory(
        entries.filter(entry => !isOut(entry)),
        { ...common, action: 'reported', details: { alreadyBack: true } },
      ),
    );
  }
  const health = await applyFindings(context, loans.standings, items);
  context.undo = { action: 'returned', released, health } satisfies Reversal;
  return { checkouts: changed };
}
