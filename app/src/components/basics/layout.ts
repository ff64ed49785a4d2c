import { Platform, StyleSheet, type ViewStyle } from 'react-native';

import { radius, sizes, space } from '@app/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Page margins, and a readable width on wide screens. */
  column: {
    alignSelf: 'center',
    maxWidth: sizes.readable,
    paddingHorizontal: space.lg,
    width: '100%',
  },
});

/** What every scrolling body shares. In a browser the keyboard can reach and scroll it. */
export const scrolling = {
  keyboardShouldPersistTaps: 'handled',
  scrollEventThrottle: 32,
  ...(Platform.OS === 'web'
    ? { tabIndex: 0 as const }
    : { keyboardDismissMode: 'on-drag' as const }),
} as const;

export function focusRing(color: string): ViewStyle {
  return {
    borderRadius: radius.card,
    outlineColor: color,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineWidth: 2,
  };
}
