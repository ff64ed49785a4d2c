import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { layout } from '../basics/layout';

// A browser stacks the tabs behind each other, where the keyboard would still reach their controls.
const outOfReach =
  Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

export function TabScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[layout.fill, !useIsFocused() && outOfReach]}>{children}</View>
  );
}
