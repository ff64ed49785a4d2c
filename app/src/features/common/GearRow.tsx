import type { ReactElement } from 'react';

import { Row, type RowProps } from '@app/components';
import { Thumbnail } from '@app/features/photos/Thumbnail';
import { holderName, useGear, useNow, useSelect } from '@app/store';

import { StatusBadge, UnsyncedBadge } from './badges';
import { CategoryPicture } from './CategoryPicture';
import { OwnershipBadge } from './OwnershipBadge';

const pictureSize = 36;

/** An item in any list: its picture, name, tag, holder and status. */
export function GearRow({
  itemId,
  ...row
}: { itemId: string } & Partial<RowProps>): ReactElement | null {
  const gear = useGear(itemId);
  const members = useSelect(state => state.records.members);
  const now = useNow();
  if (!gear) return null;
  const { item, checkout, unsynced } = gear;
  const [photoKey] = item.photoKeys;
  return (
    <Row
      leading={
        // A checkbox takes the picture's place.
        row.selection ? null : photoKey ? (
          <Thumbnail photoKey={photoKey} size={pictureSize} />
        ) : (
          <CategoryPicture category={item.category} size={pictureSize} />
        )
      }
      title={item.name}
      subtitle={
        checkout
          ? `${item.assetTag} · ${holderName(checkout, members)}`
          : item.assetTag
      }
      trailing={<StatusBadge gear={gear} now={now} />}
      badges={
        (unsynced || item.ownership !== 'owned') && (
          <>
            <OwnershipBadge item={item} now={now} />
            {unsynced && <UnsyncedBadge />}
          </>
        )
      }
      chevron={false}
      {...row}
    />
  );
}
