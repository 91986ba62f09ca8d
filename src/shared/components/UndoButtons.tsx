import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { undoText as text } from '../../i18n/undo';
import { colors } from '../constants';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The word is shown, since the arrow alone reads as Back or Reply. */
function StepButton({ step, onPress }: { step: 'undo' | 'redo'; onPress?: () => void }): ReactElement {
  return (
    <Touchable repeats aria-label={text[step]} disabled={!onPress} onPress={onPress} style={styles.button}>
      <Icon name={`arrow-${step}-outline`} color={colors.text} />
      <AppText variant="caption" maxFontSizeMultiplier={1.2}>
        {text[step]}
      </AppText>
    </Touchable>
  );
}

/** Redo appears only when it has work, and before Undo, which must stay under a finger that taps on. */
export function UndoButtons({ onUndo, onRedo }: { onUndo?: () => void; onRedo?: () => void }): ReactElement {
  return (
    <View style={styles.pair}>
      {onRedo && <StepButton step="redo" onPress={onRedo} />}
      <StepButton step="undo" onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  button: { alignItems: 'center', justifyContent: 'center' },
});
