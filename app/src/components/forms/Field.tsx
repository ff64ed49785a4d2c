import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, sizes, space, useTheme } from '@app/theme';

import { focusRing } from '../basics/layout';
import { Text } from '../basics/Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** The message under a field: its error, or else its hint. */
export function FieldNote({
  error,
  hint,
  id,
}: Omit<FieldProps, 'label'> & { id?: string }): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text
      id={id}
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="footnote"
      tone={error ? 'danger' : 'secondary'}
      style={styles.note}
    >
      {error || hint}
    </Text>
  );
}

interface Props extends FieldProps {
  children: ReactNode;
  focused?: boolean;
  noteId?: string;
}

/** A label above an input, which repeats the label as its accessible name. */
export function Field({
  label,
  error,
  hint,
  children,
  focused,
  noteId,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={focused && focusRing(colors.tint)}>
      <Text
        aria-hidden
        variant="footnote"
        tone={error ? 'danger' : 'secondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.control}>{children}</View>
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
}

export const inputStyle = {
  flex: 1,
  fontFamily: fonts.regular,
  fontSize: 16,
  minHeight: sizes.target,
  minWidth: 0,
};

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.lg, paddingTop: 10 },
  control: {
    alignItems: 'center',
    flexDirection: 'row',
    marginTop: -space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  note: {
    marginTop: -space.xs,
    paddingBottom: 10,
    paddingHorizontal: space.lg,
  },
});
