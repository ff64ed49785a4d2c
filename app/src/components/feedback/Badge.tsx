import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone, useTheme } from '@app/theme';

import { Icon, type IconName } from '../basics/Icon';
import { layout } from '../basics/layout';
import { Text } from '../basics/Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: 6,
    flexDirection: 'row',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
  },
});
