import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { isAdmin, newWorkspaceSchema } from '@gear-tracker/domain';

import { ActionRow, FormPage, FormText, Section } from '@app/components';
import { deviceDefaults } from '@app/features/account/deviceDefaults';
import { changedFields } from '@app/features/common/changedFields';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { useGo } from '@app/navigation/routes';
import {
  selectActor,
  selectWorkspace,
  useAccount,
  useSelect,
} from '@app/store';

import { LockedPage } from '../components/LockedPage';

export function WorkspaceFormScreen(): ReactElement {
  const go = useGo();
  const save = useSave();
  const account = useAccount();
  const { name, timeZone, currency } = useSelect(selectWorkspace) ?? {};
  const form = useForm({
    resolver: zodResolver(newWorkspaceSchema),
    defaultValues: { name, timeZone, currency },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  if (!isAdmin(useSelect(selectActor))) return <LockedPage title="Workspace" />;

  const submit = submitter(form, async values => {
    await save('PATCH', '/workspace', changedFields(values, dirtyFields));
    // The list of workspaces shows the name too. If this fails, the next start catches up.
    account.reloadMe().catch(() => {});
    go.goBack();
  });
  const takeDeviceZone = (): void =>
    form.setValue('timeZone', deviceDefaults().timeZone, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <FormPage title="Workspace" dirty={isDirty} onSave={submit}>
      <Section>
        <FormText
          control={control}
          name="name"
          label="Workspace name"
          autoCapitalize="words"
        />
      </Section>
      <Section footer="Reminder mail gives its times in this zone.">
        <FormText
          control={control}
          name="timeZone"
          label="Time zone"
          placeholder="Europe/Berlin"
          autoCorrect={false}
        />
        <ActionRow label="Use this device’s zone" onPress={takeDeviceZone} />
      </Section>
      <Section footer="For new items and orders. Existing amounts keep their currency.">
        <FormText
          control={control}
          name="currency"
          label="Currency"
          placeholder="EUR"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Section>
    </FormPage>
  );
}
