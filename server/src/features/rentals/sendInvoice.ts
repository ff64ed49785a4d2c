import { refuse, requireNotVoid, type SentInvoice } from '@gear-tracker/domain';

import { sendMailNow } from '@server/features/mail/deliver';
import { findRow } from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

import { chargesOf, findEntry, updateEntry } from './books';
import { clients } from './collections';
import { invoiceMail } from './invoiceMail';
import { type InvoiceRow, presentInvoice } from './invoices';

interface Mailed {
  invoice: InvoiceRow;
  delivery: SentInvoice['delivery'];
}

/** The slow half, done outside the workspace's lock. It goes to the client's present address. */
export async function mailInvoice(
  context: ReadContext,
  id: string,
): Promise<Mailed> {
  const invoice = await findEntry(context, 'invoices', id);
  requireNotVoid(invoice);
  const { name, contactEmail } = await findRow(
    context,
    clients,
    invoice.clientId,
  );
  if (!contactEmail)
    throw refuse.conflict(
      'no_address',
      `Add an email address for ${name} first.`,
    );
  const { outcome } = await sendMailNow(
    context.services,
    invoiceMail(presentInvoice(invoice), contactEmail),
  );
  if (outcome === 'failed')
    throw refuse.conflict(
      'mail_failed',
      `The mail server did not take the invoice for ${contactEmail}. Check the address, or try again later.`,
    );
  return { invoice, delivery: outcome };
}

export async function recordMailing(
  context: WriteContext,
  { invoice: mailed, delivery }: Mailed,
): Promise<SentInvoice> {
  let invoice = await findEntry(context, 'invoices', mailed.id);
  if (delivery === 'taken')
    invoice = await updateEntry(context, 'invoices', invoice, {
      // The draft may have changed while the mail was on its way. What the client got is what counts.
      ...chargesOf(mailed),
      seller: mailed.seller,
      buyer: mailed.buyer,
      paymentTerms: mailed.paymentTerms,
      status: invoice.status === 'draft' ? 'sent' : invoice.status,
      sentAt: context.now,
    });
  return { ...presentInvoice(invoice), delivery };
}
