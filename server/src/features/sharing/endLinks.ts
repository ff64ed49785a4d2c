import { partnerIdOf, refuse, unique } from '@gear-tracker/domain';

import { fromJson, isIn, type Row, toJson } from '@server/db';
import { cancelReservations } from '@server/features/events/reserve';
import type { WriteContext } from '@server/spine/context';
import { lockPartners, type Side } from '@server/spine/locks';

import { mailManagers } from './notify';
import { lockPair, updateOnBoth } from './pair';

export const activeShares = ({
  db,
  workspaceId,
}: Side): Promise<Row<'shares'>[]> =>
  db
    .selectFrom('shares')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('status', '=', 'active')
    .execute();

/** Ends these active shares on both sides, with their open requests and reservations. */
export async function endShares(
  own: Side,
  rows: readonly Row<'shares'>[],
): Promise<void> {
  const partners = lockPartners(
    own,
    unique(rows.flatMap(row => partnerIdOf(row) ?? [])),
  );
  const open = await own.db
    .selectFrom('borrowRequests')
    .selectAll()
    .where('workspaceId', '=', own.workspaceId)
    .where('status', 'in', ['requested', 'approved'])
    .where(
      isIn(
        own.db,
        'shareId',
        rows.map(({ id }) => id),
      ),
    )
    .execute();
  const lent = open.find(request => fromJson(request.lentItemIds).length);
  if (lent)
    throw refuse.conflict(
      'still_lent',
      `Gear is still on loan between you and ${lent.partnerName}. Return it first.`,
    );

  for (const request of open) {
    const pair = lockPair(own, request);
    await cancelReservations(pair.lender, request.id);
    await updateOnBoth(pair, 'borrowRequests', request.id, {
      status: 'cancelled',
    });
  }
  for (const row of rows)
    await updateOnBoth(lockPair(own, row), 'shares', row.id, {
      status: 'ended',
      itemIds: toJson([]),
    });
  for (const partner of partners)
    await mailManagers(
      partner,
      `${own.workspace.name} stopped sharing gear with you`,
      'Neither of you sees the other’s gear any more, and open requests between you are cancelled.',
    );
}

/** Before a workspace is deleted. Refuses while gear is lent or borrowed. */
export const endLinks = async (context: WriteContext): Promise<void> =>
  endShares(context, await activeShares(context));
