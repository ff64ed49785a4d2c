import * as z from 'zod';

import type { ReadContext } from '@server/spine/context';
import { hashToken } from '@server/spine/vault';

const revision = z.int().min(0);

const cursorSchema = z.object({
  /** Which copy this is: a restore, or a change of the member's rights, makes another. */
  view: z.string(),
  /** The device has everything up to here. Zero while it is starting afresh. */
  since: revision,
  /** Part-way through a round, which covers the revisions up to `upTo`. */
  round: z
    .object({
      upTo: revision,
      table: z.string(),
      rev: revision,
      id: z.string().regex(/^\w*$/),
    })
    .optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const viewOf = ({ workspace, actor }: ReadContext): string =>
  hashToken(
    JSON.stringify([
      workspace.epoch,
      actor.memberId,
      actor.permissions,
      actor.limitedToScope,
    ]),
  ).slice(0, 12);

export const writeCursor = (cursor: Cursor): string =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

/** Null for a cursor that we did not write, which then starts the device afresh. */
export function readCursor(text: string): Cursor | null {
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(text, 'base64url').toString()),
    );
  } catch {
    return null;
  }
}
