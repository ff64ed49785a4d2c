import {
  type Invoice,
  invoiceNumber,
  newId,
  requireNotVoid,
  toIso,
  toIsoOrNull,
} from '@gear-tracker/domain';

import { fromJson, insertRows, type Row } from '@server/db';
import { findRow } from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';

import { readBilling, sellerColumns } from './billing';
import {
  chargesOf,
  findEntry,
  nextSequence,
  presentCharges,
  updateEntry,
} from './books';
import { buyerOf } from './clients';
import { clients } from './collections';
import { findLiveOrder } from './orders';

export type InvoiceRow = Row<'invoices'>;

export const presentInvoice = (row: InvoiceRow): Invoice => ({
  id: row.id,
  workspaceId: row.workspaceId,
  orderId: row.orderId,
  clientId: row.clientId,
  number: invoiceNumber(row.sequence),
  status: row.status,
  seller: fromJson(row.seller),
  buyer: fromJson(row.buyer),
  paymentTerms: row.paymentTerms,
  timeZone: row.timeZone,
  ...presentCharges(row),
  issuedAt: toIso(row.issuedAt),
  sentAt: toIsoOrNull(row.sentAt),
  paidAt: toIsoOrNull(row.paidAt),
  paymentLinkUrl: null,
});

/** Asked again, it gives the invoice that the order already has. */
export async function generateInvoice(
  context: WriteContext,
  orderId: string,
): Promise<InvoiceRow> {
  const order = await findLiveOrder(context, orderId);
  if (order.invoiceId) return findEntry(context, 'invoices', order.invoiceId);
  const invoice: InvoiceRow = {
    workspaceId: context.workspaceId,
    id: newId(),
    sequence: await nextSequence(context, 'invoices'),
    orderId,
    clientId: order.clientId,
    status: 'draft',
    ...chargesOf(order),
    ...sellerColumns(context, await readBilling(context)),
    buyer: buyerOf(await findRow(context, clients, order.clientId)),
    timeZone: context.workspace.timeZone,
    issuedAt: context.now,
    sentAt: null,
    paidAt: null,
    voidedAt: null,
  };
  await insertRows(context.db, 'invoices', [invoice]);
  await updateEntry(context, 'orders', order, { invoiceId: invoice.id });
  return invoice;
}

export async function markPaid(
  context: WriteContext,
  id: string,
): Promise<InvoiceRow> {
  const invoice = await findEntry(context, 'invoices', id);
  requireNotVoid(invoice);
  return updateEntry(context, 'invoices', invoice, {
    status: 'paid',
    paidAt: invoice.paidAt ?? context.now,
  });
}

/** The invoice keeps its number, and its order may be changed and invoiced again. */
export async function voidInvoice(
  context: WriteContext,
  id: string,
): Promise<InvoiceRow> {
  const invoice = await findEntry(context, 'invoices', id);
  if (invoice.status === 'void') return invoice;
  const order = await findEntry(context, 'orders', invoice.orderId);
  await updateEntry(context, 'orders', order, { invoiceId: null });
  return updateEntry(context, 'invoices', invoice, {
    status: 'void',
    voidedAt: context.now,
  });
}
