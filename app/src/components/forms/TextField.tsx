import { type ReactElement, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { space, useTheme } from '@app/theme';

import { IconButton } from '../controls/Button';
import { Field, type FieldProps, inputStyle } from './Field';

type Passed =
  | 'placeholder'
  | 'multiline'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'maxLength'
  | 'readOnly'
  | 'enterKeyHint';

export interface TextFieldProps
  extends FieldProps, Pick<TextInputProps, Passed> {
  value: string;
  onChangeText: (text: string) => void;
  keyboard?: 'text' | 'email' | 'decimal' | 'numeric' | 'tel' | 'url';
  secure?: boolean;
  onSubmit?: () => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  keyboard = 'text',
  secure,
  onSubmit,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isProse = keyboard === 'text' && !secure;
  return (
    <Field {...{ label, error, hint, focused, noteId }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={error || hint ? noteId : undefined}
        autoCapitalize={isProse ? 'sentences' : 'none'}
        autoCorrect={isProse}
        inputMode={keyboard}
        secureTextEntry={secure && !revealed}
        placeholderTextColor={colors.secondary}
        {...input}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { color: input.readOnly ? colors.secondary : colors.text },
        ]}
      />
      {secure && (
        <IconButton
          icon={revealed ? 'eye-off' : 'eye'}
          label={revealed ? 'Hide characters' : 'Show characters'}
          tone="secondary"
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...inputStyle, paddingHorizontal: 0 },
  multiline: {
    minHeight: 96,
    paddingBottom: space.md,
    paddingTop: space.md,
    textAlignVertical: 'top',
  },
});
