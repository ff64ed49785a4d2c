import type { ReactElement } from 'react';

import { Banner, Button, Stack } from '@app/components';

import type { Submission } from '../useSubmission';

/** A form's main button, under the reason why it last failed. */
export function SubmitButton({
  label,
  submission: { submit, busy, failure },
}: {
  label: string;
  submission: Submission;
}): ReactElement {
  return (
    <Stack>
      {!!failure && <Banner tone="danger" message={failure} />}
      <Button large label={label} busy={busy} onPress={submit} />
    </Stack>
  );
}
