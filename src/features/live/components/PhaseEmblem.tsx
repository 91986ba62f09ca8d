import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Phase } from '../../../playback/liveControls';
import { Icon } from '../../../shared/components';
import { PHASE_LOOKS } from '../utils/phaseLooks';
import { SpareSquare } from './SpareSquare';

const SMALLEST_SIDE = 64;
const LARGEST_SIDE = 220;

/** The state as a picture, for a glance. It has no disc or border, so nobody takes it for a button. */
export function PhaseEmblem({ phase }: { phase: Phase }): ReactElement {
  const { icon, color } = PHASE_LOOKS[phase];
  return (
    <SpareSquare>
      {(side) =>
        side >= SMALLEST_SIDE && (
          <View style={styles.quiet}>
            <Icon name={icon} color={color} size={Math.round(Math.min(LARGEST_SIDE, side) * 0.62)} />
          </View>
        )
      }
    </SpareSquare>
  );
}

const styles = StyleSheet.create({ quiet: { opacity: 0.55 } });
