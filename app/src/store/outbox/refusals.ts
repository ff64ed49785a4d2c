import {
  type ErrorBody,
  hasFindings,
  newId,
  remainderKey,
} from '@gear-tracker/domain';

import {
  type CustodyAction,
  type Entry,
  itemIdsOf,
  type Notice,
} from './entries';

/** The same action for some of its items, or null where it cannot be split. */
function narrowed(
  action: CustodyAction,
  keep: (itemId: string) => boolean,
  blockedKitIds: readonly string[],
): CustodyAction | null {
  switch (action.kind) {
    case 'checkout': {
      const kits = action.kits.filter(
        kit => !blockedKitIds.includes(kit.kitId) && kit.itemIds.every(keep),
      );
      return {
        ...action,
        kits,
        body: {
          ...action.body,
          itemIds: action.body.itemIds.filter(keep),
          kitIds: kits.map(({ kitId }) => kitId),
        },
      };
    }
    case 'handover':
      return {
        ...action,
        body: { ...action.body, itemIds: action.body.itemIds.filter(keep) },
      };
    case 'return':
    case 'report':
      return {
        ...action,
        body: {
          ...action.body,
          items: action.body.items.filter(({ itemId }) => keep(itemId)),
        },
      } as CustodyAction;
    default:
      return null;
  }
}

/** Notes, photos and repair flags outlive the return that carried them. */
function findingsIn(action: CustodyAction): CustodyAction | null {
  if (action.kind !== 'return') return null;
  const items = action.body.items
    .filter(hasFindings)
    .map(({ checkoutId, ...findings }) => findings);
  return items.length
    ? { kind: 'report', body: { ...action.body, items } }
    : null;
}

export interface Settlement {
  requeue: Entry[];
  notice?: Notice;
}

/**
 * What takes a refused entry's place. The gear did move, so whatever the refusal does not
 * concern is sent again. New keys derive from the old one, so two tabs agree on them.
 */
export function settleRefusal(
  { key, order, action }: Entry,
  { code, message, itemIds = [], kitIds = [] }: ErrorBody,
): Settlement {
  const again = (next: CustodyAction): Entry => ({
    key: remainderKey(key),
    order,
    action: next,
  });
  if (
    code === 'event_gone' &&
    action.kind === 'checkout' &&
    action.body.eventId
  ) {
    return {
      requeue: [again({ ...action, body: { ...action.body, eventId: null } })],
    };
  }

  const blocked = new Set(itemIds);
  const refused = narrowed(action, id => blocked.has(id), kitIds);
  const rest = narrowed(action, id => !blocked.has(id), kitIds);
  const losesKit =
    action.kind === 'checkout' &&
    action.kits.some(({ kitId }) => kitIds.includes(kitId));
  const notice = { key, order, code, message };
  if (!refused || !rest || !(itemIdsOf(refused).length || losesKit)) {
    return {
      requeue: [],
      notice: { ...notice, action, requeued: 0, canRetry: true },
    };
  }

  const requeued = itemIdsOf(rest).length;
  const findings = findingsIn(refused);
  return {
    requeue: [
      ...(requeued ? [again(rest)] : []),
      ...(findings ? [{ key: `${key}!`, order, action: findings }] : []),
    ],
    notice: { ...notice, action: refused, requeued, canRetry: false },
  };
}

/** The refused action, to be sent again. The rest of a split checkout has kept the old id. */
export function retryOf(
  { action, requeued }: Notice,
  override: boolean,
): CustodyAction {
  const renamed = requeued && 'id' in action.body ? { id: newId() } : {};
  return {
    ...action,
    body: { ...action.body, ...renamed, ...(override && { override }) },
  } as CustodyAction;
}
