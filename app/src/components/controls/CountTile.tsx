import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Hue, radius, space, useTheme } from '@app/theme';

import { IconBadge, type IconName } from '../basics/Icon';
import { Inline } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  count: number | string;
  icon: IconName;
  hue?: Hue;
  onPress: () => void;
}

export function CountTile({
  label,
  count,
  icon,
  hue,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const shown = count.toLocaleString();
  return (
    <Touchable
      shade
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <Inline spread wrap>
        <IconBadge name={icon} hue={hue} size={32} />
        <Text variant="title">{shown}</Text>
      </Inline>
      <Text variant="headline" tone="secondary">
        {label}
      </Text>
    </Touchable>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  // Two still fit side by side on the narrowest phones.
  tile: {
    borderRadius: radius.card,
    flexBasis: 136,
    flexGrow: 1,
    gap: space.sm,
    padding: space.md,
  },
});
