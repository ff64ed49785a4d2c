import type { ReactElement } from 'react';

import { conditions } from '@gear-tracker/domain';

import { FormPicker, FormText, Section } from '@app/components';
import { capitalized } from '@app/features/common/time';

import type { ItemFormControl } from '../itemForm';
import { CategoryField } from './CategoryField';

const conditionOptions = conditions.map(id => ({ id, title: capitalized(id) }));
const asCode = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface Props {
  control: ItemFormControl;
  isNew: boolean;
}

export function ItemFields({ control, isNew }: Props): ReactElement {
  return (
    <>
      <Section>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoFocus={isNew}
          autoCorrect={false}
        />
        <FormText
          control={control}
          name="assetTag"
          label="Asset tag"
          hint={
            isNew
              ? 'Leave it blank to get the next free tag.'
              : 'Printed QR codes keep working if the tag changes.'
          }
          {...asCode}
        />
      </Section>
      <Section title="Details">
        <FormText
          control={control}
          name="serial"
          label="Serial number"
          {...asCode}
        />
        <FormText
          control={control}
          name="brand"
          label="Brand"
          autoCorrect={false}
        />
        <FormText
          control={control}
          name="model"
          label="Model"
          autoCorrect={false}
        />
        <CategoryField control={control} />
        <FormPicker
          control={control}
          name="condition"
          label="Condition"
          options={conditionOptions}
        />
      </Section>
      <Section title="Worth">
        <FormText
          control={control}
          name="value"
          label="Value"
          keyboard="decimal"
        />
        <FormText
          control={control}
          name="currency"
          label="Currency"
          {...asCode}
        />
      </Section>
    </>
  );
}
