import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hues, radius, useTheme } from '@app/theme';

/** Drawn, since a real input would be a second control inside the row. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: on ? hues.green : colors.separator },
      ]}
    >
      <View
        style={[
          styles.thumb,
          on && styles.on,
          { backgroundColor: colors.onSolid },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, padding: 2, width: 50 },
  thumb: { borderRadius: radius.pill, height: 26, width: 26 },
  on: { alignSelf: 'flex-end' },
});
