import type {
  Checkout,
  Extension,
  ItemHealth,
  NewCheckout,
  NewHandover,
  NewReport,
  NewReturn,
  Undo,
} from '@gear-tracker/domain';

import type { Call } from '../api/client';

// Entries and notices are stored on devices as they stand here. Later releases must still read them.

/** How to show an action as undone before the server has heard of it. */
export interface Rollback {
  moves: { itemId: string; from: string | null; to: string | null }[];
  /** The checkouts concerned, as they were before. */
  checkouts: Checkout[];
  health: ({ itemId: string } & ItemHealth)[];
}

export type CustodyAction =
  | {
      kind: 'checkout';
      /** `itemIds` holds the kits' pieces too, so that a refused kit leaves its other pieces to send. */
      body: NewCheckout & {
        id: string;
        itemIds: string[];
        holderMemberId: string;
        outAt: string;
      };
      kits: Checkout['kits'];
    }
  | { kind: 'return'; body: NewReturn }
  | {
      kind: 'handover';
      body: NewHandover & { id: string; holderMemberId: string; at: string };
    }
  | { kind: 'extend'; checkoutId: string; itemIds: string[]; body: Extension }
  | { kind: 'report'; body: NewReport }
  | { kind: 'undo'; body: Undo; rollback: Rollback };

export interface Entry {
  /** The idempotency key. */
  key: string;
  order: number;
  action: CustodyAction;
  /** The server took it. It stays until a pull brings its result, so the screen never flips back. */
  sent?: boolean;
}

/** A refusal that the user has not dismissed yet. */
export interface Notice {
  key: string;
  order: number;
  /** The part that was refused. */
  action: CustodyAction;
  code: string;
  message: string;
  /** How many other items of the same action were queued again. */
  requeued: number;
  canRetry: boolean;
}

const paths = {
  checkout: '/checkouts',
  return: '/returns',
  handover: '/handovers',
  report: '/reports',
  undo: '/undo',
};

export const callFor = ({ key, action }: Entry): Call => ({
  ...(action.kind === 'extend'
    ? { method: 'PATCH', url: `/checkouts/${action.checkoutId}` }
    : { method: 'POST', url: paths[action.kind] }),
  body: action.body,
  headers: { 'idempotency-key': key },
});

export function itemIdsOf(action: CustodyAction): string[] {
  switch (action.kind) {
    case 'checkout':
    case 'handover':
      return action.body.itemIds;
    case 'return':
    case 'report':
      return action.body.items.map(({ itemId }) => itemId);
    case 'extend':
      return action.itemIds;
    case 'undo':
      return action.rollback.moves.map(({ itemId }) => itemId);
  }
}

export const timeOf = (action: CustodyAction): number =>
  Date.parse(
    (action.kind === 'checkout' ? action.body.outAt : action.body.at) ?? '',
  ) || 0;

export const inOrder = <T extends { order: number; key: string }>(
  list: readonly T[],
): T[] =>
  [...list].sort((a, b) => a.order - b.order || (a.key < b.key ? -1 : 1));
