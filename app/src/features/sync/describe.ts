import { itemTitle, listSome } from '@gear-tracker/domain';

import { type CustodyAction, itemIdsOf, type Records } from '@app/store';

export const actionNames: Record<CustodyAction['kind'], string> = {
  checkout: 'Checkout',
  return: 'Check-in',
  handover: 'Hand-over',
  extend: 'Extension',
  report: 'Condition report',
  undo: 'Undo',
};

export function itemNames(
  action: CustodyAction,
  items: Records['items'],
): string {
  return listSome(
    itemIdsOf(action).map(id => {
      const item = items.get(id);
      return item ? itemTitle(item) : 'an item that is gone';
    }),
  );
}

/** What the user typed with it, so that a refusal loses no words. */
export const notesIn = (action: CustodyAction): string[] =>
  action.kind === 'return' || action.kind === 'report'
    ? action.body.items.flatMap(({ notes }) => notes || [])
    : [];
