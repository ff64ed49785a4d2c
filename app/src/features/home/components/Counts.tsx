import { createSelector } from '@reduxjs/toolkit';
import { type ReactElement, useMemo } from 'react';

import { CountTile, TileGrid } from '@app/components';
import { countOut } from '@app/features/custody/holdings';
import { openTab, useGo } from '@app/navigation/routes';
import {
  gearOf,
  selectCustody,
  selectItems,
  useNow,
  useSelect,
} from '@app/store';

const selectFlaggedIds = createSelector([selectItems], items =>
  [...items.values()].filter(item => item.needsRepair).map(({ id }) => id),
);

const selectGearCount = createSelector(
  [selectItems],
  items => [...items.values()].filter(item => !item.retired).length,
);

const selectRepairCount = createSelector(
  [selectFlaggedIds, selectItems, selectCustody],
  (flagged, items, custody) =>
    [...new Set([...flagged, ...custody.health.keys()])].filter(id => {
      const item = items.get(id);
      return item && gearOf(item, custody).status === 'in_repair';
    }).length,
);

export function Counts(): ReactElement {
  const go = useGo();
  const now = useNow();
  const { checkouts } = useSelect(selectCustody);
  const { out, overdue } = useMemo(
    () => countOut(checkouts.values(), now),
    [checkouts, now],
  );
  const total = useSelect(selectGearCount);
  return (
    <TileGrid>
      <CountTile
        label="Out"
        count={out}
        icon="tray-arrow-up"
        hue="blue"
        onPress={() => openTab(go, 'WhoHasWhat', { show: 'all' })}
      />
      <CountTile
        label="Overdue"
        count={overdue}
        icon="clock-alert"
        hue="red"
        onPress={() => openTab(go, 'WhoHasWhat', { show: 'overdue' })}
      />
      <CountTile
        label="In repair"
        count={useSelect(selectRepairCount)}
        icon="wrench"
        hue="orange"
        onPress={() => openTab(go, 'Gear', { status: 'in_repair' })}
      />
      <CountTile
        label="All gear"
        count={total}
        icon="video"
        hue="gray"
        onPress={() => openTab(go, 'Gear', {})}
      />
    </TileGrid>
  );
}
