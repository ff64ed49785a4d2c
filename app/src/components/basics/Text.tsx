import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import {
  type TextVariant,
  type Theme,
  type Tone,
  typography,
  useTheme,
} from '@app/theme';

export type TextTone = Tone | 'default' | 'secondary' | 'tint' | 'onSolid';

export function toneColor({ colors, tones }: Theme, tone: TextTone): string {
  if (tone === 'default') return colors.text;
  if (tone === 'secondary' || tone === 'tint' || tone === 'onSolid')
    return colors[tone];
  return tones[tone].text;
}

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  center?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'default',
  center,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const color = toneColor(useTheme(), tone);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[styles[variant], { color }, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
});
