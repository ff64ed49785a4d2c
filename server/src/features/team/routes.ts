import * as z from 'zod';

import {
  inviteSchema,
  memberSchema,
  newInviteSchema,
  newWorkspaceSchema,
  tokenSchema,
  workspaceChangeSchema,
  workspaceSchema,
} from '@gear-tracker/domain';

import type { Api } from '@server/http/api';
import { serveRecords } from '@server/http/records';
import { findRecord } from '@server/spine/collection';

import { members, roles, workspaces } from './collections';
import { acceptInvite, invite } from './invites';
import { changeWorkspace, createWorkspace } from './workspaces';

export function teamRoutes(api: Api): void {
  api.account({
    method: 'POST',
    url: '/workspaces',
    summary: 'Create a workspace',
    body: newWorkspaceSchema,
    status: 201,
    reply: workspaceSchema,
    handle: (services, { body }) =>
      createWorkspace(services, services.caller.userId, body),
  });
  api.read({
    url: '/workspace',
    summary: 'Get the workspace',
    permission: null,
    reply: workspaceSchema,
    handle: context => findRecord(context, workspaces, context.workspaceId),
  });
  api.write({
    method: 'PATCH',
    url: '/workspace',
    summary: 'Change the workspace or its plan (Admin only)',
    permission: 'members.manage',
    body: workspaceChangeSchema,
    reply: workspaceSchema,
    handle: (context, { body }) => changeWorkspace(context, body),
  });

  serveRecords(api, '/members', members);
  serveRecords(api, '/roles', roles);
  api.write({
    method: 'POST',
    url: '/invites',
    summary: 'Invite someone',
    permission: 'members.manage',
    limit: 'mail',
    body: newInviteSchema,
    status: 201,
    reply: inviteSchema,
    secret: true,
    handle: (context, { body }) => invite(context, body),
  });
  api.account({
    method: 'POST',
    url: '/invites/accept',
    summary: 'Join a workspace',
    body: z.object({ token: tokenSchema }),
    reply: memberSchema,
    handle: (services, { body }) =>
      acceptInvite(services, services.caller.userId, body.token),
  });
}
