import type { HistoryAction, ItemHealth } from '@gear-tracker/domain';

/** What an action changed, kept under its idempotency key so that it can be undone. */
export interface Reversal {
  action: HistoryAction;
  /** The checkout that it opened. */
  opened?: string;
  /** The loans that it ended. */
  released?: { checkoutId: string; itemIds: string[] }[];
  /** Items as they were before its findings. */
  health?: ({ itemId: string } & ItemHealth)[];
  due?: { checkoutId: string; itemIds: string[]; from: number; to: number };
}
