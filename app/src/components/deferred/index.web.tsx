import { lazy, type ReactElement, Suspense } from 'react';
import { View } from 'react-native';

import { Spinner } from '../feedback/Progress';
import type { QrCodeProps } from './QrCode';
import type { SheetProps } from './Sheet';

const LazyQrCode = lazy(async () => ({
  default: (await import('./QrCode')).QrCode,
}));
const LazySheet = lazy(async () => ({
  default: (await import('./Sheet')).Sheet,
}));

export { SwipeRow } from './SwipeRow';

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
