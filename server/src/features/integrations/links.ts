import { sql } from 'kysely';

import {
  type LinkState,
  type NewLink,
  toIsoOrNull,
} from '@gear-tracker/domain';

import { insertRows, type Row, toJson } from '@server/db';
import { events } from '@server/features/events/collections';
import { findRow, updateRows } from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

import { listConnections } from './connections';

export async function findLink(
  context: ReadContext,
  eventId: string,
): Promise<Row<'eventLinks'> | undefined> {
  await findRow(context, events, eventId);
  return context.db
    .selectFrom('eventLinks')
    .selectAll()
    .where('workspaceId', '=', context.workspaceId)
    .where('eventId', '=', eventId)
    .executeTakeFirst();
}

export async function linkState(
  context: ReadContext,
  eventId: string,
): Promise<LinkState> {
  const link = await findLink(context, eventId);
  return {
    externalLink: link
      ? {
          tool: link.tool,
          externalId: link.project,
          name: link.projectName,
          lastSyncAt: toIsoOrNull(link.lastSyncAt),
          error: link.error,
        }
      : null,
    connectedTools: (await listConnections(context))
      .filter(({ accountName }) => accountName !== null)
      .map(({ tool }) => tool),
  };
}

/** Tasks stay on both sides. */
export async function unlink(
  context: WriteContext,
  eventId: string,
): Promise<LinkState> {
  await findRow(context, events, eventId);
  await context.db
    .deleteFrom('eventLinks')
    .where('workspaceId', '=', context.workspaceId)
    .where('eventId', '=', eventId)
    .execute();
  await updateRows(context, 'tasks', sql<boolean>`"eventId" = ${eventId}`, {
    externalId: null,
  });
  return linkState(context, eventId);
}

export async function link(
  context: WriteContext,
  eventId: string,
  { tool, project }: NewLink,
  projectName: string,
): Promise<LinkState> {
  const present = await findLink(context, eventId);
  if (present?.tool !== tool || present.project !== project) {
    await unlink(context, eventId);
    await insertRows(context.db, 'eventLinks', [
      {
        workspaceId: context.workspaceId,
        eventId,
        tool,
        project,
        projectName,
        twins: toJson({}),
        lastSyncAt: null,
        error: null,
        busyUntil: 0,
      },
    ]);
  }
  return linkState(context, eventId);
}
