import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { space, type Tone, useTheme } from '@app/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { Action } from '../controls/Button';

export interface SwipeRowProps {
  /** A shortcut: offer the same action somewhere that needs no gesture. */
  action?: Action & { tone?: Tone };
  children: ReactNode;
}

const triggerDistance = 96;

/** A swipe to the left runs the action. The row never stays open, so it is safe to recycle. */
export function SwipeRow({ action, children }: SwipeRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const [offset] = useState(() => new Animated.Value(0));
  const [dragging, setDragging] = useState(false);
  const enabled = !!action && !action.disabled;
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });

  const pan = useMemo(() => {
    // Taken at the start, in case the list changes under the finger.
    let grabbed: Action | undefined;
    return Gesture.Pan()
      .enabled(enabled)
      .runOnJS(true)
      .activeOffsetX(-16)
      .failOffsetY([-12, 12])
      .onStart(() => {
        grabbed = latest.current;
        setDragging(true);
      })
      .onUpdate(({ translationX }) =>
        offset.setValue(Math.min(0, translationX)),
      )
      .onEnd(({ translationX }, completed) => {
        if (completed && translationX < -triggerDistance) grabbed?.onPress();
        Animated.timing(offset, {
          toValue: 0,
          duration: 150,
          useNativeDriver: false,
        }).start(() => setDragging(false));
      });
  }, [enabled, offset]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {dragging && action && (
          <View
            aria-hidden
            style={[
              StyleSheet.absoluteFill,
              styles.behind,
              { backgroundColor: tones[action.tone ?? 'info'].solid },
            ]}
          >
            {action.icon && <Icon name={action.icon} tone="onSolid" />}
            <Text variant="label" tone="onSolid">
              {action.label}
            </Text>
          </View>
        )}
        <Animated.View
          style={
            dragging && [
              styles.moving,
              {
                backgroundColor: colors.card,
                transform: [{ translateX: offset }],
              },
            ]
          }
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
  },
  // Letting go of a drag must not count as a tap on the row.
  moving: { pointerEvents: 'none' },
});
