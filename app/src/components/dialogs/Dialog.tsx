import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space, useIsWide, useTheme } from '@app/theme';

import { layout } from '../basics/layout';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Layer } from './Layer';
import { ModalLayer } from './ModalLayer';
import { Scrim } from './Scrim';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  buttons: ReactNode;
  onClose: () => void;
  /** On a phone it sits at the bottom, under the thumb. */
  low?: boolean;
  /** Holds typed text, so a stray tap outside does not close it. */
  sticky?: boolean;
  /** Drawn by a screen itself, so that iOS can present its own pickers above it. */
  inPlace?: boolean;
}

export function Dialog({
  title,
  message,
  children,
  buttons,
  onClose,
  low,
  sticky,
  inPlace,
}: Props): ReactElement {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const atBottom = !useIsWide() && low;
  const Host = inPlace ? ModalLayer : Layer;
  return (
    <Host label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View
          style={[
            styles.stage,
            atBottom && styles.low,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <Scrim onPress={() => sticky || onClose()} />
          <View
            style={[
              styles.card,
              { backgroundColor: dark ? colors.raised : colors.page },
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Stack gap="xs">
                <Text variant="headline" heading={2} center>
                  {title}
                </Text>
                {!!message && (
                  <Text variant="subhead" tone="secondary" center>
                    {message}
                  </Text>
                )}
              </Stack>
              {children}
            </ScrollView>
            <View style={styles.buttons}>{buttons}</View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Host>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  low: { justifyContent: 'flex-end' },
  card: {
    borderRadius: radius.dialog,
    flexShrink: 1,
    marginVertical: space.md,
    maxWidth: 380,
    width: '100%',
  },
  content: { gap: space.lg, padding: space.lg, paddingTop: 20 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingTop: 0,
  },
});
