import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormPicker, FormText, Section } from '@app/components';
import { conditionOptions } from '@app/features/common/conditionOptions';
import { PhotoField } from '@app/features/photos/PhotoField';

import type { ItemForm } from '../itemForm';
import { CatalogRow } from './CatalogRow';
import { CategoryField } from './CategoryField';
import { LocationField } from './LocationField';
import { OwnershipFields } from './OwnershipFields';

const asCode = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface Props {
  form: ItemForm;
  isNew: boolean;
}

export function ItemFields({ form, isNew }: Props): ReactElement {
  const { control } = form;
  return (
    <>
      <Section>
        <CatalogRow form={form} />
      </Section>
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
        <CategoryField control={control} />
        <LocationField control={control} />
      </Section>
      <Controller
        control={control}
        name="photoKeys"
        render={({ field }) => (
          <PhotoField value={field.value} onChange={field.onChange} />
        )}
      />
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
      <OwnershipFields control={control} />
    </>
  );
}
