import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, useTheme } from '@app/components';

export function AppMark(): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = tones.info.solid;
  const border = { borderColor: colors.onSolid };
  return (
    <View aria-hidden style={[styles.mark, { backgroundColor }]}>
      {corners.map((corner, index) => (
        <View key={index} style={[styles.corner, corner, border]} />
      ))}
      <Icon name="toolbox" size={32} tone="onSolid" />
    </View>
  );
}

const inset = 13;
const corners = [
  { top: inset, left: inset },
  { top: inset, right: inset, transform: [{ rotate: '90deg' }] },
  { bottom: inset, right: inset, transform: [{ rotate: '180deg' }] },
  { bottom: inset, left: inset, transform: [{ rotate: '270deg' }] },
];

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    borderRadius: 16,
    height: 72,
    justifyContent: 'center',
    width: 72,
  },
  corner: {
    borderLeftWidth: 4,
    borderTopLeftRadius: 8,
    borderTopWidth: 4,
    height: 14,
    position: 'absolute',
    width: 14,
  },
});
