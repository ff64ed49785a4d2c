import { type ReactElement, useState } from 'react';

import type { Item, ProductionEvent } from '@gear-tracker/domain';

import { type Action, Banner, Button } from '@app/components';
import { GearPickerModal } from '@app/features/common/GearPickerModal';
import { useSave } from '@app/features/common/useSave';
import { isRefusal } from '@app/store';

import { useReservationWarning } from '../useReservationWarning';

interface Failure {
  message: string;
  itemIds: string[];
  blockedIds: string[];
}

/** Picks gear and reserves it. A refused choice is kept, to be changed or sent without what blocks it. */
export function ReserveGear({
  event,
  reservedIds,
}: {
  event: ProductionEvent;
  reservedIds: readonly string[];
}): ReactElement {
  const save = useSave();
  const warning = useReservationWarning(event);
  const [picking, setPicking] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const reserved = new Set(reservedIds);
  const describe = (item: Item): string | null =>
    reserved.has(item.id) ? 'Already on the list' : warning(item);

  async function reserve(chosen: string[]): Promise<void> {
    const itemIds = chosen.filter(id => !reserved.has(id));
    setFailure(null);
    if (!itemIds.length) return;
    setBusy(true);
    try {
      await save('POST', `/events/${event.id}/reservations`, { itemIds });
    } catch (error) {
      const blockedIds = (isRefusal(error) && error.body.itemIds) || [];
      setFailure({ message: (error as Error).message, itemIds, blockedIds });
    }
    setBusy(false);
  }

  function waysOn({ itemIds, blockedIds }: Failure): Action[] {
    const rest = itemIds.filter(id => !blockedIds.includes(id));
    const retry = {
      label: blockedIds.length
        ? `Reserve the other ${rest.length}`
        : 'Try again',
      onPress: () => reserve(rest),
    };
    const change = {
      label: 'Change the choice',
      onPress: () => setPicking(true),
    };
    return rest.length ? [retry, change] : [change];
  }

  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          title="Not reserved"
          message={failure.message}
          actions={waysOn(failure)}
          onDismiss={() => setFailure(null)}
        />
      )}
      <Button
        variant={reserved.size ? 'tinted' : 'filled'}
        icon="plus"
        label="Reserve gear"
        busy={busy}
        onPress={() => setPicking(true)}
      />
      <GearPickerModal
        visible={picking}
        title="Reserve gear"
        value={failure?.itemIds ?? []}
        onChange={reserve}
        describe={describe}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
