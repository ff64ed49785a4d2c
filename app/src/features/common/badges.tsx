import type { ReactElement } from 'react';

import { isOverdue } from '@gear-tracker/domain';

import { Badge } from '@app/components';
import type { Gear } from '@app/store';

export const UnsyncedBadge = (): ReactElement => (
  <Badge label="Unsynced" tone="warning" />
);

export function StatusBadge({
  gear: { status, checkout },
  now,
}: {
  gear: Gear;
  now: number;
}): ReactElement {
  if (checkout)
    return isOverdue(checkout, now) ? (
      <Badge label="Overdue" tone="danger" />
    ) : (
      <Badge label="Out" tone="info" />
    );
  if (status === 'in_repair') return <Badge label="In repair" tone="warning" />;
  return status === 'retired' ? (
    <Badge label="Retired" tone="neutral" />
  ) : (
    <Badge label="Available" tone="success" />
  );
}
