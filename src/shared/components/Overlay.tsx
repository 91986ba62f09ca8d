import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer above the app that holds focus, and closes on Escape or the system's Back. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
