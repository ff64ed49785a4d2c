import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormDateTime, FormPicker, Section } from '@app/components';

import type { ItemFormControl } from '../itemForm';
import { labelOptions, ownershipLabels } from '../options';

const options = labelOptions(ownershipLabels).filter(
  ({ id }) => id !== 'borrowed',
);

/** Nothing for borrowed gear, whose terms are its lender's. */
export function OwnershipFields({
  control,
}: {
  control: ItemFormControl;
}): ReactElement | null {
  const ownership = useWatch({ control, name: 'ownership' });
  if (!ownership) return null;
  return (
    <Section>
      <FormPicker
        control={control}
        name="ownership"
        label="Ownership"
        options={options}
      />
      {ownership === 'rented_in' && (
        <FormDateTime
          control={control}
          name="rentalReturnDate"
          mode="date"
          label="Return date"
          hint="Those who manage gear are reminded the day before."
        />
      )}
    </Section>
  );
}
