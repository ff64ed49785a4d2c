import type { ReactElement } from 'react';

import { type ItemStatus, itemStatuses } from '@gear-tracker/domain';

import { Chip, ChipRow } from '@app/components';

const labels: Record<ItemStatus, string> = {
  available: 'Available',
  checked_out: 'Out',
  in_repair: 'In repair',
  retired: 'Retired',
};

interface Props {
  value: ItemStatus | undefined;
  onChange: (status: ItemStatus | undefined) => void;
}

export function StatusChips({ value, onChange }: Props): ReactElement {
  return (
    <ChipRow label="Status">
      <Chip label="All" selected={!value} onPress={() => onChange(undefined)} />
      {itemStatuses.map(status => (
        <Chip
          key={status}
          label={labels[status]}
          selected={status === value}
          onPress={() => onChange(status === value ? undefined : status)}
        />
      ))}
    </ChipRow>
  );
}
