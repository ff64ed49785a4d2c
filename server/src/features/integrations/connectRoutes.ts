import * as z from 'zod';

import { connectAsana } from '@gear-tracker/asana';
import { authorizationUrl, redeemCode } from '@gear-tracker/basecamp';
import {
  asanaTokenSchema,
  connectionSchema,
  MINUTE,
  refuse,
  toolNames,
  toolSchema,
} from '@gear-tracker/domain';

import { answerWithWrite, type Api } from '@server/http/api';
import { callerOf } from '@server/http/callers';
import type { Services } from '@server/spine/context';
import type { Caller } from '@server/spine/vault';
import { write } from '@server/spine/write';

import {
  askingTool,
  basecampApp,
  disconnect,
  listConnections,
  storeConnection,
} from './connections';

const permission = 'integrations.manage';

/** Goes to Basecamp and back, sealed, since the browser returns without our token. */
interface Errand {
  caller: Caller;
  workspaceId: string;
  expiresAt: number;
}

function readErrand({ vault, now }: Services, state: string): Errand {
  const stale = refuse.invalid(
    'state',
    'This link is no longer good. Connect Basecamp again.',
  );
  try {
    const errand = JSON.parse(vault.unseal(state)) as Errand;
    if (errand.expiresAt > now()) return errand;
  } catch {
    throw stale;
  }
  throw stale;
}

export function connectRoutes(api: Api): void {
  api.read({
    url: '/integrations',
    summary: 'List the project tools and their connections',
    permission,
    reply: z.object({ data: z.array(connectionSchema) }),
    handle: async context => ({ data: await listConnections(context) }),
  });
  api.read({
    method: 'POST',
    url: '/integrations/asana',
    summary: 'Connect Asana with a personal access token',
    permission,
    body: asanaTokenSchema,
    async handle({ services }, input) {
      const { token } = input.body;
      const accountName = await askingTool(
        connectAsana(services.settings.asanaUrl, token).accountName(),
      );
      return answerWithWrite(api.services, input, { permission }, context =>
        storeConnection(context, 'asana', accountName, token),
      );
    },
  });
  api.read({
    method: 'POST',
    url: '/integrations/basecamp',
    summary: "Get the address of Basecamp's consent page",
    permission,
    reply: z.object({ url: z.string() }),
    async handle({ services, workspaceId, now }, { request }) {
      const errand: Errand = {
        caller: callerOf(request),
        workspaceId,
        expiresAt: now + 15 * MINUTE,
      };
      return {
        url: authorizationUrl(
          basecampApp(services),
          services.vault.seal(JSON.stringify(errand)),
        ),
      };
    },
  });
  api.open({
    method: 'GET',
    url: '/integrations/basecamp/callback',
    summary: 'Where Basecamp sends the browser back',
    query: z.object({
      state: z.string().max(2000),
      code: z.string().max(2000).optional(),
    }),
    async handle(services, { query, reply }) {
      const errand = readErrand(services, query.state);
      if (query.code) {
        const grant = await askingTool(
          redeemCode(basecampApp(services), query.code),
        );
        const request = {
          ...errand,
          route: 'POST /integrations/basecamp',
          idempotencyKey: undefined,
          permission,
          status: 200,
        } as const;
        await write(services, request, context =>
          storeConnection(context, 'basecamp', grant.accountName, grant),
        );
      }
      reply.code(303).header('location', '/app/integrations');
    },
  });
  for (const tool of toolSchema.options) {
    api.write({
      method: 'DELETE',
      url: `/integrations/${tool}`,
      summary: `Disconnect ${toolNames[tool]}`,
      permission,
      handle: context => disconnect(context, tool),
    });
  }
}
