import { createIndex, createTable, type Schemaless } from './builder';

export async function up(db: Schemaless): Promise<void> {
  await createTable(
    db,
    'mail',
    {
      id: 'text',
      sealedMessage: 'text',
      attempts: 'integer',
      sendAt: 'bigint',
      createdAt: 'bigint',
    },
    { key: ['id'] },
  );
  await createIndex(db, 'mail', ['sendAt']);
}
