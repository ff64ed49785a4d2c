import { createIndex, createSyncedTable, type Schemaless } from './builder';

export async function up(db: Schemaless): Promise<void> {
  await createSyncedTable(db, 'events', {
    name: 'text',
    start: 'bigint',
    end: 'bigint',
    loadOutAt: 'bigint',
    place: 'text',
    crew: 'text',
  });

  await createSyncedTable(db, 'reservations', {
    eventId: 'text?',
    bookingId: 'text',
    itemId: 'text',
    start: 'bigint',
    end: 'bigint',
    cancelled: 'integer',
  });
  // By end, so that a conflict check never reads an item's past reservations.
  await createIndex(db, 'reservations', ['workspaceId', 'itemId', 'end']);
  await createIndex(db, 'reservations', ['workspaceId', 'bookingId']);

  await createSyncedTable(db, 'tasks', {
    eventId: 'text',
    title: 'text',
    assigneeId: 'text?',
    dueAt: 'bigint?',
    done: 'integer',
    externalId: 'text?',
  });
  await createIndex(db, 'tasks', ['workspaceId', 'eventId']);
}
