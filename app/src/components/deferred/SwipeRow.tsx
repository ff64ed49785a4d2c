import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';

import { space, type Tone, useTheme } from '@app/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { Action } from '../controls/Button';
import { SwipingContext } from '../controls/Touchable';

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

  const content = (
    <>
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
            {
              backgroundColor: colors.card,
              transform: [{ translateX: offset }],
            },
          ]
        }
      >
        <SwipingContext value={dragging}>{children}</SwipingContext>
      </Animated.View>
    </>
  );
  return (
    <Content value={content}>
      <Detector pan={pan} />
    </Content>
  );
}

// A detector sets its handlers again on each render. Passing the row around it keeps
// that work out of scrolling.
const Content = createContext<ReactNode>(null);

function ContentSlot(): ReactNode {
  return useContext(Content);
}

const Detector = memo(function Detector({
  pan,
}: {
  pan: PanGesture;
}): ReactElement {
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <ContentSlot />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  behind: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
  },
});
