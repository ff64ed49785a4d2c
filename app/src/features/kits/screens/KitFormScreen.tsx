import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  type Item,
  type Kit,
  kitContentsChange,
  type NewKit,
  newKitSchema,
} from '@gear-tracker/domain';

import { FormPage, FormText, Section } from '@app/components';
import { GearPicker } from '@app/features/common/GearPicker';
import { GonePage } from '@app/features/common/GonePage';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { useSelect } from '@app/store';

export function KitFormScreen({ route }: ScreenProps<'KitForm'>): ReactElement {
  const id = route.params?.id;
  const kit = useSelect(state => state.records.kits.get(id ?? ''));
  return id && !kit ? <GonePage noun="kit" /> : <KitForm key={id} kit={kit} />;
}

function KitForm({ kit }: { kit?: Kit }): ReactElement {
  const go = useGo();
  const save = useSave();
  const kits = useSelect(state => state.records.kits);
  // The kit may change while the form is open. Only what was changed here is sent.
  const [itemIdsAtStart] = useState(kit?.itemIds ?? []);
  const form = useForm<NewKit>({
    resolver: zodResolver(newKitSchema),
    defaultValues: { name: kit?.name ?? '', itemIds: itemIdsAtStart },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const contents = useController({ control, name: 'itemIds' });

  const submit = submitter(form, async values => {
    if (!kit) {
      const { id } = await save<Kit>('POST', '/kits', values);
      return go.replace('Kit', { id });
    }
    if (isDirty)
      await save('PATCH', `/kits/${kit.id}`, {
        name: dirtyFields.name ? values.name : undefined,
        ...kitContentsChange(itemIdsAtStart, values.itemIds ?? []),
      });
    go.goBack();
  });

  const otherKit = ({ kitId }: Item): string | null =>
    kitId && kitId !== kit?.id
      ? `Already in ${kits.get(kitId)?.name ?? 'another kit'}. Take it out there first.`
      : null;

  return (
    <FormPage
      title={kit ? 'Edit kit' : 'New kit'}
      dirty={isDirty}
      onSave={submit}
    >
      <Section>
        <FormText control={control} name="name" label="Name" autoFocus={!kit} />
      </Section>
      <GearPicker
        withoutKits
        label="Contents"
        value={contents.field.value ?? []}
        onChange={contents.field.onChange}
        error={contents.fieldState.error?.message}
        describe={otherKit}
      />
    </FormPage>
  );
}
