import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Holds focus above the screen that draws it; Escape and Android's back close it. */
export function ModalLayer({
  label,
  onClose,
  children,
}: LayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
