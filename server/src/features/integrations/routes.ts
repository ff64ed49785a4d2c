import * as z from 'zod';

import {
  linkStateSchema,
  newLinkSchema,
  refuse,
  type Tool,
  toolSchema,
} from '@gear-tracker/domain';
import type { Project } from '@gear-tracker/project-tool';

import { answerWithWrite, type Api } from '@server/http/api';
import type { ReadContext } from '@server/spine/context';

import { askingTool, openTool } from './connections';
import { connectRoutes } from './connectRoutes';
import { findLink, link, linkState, unlink } from './links';
import { syncEvent } from './sync';

const permission = ['event.edit', 'integrations.manage'] as const;
const storedLinkState = linkStateSchema as z.ZodType;

/** Outside projects lie outside every scope. */
async function projectsOf(
  context: ReadContext,
  tool: Tool,
): Promise<Project[]> {
  if (context.scope) throw refuse.forbidden();
  return askingTool((await openTool(context, tool)).projects());
}

export function integrationRoutes(api: Api): void {
  connectRoutes(api);
  api.read({
    url: '/integrations/projects',
    summary: "List a connected tool's projects",
    permission,
    query: z.object({ tool: toolSchema }),
    reply: z.object({
      data: z.array(z.object({ id: z.string(), name: z.string() })),
    }),
    handle: async (context, { query }) => ({
      data: await projectsOf(context, query.tool),
    }),
  });
  api.read({
    url: '/events/:id/link',
    summary: "Get an event's outside project and its last sync",
    permission: null,
    reply: linkStateSchema,
    handle: (context, { id }) => linkState(context, id),
  });
  api.read({
    method: 'PUT',
    url: '/events/:id/link',
    summary: 'Link an event to an outside project',
    permission,
    body: newLinkSchema,
    reply: storedLinkState,
    async handle(context, input) {
      const { id, body } = input;
      await findLink(context, id);
      const project = (await projectsOf(context, body.tool)).find(
        other => other.id === body.project,
      );
      if (!project) throw refuse.notFound('project');
      return answerWithWrite(api.services, input, { permission }, writing =>
        link(writing, id, body, project.name),
      );
    },
  });
  api.write({
    method: 'DELETE',
    url: '/events/:id/link',
    summary: 'Unlink an event, keeping its tasks',
    permission,
    reply: linkStateSchema,
    handle: (context, { id }) => unlink(context, id),
  });
  api.read({
    method: 'POST',
    url: '/events/:id/sync',
    summary: "Sync an event's tasks both ways",
    permission,
    reply: storedLinkState,
    handle: (context, input) =>
      syncEvent(context, input.id, apply =>
        answerWithWrite(api.services, input, { permission }, apply),
      ),
  });
}
