import * as z from 'zod';

import {
  eventChangeSchema,
  eventSchema,
  manifestCsv,
  newEventSchema,
  newReservationsSchema,
  newTaskSchema,
  reservationSchema,
  taskChangeSchema,
  taskSchema,
} from '@gear-tracker/domain';

import type { Api } from '@server/http/api';
import { serveRecords } from '@server/http/records';
import { findRow } from '@server/spine/collection';

import { events, reservations, tasks } from './collections';
import { addEvent, changeEvent, deleteEvent } from './events';
import { cancelReservation, manifestOf, reserveForEvent } from './gear';
import { reservationsOf } from './reserve';
import { addTask, changeTask, deleteTask } from './tasks';

const reservationList = z.object({ data: z.array(reservationSchema) });

function reservationRoutes(api: Api): void {
  serveRecords(api, '/reservations', reservations);
  api.read({
    url: '/events/:id/reservations',
    summary: "List an event's reservations, also once it is over",
    permission: 'gear.view',
    reply: reservationList,
    async handle(context, { id }) {
      await findRow(context, events, id);
      const rows = await reservationsOf(context, id);
      return { data: await reservations.present(context, rows) };
    },
  });
  api.write({
    method: 'POST',
    url: '/events/:id/reservations',
    summary: 'Reserve all of these items, or none if another booking holds one',
    permission: 'event.edit',
    body: newReservationsSchema,
    status: 201,
    reply: reservationList,
    handle: async (context, { id, body }) => ({
      data: await reserveForEvent(context, id, body),
    }),
  });
  api.write({
    method: 'DELETE',
    url: '/reservations/:id',
    summary: 'Cancel a reservation',
    permission: 'event.edit',
    handle: (context, { id }) => cancelReservation(context, id),
  });
  api.read({
    url: '/events/:id/manifest.csv',
    summary: "Export an event's gear as CSV",
    permission: 'gear.view',
    async handle(context, { id, reply }) {
      const csv = manifestCsv(await manifestOf(context, id));
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="manifest.csv"');
      return csv;
    },
  });
}

function taskRoutes(api: Api): void {
  serveRecords(api, '/tasks', tasks);
  api.write({
    method: 'POST',
    url: '/tasks',
    summary: 'Add a task to an event',
    permission: 'event.edit',
    body: newTaskSchema,
    status: 201,
    reply: taskSchema,
    handle: (context, { body }) => addTask(context, body),
  });
  api.write({
    method: 'PATCH',
    url: '/tasks/:id',
    summary: "Change a task, or tick one's own",
    permission: ['event.edit', 'gear.view', 'checkout.any'],
    body: taskChangeSchema,
    reply: taskSchema,
    handle: (context, { id, body }) => changeTask(context, id, body),
  });
  api.write({
    method: 'DELETE',
    url: '/tasks/:id',
    summary: 'Delete a task',
    permission: 'event.edit',
    handle: (context, { id }) => deleteTask(context, id),
  });
}

export function eventRoutes(api: Api): void {
  serveRecords(api, '/events', events);
  api.write({
    method: 'POST',
    url: '/events',
    summary: 'Add an event',
    permission: 'event.edit',
    body: newEventSchema,
    status: 201,
    reply: eventSchema,
    handle: (context, { body }) => addEvent(context, body),
  });
  api.write({
    method: 'PATCH',
    url: '/events/:id',
    summary: 'Change an event, moving its reservations with it',
    permission: 'event.edit',
    body: eventChangeSchema,
    reply: eventSchema,
    handle: (context, { id, body }) => changeEvent(context, id, body),
  });
  api.write({
    method: 'DELETE',
    url: '/events/:id',
    summary: 'Delete an event with its tasks, and free its gear',
    permission: 'event.edit',
    handle: (context, { id }) => deleteEvent(context, id),
  });
  reservationRoutes(api);
  taskRoutes(api);
}
