import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useClicker } from '../hooks/useClicker';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { useSystemBack } from '../hooks/useSystemBack';
import { LiveControls } from './LiveControls';
import { LiveDialog } from './LiveDialog';
import { LiveHeader } from './LiveHeader';
import { LiveStage } from './LiveStage';
import { MinFontSize, Zoom } from './LiveText';
import { RehearsalTools } from './RehearsalTools';
import { RunningOrderColumn } from './RunningOrder';

const COLUMN_WIDTH = 165;

/** The whole screen of Live Mode, and of a rehearsal. */
export function LiveDesk({ live }: { live: Live }): ReactElement {
  const { session, state } = live;
  const { isSideBySide, showsRunningOrder, scale, labelZoom, smallestType } = useLiveLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useSystemBack(
    useCallback(() => (session.state.dialog ? session.cancel() : session.press('exit')), [session]),
  );
  useClicker(session);

  const gap = spacing.sm * scale;
  return (
    <View role="main" style={styles.page}>
      <MinFontSize value={smallestType}>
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
      </MinFontSize>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  rehearsal: { backgroundColor: tones.accent.border },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
