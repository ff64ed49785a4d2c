import * as z from 'zod';

import {
  countOf,
  formatMoney,
  idSchema,
  instantSchema,
  refuse,
} from '../basics';
import type { Address, Block } from '../documents';
import { orderLineSchema } from './orders';
import { chargedDays, percentOf, totalsShape } from './pricing';

const partySchema = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string(),
  taxNumber: z.string(),
});
export type InvoiceParty = z.infer<typeof partySchema>;

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'paid', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

export const invoiceSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  orderId: idSchema,
  clientId: idSchema,
  number: z.string(),
  status: invoiceStatusSchema,
  seller: partySchema,
  buyer: partySchema,
  paymentTerms: z.string(),
  start: instantSchema,
  end: instantSchema,
  timeZone: z.string(),
  lines: z.array(orderLineSchema),
  taxRate: z.string(),
  currency: z.string(),
  ...totalsShape,
  issuedAt: instantSchema,
  sentAt: instantSchema.nullable(),
  paidAt: instantSchema.nullable(),
  paymentLinkUrl: z.null(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const sentInvoiceSchema = invoiceSchema.extend({
  delivery: z
    .enum(['taken', 'filed'])
    .describe('`filed`: no mail server is set up, so nobody received it.'),
});
export type SentInvoice = z.infer<typeof sentInvoiceSchema>;

export const invoiceNumber = (sequence: number): string =>
  `INV-${String(sequence).padStart(4, '0')}`;

export const unpaidStatuses: readonly InvoiceStatus[] = ['draft', 'sent'];

export function requireNotVoid({ status }: Pick<Invoice, 'status'>): void {
  if (status === 'void')
    throw refuse.conflict('invoice_void', 'This invoice is void.');
}

export const partyLines = ({
  name,
  address,
  email,
  taxNumber,
}: InvoiceParty): string[] =>
  [
    name,
    ...address.split(/\r?\n/),
    email,
    taxNumber && `Tax number: ${taxNumber}`,
  ].filter(Boolean);

export const taxLabel = (taxRate: string): string =>
  `Tax (${percentOf(taxRate)}%)`;

/** Dates are in the workspace's zone, so that every copy reads the same. */
export function invoiceDates(invoice: Invoice): {
  issued: string;
  period: string;
} {
  const { timeZone, start, end, issuedAt } = invoice;
  const day = {
    timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  } as const;
  const time = new Intl.DateTimeFormat('en-GB', {
    ...day,
    hour: '2-digit',
    minute: '2-digit',
  });
  const days = chargedDays({ start: Date.parse(start), end: Date.parse(end) });
  return {
    issued: new Intl.DateTimeFormat('en-GB', day).format(new Date(issuedAt)),
    period: `${time.format(new Date(start))} to ${time.format(new Date(end))} (${countOf(days, 'day')})`,
  };
}

const stamps: Partial<Record<InvoiceStatus, string>> = {
  paid: ' (paid)',
  void: ' (void)',
};

/** What an invoice says, for the PDF and the mail alike. */
export function invoiceDocument(invoice: Invoice): {
  title: string;
  blocks: Block[];
} {
  const money = (amount: string): string =>
    formatMoney(amount, invoice.currency, 'en');
  const { issued, period } = invoiceDates(invoice);
  const addresses: Address[] = [
    { title: 'From', lines: partyLines(invoice.seller) },
    { title: 'Bill to', lines: partyLines(invoice.buyer) },
  ];
  return {
    title: `Invoice ${invoice.number}${stamps[invoice.status] ?? ''}`,
    blocks: [
      {
        kind: 'text',
        lines: [
          `Date: ${issued}`,
          `Rental: ${period}`,
          `Currency: ${invoice.currency}`,
        ],
      },
      { kind: 'addresses', addresses },
      {
        kind: 'table',
        columns: [
          { title: 'Item', share: 4 },
          { title: 'Days', align: 'right' },
          { title: 'Day rate', share: 2, align: 'right' },
          { title: 'Amount', share: 2, align: 'right' },
        ],
        rows: invoice.lines.map(line => [
          line.title,
          String(line.days),
          money(line.dayRate),
          money(line.amount),
        ]),
        totals: [
          ['Subtotal', '', '', money(invoice.subtotal)],
          [taxLabel(invoice.taxRate), '', '', money(invoice.tax)],
          ['Total', '', '', money(invoice.total)],
        ],
      },
      { kind: 'text', lines: invoice.paymentTerms.split(/\r?\n/) },
    ],
  };
}
