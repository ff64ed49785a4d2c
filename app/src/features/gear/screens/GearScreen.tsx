import type { ReactElement } from 'react';

import { ListPage } from '@app/components';
import { GearRow } from '@app/features/common/GearRow';
import { selectItemIndex, useSelect } from '@app/store';

export function GearScreen(): ReactElement {
  const index = useSelect(selectItemIndex);
  return (
    <ListPage
      root
      title="Gear"
      data={index}
      keyOf={({ item }) => item.id}
      renderRow={({ item }) => <GearRow itemId={item.id} />}
    />
  );
}
