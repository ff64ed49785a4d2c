import {
  DAY,
  isLender,
  itemTitle,
  limits,
  newId,
  partnerIdOf,
  refuse,
  type Share,
  type ShareChange,
  shareCodeDays,
  shareCodeKey,
  type ShareWithCode,
  unique,
} from '@gear-tracker/domain';

import { fromJson, insertRows, type Row, toJson } from '@server/db';
import { namedItems } from '@server/features/events/reserve';
import { items } from '@server/features/gear/collections';
import {
  findRecord,
  findRow,
  findRows,
  updateRows,
} from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';
import { lockPartner } from '@server/spine/locks';
import { hashToken } from '@server/spine/vault';

import { presentShare, shares } from './collections';
import { activeShares, endShares } from './endLinks';
import { mailManagers } from './notify';
import { insertOnBoth, lockPair, updateOnBoth } from './pair';

const noCode = { codeHash: null, codeExpiresAt: null };
const hashCode = (code: string): string => hashToken(shareCodeKey(code));

function requireWholeWorkspace({ scope }: ReadContext): void {
  if (scope)
    throw refuse.forbidden('A role limited to a scope cannot link workspaces.');
}

export function requireNotEnded({ status }: Row<'shares'>): void {
  if (status === 'ended')
    throw refuse.conflict('ended', 'This share has ended.');
}

async function requireShareable(
  context: ReadContext,
  itemIds: readonly string[],
): Promise<void> {
  const rows = await findRows(context, items, itemIds);
  const borrowed = rows.find(({ ownership }) => ownership === 'borrowed');
  if (borrowed)
    throw refuse.conflict(
      'borrowed',
      `${itemTitle(borrowed)} is borrowed, so it cannot be shared on.`,
      { itemIds: [borrowed.id] },
    );
}

export async function createShare(
  context: WriteContext,
  itemIds: readonly string[] = [],
): Promise<ShareWithCode> {
  const { db, workspaceId, rev, now } = context;
  requireWholeWorkspace(context);
  await requireShareable(context, itemIds);
  const code = [newId(4), newId(4), newId(4)].join('-');
  const row: Row<'shares'> = {
    workspaceId,
    rev,
    id: newId(),
    fromWorkspaceId: workspaceId,
    toWorkspaceId: null,
    partnerName: null,
    itemIds: toJson(unique(itemIds)),
    status: 'pending',
    codeHash: hashCode(code),
    codeExpiresAt: now + shareCodeDays * DAY,
  };
  await insertRows(db, 'shares', [row]);
  return { ...presentShare(row), code };
}

/** Links the two workspaces, with an empty share back. Gives the inviter's share. */
export async function acceptShare(
  context: WriteContext,
  code: string,
): Promise<Share> {
  const { db, workspaceId, rev, workspace } = context;
  requireWholeWorkspace(context);
  const offer = await db
    .selectFrom('shares')
    .selectAll()
    .where('codeHash', '=', hashCode(code))
    .where('codeExpiresAt', '>', context.now)
    .executeTakeFirst();
  if (!offer) {
    const message = 'This code is wrong, used or expired. Ask for a new one.';
    throw refuse.notFound('code', { message, fields: { code: message } });
  }
  if (offer.workspaceId === workspaceId)
    throw refuse.invalid(
      'code',
      'This is your own code. The other workspace enters it.',
    );
  const partner = lockPartner(context, offer.workspaceId);
  const partnerName = partner.workspace.name;
  const linked = (await activeShares(context)).map(partnerIdOf);
  if (linked.includes(partner.workspaceId)) {
    const message = `You are already linked with ${partnerName}.`;
    throw refuse.conflict('already_linked', message, {
      fields: { code: message },
    });
  }

  const active = { ...noCode, status: 'active' as const };
  const accepted = { ...active, toWorkspaceId: workspaceId };
  await updateRows(partner, 'shares', [offer.id], {
    ...accepted,
    partnerName: workspace.name,
  });
  const row = { ...offer, ...accepted, workspaceId, rev, partnerName };
  await insertRows(db, 'shares', [row]);
  await insertOnBoth(
    { lender: context, borrower: partner, partner },
    'shares',
    {
      ...active,
      id: newId(),
      itemIds: toJson([]),
    },
  );
  await mailManagers(
    partner,
    `${workspace.name} is now your collaborator`,
    `${workspace.name} used your code. You can each choose gear to share.`,
  );
  return presentShare(row);
}

/** Requests that were already made stand. */
export async function changeShare(
  context: WriteContext,
  id: string,
  { addItemIds = [], removeItemIds = [] }: ShareChange,
): Promise<Share> {
  const row = await findRow(context, shares, id);
  if (!isLender(row))
    throw refuse.forbidden(
      'Only the owner of the gear chooses what is shared.',
    );
  requireNotEnded(row);
  await requireShareable(context, addItemIds);
  const before = new Set(fromJson(row.itemIds));
  await findRows(
    context,
    items,
    removeItemIds.filter(itemId => !before.has(itemId)),
  );
  const removed = new Set(removeItemIds);
  // Looking them up drops items that were deleted since they were shared.
  const kept = (await namedItems(context, [...before, ...addItemIds]))
    .map(item => item.id)
    .filter(itemId => !removed.has(itemId));
  if (kept.length > limits.itemsPerAction)
    throw refuse.invalid(
      'addItemIds',
      `Share at most ${limits.itemsPerAction} items with one collaborator.`,
    );
  const change = { itemIds: toJson(kept) };
  await (row.status === 'pending'
    ? updateRows(context, 'shares', [id], change)
    : updateOnBoth(lockPair(context, row), 'shares', id, change));
  return findRecord(context, shares, id);
}

/** Withdraws a code, or ends the link in both directions. */
export async function endShare(
  context: WriteContext,
  id: string,
): Promise<Share> {
  const row = await findRow(context, shares, id);
  if (row.status === 'pending')
    await updateRows(context, 'shares', [id], { ...noCode, status: 'ended' });
  if (row.status === 'active')
    await endShares(
      context,
      (await activeShares(context)).filter(
        other => partnerIdOf(other) === partnerIdOf(row),
      ),
    );
  return findRecord(context, shares, id);
}
