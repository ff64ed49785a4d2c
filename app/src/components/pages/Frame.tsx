import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { space, useIsWide, useTheme } from '@app/theme';

import { layout } from '../basics/layout';

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  /** Covers the tab bar; on iOS it also starts below the top of the screen. */
  modal?: boolean;
}

/** Keeps a screen clear of the notch, the home bar and the keyboard. */
export function Frame({ children, footer, modal }: Props): ReactElement {
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const aboveTabBar = !useIsWide() && inTabs && !modal;
  const isSheet = modal && Platform.OS === 'ios';
  return (
    <SafeAreaView
      edges={aboveTabBar ? ['top', 'left', 'right'] : undefined}
      onLayout={
        isSheet
          ? event => setHeight(event.nativeEvent.layout.height)
          : undefined
      }
      style={[layout.fill, { backgroundColor: colors.page }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isSheet ? windowHeight - height : 0}
        style={layout.fill}
      >
        {children}
        {!!footer && (
          <View style={[styles.footer, { borderColor: colors.separator }]}>
            <View style={[layout.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { gap: space.sm, paddingVertical: space.md },
});
