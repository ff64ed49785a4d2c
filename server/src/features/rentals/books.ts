import type { Kysely, SelectQueryBuilder } from 'kysely';

import {
  chargedDays,
  fromHundredths,
  type InvoiceStatus,
  lineAmount,
  type Order,
  type Page,
  refuse,
  toIso,
  type Totals,
  totalsOf,
} from '@gear-tracker/domain';

import { fromJson, type Row } from '@server/db';
import { everything, nothing } from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

// Orders and invoices: numbered in each workspace, read newest first, and hidden from every scope.

type Book = 'orders' | 'invoices';
type Entry = Pick<
  Row<'invoices'>,
  'workspaceId' | 'id' | 'sequence' | 'clientId' | 'status'
>;
type Books = Record<Book, Entry>;

const nouns = { orders: 'order', invoices: 'invoice' };

// Kysely cannot type a query over "either table", so these helpers see the columns that they filter on.
const books = ({ db }: ReadContext): Kysely<Books> =>
  db as unknown as Kysely<Books>;

const entriesOf = (
  context: ReadContext,
  book: Book,
): SelectQueryBuilder<Books, Book, Entry> =>
  books(context)
    .selectFrom(book)
    .selectAll()
    .where('workspaceId', '=', context.workspaceId)
    .where(context.scope ? nothing : everything);

export async function findEntry<B extends Book>(
  context: ReadContext,
  book: B,
  id: string,
): Promise<Row<B>> {
  const row = await entriesOf(context, book)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw refuse.notFound(nouns[book]);
  return row as unknown as Row<B>;
}

interface Listing {
  limit: number;
  cursor?: number;
  clientId?: string;
  status?: InvoiceStatus;
}

export async function listEntries<B extends Book>(
  context: ReadContext,
  book: B,
  { limit, cursor, clientId, status }: Listing,
): Promise<Page<Row<B>>> {
  let query = entriesOf(context, book).orderBy('sequence', 'desc');
  if (cursor) query = query.where('sequence', '<', cursor);
  if (clientId) query = query.where('clientId', '=', clientId);
  if (status) query = query.where('status', '=', status);
  const rows = await query.limit(limit + 1).execute();
  const data = rows.slice(0, limit);
  return {
    data: data as unknown as Row<B>[],
    next: rows.length > limit ? String(data.at(-1)?.sequence) : null,
  };
}

/** The workspace's lock is held and entries are never deleted, so numbers neither repeat nor skip. */
export async function nextSequence(
  context: WriteContext,
  book: Book,
): Promise<number> {
  const { data } = await listEntries(context, book, { limit: 1 });
  return (data[0]?.sequence ?? 0) + 1;
}

export async function updateEntry<B extends Book>(
  context: WriteContext,
  book: B,
  row: Row<B>,
  values: Partial<Row<B>>,
): Promise<Row<B>> {
  await books(context)
    .updateTable(book as Book)
    .set(values as Partial<Entry>)
    .where('workspaceId', '=', context.workspaceId)
    .where('id', '=', (row as Row<Book>).id)
    .execute();
  return { ...row, ...values };
}

export type Charges = Pick<
  Row<'orders'>,
  'start' | 'end' | 'lines' | 'taxRate' | 'currency' | 'total'
>;

export const chargesOf = ({
  start,
  end,
  lines,
  taxRate,
  currency,
  total,
}: Charges): Charges => ({
  start,
  end,
  lines,
  taxRate,
  currency,
  total,
});

export function presentCharges(
  charges: Omit<Charges, 'total'>,
): Pick<Order, keyof Charges> & Totals {
  const { start, end, taxRate, currency } = charges;
  const days = chargedDays(charges);
  const lines = fromJson(charges.lines).map(line => {
    const charge = { dayRate: fromHundredths(line.dayRate), days };
    return { ...line, ...charge, amount: lineAmount(charge) };
  });
  return {
    start: toIso(start),
    end: toIso(end),
    lines,
    taxRate,
    currency,
    ...totalsOf(lines, taxRate),
  };
}
