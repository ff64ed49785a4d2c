import { sql } from 'kysely';

import {
  itemChangeSchema,
  itemWithStatusSchema,
  kitChangeSchema,
  kitSchema,
  lineSchema,
  newItemSchema,
  newKitSchema,
  searchWords,
} from '@gear-tracker/domain';

import type { Api } from '@server/http/api';
import { pageOf, pageQuerySchema, serveRecords } from '@server/http/records';
import { type Condition, findRow, listRecords } from '@server/spine/collection';

import {
  categories,
  items,
  kits,
  locations,
  withStatuses,
} from './collections';
import { groupingRoutes } from './groupingRoutes';
import { addItem, changeItem, describeItem } from './items';
import { addKit, changeKit, deleteKit } from './kits';
import { removalRoutes } from './removalRoutes';

const containsWord = (word: string): Condition =>
  sql`"searchKey" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

export function gearRoutes(api: Api): void {
  api.read({
    url: '/items',
    summary: 'List or search items',
    permission: 'gear.view',
    query: pageQuerySchema.extend({ q: lineSchema.optional() }),
    reply: pageOf(itemWithStatusSchema),
    async handle(context, { query }) {
      const page = await listRecords(
        context,
        items,
        query,
        searchWords(query.q ?? '').map(containsWord),
      );
      return { ...page, data: await withStatuses(context, page.data) };
    },
  });
  api.read({
    url: '/items/:id',
    summary: 'Get one item',
    permission: 'gear.view',
    reply: itemWithStatusSchema,
    handle: async (context, { id }) =>
      describeItem(context, await findRow(context, items, id)),
  });
  api.write({
    method: 'POST',
    url: '/items',
    summary: 'Add an item',
    permission: 'gear.edit',
    body: newItemSchema,
    status: 201,
    reply: itemWithStatusSchema,
    handle: (context, { body }) => addItem(context, body),
  });
  api.write({
    method: 'PATCH',
    url: '/items/:id',
    summary: 'Change an item',
    permission: 'gear.edit',
    body: itemChangeSchema,
    reply: itemWithStatusSchema,
    handle: (context, { id, body }) => changeItem(context, id, body),
  });
  removalRoutes(api);

  serveRecords(api, '/kits', kits);
  api.write({
    method: 'POST',
    url: '/kits',
    summary: 'Add a kit',
    permission: 'gear.edit',
    body: newKitSchema,
    status: 201,
    reply: kitSchema,
    handle: (context, { body }) => addKit(context, body),
  });
  api.write({
    method: 'PATCH',
    url: '/kits/:id',
    summary: 'Rename a kit, or add, remove or set its items',
    permission: 'gear.edit',
    body: kitChangeSchema,
    reply: kitSchema,
    handle: (context, { id, body }) => changeKit(context, id, body),
  });
  api.write({
    method: 'DELETE',
    url: '/kits/:id',
    summary: 'Delete a kit and keep its items',
    permission: 'gear.edit',
    handle: (context, { id }) => deleteKit(context, id),
  });

  groupingRoutes(api, locations);
  groupingRoutes(api, categories);
}
