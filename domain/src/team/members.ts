import * as z from 'zod';

import {
  emailSchema,
  idListSchema,
  idSchema,
  nameSchema,
  optionalLineSchema,
} from '../basics';
import { permissions } from './permissions';

export const roleSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  builtin: z.boolean(),
  permissions: z.array(z.enum(permissions)),
  limitedToScope: z.boolean(),
});
export type Role = z.infer<typeof roleSchema>;

export const newRoleSchema = z.object({
  name: nameSchema,
  permissions: z
    .array(z.enum(permissions))
    .transform(chosen => permissions.filter(one => chosen.includes(one))),
  limitedToScope: z.boolean().optional(),
});
export type NewRole = z.output<typeof newRoleSchema>;

export const roleChangeSchema = newRoleSchema.partial();
export type RoleChange = z.output<typeof roleChangeSchema>;

export const reminderKinds = ['overdue', 'loadOut', 'vendorReturn'] as const;
export type ReminderKind = (typeof reminderKinds)[number];

const hiddenInScope =
  'Null for colleagues when the caller is limited to a scope.';

export const memberSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  userId: idSchema.nullable(),
  email: z.string().nullable().describe(hiddenInScope),
  displayName: z.string(),
  roleId: idSchema.nullable().describe(hiddenInScope),
  scopeEventIds: z.array(idSchema),
  scopeItemIds: z.array(idSchema),
  status: z.enum(['invited', 'active', 'revoked']),
  mutedReminders: z.array(z.enum(reminderKinds)),
});
export type Member = z.infer<typeof memberSchema>;

export const newInviteSchema = z.object({
  email: emailSchema,
  displayName: optionalLineSchema,
  roleId: idSchema,
  scopeEventIds: idListSchema.optional(),
  scopeItemIds: idListSchema.optional(),
});
export type NewInvite = z.output<typeof newInviteSchema>;

export const memberChangeSchema = newInviteSchema
  .pick({ roleId: true, scopeEventIds: true, scopeItemIds: true })
  .partial();
export type MemberChange = z.output<typeof memberChangeSchema>;

export const preferencesSchema = z.object({
  mutedReminders: z
    .array(z.enum(reminderKinds))
    .transform(muted => [...new Set(muted)]),
});

export const inviteSchema = z.object({
  member: memberSchema,
  token: z.string(),
  link: z.string(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** What to call someone who gave no name. */
export const nameFromEmail = (email: string): string =>
  email.slice(0, email.indexOf('@')).slice(0, 200);
