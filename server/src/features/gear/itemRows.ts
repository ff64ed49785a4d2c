import {
  type ItemChange,
  itemSearchKey,
  matchKey,
  newId,
  toHundredths,
  vendorReturnDate,
} from '@gear-tracker/domain';

import { type Row, toJson } from '@server/db';
import type { WriteContext } from '@server/spine/context';

export const blankItemRow = ({
  workspaceId,
  rev,
  now,
  workspace,
}: Pick<WriteContext, 'workspaceId' | 'rev' | 'now'> & {
  workspace: { currency: string };
}): Row<'items'> => ({
  workspaceId,
  id: newId(),
  rev,
  name: '',
  brand: null,
  model: null,
  category: null,
  locationId: null,
  serial: null,
  assetTag: '',
  tagKey: '',
  searchKey: '',
  condition: 'good',
  value: null,
  currency: workspace.currency,
  photoKeys: toJson([]),
  ownership: 'owned',
  rentalReturnDate: null,
  sourceWorkspaceId: null,
  sourceItemId: null,
  kitId: null,
  catalogRef: null,
  needsRepair: 0,
  retired: 0,
  createdAt: now,
});

/** The row with the given fields changed and its derived columns brought up to date. A blank tag keeps the old one. */
export function changedItemRow(
  row: Row<'items'>,
  { value, photoKeys, assetTag, ...plain }: ItemChange,
): Row<'items'> {
  const given = Object.fromEntries(
    Object.entries(plain).filter(([, field]) => field !== undefined),
  );
  const changed: Row<'items'> = {
    ...row,
    ...given,
    assetTag: assetTag ?? row.assetTag,
  };
  if (value !== undefined)
    changed.value = value === null ? null : toHundredths(value);
  if (photoKeys) changed.photoKeys = toJson(photoKeys);
  if (row.ownership === 'borrowed') changed.ownership = 'borrowed';
  changed.rentalReturnDate = vendorReturnDate(
    changed.ownership,
    changed.rentalReturnDate,
  );
  changed.tagKey = matchKey(changed.assetTag);
  changed.searchKey = itemSearchKey(changed);
  return changed;
}
