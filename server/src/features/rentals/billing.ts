import { type Billing, blankBilling, refuse } from '@gear-tracker/domain';

import { type Row, toJson } from '@server/db';
import type { ReadContext, WriteContext } from '@server/spine/context';

export function requireWholeWorkspace({ scope }: ReadContext): void {
  if (scope)
    throw refuse.forbidden(
      'Your role is limited to some gear, so it has no part in rentals.',
    );
}

export async function readBilling(context: ReadContext): Promise<Billing> {
  requireWholeWorkspace(context);
  const stored = await context.db
    .selectFrom('billingDetails')
    .select(['legalName', 'address', 'email', 'taxNumber', 'paymentTerms'])
    .where('workspaceId', '=', context.workspaceId)
    .executeTakeFirst();
  return stored ?? blankBilling;
}

export const sellerColumns = (
  { workspace }: ReadContext,
  { legalName, address, email, taxNumber, paymentTerms }: Billing,
): Pick<Row<'invoices'>, 'seller' | 'paymentTerms'> => ({
  seller: toJson({
    name: legalName || workspace.name,
    address,
    email,
    taxNumber,
  }),
  paymentTerms,
});

export async function changeBilling(
  context: WriteContext,
  change: Partial<Billing>,
): Promise<Billing> {
  const { db, workspaceId } = context;
  const billing = { ...(await readBilling(context)), ...change };
  await db
    .insertInto('billingDetails')
    .values({ workspaceId, ...billing })
    .onConflict(conflict => conflict.column('workspaceId').doUpdateSet(billing))
    .execute();
  await db
    .updateTable('invoices')
    .set(sellerColumns(context, billing))
    .where('workspaceId', '=', workspaceId)
    .where('status', '=', 'draft')
    .execute();
  return billing;
}
