import { lazy, type ReactElement, Suspense } from 'react';
import { View } from 'react-native';

import { ModalBar } from '../pages/ModalBar';
import { ModalWindow } from '../pages/ModalWindow';
import { PageBody } from '../pages/Page';
import type { SheetProps } from './Sheet';

/** Plain HTTP has no service worker, so offline the sheet's chunk may be out of reach. */
function PlainSheet({
  title,
  onClose,
  action,
  children,
}: SheetProps): ReactElement {
  return (
    <ModalWindow label={title} onClose={onClose}>
      <ModalBar
        title={title}
        cancel={action}
        confirm={{ label: 'Done', onPress: onClose }}
      />
      <PageBody>{children}</PageBody>
    </ModalWindow>
  );
}

const LazySheet = lazy(() =>
  import('./Sheet').then(
    ({ Sheet }) => ({ default: Sheet }),
    () => ({ default: PlainSheet }),
  ),
);

export { QrCode } from './QrCode';
export { SwipeRow } from './SwipeRow';

/** Gestures need no root view in a browser. */
export const GestureRoot = View;

export function Sheet(props: SheetProps): ReactElement {
  return <Suspense>{props.visible && <LazySheet {...props} />}</Suspense>;
}
