import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../dialogs/Questions';
import { Section } from '../lists/Section';
import { DateTimeField } from './DateTimeField';
import type { DateMode } from './dateValue';

interface Props {
  title: string;
  label?: string;
  mode?: DateMode;
  value: string | null;
  /** A message here keeps it open. */
  validate?: (value: string) => string | undefined;
  onChange: (value: string) => void;
  onClose: () => void;
}

export function DateTimeModal({
  visible,
  ...props
}: Props & { visible: boolean }): ReactElement | null {
  return visible ? <OpenDateTime {...props} /> : null;
}

function OpenDateTime({
  title,
  mode,
  label = mode === 'date' ? 'Date' : 'Date and time',
  value,
  validate,
  onChange,
  onClose,
}: Props): ReactElement {
  const [draft, setDraft] = useState(value);
  const [error, setError] = useState<string>();

  function finish(): void {
    if (!draft) return setError('Fill in every part of the date.');
    const problem = validate?.(draft);
    if (problem) return setError(problem);
    onChange(draft);
    onClose();
  }

  return (
    <ConfirmDialog
      inPlace
      title={title}
      confirmLabel="Done"
      onAnswer={done => (done ? finish() : onClose())}
    >
      <Section>
        <DateTimeField
          value={draft}
          onChange={setDraft}
          {...{ label, mode, error }}
        />
      </Section>
    </ConfirmDialog>
  );
}
