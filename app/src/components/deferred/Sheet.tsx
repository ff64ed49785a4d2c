import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space, useTheme } from '@app/theme';

import { layout } from '../basics/layout';
import type { Action } from '../controls/Button';
import { ModalLayer } from '../dialogs/ModalLayer';
import { Scrim } from '../dialogs/Scrim';
import { ModalBar } from '../pages/ModalBar';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Left of the title: "Reset", say. */
  action?: Action;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  action,
  children,
}: SheetProps): ReactElement | null {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!visible) return null;
  const ground = {
    backgroundColor: colors.page,
    borderColor: dark ? colors.separator : colors.page,
  };
  return (
    <ModalLayer label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.stage}>
        <Scrim onPress={onClose} />
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            maxDynamicContentSize={height * 0.85}
            onClose={onClose}
            backgroundComponent={({ style }) => (
              <View style={[style, styles.ground, ground]} />
            )}
            handleComponent={Handle}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <ModalBar
                title={title}
                cancel={action}
                confirm={{ label: 'Done', onPress: onClose }}
              />
              <View
                style={[
                  layout.column,
                  styles.body,
                  { paddingBottom: insets.bottom + space.xl },
                ]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

function Handle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.handle, { backgroundColor: colors.separator }]} />
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', flex: 1 },
  column: { flex: 1, maxWidth: 560, pointerEvents: 'box-none', width: '100%' },
  ground: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    borderTopWidth: 1,
  },
  handle: {
    alignSelf: 'center',
    borderRadius: radius.pill,
    height: 5,
    marginTop: space.sm,
    width: 36,
  },
  body: { gap: 20 },
});
