import {
  createIndex,
  createSyncedTable,
  createTable,
  type Schemaless,
} from './builder';

const numberedCharges = {
  workspaceId: 'text',
  id: 'text',
  sequence: 'integer',
  clientId: 'text',
  start: 'bigint',
  end: 'bigint',
  lines: 'text',
  taxRate: 'text',
  currency: 'text',
  total: 'bigint',
} as const;

export async function up(db: Schemaless): Promise<void> {
  await createSyncedTable(db, 'clients', {
    name: 'text',
    contactEmail: 'text',
    phone: 'text?',
    billingAddress: 'text?',
    taxNumber: 'text?',
    notes: 'text',
  });

  await createTable(
    db,
    'billingDetails',
    {
      workspaceId: 'text',
      legalName: 'text',
      address: 'text',
      email: 'text',
      taxNumber: 'text',
      paymentTerms: 'text',
    },
    { key: ['workspaceId'] },
  );

  const key = ['workspaceId', 'id'];
  await createTable(
    db,
    'orders',
    {
      ...numberedCharges,
      checkoutId: 'text?',
      invoiceId: 'text?',
      cancelled: 'integer',
    },
    { key },
  );
  await createTable(
    db,
    'invoices',
    {
      ...numberedCharges,
      orderId: 'text',
      status: 'text',
      seller: 'text',
      buyer: 'text',
      paymentTerms: 'text',
      timeZone: 'text',
      issuedAt: 'bigint',
      sentAt: 'bigint?',
      paidAt: 'bigint?',
      voidedAt: 'bigint?',
    },
    { key },
  );
  for (const table of ['orders', 'invoices']) {
    await createIndex(db, table, ['workspaceId', 'sequence'], { unique: true });
    await createIndex(db, table, ['workspaceId', 'clientId', 'sequence']);
  }
  // An order has one invoice that counts, and any number of void ones.
  await createIndex(db, 'invoices', ['workspaceId', 'orderId'], {
    unique: true,
    where: ['voidedAt', 'is'],
  });
  await createIndex(db, 'invoices', ['workspaceId', 'status', 'sequence']);
  // Holds all that a client's balance needs, so that paid invoices are never read for it.
  await createIndex(db, 'invoices', [
    'workspaceId',
    'clientId',
    'status',
    'currency',
    'total',
  ]);
}
