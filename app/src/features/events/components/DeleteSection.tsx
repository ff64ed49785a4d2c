import type { ReactElement } from 'react';

import { ActionRow, Section, useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useGo } from '@app/navigation/routes';

interface Props {
  label: string;
  name: string;
  consequence?: string;
  url: string;
}

/** Asks, deletes the record that the screen shows, and leaves. */
export function DeleteSection({
  label,
  name,
  consequence,
  url,
}: Props): ReactElement {
  const go = useGo();
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: consequence,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await save('DELETE', url);
    if (go.isFocused()) go.goBack();
  }

  return (
    <Section>
      <ActionRow
        destructive
        icon="delete"
        label={label}
        onPress={() => attempt(remove)}
      />
    </Section>
  );
}
