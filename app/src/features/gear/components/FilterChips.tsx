import type { ReactElement } from 'react';

import { type GearFilter, itemStatuses } from '@gear-tracker/domain';

import { Chip, ChipRow } from '@app/components';
import { useSelect } from '@app/store';

import { ownershipLabels, statusLabels } from '../options';

interface Props {
  filter: GearFilter;
  onChange: (filter: GearFilter) => void;
}

/** The statuses, a tap away, and under them whatever else was chosen in the sheet. */
export function FilterChips({ filter, onChange }: Props): ReactElement {
  const { category, locationId, kitId, ownership } = filter;
  const locations = useSelect(state => state.records.locations);
  const kits = useSelect(state => state.records.kits);
  const chosen = Object.entries({
    category,
    locationId:
      locationId && (locations.get(locationId)?.name ?? 'Deleted location'),
    ownership: ownership && ownershipLabels[ownership],
    kitId: kitId && (kits.get(kitId)?.name ?? 'Deleted kit'),
  }).filter((entry): entry is [string, string] => !!entry[1]);
  const change = (part: GearFilter): void => onChange({ ...filter, ...part });
  return (
    <>
      <ChipRow label="Status">
        <Chip
          label="All"
          selected={!filter.status}
          onPress={() => change({ status: undefined })}
        />
        {itemStatuses.map(status => (
          <Chip
            key={status}
            label={statusLabels[status]}
            selected={status === filter.status}
            onPress={() =>
              change({ status: status === filter.status ? undefined : status })
            }
          />
        ))}
      </ChipRow>
      {chosen.length > 0 && (
        <ChipRow wrap label="Filters in use">
          {chosen.map(([field, label]) => (
            <Chip
              key={field}
              icon="close"
              label={label}
              aria-label={`Remove filter ${label}`}
              onPress={() => change({ [field]: undefined })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
