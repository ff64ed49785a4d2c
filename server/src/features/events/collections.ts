import { sql } from 'kysely';

import { toIso, toIsoOrNull } from '@gear-tracker/domain';

import { fromJson, isIn } from '@server/db';
import type { Collection } from '@server/spine/collection';

export const events: Collection<'events'> = {
  kind: 'events',
  noun: 'event',
  permission: null,
  inScope: ({ db }, scope) => isIn(db, 'id', [...scope.eventIds]),
  present: (_context, rows) =>
    rows.map(row => ({
      id: row.id,
      workspaceId: row.workspaceId,
      name: row.name,
      start: toIso(row.start),
      end: toIso(row.end),
      loadOutAt: toIso(row.loadOutAt),
      place: row.place,
      crew: fromJson(row.crew),
    })),
};

export const reservations: Collection<'reservations'> = {
  kind: 'reservations',
  noun: 'reservation',
  permission: 'gear.view',
  inScope: ({ db }, scope) =>
    sql`${isIn(db, 'bookingId', [...scope.eventIds])} and cancelled = 0`,
  workingSet: ({ now }) => sql`cancelled = 0 and "end" > ${now}`,
  isClosed: row => row.cancelled === 1,
  present: ({ now }, rows) =>
    rows.map(row => ({
      id: row.id,
      workspaceId: row.workspaceId,
      eventId: row.eventId,
      bookingId: row.bookingId,
      itemId: row.itemId,
      start: toIso(row.start),
      end: toIso(row.end),
      status: row.cancelled
        ? 'cancelled'
        : row.end > now
          ? 'active'
          : 'fulfilled',
    })),
};

export const tasks: Collection<'tasks'> = {
  kind: 'tasks',
  noun: 'task',
  permission: null,
  inScope: ({ db }, scope) => isIn(db, 'eventId', [...scope.eventIds]),
  present: (_context, rows) =>
    rows.map(row => ({
      id: row.id,
      workspaceId: row.workspaceId,
      eventId: row.eventId,
      title: row.title,
      assigneeId: row.assigneeId,
      dueAt: toIsoOrNull(row.dueAt),
      done: row.done === 1,
      externalId: row.externalId,
    })),
};

export const taskCollections = { tasks };
