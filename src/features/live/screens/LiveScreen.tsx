import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { liveText } from '../../../i18n/live';
import { colors, spacing } from '../../../shared/constants';
import { useLive } from '../../../stores/live/liveStore';
import { LiveButton } from '../components/LiveButton';
import { LiveControls } from '../components/LiveControls';
import { LiveDialog } from '../components/LiveDialog';
import { LiveStage } from '../components/LiveStage';
import { LiveText } from '../components/LiveText';
import { RunningOrder } from '../components/RunningOrder';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { useSystemBack } from '../hooks/useSystemBack';

export function LiveScreen(): ReactElement {
  const navigation = useNavigation();
  const live = useLive((store) => store.live);
  const { isSideBySide, showsRunningOrder, scale } = useLiveLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const session = live?.session;
  useSystemBack(useCallback(() => session?.press('exit'), [session]));
  useEffect(() => {
    if (!session) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Timeline' }));
  }, [session, navigation]);
  if (!live) return <View style={styles.page} />;

  const { moments, name } = live.wedding;
  const { momentIndex } = live.state;
  const gap = spacing.sm * scale;
  return (
    <View
      role="main"
      style={[
        styles.page,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={[styles.fill, { gap, padding: gap }]}>
        <View style={[styles.header, { gap }]}>
          <LiveButton live={live} control="exit" label={liveText.exit} icon="close" textSize={14} isMinor />
          <LiveText size={14} color={colors.textSoft} style={styles.name}>
            {name}
          </LiveText>
          {momentIndex < moments.length && (
            <LiveText size={16} weight="700" style={styles.position}>
              {liveText.position(momentIndex + 1, moments.length)}
            </LiveText>
          )}
        </View>
        <View style={[styles.fill, styles.row, { gap }]}>
          {showsRunningOrder && <RunningOrder moments={moments} current={momentIndex} />}
          <View style={[styles.fill, isSideBySide && styles.row, { gap }]}>
            <LiveStage live={live} />
            <LiveControls live={live} />
          </View>
        </View>
      </View>
      <LiveDialog live={live} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  header: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, textAlign: 'center' },
  position: { flexShrink: 0, paddingHorizontal: spacing.sm },
});
