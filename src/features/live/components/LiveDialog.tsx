import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../../playback/liveControls';
import { Dialog } from '../../../shared/components';
import type { Live } from '../../../stores/live/liveStore';
import { confirmPress } from '../utils/haptics';
import { dialogWords } from '../utils/liveWords';

export function LiveDialog({ live: { wedding, session, state } }: { live: Live }): ReactElement | null {
  const { dialog } = state;
  const [isShielding, setIsShielding] = useState(false);
  if (dialog && !isShielding) setIsShielding(true);
  useEffect(() => {
    if (dialog) return;
    const timer = setTimeout(() => setIsShielding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [dialog]);

  // A tap meant for a dialog that has just closed must not land on Play beneath it.
  if (!dialog)
    return isShielding ? (
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
    ) : null;
  return (
    <Dialog
      large
      {...dialogWords(dialog, wedding.moments, state)}
      onCancel={() => session.cancel()}
      onConfirm={() => {
        session.confirm();
        confirmPress();
      }}
    />
  );
}
