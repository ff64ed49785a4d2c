import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Item } from '@gear-tracker/domain';

import { Button, FormPage } from '@app/components';
import { changedFields } from '@app/features/common/changedFields';
import { GonePage } from '@app/features/common/GonePage';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { useTray } from '@app/features/scan/useTray';
import type { ScreenProps } from '@app/navigation/routes';
import { selectItems, selectWorkspace, useSelect } from '@app/store';

import { ItemFields } from '../components/ItemFields';
import { itemFormSchema, itemFormValues } from '../itemForm';
import { useAddAnother } from '../useAddAnother';

export function ItemFormScreen(props: ScreenProps<'ItemForm'>): ReactElement {
  const id = props.route.params?.id;
  const item = useSelect(state => selectItems(state).get(id ?? ''));
  return id && !item ? (
    <GonePage noun="item" />
  ) : (
    <ItemForm key={id} {...props} item={item} />
  );
}

function ItemForm({
  item,
  route,
  navigation,
}: ScreenProps<'ItemForm'> & { item?: Item }): ReactElement {
  const { assetTag, forTray } = route.params ?? {};
  const save = useSave();
  const tray = useTray();
  const currency = useSelect(state => selectWorkspace(state)?.currency);
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: itemFormValues(item ?? { assetTag, currency }),
  });
  const { isDirty, dirtyFields, defaultValues } = form.formState;
  const another = useAddAnother(form);

  const submit = submitter(form, async values => {
    if (item) {
      if (isDirty)
        await save(
          'PATCH',
          `/items/${item.id}`,
          changedFields(values, {
            ...dirtyFields,
            // The form's own mark for a list can be set when nothing in it changed.
            photoKeys:
              String(values.photoKeys) !== String(defaultValues?.photoKeys),
          }),
        );
      return navigation.goBack();
    }
    const { id } = await save<Item>('POST', '/items', values);
    if (!forTray) return navigation.replace('Item', { id });
    tray.add([{ kind: 'item', id }]);
    navigation.goBack();
  });

  return (
    <FormPage
      title={item ? 'Edit item' : 'New item'}
      dirty={isDirty}
      onSave={submit}
      busy={another.busy}
      error={another.error}
      footer={
        !item &&
        !forTray && (
          <Button
            variant="tinted"
            label="Save and add another"
            busy={another.busy}
            disabled={form.formState.isSubmitting}
            onPress={another.run}
          />
        )
      }
    >
      <ItemFields form={form} isNew={!item} />
    </FormPage>
  );
}
