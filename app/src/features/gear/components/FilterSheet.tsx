import type { ReactElement } from 'react';

import type { GearFilter } from '@gear-tracker/domain';

import {
  PickerField,
  type PickerOption,
  Section,
  Sheet,
} from '@app/components';
import { useSelect } from '@app/store';

import {
  groupingOptions,
  labelOptions,
  ownershipLabels,
  statusLabels,
} from '../options';

interface Props {
  filter: GearFilter;
  /** What the filter leaves, such as "12 items". */
  summary: string;
  onChange: (filter: GearFilter) => void;
  onClose: () => void;
}

export function FilterSheet({
  filter,
  summary,
  onChange,
  onClose,
}: Props): ReactElement {
  const categories = useSelect(state => state.records.categories);
  const locations = useSelect(state => state.records.locations);
  const kits = useSelect(state => state.records.kits);
  const fields: [keyof GearFilter, string, PickerOption[]][] = [
    ['category', 'Category', groupingOptions(categories, 'name')],
    ['locationId', 'Location', groupingOptions(locations)],
    ['status', 'Status', labelOptions(statusLabels)],
    ['ownership', 'Ownership', labelOptions(ownershipLabels)],
    ['kitId', 'Kit', groupingOptions(kits)],
  ];
  return (
    <Sheet
      visible
      title="Filters"
      action={{ label: 'Reset', onPress: () => onChange({}) }}
      onClose={onClose}
    >
      <Section footer={summary}>
        {fields.map(([field, label, options]) => (
          <PickerField
            key={field}
            label={label}
            noneLabel="Any"
            options={options}
            value={filter[field]}
            onChange={id => onChange({ ...filter, [field]: id ?? undefined })}
          />
        ))}
      </Section>
    </Sheet>
  );
}
