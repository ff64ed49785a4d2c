import type { ReactElement } from 'react';

import { type RowProps, Text } from '@app/components';
import { useGear } from '@app/store';

import type { GearChoice } from './gearChoice';
import { GearRow } from './GearRow';

type Props = { itemId: string } & Pick<GearChoice, 'describe'> &
  Partial<RowProps>;

/** An item in a picker, with the picker's warning about it. */
export function ChoiceRow({ describe, ...row }: Props): ReactElement {
  const gear = useGear(row.itemId);
  const warning = gear && describe?.(gear.item);
  const badges = (
    <Text variant="subhead" tone="warning">
      {warning}
    </Text>
  );
  return <GearRow {...row} {...(!!warning && { badges })} />;
}
