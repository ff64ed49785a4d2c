import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { type Member, memberChangeSchema } from '@gear-tracker/domain';

import { FormPage } from '@app/components';
import { changedFields } from '@app/features/common/changedFields';
import { GonePage } from '@app/features/common/GonePage';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { useSelect } from '@app/store';

import { AccessFields } from '../components/AccessFields';
import { LockedPage } from '../components/LockedPage';
import { useMayManage } from '../useMayManage';

export function MemberAccessScreen({
  route,
}: ScreenProps<'MemberAccess'>): ReactElement {
  const member = useSelect(state => state.records.members.get(route.params.id));
  const mayManage = useMayManage(member);
  if (!member) return <GonePage noun="person" />;
  if (!mayManage || !member.roleId)
    return <LockedPage title={member.displayName} />;
  return <AccessForm key={member.id} member={member} />;
}

function AccessForm({ member }: { member: Member }): ReactElement {
  const go = useGo();
  const save = useSave();
  const { id, roleId, scopeEventIds, scopeItemIds } = member;
  const form = useForm({
    resolver: zodResolver(memberChangeSchema),
    defaultValues: { roleId: roleId ?? '', scopeEventIds, scopeItemIds },
  });
  const { isDirty, dirtyFields } = form.formState;
  const submit = submitter(form, async values => {
    if (isDirty)
      await save('PATCH', `/members/${id}`, changedFields(values, dirtyFields));
    go.goBack();
  });
  return (
    <FormPage title={member.displayName} dirty={isDirty} onSave={submit}>
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
    </FormPage>
  );
}
