import * as z from 'zod';

import {
  idListSchema,
  idSchema,
  instantSchema,
  lineSchema,
  overlaps,
  type Span,
} from '../basics';

export const shareCodeDays = 7;

/** What one workspace offers another. Linking two makes a share in each direction. */
export const shareSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  fromWorkspaceId: idSchema,
  toWorkspaceId: idSchema.nullable().describe('Null until the code is used.'),
  partnerName: z.string().nullable(),
  itemIds: z.array(idSchema),
  status: z.enum(['pending', 'active', 'ended']),
  codeExpiresAt: instantSchema.nullable(),
});
export type Share = z.infer<typeof shareSchema>;

export const newShareSchema = z.object({ itemIds: idListSchema.optional() });

export const shareWithCodeSchema = shareSchema.extend({
  code: z.string().describe('Works once, and is given only here.'),
});
export type ShareWithCode = z.infer<typeof shareWithCodeSchema>;

export const shareCodeSchema = z.object({
  code: lineSchema.min(1, 'Enter the code.'),
});

export const shareChangeSchema = z.object({
  addItemIds: idListSchema.optional(),
  removeItemIds: idListSchema.optional(),
});
export type ShareChange = z.infer<typeof shareChangeSchema>;

/** All that a partner learns of an item. */
export const sharedItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  photoKeys: z.array(z.string()),
  freeNow: z.boolean(),
  busy: z.array(z.object({ start: instantSchema, end: instantSchema })),
});
export type SharedItem = z.infer<typeof sharedItemSchema>;

type Parties = Pick<Share, 'workspaceId' | 'fromWorkspaceId' | 'toWorkspaceId'>;

/** Whether the workspace that keeps this share or request owns its gear. */
export const isLender = (record: Parties): boolean =>
  record.fromWorkspaceId === record.workspaceId;

export const partnerIdOf = <T extends Parties>(
  record: T,
): T['toWorkspaceId'] | string =>
  isLender(record) ? record.toWorkspaceId : record.fromWorkspaceId;

/** The same for a code however it was typed: any case or spacing, and O, I or L for a digit. */
export const shareCodeKey = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** In order, with spans that touch made one, so that they do not tell how many bookings there are. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export const isBusyDuring = ({ busy }: SharedItem, span: Span): boolean =>
  busy.some(({ start, end }) =>
    overlaps({ start: Date.parse(start), end: Date.parse(end) }, span),
  );
