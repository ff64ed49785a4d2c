import type { ReactElement } from 'react';

import { itemTitle, type ProductionEvent } from '@gear-tracker/domain';

import { Banner, Button, Inline, Stack, useDialogs } from '@app/components';
import { ChoiceRow } from '@app/features/common/ChoiceRow';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useTray } from '@app/features/scan/useTray';
import { openTab, useGo } from '@app/navigation/routes';
import { useCan, useNow, useSelect } from '@app/store';

import { isOver, selectLoansByEvent } from '../selectors';
import type { EventGear, ReservedItem } from '../useEventGear';
import { useManifest } from '../useManifest';
import { useReservationWarning } from '../useReservationWarning';
import { ReserveGear } from './ReserveGear';

export function GearActions({
  event,
  gear,
}: {
  event: ProductionEvent;
  gear: EventGear;
}): ReactElement {
  const go = useGo();
  const tray = useTray();
  const mayEdit = useCan('event.edit');
  const over = isOver(event, useNow());
  const hasGearOut = useSelect(state =>
    selectLoansByEvent(state).has(event.id),
  );
  const exportManifest = useManifest(event, gear.items);

  function scan(): void {
    tray.chooseEvent(event);
    openTab(go, 'Scan', {});
  }

  return (
    <Stack gap="sm">
      {!!gear.error && (
        <Banner
          tone="warning"
          title="This list may be incomplete"
          message={gear.error}
        />
      )}
      {gear.items.length > 0 && (
        <Inline>
          {(!over || hasGearOut) && (
            <Button
              grow
              icon="qrcode-scan"
              label={over ? 'Scan back' : 'Load out'}
              onPress={scan}
            />
          )}
          <Button
            grow
            variant="tinted"
            icon="clipboard-list"
            label="Manifest"
            onPress={exportManifest}
          />
        </Inline>
      )}
      {mayEdit && !over && (
        <ReserveGear
          event={event}
          reservedIds={gear.items.map(({ reservation }) => reservation.itemId)}
        />
      )}
    </Stack>
  );
}

export function ReservedRow({
  event,
  item,
}: {
  event: ProductionEvent;
  item: ReservedItem;
}): ReactElement {
  const go = useGo();
  const save = useSave();
  const attempt = useAttempt();
  const { toast } = useDialogs();
  const warning = useReservationWarning(event);
  const over = isOver(event, useNow());
  const mayEdit = useCan('event.edit') && !over;
  const { id, itemId, start, end } = item.reservation;

  async function cancel(): Promise<void> {
    await save('DELETE', `/reservations/${id}`);
    const restore = (): Promise<unknown> =>
      save('POST', `/events/${event.id}/reservations`, {
        itemIds: [itemId],
        start,
        end,
      });
    toast({
      message: `${item.name} is off the list`,
      action: { label: 'Undo', onPress: () => attempt(restore) },
    });
  }

  return (
    <ChoiceRow
      itemId={itemId}
      describe={over ? undefined : warning}
      onPress={() => go.push('Item', { id: itemId })}
      actions={
        mayEdit
          ? [
              {
                label: `Remove ${itemTitle(item)}`,
                icon: 'close',
                onPress: () => attempt(cancel),
              },
            ]
          : undefined
      }
    />
  );
}
