import * as z from 'zod';

import {
  currencySchema,
  idSchema,
  instantSchema,
  limits,
  matchKey,
  nameSchema,
  refuse,
  timeZoneSchema,
} from '../basics';

export const planSchema = z.enum(['free', 'team']);
export type Plan = z.infer<typeof planSchema>;

export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  plan: planSchema,
  timeZone: z.string(),
  currency: z.string(),
  createdAt: instantSchema,
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const newWorkspaceSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema.optional(),
  currency: currencySchema.optional(),
});
export type NewWorkspace = z.output<typeof newWorkspaceSchema>;

export const workspaceChangeSchema = newWorkspaceSchema
  .extend({ plan: planSchema })
  .partial();
export type WorkspaceChange = z.output<typeof workspaceChangeSchema>;

/** `total` is what the workspace would hold after the change. */
export function requireRoomOnFreePlan(
  what: 'members' | 'items',
  total: number,
): void {
  if (what === 'members' && total > limits.freePlanMembers) {
    throw refuse.planLimit(
      'The free plan is for one person. Add your team to invite others.',
    );
  }
  if (what === 'items' && total > limits.freePlanItems) {
    throw refuse.planLimit(
      `The free plan holds ${limits.freePlanItems} items. Add your team to keep more.`,
    );
  }
}

export const workspaceDeletionSchema = z.object({
  name: nameSchema.describe('The name of the workspace, to confirm.'),
});

/** What is wrong with a name that was typed to confirm a deletion. */
export const confirmationProblem = (
  typed: string,
  name: string,
): string | undefined =>
  matchKey(typed) === matchKey(name) ? undefined : `Type “${name}” to confirm.`;
