import { useCallback, useContext, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { momentNumbers } from '../../../domain/wedding/readiness';
import { liveText } from '../../../i18n/live';
import { CONTROLS, type Control } from '../../../playback/live/controls';
import { colors, spacing } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { confirmPress } from '../utils/haptics';
import { LiveText, Zoom } from './LiveText';
import { MomentRow, rowHeight } from './MomentRow';

const PAST_ROWS_SHOWN = 2;

/** Every moment, to choose from. Nothing in it can be edited. */
export function RunningOrder({ live, hasExcerpts }: { live: Live; hasExcerpts?: boolean }): ReactElement {
  const { wedding, session, state } = live;
  const press = useCallback(
    (control: Control, momentIndex: number) => session.press(control, { momentIndex }) && confirmPress(),
    [session],
  );
  const choose = useCallback(
    (index: number) => (index === session.state.momentIndex ? session.cancel() : press('choose', index)),
    [session, press],
  );
  const numbers = momentNumbers(wedding.moments);
  return (
    <View aria-disabled={!CONTROLS[state.phase].includes('choose')} style={styles.list}>
      {wedding.moments.map((moment, index) => (
        <MomentRow
          key={moment.id}
          moment={moment}
          index={index}
          number={numbers[index]}
          isCurrent={index === state.momentIndex}
          hasPlayed={state.played.includes(index) && (index !== state.momentIndex || state.phase === 'cued')}
          onChoose={choose}
          onHear={hasExcerpts ? press : undefined}
        />
      ))}
    </View>
  );
}

/** The running order as a side column on a tablet. It scrolls to keep the current moment in view. */
export function RunningOrderColumn({ live, width }: { live: Live; width: number }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const y =
    Math.max(0, live.state.momentIndex - PAST_ROWS_SHOWN) * (rowHeight(useContext(Zoom)) + spacing.xs);
  useEffect(() => scroller.current?.scrollTo({ y, animated: false }), [y]);
  return (
    <View role="region" aria-label={liveText.runningOrder.title} style={[styles.column, { width }]}>
      <LiveText size={12} color={colors.textSoft} style={styles.title}>
        {liveText.runningOrder.title}
      </LiveText>
      <ScrollView ref={scroller} bounces={false} style={styles.scroller}>
        <RunningOrder live={live} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  column: { gap: spacing.sm },
  title: { flexShrink: 0, paddingHorizontal: spacing.md },
  scroller: { flex: 1 },
});
