import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useIsWide, useTheme } from '@app/theme';

import { layout } from '../basics/layout';
import { type LayerProps, ModalLayer } from '../dialogs/ModalLayer';
import { Scrim } from '../dialogs/Scrim';
import { Frame } from './Frame';

export function ModalWindow({ children, ...layer }: LayerProps): ReactElement {
  const { colors } = useTheme();
  const wide = useIsWide();
  return (
    <ModalLayer {...layer}>
      <Scrim onPress={layer.onClose} />
      <View
        style={
          wide
            ? [styles.window, { borderColor: colors.separator }]
            : layout.fill
        }
      >
        <Frame modal>{children}</Frame>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  window: {
    borderRadius: radius.dialog,
    borderWidth: 1,
    height: '80%',
    margin: 'auto',
    maxHeight: 680,
    overflow: 'hidden',
    width: 520,
  },
});
