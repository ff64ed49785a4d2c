import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { unique } from '@gear-tracker/domain';

import { FormPicker } from '@app/components';
import { sortedBy, useSelect } from '@app/store';

import type { ItemFormControl } from '../itemForm';

/** A new category is made when the item is saved, so a discarded form leaves none behind. */
export function CategoryField({
  control,
}: {
  control: ItemFormControl;
}): ReactElement {
  const categories = useSelect(state => state.records.categories);
  const chosen = useWatch({ control, name: 'category' });
  const names = Array.from(categories.values(), ({ name }) => name);
  const options = sortedBy(
    unique(chosen ? [...names, chosen] : names),
    name => name,
  ).map(name => ({ id: name, title: name }));
  return (
    <FormPicker
      control={control}
      name="category"
      label="Category"
      noneLabel="None"
      options={options}
      onCreate={name => name}
    />
  );
}
