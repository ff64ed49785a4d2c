import { lazy, type ReactElement, Suspense } from 'react';
import { View } from 'react-native';

import { Spinner } from '../feedback/Progress';
import type { QrCodeProps } from './QrCode';
import type { SheetProps } from './Sheet';
import type { SwipeRowProps } from './SwipeRow';

const LazyQrCode = lazy(async () => ({
  default: (await import('./QrCode')).QrCode,
}));
const LazySheet = lazy(async () => ({
  default: (await import('./Sheet')).Sheet,
}));
const LazySwipeRow = lazy(() =>
  import('./SwipeRow').then(
    module => ({ default: module.SwipeRow }),
    // The swipe is only a shortcut, so rows still show if the signal drops first.
    () => ({ default: ({ children }: SwipeRowProps) => <>{children}</> }),
  ),
);

/** Gestures need no root view in a browser. */
export const GestureRoot = View;

export function QrCode(props: QrCodeProps): ReactElement {
  return (
    <Suspense fallback={<Spinner />}>
      <LazyQrCode {...props} />
    </Suspense>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  return <Suspense>{props.visible && <LazySheet {...props} />}</Suspense>;
}

export function SwipeRow(props: SwipeRowProps): ReactElement {
  return (
    <Suspense fallback={props.children}>
      <LazySwipeRow {...props} />
    </Suspense>
  );
}
