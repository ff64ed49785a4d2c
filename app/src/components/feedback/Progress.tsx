import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { space, type Tone, useTheme } from '@app/theme';

export function Spinner({
  label = 'Loading',
  small,
}: {
  label?: string;
  small?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors.secondary}
      size={small ? 'small' : 'large'}
      style={!small && styles.spinner}
    />
  );
}

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  tone = 'info',
}: ProgressBarProps): ReactElement {
  const { tones } = useTheme();
  const progress = Math.min(1, Math.max(0, value || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <View aria-hidden style={styles.bar}>
        <PaperProgressBar
          progress={progress}
          color={tones[tone].solid}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xl },
  bar: { borderRadius: 3, height: 6 },
});
