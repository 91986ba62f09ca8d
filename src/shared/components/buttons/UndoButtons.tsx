import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { undoText as text } from '../../../i18n/undo';
import { IconButton } from './IconButton';

/** The word is shown, since the arrow alone reads as Back or Reply. */
function StepButton({ step, onPress }: { step: 'undo' | 'redo'; onPress?: () => void }): ReactElement {
  return (
    <IconButton
      repeats
      icon={`arrow-${step}-outline`}
      label={text[step]}
      caption={text[step]}
      disabled={!onPress}
      onPress={onPress}
    />
  );
}

/** Redo appears only when it is possible, and to the left, so that Undo does not move during repeated taps. */
export function UndoButtons({ onUndo, onRedo }: { onUndo?: () => void; onRedo?: () => void }): ReactElement {
  return (
    <View style={styles.pair}>
      {onRedo && <StepButton step="redo" onPress={onRedo} />}
      <StepButton step="undo" onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row' } });
