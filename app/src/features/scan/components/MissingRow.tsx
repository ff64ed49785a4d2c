import type { ReactElement } from 'react';

import { itemTitle } from '@gear-tracker/domain';

import { GearRow } from '@app/features/common/GearRow';
import { useGear } from '@app/store';

import { useTray } from '../useTray';

/** Gear that the event still waits for. Its button stands in for a label that will not scan. */
export function MissingRow({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const tray = useTray();
  const gear = useGear(itemId);
  if (!gear) return null;
  return (
    <GearRow
      itemId={itemId}
      {...(gear.status === 'available' && { trailing: null })}
      actions={[
        {
          label: `Add ${itemTitle(gear.item)} to the tray`,
          icon: 'plus',
          onPress: () => tray.read([{ kind: 'item', id: itemId }]),
        },
      ]}
    />
  );
}
