import {
  gearWindowOf,
  type Item,
  type ProductionEvent,
  reservationBlocker,
  reservationDoubt,
} from '@gear-tracker/domain';

import { selectCustody, selectHolds, useSelect } from '@app/store';

/** What stands against reserving an item for the event: another booking, or a doubt that it will be there. */
export function useReservationWarning(
  event: ProductionEvent,
): (item: Item) => string | null {
  const holds = useSelect(selectHolds);
  const custody = useSelect(selectCustody);
  const span = gearWindowOf(event);
  return item => {
    const blocker = reservationBlocker(
      item,
      holds.get(item.id) ?? [],
      span,
      event.id,
    );
    return blocker?.reason === 'reserved'
      ? `Reserved for ${blocker.bookingName}`
      : reservationDoubt(item, custody.checkoutOf(item.id), {
          ...span,
          eventId: event.id,
        });
  };
}
