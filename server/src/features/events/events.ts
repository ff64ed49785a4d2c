import {
  type EventChange,
  type EventTimes,
  eventTimes,
  eventTimesAfter,
  groupBy,
  movedReservation,
  type NewEvent,
  newId,
  type ProductionEvent,
  requireEventOrder,
} from '@gear-tracker/domain';

import { fromJson, insertRows, toJson } from '@server/db';
import { members } from '@server/features/team/collections';
import {
  deleteRows,
  findRecord,
  findRow,
  findRows,
  presentRow,
  updateRows,
} from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';

import { events } from './collections';
import { cancelReservations, reservationsOf, reserve } from './reserve';

const requireCrew = (
  context: WriteContext,
  crew: NewEvent['crew'] = [],
): Promise<unknown> =>
  findRows(
    context,
    members,
    crew.map(({ memberId }) => memberId),
  );

export async function addEvent(
  context: WriteContext,
  input: NewEvent,
): Promise<ProductionEvent> {
  const { name, start, end, loadOutAt = start, place = '', crew = [] } = input;
  const row = {
    workspaceId: context.workspaceId,
    id: newId(),
    rev: context.rev,
    name,
    ...requireEventOrder(eventTimes({ start, end, loadOutAt })),
    place,
    crew: toJson(crew),
  };
  await requireCrew(context, crew);
  await insertRows(context.db, 'events', [row]);
  // Otherwise a member with a limited scope would lose sight of what they just made.
  if (context.scope)
    await updateRows(context, 'members', [context.actor.memberId], {
      scopeEventIds: toJson([...context.scope.eventIds, row.id]),
    });
  return presentRow(context, events, row);
}

async function moveReservations(
  context: WriteContext,
  eventId: string,
  before: EventTimes,
  after: EventTimes,
): Promise<void> {
  const moved = (await reservationsOf(context, eventId)).flatMap(held => {
    const span = movedReservation(held, before, after);
    return span.start === held.start && span.end === held.end
      ? []
      : { ...span, itemId: held.itemId };
  });
  for (const group of groupBy(
    moved,
    ({ start, end }) => `${start} ${end}`,
  ).values()) {
    const [span] = group;
    if (span)
      await reserve(context, {
        ...span,
        bookingId: eventId,
        eventId,
        itemIds: group.map(({ itemId }) => itemId),
      });
  }
}

export async function changeEvent(
  context: WriteContext,
  id: string,
  change: EventChange,
): Promise<ProductionEvent> {
  const before = await findRow(context, events, id);
  const times = eventTimesAfter(before, change);
  const { name, place, crew } = change;
  await requireCrew(context, crew);
  await moveReservations(context, id, before, times);
  await updateRows(context, 'events', [id], {
    ...times,
    name,
    place,
    crew: crew && toJson(crew),
  });
  return findRecord(context, events, id);
}

async function dropFromScopes(
  context: WriteContext,
  eventId: string,
): Promise<void> {
  const granted = await context.db
    .selectFrom('members')
    .select(['id', 'scopeEventIds'])
    .where('workspaceId', '=', context.workspaceId)
    .execute();
  for (const member of granted) {
    const eventIds = fromJson(member.scopeEventIds);
    if (eventIds.includes(eventId))
      await updateRows(context, 'members', [member.id], {
        scopeEventIds: toJson(eventIds.filter(id => id !== eventId)),
      });
  }
}

/** Frees its reservations and deletes its tasks. Gear that is out stays with its holder. */
export async function deleteEvent(
  context: WriteContext,
  id: string,
): Promise<void> {
  await findRow(context, events, id);
  const tasks = await context.db
    .selectFrom('tasks')
    .select('id')
    .where('workspaceId', '=', context.workspaceId)
    .where('eventId', '=', id)
    .execute();
  await cancelReservations(context, id);
  await dropFromScopes(context, id);
  await deleteRows(
    context,
    'tasks',
    tasks.map(task => task.id),
  );
  await context.db
    .deleteFrom('eventLinks')
    .where('workspaceId', '=', context.workspaceId)
    .where('eventId', '=', id)
    .execute();
  await deleteRows(context, 'events', [id]);
}
