import type { ReactElement } from 'react';

import { isOverdue, type ItemStatus } from '@gear-tracker/domain';

import { Badge, Inline } from '@app/components';
import { UnsyncedBadge } from '@app/features/common/badges';
import { type Gear, useNow } from '@app/store';

/** "Available" for a kit that can go out whole; otherwise what is keeping it. */
export function KitBadges({
  pieces,
}: {
  pieces: readonly Gear[];
}): ReactElement {
  const now = useNow();
  const count = (wanted: ItemStatus): number =>
    pieces.filter(({ status }) => status === wanted).length;
  const [out, inRepair, retired] = [
    count('checked_out'),
    count('in_repair'),
    count('retired'),
  ];
  const overdue = pieces.some(
    ({ checkout }) => checkout && isOverdue(checkout, now),
  );
  return (
    <Inline wrap gap="xs">
      {!pieces.length && <Badge label="Empty" tone="neutral" />}
      {pieces.length > 0 && count('available') === pieces.length && (
        <Badge label="Available" tone="success" />
      )}
      {out > 0 && (
        <Badge
          label={
            out === pieces.length ? 'Out' : `${out} of ${pieces.length} out`
          }
          tone="info"
        />
      )}
      {overdue && <Badge label="Overdue" tone="danger" />}
      {inRepair > 0 && <Badge label={`${inRepair} in repair`} tone="warning" />}
      {retired > 0 && <Badge label={`${retired} retired`} tone="neutral" />}
      {pieces.some(({ unsynced }) => unsynced) && <UnsyncedBadge />}
    </Inline>
  );
}
