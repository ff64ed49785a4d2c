import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { LayerProps } from '../dialogs/ModalLayer';
import { Frame } from './Frame';

/** A whole screen above the present one, outside the navigator. */
export function ModalWindow({ onClose, children }: LayerProps): ReactElement {
  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Frame modal>{children}</Frame>
      </SafeAreaProvider>
    </Modal>
  );
}
