import {
  type Checkout,
  type Findings,
  hasFindings,
  healthAfter,
  type ItemHealth,
  narrowKits,
} from '@gear-tracker/domain';

import type { Records } from '../records/records';
import {
  type CustodyAction,
  type Entry,
  itemIdsOf,
  type Rollback,
} from './entries';

/**
 * Who has what as the screen shows it: the confirmed checkouts with the outbox applied on top.
 * Applying an entry whose result has already arrived changes nothing.
 */
export class CustodyView {
  readonly checkouts: Map<string, Checkout>;
  /** Items whose condition or repair flag differs from the confirmed one. */
  readonly health = new Map<string, ItemHealth>();
  readonly unsyncedItemIds = new Set<string>();
  private readonly checkoutIds = new Map<string, string>();
  private readonly items: Records['items'];
  private readonly me: { workspaceId: string; memberId: string };

  constructor(
    { checkouts, items }: Pick<Records, 'checkouts' | 'items'>,
    entries: readonly Entry[],
    me: CustodyView['me'],
  ) {
    this.checkouts = new Map(checkouts);
    this.items = items;
    this.me = me;
    for (const { id, openItemIds } of checkouts.values())
      for (const itemId of openItemIds) this.checkoutIds.set(itemId, id);
    for (const { action, sent } of entries) {
      this.apply(action);
      if (!sent)
        for (const itemId of itemIdsOf(action))
          this.unsyncedItemIds.add(itemId);
    }
  }

  checkoutOf(itemId: string): Checkout | undefined {
    return this.checkouts.get(this.checkoutIds.get(itemId) ?? '');
  }

  /** What would take the given later view back to this one. */
  rollbackFrom(after: CustodyView, itemIds: readonly string[]): Rollback {
    return {
      moves: itemIds.map(itemId => ({
        itemId,
        from: after.checkoutOf(itemId)?.id ?? null,
        to: this.checkoutOf(itemId)?.id ?? null,
      })),
      checkouts: [
        ...new Set(itemIds.flatMap(itemId => this.checkoutOf(itemId) ?? [])),
      ],
      health: itemIds.flatMap(itemId => {
        const before = after.health.has(itemId) && this.healthOf(itemId);
        return before
          ? {
              itemId,
              condition: before.condition,
              needsRepair: before.needsRepair,
            }
          : [];
      }),
    };
  }

  private healthOf(itemId: string): ItemHealth | undefined {
    return this.health.get(itemId) ?? this.items.get(itemId);
  }

  private apply(action: CustodyAction): void {
    switch (action.kind) {
      case 'checkout': {
        const {
          id,
          itemIds,
          holderMemberId,
          eventId = null,
          outAt,
          dueAt,
          outLat = null,
          outLng = null,
        } = action.body;
        return this.open({
          id,
          itemIds,
          kits: action.kits,
          holderMemberId,
          eventId,
          outAt,
          dueAt,
          outLat,
          outLng,
        });
      }
      case 'handover': {
        const {
          id,
          checkoutId,
          itemIds,
          holderMemberId,
          at,
          dueAt,
          lat = null,
          lng = null,
        } = action.body;
        const previous = this.checkouts.get(checkoutId);
        const due = dueAt ?? previous?.dueAt;
        if (!due) return;
        this.release(checkoutId, itemIds);
        const kits = narrowKits(previous?.kits ?? [], itemIds);
        return this.open({
          id,
          itemIds,
          kits,
          holderMemberId,
          eventId: previous?.eventId ?? null,
          outAt: at,
          dueAt: due,
          outLat: lat,
          outLng: lng,
        });
      }
      case 'return':
        for (const { itemId, checkoutId } of action.body.items)
          this.release(checkoutId, [itemId]);
        return this.note(action.body.items);
      case 'report':
        return this.note(action.body.items);
      case 'extend':
        return this.setDue(action.checkoutId, action.body.dueAt);
      case 'undo':
        return this.rollBack(action.rollback);
    }
  }

  private open(
    loan: Pick<
      Checkout,
      | 'id'
      | 'itemIds'
      | 'kits'
      | 'holderMemberId'
      | 'eventId'
      | 'outAt'
      | 'dueAt'
      | 'outLat'
      | 'outLng'
    >,
  ): void {
    if (this.checkouts.has(loan.id)) return;
    const { workspaceId, memberId: byMemberId } = this.me;
    const outsiders = {
      clientId: null,
      partnerWorkspaceId: null,
      outsideHolderName: null,
    };
    this.hold(
      {
        ...loan,
        ...outsiders,
        workspaceId,
        byMemberId,
        openItemIds: [],
        returnedAt: null,
      },
      loan.itemIds,
    );
  }

  /** Skips items that someone else has: the server will refuse those. */
  private hold(checkout: Checkout, itemIds: readonly string[]): void {
    const free = itemIds.filter(itemId => !this.checkoutIds.has(itemId));
    if (!free.length) return;
    const held = this.checkouts.get(checkout.id)?.openItemIds ?? [];
    this.checkouts.set(checkout.id, {
      ...checkout,
      openItemIds: [...held, ...free],
    });
    for (const itemId of free) this.checkoutIds.set(itemId, checkout.id);
  }

  private release(checkoutId: string, itemIds: readonly string[]): void {
    const checkout = this.checkouts.get(checkoutId);
    if (!checkout) return;
    for (const itemId of itemIds)
      if (this.checkoutIds.get(itemId) === checkoutId)
        this.checkoutIds.delete(itemId);
    const openItemIds = checkout.openItemIds.filter(itemId =>
      this.checkoutIds.has(itemId),
    );
    if (openItemIds.length)
      this.checkouts.set(checkoutId, { ...checkout, openItemIds });
    else this.checkouts.delete(checkoutId);
  }

  private setDue(checkoutId: string, dueAt: string): void {
    const checkout = this.checkouts.get(checkoutId);
    if (checkout) this.checkouts.set(checkoutId, { ...checkout, dueAt });
  }

  private note(entries: readonly ({ itemId: string } & Findings)[]): void {
    for (const entry of entries.filter(hasFindings)) {
      const before = this.healthOf(entry.itemId);
      if (before) this.health.set(entry.itemId, healthAfter(before, entry));
    }
  }

  private rollBack({ moves, checkouts, health }: Rollback): void {
    for (const { itemId, from, to } of moves) {
      if ((this.checkoutIds.get(itemId) ?? null) !== from) continue;
      const earlier = checkouts.find(({ id }) => id === to);
      if (from === to) {
        if (earlier) this.setDue(earlier.id, earlier.dueAt);
        continue;
      }
      if (from) this.release(from, [itemId]);
      if (earlier) this.hold(earlier, [itemId]);
    }
    for (const { itemId, ...before } of health) this.health.set(itemId, before);
  }
}
