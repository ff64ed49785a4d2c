import { isLender, partnerIdOf } from '@gear-tracker/domain';

import { insertRows, type Row } from '@server/db';
import { updateRows } from '@server/spine/collection';
import { lockPartner, type Side } from '@server/spine/locks';

type Mirrored = 'shares' | 'borrowRequests';

/** The two workspaces of a share or a request, both locked. */
export interface Pair {
  lender: Side;
  borrower: Side;
  /** Whichever of the two is not the caller's. */
  partner: Side;
}

export function lockPair(own: Side, row: Row<Mirrored>): Pair {
  const partner = lockPartner(own, partnerIdOf(row) ?? '');
  return isLender(row)
    ? { lender: own, borrower: partner, partner }
    : { lender: partner, borrower: own, partner };
}

const eachSide = ({ lender, borrower }: Pair): [Side, string][] => [
  [lender, borrower.workspace.name],
  [borrower, lender.workspace.name],
];

export async function insertOnBoth<K extends Mirrored>(
  pair: Pair,
  table: K,
  values: Omit<
    Row<K>,
    'workspaceId' | 'rev' | 'partnerName' | 'fromWorkspaceId' | 'toWorkspaceId'
  >,
): Promise<void> {
  const rows = eachSide(pair).map(([{ workspaceId, rev }, partnerName]) => ({
    ...values,
    workspaceId,
    rev,
    partnerName,
    fromWorkspaceId: pair.lender.workspaceId,
    toWorkspaceId: pair.borrower.workspaceId,
  }));
  await insertRows(pair.lender.db, table, rows as Row<K>[]);
}

export async function updateOnBoth<K extends Mirrored>(
  pair: Pair,
  table: K,
  id: string,
  values: Partial<Row<K>>,
): Promise<void> {
  for (const [side, partnerName] of eachSide(pair))
    await updateRows(side, table, [id], { ...values, partnerName });
}
