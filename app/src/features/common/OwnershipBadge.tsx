import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { Item } from '@gear-tracker/domain';

import { Badge } from '@app/components';

import { formatDay } from './time';

/** Marks gear that is not the team's own. */
export function OwnershipBadge({
  item: { ownership, rentalReturnDate, retired },
  now,
}: {
  item: Item;
  now: number;
}): ReactElement | null {
  if (ownership === 'owned') return null;
  if (ownership === 'borrowed') return <Badge label="Borrowed" />;
  if (retired || !rentalReturnDate) return <Badge label="Rented in" />;
  const day = formatDay(rentalReturnDate, now);
  return dayjs(rentalReturnDate).isBefore(now, 'day') ? (
    <Badge label={`Rented · was due ${day}`} tone="danger" />
  ) : (
    <Badge label={`Rented until ${day}`} />
  );
}
