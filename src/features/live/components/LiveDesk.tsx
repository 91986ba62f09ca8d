import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { boldControl } from '../../../playback/liveState';
import { colors, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useClicker } from '../hooks/useClicker';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { useSystemBack } from '../hooks/useSystemBack';
import { LiveControls } from './LiveControls';
import { LiveDialog } from './LiveDialog';
import { LiveHeader } from './LiveHeader';
import { LiveStage } from './LiveStage';
import { Zoom } from './LiveText';
import { RehearsalTools } from './RehearsalTools';
import { RunningOrderColumn } from './RunningOrder';

const COLUMN_WIDTH = 165;

/** The whole screen of Live Mode, and of a rehearsal. */
export function LiveDesk({ live }: { live: Live }): ReactElement {
  const { session, state } = live;
  const { isSideBySide, showsRunningOrder, scale, labelZoom } = useLiveLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useSystemBack(
    useCallback(
      () => (session.state.dialog ? session.cancel() : session.press('exit', { isSystemBack: true })),
      [session],
    ),
  );
  const pressBold = useCallback(() => {
    const control = boldControl(session.state);
    // One key stands for every bold button, so it rests whenever the first button does.
    if (control && !session.state.resting.includes('playPause')) session.press(control);
  }, [session]);
  useClicker(state.dialog ? null : pressBold);

  const gap = spacing.sm * scale;
  return (
    <View role="main" style={styles.page}>
      <Zoom value={labelZoom}>
        <View
          style={[
            styles.fill,
            state.isRehearsal && styles.rehearsal,
            { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          <View style={[styles.fill, { gap, padding: gap }]}>
            <LiveHeader live={live} />
            <View style={[styles.fill, styles.row, { gap }]}>
              {showsRunningOrder && <RunningOrderColumn live={live} width={COLUMN_WIDTH * scale} />}
              <View style={[styles.fill, isSideBySide && styles.row, { gap }]}>
                <View style={[styles.fill, { gap }]}>
                  <LiveStage live={live} />
                  {state.isRehearsal && <RehearsalTools live={live} />}
                </View>
                <LiveControls live={live} />
              </View>
            </View>
          </View>
        </View>
        <LiveDialog live={live} />
      </Zoom>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  rehearsal: { backgroundColor: tones.accent.border },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
