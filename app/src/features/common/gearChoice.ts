import type { Item } from '@gear-tracker/domain';

/** What every way of choosing gear takes. */
export interface GearChoice {
  value: readonly string[];
  onChange: (itemIds: string[]) => void;
  /** A warning shown under the item. It does not stop the choice. */
  describe?: (item: Item) => string | null | undefined;
  /** What may be chosen; by default, all but retired gear. Keep it stable between renders. */
  filter?: (item: Item) => boolean;
}

export const isInService = (item: Item): boolean => !item.retired;
