import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useLayer } from '../hooks/useLayer';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  onClose: () => void;
  /** For a route that is a transparent modal: a phone has made the layer already, a browser has not. */
  inline?: boolean;
  children: ReactNode;
}

/** A layer above the app that holds focus, and closes on Escape or the system's Back. */
export function Overlay({ label, onClose, inline, children }: Props): ReactElement {
  const { isCovered } = useLayer(onClose);
  const isWeb = Platform.OS === 'web';
  const content = <ToastHost isCovered={isCovered}>{children}</ToastHost>;
  if (inline && !isWeb) {
    return (
      <View role="dialog" aria-modal aria-label={label} style={styles.fill}>
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isWeb && isCovered}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
