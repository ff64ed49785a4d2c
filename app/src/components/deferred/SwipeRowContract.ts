import type { ReactNode } from 'react';

/** Distances are from where the finger came down, and negative to the left. */
export interface SwipeGestureProps {
  enabled: boolean;
  onStart(): void;
  onMove(distance: number): void;
  /** A cancelled swipe ends at 0. */
  onEnd(distance: number): void;
  children: ReactNode;
}

/** How far a finger moves before it counts as a swipe, or as a scroll. */
export const slack = { horizontal: 16, vertical: 12 };
