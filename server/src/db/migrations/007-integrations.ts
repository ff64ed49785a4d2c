import { createTable, type Schemaless } from './builder';

export async function up(db: Schemaless): Promise<void> {
  await createTable(
    db,
    'connections',
    {
      workspaceId: 'text',
      tool: 'text',
      accountName: 'text',
      sealedCredential: 'text',
    },
    { key: ['workspaceId', 'tool'] },
  );
  await createTable(
    db,
    'eventLinks',
    {
      workspaceId: 'text',
      eventId: 'text',
      tool: 'text',
      project: 'text',
      projectName: 'text',
      twins: 'text',
      lastSyncAt: 'bigint?',
      error: 'text?',
      busyUntil: 'bigint',
    },
    { key: ['workspaceId', 'eventId'] },
  );
}
