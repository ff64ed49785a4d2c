import { sql } from 'kysely';

import {
  type Balance,
  type Client,
  type ClientChange,
  fromHundredths,
  type NewClient,
  newId,
  refuse,
  unpaidStatuses,
} from '@gear-tracker/domain';

import { insertRows, type Row, toJson } from '@server/db';
import { isOpen } from '@server/features/custody/collection';
import {
  deleteRows,
  findRecord,
  findRow,
  updateRows,
} from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

import { requireWholeWorkspace } from './billing';
import { listEntries } from './books';
import { clients } from './collections';

export const buyerOf = (client: Client): Row<'invoices'>['buyer'] =>
  toJson({
    name: client.name,
    address: client.billingAddress ?? '',
    email: client.contactEmail,
    taxNumber: client.taxNumber ?? '',
  });

export async function createClient(
  context: WriteContext,
  input: NewClient,
): Promise<Client> {
  requireWholeWorkspace(context);
  const client = {
    id: newId(),
    workspaceId: context.workspaceId,
    name: input.name,
    contactEmail: input.contactEmail ?? '',
    phone: input.phone ?? null,
    billingAddress: input.billingAddress ?? null,
    taxNumber: input.taxNumber ?? null,
    notes: input.notes ?? '',
  };
  await insertRows(context.db, 'clients', [{ ...client, rev: context.rev }]);
  return client;
}

/** Open checkouts and draft invoices follow the change. What is closed or sent keeps the old details. */
export async function changeClient(
  context: WriteContext,
  id: string,
  change: ClientChange,
): Promise<Client> {
  const before = await findRow(context, clients, id);
  await updateRows(context, 'clients', [id], change);
  const client = await findRecord(context, clients, id);
  if (client.name !== before.name)
    await updateRows(
      context,
      'checkouts',
      sql`${isOpen} and "clientId" = ${id}`,
      { outsideHolderName: client.name },
    );
  await context.db
    .updateTable('invoices')
    .set({ buyer: buyerOf(client) })
    .where('workspaceId', '=', context.workspaceId)
    .where('clientId', '=', id)
    .where('status', '=', 'draft')
    .execute();
  return client;
}

export async function deleteClient(
  context: WriteContext,
  id: string,
): Promise<void> {
  const { name } = await findRow(context, clients, id);
  const orders = await listEntries(context, 'orders', {
    limit: 1,
    clientId: id,
  });
  if (orders.data.length)
    throw refuse.conflict(
      'client_has_orders',
      `${name} has rental orders, and is kept with them.`,
    );
  await deleteRows(context, 'clients', [id]);
}

export async function balanceOf(
  context: ReadContext,
  id: string,
): Promise<Balance> {
  await findRow(context, clients, id);
  const sums = await context.db
    .selectFrom('invoices')
    .select(['currency', sql<number>`cast(sum(total) as bigint)`.as('total')])
    .where('workspaceId', '=', context.workspaceId)
    .where('clientId', '=', id)
    .where('status', 'in', unpaidStatuses)
    .groupBy('currency')
    .orderBy('currency')
    .execute();
  return {
    owed: sums.map(({ currency, total }) => ({
      currency,
      amount: fromHundredths(total),
    })),
  };
}
