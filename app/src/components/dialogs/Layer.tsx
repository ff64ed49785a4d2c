import type { ReactNode } from 'react';

/** Holds focus above everything else, wherever it is drawn from. */
export { ModalLayer as Layer } from './ModalLayer';

/** Draws above the screens and leaves them usable. */
export function PassiveLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
