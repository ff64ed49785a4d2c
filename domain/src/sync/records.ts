import * as z from 'zod';

import { checkoutSchema } from '../custody';
import { eventSchema, reservationSchema, taskRecordSchemas } from '../events';
import { groupingSchema, itemSchema, kitSchema } from '../gear';
import { rentalRecordSchemas } from '../rentals';
import { sharingRecordSchemas } from '../sharing';
import { memberSchema, roleSchema, workspaceSchema } from '../team';

/** Everything that devices keep a copy of. */
export const recordSchemas = {
  workspaces: workspaceSchema,
  roles: roleSchema,
  members: memberSchema,
  locations: groupingSchema,
  categories: groupingSchema,
  kits: kitSchema,
  items: itemSchema,
  checkouts: checkoutSchema,
  events: eventSchema,
  reservations: reservationSchema,
  ...taskRecordSchemas,
  ...rentalRecordSchemas,
  ...sharingRecordSchemas,
};

export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<K extends RecordKind> = z.infer<(typeof recordSchemas)[K]>;
export const recordKinds = Object.keys(recordSchemas) as RecordKind[];

export type RecordChanges = { [K in RecordKind]?: RecordOf<K>[] };
export type RecordDeletions = { [K in RecordKind]?: string[] };

export interface SyncPage {
  cursor: string;
  more: boolean;
  reset: boolean;
  changes: RecordChanges;
  deleted: RecordDeletions;
  total?: number;
  serverTime: string;
}

export const syncPageSchema: z.ZodType<SyncPage> = z.object({
  cursor: z.string(),
  more: z
    .boolean()
    .describe(
      'Ask again with the cursor. The copy is consistent once this is false.',
    ),
  reset: z.boolean().describe('Drop the local copy first.'),
  changes: z.object(
    Object.fromEntries(
      recordKinds.map(kind => [kind, z.array(recordSchemas[kind]).optional()]),
    ),
  ),
  deleted: z
    .partialRecord(z.enum(recordKinds), z.array(z.string()))
    .describe('Apply these after `changes`.'),
  total: z
    .number()
    .optional()
    .describe('With a reset: how many items will follow.'),
  serverTime: z.string(),
});

/** The first message on the live socket. The server answers, and then nudges, with `{"changed":true}`. */
export const liveHelloSchema = z.object({
  accessToken: z.string(),
  workspaceId: z.string(),
});
