import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  type PasswordChange,
  passwordChangeSchema,
} from '@gear-tracker/domain';

import { submitter } from '@app/features/common/submit';
import { useAccount } from '@app/store';

export function usePasswordForm(
  asksForCurrent: boolean,
  onDone: () => void,
): { form: UseFormReturn<PasswordChange>; submit(): Promise<void> } {
  const account = useAccount();
  const form = useForm<PasswordChange>({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: {
      currentPassword: asksForCurrent ? '' : undefined,
      newPassword: '',
    },
  });
  const submit = submitter(form, async body => {
    await account.api.call({ method: 'POST', url: '/auth/password', body });
    const { me } = account.state;
    if (me) await account.change({ me: { ...me, hasPassword: true } });
    onDone();
  });
  return { form, submit };
}
