import { removalSchema } from '@gear-tracker/domain';

import type { Api } from '@server/http/api';

import { deleteItem, previewRemoval, retireItem } from './removal';

export function removalRoutes(api: Api): void {
  api.read({
    url: '/items/:id/removal',
    summary: 'Say what deleting an item would do',
    permission: 'gear.edit',
    reply: removalSchema,
    handle: (context, { id }) => previewRemoval(context, id),
  });
  api.write({
    method: 'DELETE',
    url: '/items/:id',
    summary: 'Delete an item, or retire it if it has a past',
    permission: 'gear.edit',
    reply: removalSchema,
    handle: (context, { id }) => deleteItem(context, id),
  });
  api.write({
    method: 'POST',
    url: '/items/:id/retire',
    summary:
      'Retire an item, such as rented-in gear that is back at its vendor',
    permission: 'gear.edit',
    reply: removalSchema,
    handle: (context, { id }) => retireItem(context, id),
  });
}
