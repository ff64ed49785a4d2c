import {
  endBeforeStart,
  goesOutNow,
  itemTitle,
  newId,
  type NewOrder,
  type Order,
  type OrderTerms,
  refuse,
  requireBillable,
  toHundredths,
  toIso,
} from '@gear-tracker/domain';

import { fromJson, insertRows, type Row, toJson } from '@server/db';
import { lend } from '@server/features/custody/checkOut';
import { describeCheckout } from '@server/features/custody/collection';
import { extend } from '@server/features/custody/extend';
import {
  type CheckoutRow,
  loadCheckouts,
} from '@server/features/custody/ledger';
import { loadStandings } from '@server/features/custody/standing';
import { cancelReservations, reserve } from '@server/features/events/reserve';
import { findRow } from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

import {
  type Charges,
  findEntry,
  nextSequence,
  presentCharges,
  updateEntry,
} from './books';
import { clients } from './collections';

type OrderRow = Row<'orders'>;

function statusOf(
  context: ReadContext,
  order: OrderRow,
  checkout?: CheckoutRow,
): Order['status'] {
  if (!checkout) return order.cancelled ? 'cancelled' : 'booked';
  const { status } = describeCheckout(context, checkout);
  return status === 'open' ? 'out' : status;
}

export async function presentOrders(
  context: ReadContext,
  rows: readonly OrderRow[],
): Promise<Order[]> {
  const checkouts = await loadCheckouts(
    context,
    rows.flatMap(row => row.checkoutId ?? []),
  );
  return rows.map(row => ({
    id: row.id,
    workspaceId: row.workspaceId,
    number: row.sequence,
    clientId: row.clientId,
    ...presentCharges(row),
    status: statusOf(context, row, checkouts.get(row.checkoutId ?? '')),
    checkoutId: row.checkoutId,
    invoiceId: row.invoiceId,
  }));
}

export const presentOrder = async (
  context: ReadContext,
  row: OrderRow,
): Promise<Order> => (await presentOrders(context, [row]))[0] as Order;

const itemIdsOf = ({ lines }: Charges): string[] =>
  fromJson(lines).map(({ itemId }) => itemId);

async function price(
  context: ReadContext,
  terms: OrderTerms,
): Promise<Charges> {
  const [start, end] = [Date.parse(terms.start), Date.parse(terms.end)];
  if (end <= start) throw refuse.invalid('end', endBeforeStart);
  const items = await loadStandings(
    context,
    terms.lines.map(({ itemId }) => itemId),
  );
  const titles = Array.from(items.values(), itemTitle);
  const lines = terms.lines.map(({ itemId, dayRate }, index) => ({
    itemId,
    title: titles[index] as string,
    dayRate: toHundredths(dayRate),
  }));
  const charges = {
    start,
    end,
    lines: toJson(lines),
    taxRate: terms.taxRate,
    currency: terms.currency ?? context.workspace.currency,
  };
  const totals = presentCharges(charges);
  requireBillable(totals);
  return { ...charges, total: toHundredths(totals.total) };
}

async function hold(context: WriteContext, order: OrderRow): Promise<void> {
  const { id: bookingId, start, end } = order;
  await reserve(context, {
    bookingId,
    eventId: null,
    itemIds: itemIdsOf(order),
    start,
    end,
  });
}

async function handToClient(
  context: WriteContext,
  order: OrderRow,
  override?: boolean,
): Promise<OrderRow> {
  const client = await findRow(context, clients, order.clientId);
  const checkout = await lend(context, {
    itemIds: itemIdsOf(order),
    clientId: client.id,
    outsideHolderName: client.name,
    bookingId: order.id,
    // An order that is written up after its end goes out at its start, and is overdue at once.
    outAt: order.end > context.now ? context.now : order.start,
    dueAt: order.end,
    override,
  });
  // From here the checkout holds the gear, so an early return frees it.
  await cancelReservations(context, order.id);
  return updateEntry(context, 'orders', order, { checkoutId: checkout.id });
}

export async function createOrder(
  context: WriteContext,
  input: NewOrder,
): Promise<OrderRow> {
  await findRow(context, clients, input.clientId);
  const order: OrderRow = {
    workspaceId: context.workspaceId,
    id: newId(),
    sequence: await nextSequence(context, 'orders'),
    clientId: input.clientId,
    ...(await price(context, input)),
    checkoutId: null,
    invoiceId: null,
    cancelled: 0,
  };
  await insertRows(context.db, 'orders', [order]);
  if (goesOutNow(order.start, context.now))
    return handToClient(context, order, input.override);
  await hold(context, order);
  return order;
}

export async function findLiveOrder(
  context: ReadContext,
  id: string,
): Promise<OrderRow> {
  const order = await findEntry(context, 'orders', id);
  if (order.cancelled)
    throw refuse.conflict('order_cancelled', 'This order was cancelled.');
  return order;
}

export async function pickUp(
  context: WriteContext,
  id: string,
  override?: boolean,
): Promise<OrderRow> {
  const order = await findLiveOrder(context, id);
  return order.checkoutId ? order : handToClient(context, order, override);
}

/** Gear that is still out falls due at the order's end, under the rules of any extension. */
async function moveDueTime(
  context: WriteContext,
  { checkoutId, end }: OrderRow,
): Promise<void> {
  if (!checkoutId) return;
  const checkout = (await loadCheckouts(context, [checkoutId])).get(checkoutId);
  if (checkout?.returnedAt !== null || checkout.dueAt === end) return;
  await extend(context, checkoutId, { dueAt: toIso(end) });
  // Undoing the extension alone would part the due time from the bill.
  context.undo = undefined;
}

/** A draft invoice follows the change. Once the gear is out, the items cannot change. */
export async function changeOrder(
  context: WriteContext,
  id: string,
  change: Partial<OrderTerms>,
): Promise<OrderRow> {
  const before = await findLiveOrder(context, id);
  const invoice = before.invoiceId
    ? await findEntry(context, 'invoices', before.invoiceId)
    : null;
  if (invoice && invoice.status !== 'draft')
    throw refuse.conflict(
      'invoice_frozen',
      `This order's invoice is ${invoice.status}. Void it to change the order.`,
    );

  const charges = await price(context, {
    ...presentCharges(before),
    ...change,
  });
  const order = await updateEntry(context, 'orders', before, charges);
  if (!order.checkoutId) {
    await cancelReservations(context, id);
    await hold(context, order);
  } else if (
    String(itemIdsOf(order).sort()) !== String(itemIdsOf(before).sort())
  )
    throw refuse.conflict(
      'order_picked_up',
      'The gear has gone out, so the items on this order cannot change.',
    );
  if (order.end !== before.end) await moveDueTime(context, order);
  if (invoice) await updateEntry(context, 'invoices', invoice, charges);
  return order;
}

export async function cancelOrder(
  context: WriteContext,
  id: string,
): Promise<OrderRow> {
  const order = await findEntry(context, 'orders', id);
  if (order.checkoutId)
    throw refuse.conflict(
      'order_picked_up',
      'The gear has gone out. Check it in instead.',
    );
  if (order.invoiceId)
    throw refuse.conflict('order_invoiced', "Void this order's invoice first.");
  await cancelReservations(context, id);
  return updateEntry(context, 'orders', order, { cancelled: 1 });
}
