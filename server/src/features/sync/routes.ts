import * as z from 'zod';

import { syncPageSchema } from '@gear-tracker/domain';

import type { Api } from '@server/http/api';
import { cursorSchema } from '@server/http/records';

import { serveLive } from './live';
import { pull } from './pull';

export function syncRoutes(api: Api): void {
  api.read({
    url: '/sync',
    summary: 'Get what changed since a cursor, a page at a time',
    permission: null,
    snapshot: true,
    query: z.object({ cursor: cursorSchema.optional() }),
    reply: syncPageSchema,
    handle: (context, { query }) => pull(context, query.cursor ?? ''),
  });
  api.fastify.get(
    '/live',
    { websocket: true, schema: { hide: true } },
    socket => serveLive(api.services, socket),
  );
}
