import * as z from 'zod';

import { instantSchema, refuse } from '../basics';
import { type Item, itemTitle } from './items';

export const removalSchema = z.object({
  outcome: z
    .enum(['deleted', 'retired'])
    .describe(
      'An item with a past is retired, so that its records stay whole.',
    ),
  reservations: z
    .array(z.object({ bookingName: z.string(), start: instantSchema }))
    .describe('Those that are cancelled with it, earliest first.'),
});
export type Removal = z.infer<typeof removalSchema>;

/** Entries about the record alone. Any other means that the gear was used. */
export const bookkeepingActions = [
  'added',
  'edited',
  'retired',
  'reinstated',
] as const;

/** Guards deleting, retiring and returning to the vendor alike. */
export function requireRemovable(
  item: Pick<Item, 'name' | 'assetTag' | 'ownership'>,
  isOut: boolean,
): void {
  if (item.ownership === 'borrowed')
    throw refuse.conflict(
      'borrowed',
      `${itemTitle(item)} is borrowed. Give it back to its lender instead.`,
    );
  if (isOut)
    throw refuse.conflict(
      'still_out',
      `${itemTitle(item)} is out. Check it in, or close it as lost, first.`,
    );
}
