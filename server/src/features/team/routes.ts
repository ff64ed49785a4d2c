import * as z from 'zod';

import {
  inviteSchema,
  memberChangeSchema,
  memberSchema,
  newInviteSchema,
  newRoleSchema,
  newWorkspaceSchema,
  preferencesSchema,
  roleChangeSchema,
  roleSchema,
  tokenSchema,
  workspaceChangeSchema,
  workspaceDeletionSchema,
  workspaceSchema,
} from '@gear-tracker/domain';

import type { Api } from '@server/http/api';
import { callerOf } from '@server/http/callers';
import { serveRecords } from '@server/http/records';
import { findRecord } from '@server/spine/collection';

import { members, roles, workspaces } from './collections';
import { deleteWorkspace } from './deletion';
import { acceptInvite, invite, resendInvite } from './invites';
import { changeMember, leave, muteReminders, revoke } from './members';
import { changeRole, createRole, deleteRole } from './roles';
import { changeWorkspace, createWorkspace } from './workspaces';

function workspaceRoutes(api: Api): void {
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
  // Not a write route: no history or stored reply can outlive the workspace.
  api.read({
    method: 'POST',
    url: '/workspace/delete',
    summary: 'Delete the workspace and all that it holds (Admin only)',
    permission: 'members.manage',
    body: workspaceDeletionSchema,
    handle: ({ workspaceId }, { body, request }) =>
      deleteWorkspace(api.services, callerOf(request), workspaceId, body.name),
  });
}

function memberRoutes(api: Api): void {
  serveRecords(api, '/members', members);
  api.write({
    method: 'PATCH',
    url: '/members/:id',
    summary: 'Change a member’s role or scope',
    permission: 'members.manage',
    body: memberChangeSchema,
    reply: memberSchema,
    handle: (context, { id, body }) => changeMember(context, id, body),
  });
  api.write({
    method: 'DELETE',
    url: '/members/:id',
    summary: 'Revoke a member, or cancel their invite',
    permission: 'members.manage',
    reply: memberSchema,
    handle: (context, { id }) => revoke(context, id),
  });
  api.write({
    method: 'PATCH',
    url: '/membership',
    summary: 'Choose which reminders you get',
    permission: null,
    body: preferencesSchema,
    reply: memberSchema,
    handle: (context, { body }) => muteReminders(context, body.mutedReminders),
  });
  api.write({
    method: 'DELETE',
    url: '/membership',
    summary: 'Leave the workspace',
    permission: null,
    handle: leave,
  });
}

function roleRoutes(api: Api): void {
  serveRecords(api, '/roles', roles);
  api.write({
    method: 'POST',
    url: '/roles',
    summary: 'Create a role',
    permission: 'members.manage',
    body: newRoleSchema,
    status: 201,
    reply: roleSchema,
    handle: (context, { body }) => createRole(context, body),
  });
  api.write({
    method: 'PATCH',
    url: '/roles/:id',
    summary: 'Change a custom role',
    permission: 'members.manage',
    body: roleChangeSchema,
    reply: roleSchema,
    handle: (context, { id, body }) => changeRole(context, id, body),
  });
  api.write({
    method: 'DELETE',
    url: '/roles/:id',
    summary: 'Delete a custom role that nobody has',
    permission: 'members.manage',
    handle: (context, { id }) => deleteRole(context, id),
  });
}

function inviteRoutes(api: Api): void {
  api.write({
    method: 'POST',
    url: '/members/:id/invite',
    summary: 'Send an invite again, with a new link',
    permission: 'members.manage',
    limit: 'mail',
    reply: inviteSchema,
    secret: true,
    handle: (context, { id }) => resendInvite(context, id),
  });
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

export function teamRoutes(api: Api): void {
  workspaceRoutes(api);
  memberRoutes(api);
  roleRoutes(api);
  inviteRoutes(api);
}
