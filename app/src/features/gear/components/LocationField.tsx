import type { ReactElement } from 'react';

import type { Grouping } from '@gear-tracker/domain';

import { FormPicker } from '@app/components';
import { useSave } from '@app/features/common/useSave';
import { useSelect } from '@app/store';

import type { ItemFormControl } from '../itemForm';
import { groupingOptions } from '../options';

export function LocationField({
  control,
}: {
  control: ItemFormControl;
}): ReactElement {
  const save = useSave();
  const locations = useSelect(state => state.records.locations);
  return (
    <FormPicker
      control={control}
      name="locationId"
      label="Location"
      noneLabel="None"
      options={groupingOptions(locations)}
      onCreate={async name =>
        (await save<Grouping>('POST', '/locations', { name })).id
      }
    />
  );
}
