import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../basics/Icon';
import { Button } from '../controls/Button';
import { TextField } from '../forms/TextField';
import { Row } from '../lists/Row';
import { Section } from '../lists/Section';
import { Dialog } from './Dialog';
import type {
  ChooseOptions,
  ConfirmOptions,
  PromptOptions,
} from './useDialogs';

interface ConfirmProps extends ConfirmOptions {
  onAnswer: (confirmed: boolean) => void;
  children?: ReactNode;
  inPlace?: boolean;
}

export function ConfirmDialog({
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  destructive,
  onAnswer,
  ...dialog
}: ConfirmProps): ReactElement {
  const cancel = (): void => onAnswer(false);
  return (
    <Dialog
      {...dialog}
      sticky={!!dialog.children}
      onClose={cancel}
      buttons={
        <>
          <View style={styles.button}>
            <Button variant="tinted" label={cancelLabel} onPress={cancel} />
          </View>
          <View style={styles.button}>
            <Button
              tone={destructive ? 'danger' : 'info'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </View>
        </>
      }
    />
  );
}

export function PromptDialog({
  label,
  initialValue = '',
  placeholder,
  keyboard,
  secure,
  maxLength,
  validate,
  onAnswer,
  ...dialog
}: PromptOptions & { onAnswer: (text: string | null) => void }): ReactElement {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();

  function submit(): void {
    const problem = validate?.(text);
    if (problem) setError(problem);
    else onAnswer(text);
  }

  return (
    <ConfirmDialog
      {...dialog}
      onAnswer={confirmed => (confirmed ? submit() : onAnswer(null))}
    >
      <Section>
        <TextField
          autoFocus
          label={label ?? dialog.title}
          value={text}
          onChangeText={setText}
          onSubmit={submit}
          {...{ placeholder, keyboard, secure, maxLength, error }}
        />
      </Section>
    </ConfirmDialog>
  );
}

export function ChoiceDialog<Id extends string>({
  options,
  onAnswer,
  ...dialog
}: ChooseOptions<Id> & { onAnswer: (id: Id | null) => void }): ReactElement {
  const cancel = (): void => onAnswer(null);
  return (
    <Dialog
      {...dialog}
      low
      onClose={cancel}
      buttons={<Button grow variant="tinted" label="Cancel" onPress={cancel} />}
    >
      <Section>
        {options.map(({ id, icon, destructive, ...words }) => {
          const tone = destructive ? 'danger' : 'tint';
          return (
            <Row
              key={id}
              {...words}
              titleTone={tone}
              leading={icon && <Icon name={icon} tone={tone} />}
              chevron={false}
              onPress={() => onAnswer(id)}
            />
          );
        })}
      </Section>
    </Dialog>
  );
}

// Side by side while both labels fit, stacked when they do not.
const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' },
});
