import { createTable, type Schemaless } from './builder';

export async function up(db: Schemaless): Promise<void> {
  await createTable(
    db,
    'media',
    {
      workspaceId: 'text',
      key: 'text',
      uploaderId: 'text',
      createdAt: 'bigint',
    },
    { key: ['workspaceId', 'key'], clustered: true },
  );
}
