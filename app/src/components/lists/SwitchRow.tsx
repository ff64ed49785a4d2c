import type { ReactElement } from 'react';

import { Row, type RowProps } from './Row';
import { Toggle } from './Toggle';

export interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'hue' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  return (
    <Row
      {...row}
      selection="switch"
      selected={value}
      onPress={() => onChange(!value)}
      trailing={<Toggle on={value} />}
    />
  );
}
