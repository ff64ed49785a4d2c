import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';

import { slack, type SwipeGestureProps } from './SwipeRowContract';

export function SwipeGesture({
  enabled,
  children,
  ...handlers
}: SwipeGestureProps): ReactElement {
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .runOnJS(true)
        .activeOffsetX(-slack.horizontal)
        .failOffsetY([-slack.vertical, slack.vertical])
        .onStart(() => latest.current.onStart())
        .onUpdate(({ translationX }) => latest.current.onMove(translationX))
        .onEnd(({ translationX }, completed) =>
          latest.current.onEnd(completed ? translationX : 0),
        ),
    [enabled],
  );
  return (
    <Content value={children}>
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
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <ContentSlot />
      </View>
    </GestureDetector>
  );
});
