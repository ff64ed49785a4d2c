import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, radius, sizes, space, ThemeContext } from '@app/theme';

import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { PassiveLayer } from './Layer';
import type { ToastOptions } from './useDialogs';

const readingMs = 4000;
const decidingMs = 8000;

/** Sits over the large title, clear of the bar above and the main button below. */
export function Toast({
  toast,
  onDone,
}: {
  toast: ToastOptions;
  onDone: () => void;
}): ReactElement {
  const { message, action } = toast;
  const top = useSafeAreaInsets().top + sizes.target + space.xs;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDone, toast.action ? decidingMs : readingMs);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  return (
    <PassiveLayer>
      <ThemeContext value={darkTheme}>
        <View style={[styles.stage, { top }]}>
          <View role="status" style={styles.toast}>
            <Text variant="subhead" style={styles.message}>
              {message}
            </Text>
            {action && (
              <Button
                variant="plain"
                {...action}
                onPress={() => {
                  onDone();
                  action.onPress();
                }}
              />
            )}
          </View>
        </View>
      </ThemeContext>
    </PassiveLayer>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    left: space.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.md,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: darkTheme.colors.raised,
    borderRadius: radius.dialog,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    flexDirection: 'row',
    maxWidth: 480,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
    width: '100%',
  },
  message: { flex: 1, paddingHorizontal: space.sm, paddingVertical: 14 },
});
