import { groupingSchema, newGroupingSchema } from '@gear-tracker/domain';

import type { Api } from '@server/http/api';
import { serveRecords } from '@server/http/records';

import {
  addGrouping,
  deleteGrouping,
  type Groupings,
  renameGrouping,
} from './groupings';

export function groupingRoutes(api: Api, groupings: Groupings): void {
  const { kind, noun } = groupings;
  serveRecords(api, `/${kind}`, groupings);
  api.write({
    method: 'POST',
    url: `/${kind}`,
    summary: `Add a ${noun}`,
    permission: 'gear.edit',
    body: newGroupingSchema,
    status: 201,
    reply: groupingSchema,
    handle: (context, { body }) => addGrouping(context, groupings, body.name),
  });
  api.write({
    method: 'PATCH',
    url: `/${kind}/:id`,
    summary: `Rename a ${noun}`,
    permission: 'gear.edit',
    body: newGroupingSchema,
    reply: groupingSchema,
    handle: (context, { id, body }) =>
      renameGrouping(context, groupings, id, body.name),
  });
  api.write({
    method: 'DELETE',
    url: `/${kind}/:id`,
    summary: `Delete a ${noun} and keep its items`,
    permission: 'gear.edit',
    handle: (context, { id }) => deleteGrouping(context, groupings, id),
  });
}
