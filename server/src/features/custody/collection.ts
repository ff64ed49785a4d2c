import { sql } from 'kysely';

import {
  type Checkout,
  type CheckoutWithStatus,
  narrowKits,
  toIso,
  toIsoOrNull,
  withCheckoutStatus,
} from '@gear-tracker/domain';

import { fromJson, isIn, type Row } from '@server/db';
import type { Collection } from '@server/spine/collection';
import { type ReadContext, seesEvent, seesItem } from '@server/spine/context';

export function presentCheckout(
  context: Pick<ReadContext, 'scope'>,
  row: Row<'checkouts'>,
): Checkout {
  const visible = (itemIds: string[]): string[] =>
    context.scope ? itemIds.filter(id => seesItem(context, id)) : itemIds;
  const itemIds = visible(fromJson(row.itemIds));
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    itemIds,
    openItemIds: visible(fromJson(row.openItemIds)),
    kits: context.scope
      ? narrowKits(fromJson(row.kits), itemIds)
      : fromJson(row.kits),
    holderMemberId: row.holderMemberId,
    clientId: row.clientId,
    partnerWorkspaceId: row.partnerWorkspaceId,
    outsideHolderName: row.outsideHolderName,
    byMemberId: row.byMemberId,
    eventId:
      row.eventId && seesEvent(context, row.eventId) ? row.eventId : null,
    outAt: toIso(row.outAt),
    dueAt: toIso(row.dueAt),
    returnedAt: toIsoOrNull(row.returnedAt),
    outLat: row.outLat,
    outLng: row.outLng,
  };
}

export const describeCheckout = (
  context: Pick<ReadContext, 'scope' | 'now'>,
  row: Row<'checkouts'>,
): CheckoutWithStatus =>
  withCheckoutStatus(presentCheckout(context, row), context.now);

export const isOpen = sql<boolean>`"returnedAt" is null`;

export const checkouts: Collection<'checkouts'> = {
  kind: 'checkouts',
  noun: 'checkout',
  permission: 'gear.view',
  inScope: ({ db, workspaceId }, scope) =>
    sql`id in (select "checkoutId" from holdings where "workspaceId" = ${workspaceId} and ${isIn(db, 'itemId', [...scope.itemIds])})`,
  workingSet: () => isOpen,
  isClosed: row => row.returnedAt !== null,
  present: (context, rows) => rows.map(row => presentCheckout(context, row)),
};
