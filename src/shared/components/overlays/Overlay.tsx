import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { create } from 'zustand';
import { useLayer, useLayers } from '../../hooks/useLayer';
import { TapShield } from '../buttons/TapShield';
import { ToastHost } from './ToastHost';

interface Props {
  label: string;
  onClose: () => void;
  /** Set for a route that is a transparent modal. On a phone the navigator has already made the native modal. */
  inline?: boolean;
  children: ReactNode;
}

/** The upper layers' content, in the order in which they opened. The lowest layer renders it. */
const usePortals = create<Record<string, ReactElement>>(() => ({}));

function Portal({ children }: { children: ReactElement }): null {
  const id = useId();
  useLayoutEffect(() => usePortals.setState({ [id]: children }), [id, children]);
  useLayoutEffect(() => () => usePortals.setState(({ [id]: _closed, ...open }) => open, true), [id]);
  return null;
}

function PortalHost(): ReactElement[] {
  return Object.entries(usePortals()).map(([id, view]) => (
    <View key={id} style={StyleSheet.absoluteFill}>
      {view}
    </View>
  ));
}

const closeTopmost = (): void => useLayers.getState().at(-1)?.current();

/**
 * A layer above the app that holds focus, and closes on Escape or the system's Back. On a phone only the lowest
 * layer is a native modal, and it renders the others: dismissing two modals at once can leave iOS ignoring all
 * touches.
 */
export function Overlay({ label, onClose, inline, children }: Props): ReactElement | null {
  const { depth, isCovered } = useLayer(onClose);
  if (depth < 0) return null;
  const isWeb = Platform.OS === 'web';
  const isModal = isWeb || (depth === 0 && !inline);
  const view = (
    <View
      {...(!isModal && { role: 'dialog', 'aria-label': label })}
      aria-hidden={isCovered}
      style={styles.fill}
    >
      <ToastHost isCovered={isCovered}>{children}</ToastHost>
    </View>
  );
  if (!isWeb && depth > 0) return <Portal>{view}</Portal>;

  const layers = (
    // Android's modal is a window of its own, which the app's gesture root does not reach.
    <GestureHandlerRootView aria-modal={!isModal || undefined} style={styles.fill}>
      {view}
      <PortalHost />
      <TapShield />
    </GestureHandlerRootView>
  );
  if (!isModal) return layers;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isWeb && isCovered}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={closeTopmost}
    >
      {layers}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
