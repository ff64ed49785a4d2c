import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Hue, hues, useTheme } from '@app/theme';

import paths from './icons.json';
import { type TextTone, toneColor } from './Text';

/**
 * Material Design Icons (Pictogrammers, Apache 2.0), under their own names. To add one,
 * copy its path from @mdi/js into icons.json: Metro would bundle that package whole.
 */
export type IconName = keyof typeof paths;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Decoration only: the control or the text beside it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'default',
  color,
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={paths[name]} fill={color ?? toneColor(theme, tone)} />
    </Svg>
  );
});

interface IconBadgeProps {
  name: IconName;
  hue?: Hue;
  size?: number;
}

export function IconBadge({
  name,
  hue = 'blue',
  size = 30,
}: IconBadgeProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.24 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: hues[hue] }]}>
      <Icon name={name} size={Math.round(size * 0.66)} tone="onSolid" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
