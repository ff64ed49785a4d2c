import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { space, type Tone, useTheme } from '@app/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { Action } from '../controls/Button';
import { SwipingContext } from '../controls/Touchable';
import { SwipeGesture } from './SwipeRowGesture';

export interface SwipeRowProps {
  /** A shortcut: offer the same action somewhere that needs no gesture. */
  action?: Action & { tone?: Tone };
  children: ReactNode;
}

const triggerDistance = 96;

/** A swipe to the left runs the action. The row never stays open, so it is safe to recycle. */
export function SwipeRow({ action, children }: SwipeRowProps): ReactElement {
  const { colors, tones } = useTheme();
  // State, since an Animated.View in every row would slow the scrolling. Null at rest.
  const [offset, setOffset] = useState<number | null>(null);
  const dragging = offset !== null;
  // Taken at the start, in case the list changes under the finger.
  const grabbed = useRef(action);

  function grab(): void {
    grabbed.current = action;
    setOffset(0);
  }

  function release(distance: number): void {
    if (distance < -triggerDistance) grabbed.current?.onPress();
    const slide = new Animated.Value(offset ?? 0);
    slide.addListener(({ value }) => setOffset(value));
    Animated.timing(slide, {
      toValue: 0,
      duration: 150,
      useNativeDriver: false,
    }).start(() => setOffset(null));
  }

  return (
    <SwipeGesture
      enabled={!!action && !action.disabled}
      onStart={grab}
      onMove={distance => setOffset(Math.min(0, distance))}
      onEnd={release}
    >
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
      <View
        style={
          dragging && {
            backgroundColor: colors.card,
            transform: [{ translateX: offset }],
          }
        }
      >
        <SwipingContext value={dragging}>{children}</SwipingContext>
      </View>
    </SwipeGesture>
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
});
