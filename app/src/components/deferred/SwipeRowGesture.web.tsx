import { type PointerEvent, type ReactElement, useRef } from 'react';

import { slack, type SwipeGestureProps } from './SwipeRowContract';

/** Plain pointer events: a gesture handler on each row costs a browser frames while scrolling. */
export function SwipeGesture({
  enabled,
  onStart,
  onMove,
  onEnd,
  children,
}: SwipeGestureProps): ReactElement {
  const drag = useRef<{ x: number; y: number; started: boolean }>(null);

  function begin({ button, clientX, clientY }: PointerEvent): void {
    if (enabled && button === 0)
      drag.current = { x: clientX, y: clientY, started: false };
  }

  function move(event: PointerEvent): void {
    const from = drag.current;
    if (!from) return;
    const moved = event.clientX - from.x;
    if (from.started) return onMove(moved);
    if (!event.buttons || Math.abs(event.clientY - from.y) > slack.vertical)
      drag.current = null;
    else if (moved < -slack.horizontal) {
      from.started = true;
      event.currentTarget.setPointerCapture(event.pointerId);
      onStart();
    }
  }

  function end({ type, clientX }: PointerEvent): void {
    const from = drag.current;
    drag.current = null;
    if (from?.started) onEnd(type === 'pointerup' ? clientX - from.x : 0);
  }

  return (
    <div
      style={style}
      onPointerDown={begin}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
    >
      {children}
    </div>
  );
}

const style = {
  position: 'relative',
  touchAction: 'pan-y',
  userSelect: 'none',
} as const;
