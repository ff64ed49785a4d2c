import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { PasswordChange } from '@gear-tracker/domain';

import { FormText } from '@app/components';

export function NewPasswordField(props: {
  control: Control<PasswordChange>;
  onSubmit?: () => void;
}): ReactElement {
  return (
    <FormText
      {...props}
      name="newPassword"
      label="New password"
      placeholder="At least 8 characters"
      secure
      autoComplete="new-password"
    />
  );
}
