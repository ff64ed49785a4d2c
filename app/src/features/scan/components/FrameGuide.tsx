import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Region } from '@app/platform/contracts';

const percent = (share: number): `${number}%` => `${share * 100}%`;

/** Marks the corners of what is read, and dims the rest. */
export function FrameGuide({
  region: { left, top, width, height },
}: {
  region: Region;
}): ReactElement {
  return (
    <View
      style={[
        styles.guide,
        {
          left: percent(left),
          top: percent(top),
          width: percent(width),
          height: percent(height),
        },
      ]}
    >
      <View style={[styles.corner, styles.topLeft]} />
      <View style={[styles.corner, styles.topRight]} />
      <View style={[styles.corner, styles.bottomLeft]} />
      <View style={[styles.corner, styles.bottomRight]} />
    </View>
  );
}

const curve = 14;
const stroke = 4;

const styles = StyleSheet.create({
  guide: {
    borderRadius: curve,
    boxShadow: '0 0 0 2000px rgba(0, 0, 0, 0.4)',
    pointerEvents: 'none',
    position: 'absolute',
  },
  corner: {
    borderColor: '#FFFFFF',
    height: 34,
    position: 'absolute',
    width: 34,
  },
  topLeft: {
    borderLeftWidth: stroke,
    borderTopLeftRadius: curve,
    borderTopWidth: stroke,
    left: 0,
    top: 0,
  },
  topRight: {
    borderRightWidth: stroke,
    borderTopRightRadius: curve,
    borderTopWidth: stroke,
    right: 0,
    top: 0,
  },
  bottomLeft: {
    borderBottomLeftRadius: curve,
    borderBottomWidth: stroke,
    borderLeftWidth: stroke,
    bottom: 0,
    left: 0,
  },
  bottomRight: {
    borderBottomRightRadius: curve,
    borderBottomWidth: stroke,
    borderRightWidth: stroke,
    bottom: 0,
    right: 0,
  },
});
