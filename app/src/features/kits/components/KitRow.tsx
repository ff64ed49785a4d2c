import type { ReactElement } from 'react';

import { countOf, type Kit } from '@gear-tracker/domain';

import { Row } from '@app/components';
import { useGo } from '@app/navigation/routes';

import { useKitGear } from '../useKitGear';
import { KitBadges } from './KitBadges';

export function KitRow({ kit }: { kit: Kit }): ReactElement {
  const go = useGo();
  const pieces = useKitGear(kit);
  return (
    <Row
      icon="briefcase"
      hue="orange"
      title={kit.name}
      subtitle={countOf(pieces.length, 'item')}
      badges={<KitBadges pieces={pieces} />}
      onPress={() => go.navigate('Kit', { id: kit.id })}
    />
  );
}
