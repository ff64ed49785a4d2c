import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { mayShapeRoles, newRoleSchema, type Role } from '@gear-tracker/domain';

import {
  ActionRow,
  FormPage,
  FormSwitch,
  FormText,
  Section,
  useDialogs,
} from '@app/components';
import { changedFields } from '@app/features/common/changedFields';
import { GonePage } from '@app/features/common/GonePage';
import { submitter } from '@app/features/common/submit';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { selectActor, useSelect } from '@app/store';

import { LockedPage } from '../components/LockedPage';
import { PermissionGrid } from '../components/PermissionGrid';

export function RoleFormScreen({
  route,
}: ScreenProps<'RoleForm'>): ReactElement {
  const id = route.params?.id;
  const role = useSelect(state => state.records.roles.get(id ?? ''));
  const actor = useSelect(selectActor);
  if (!mayShapeRoles(actor)) return <LockedPage title="Role" />;
  return id && !role ? (
    <GonePage noun="role" />
  ) : (
    <RoleForm key={id} role={role} />
  );
}

function RoleForm({ role }: { role?: Role }): ReactElement {
  const go = useGo();
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const form = useForm({
    resolver: zodResolver(newRoleSchema),
    defaultValues: {
      name: role?.name ?? '',
      permissions: role?.permissions ?? ['gear.view' as const],
      limitedToScope: role?.limitedToScope ?? false,
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const { field } = useController({ control, name: 'permissions' });

  const submit = submitter(form, async values => {
    await (role
      ? save('PATCH', `/roles/${role.id}`, changedFields(values, dirtyFields))
      : save('POST', '/roles', values));
    go.goBack();
  });

  async function remove({ id, name }: Role): Promise<void> {
    const question = {
      title: `Delete ${name}?`,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await save('DELETE', `/roles/${id}`);
    go.goBack();
  }

  return (
    <FormPage
      title={role ? 'Edit role' : 'New role'}
      dirty={isDirty}
      onSave={submit}
    >
      <Section>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoFocus={!role}
        />
        <FormSwitch
          control={control}
          name="limitedToScope"
          title="Limit to a scope"
          subtitle="Each member sees only what they are given"
        />
      </Section>
      <PermissionGrid value={field.value} onChange={field.onChange} />
      {role && (
        <Section>
          <ActionRow
            label="Delete role"
            destructive
            onPress={() => attempt(() => remove(role))}
          />
        </Section>
      )}
    </FormPage>
  );
}
