import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Space, space } from '@app/theme';

interface Props {
  children?: ReactNode;
  gap?: Space;
  /** Pads free content that sits inside a card. */
  padded?: boolean;
  /** Takes the room left in its parent. */
  grow?: boolean;
  center?: boolean;
}

export function Stack({
  children,
  gap = 'md',
  padded,
  grow,
  center,
}: Props): ReactElement {
  return (
    <View
      style={[
        { gap: space[gap] },
        padded && styles.padded,
        grow && styles.grow,
        center && styles.centerAcross,
      ]}
    >
      {children}
    </View>
  );
}

interface InlineProps extends Props {
  wrap?: boolean;
  /** Pushes the children to both ends. */
  spread?: boolean;
}

export function Inline({
  children,
  gap = 'sm',
  padded,
  grow,
  center,
  wrap,
  spread,
}: InlineProps): ReactElement {
  return (
    <View
      style={[
        styles.inline,
        { gap: space[gap] },
        padded && styles.padded,
        grow && styles.grow,
        center && styles.centerAlong,
        wrap && styles.wrap,
        spread && styles.spread,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { alignItems: 'center', flexDirection: 'row' },
  padded: { padding: space.lg },
  grow: { flex: 1 },
  centerAcross: { alignItems: 'center' },
  centerAlong: { justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
