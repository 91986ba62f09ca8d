import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { addMoments } from '../../../domain/wedding/changes';
import { newMoment } from '../../../domain/wedding/records';
import { timelineText as text } from '../../../i18n/timeline';
import type { TimelineStackParams } from '../../../navigation/routes';
import { barButton, Button, Section } from '../../../shared/components';
import { colors, sizes, spacing } from '../../../shared/constants';
import { showToast } from '../../../shared/services/toast';
import { newId } from '../../../shared/utils/newId';
import { checkEdit, useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useActiveWedding } from '../../../stores/weddings/weddingsStore';
import { useHasSidebar } from '../hooks/useHasSidebar';
import { AddedMomentContext, TimelineActionsContext, type TimelineSheet } from '../hooks/useTimelineActions';
import { RunningOrder } from './RunningOrder';
import { TimelineSheets } from './TimelineSheets';

const SIDEBAR_WIDTH = 390;

interface Props {
  openMomentId: string | undefined;
  /** The stack's own. Going through the tabs would render every navigator twice. */
  navigate: (screen: 'MomentEditor', params: TimelineStackParams['MomentEditor']) => void;
  /** The Timeline's screen, or the Moment Editor. */
  children: ReactNode;
}

/** Keeps the running order beside the open screen on a tablet. The sheets are here so that they outlast a rotation. */
export function TimelineFrame({ openMomentId, navigate, children }: Props): ReactElement {
  const wedding = useActiveWedding();
  const weddingId = wedding?.id ?? '';
  const editable = useCanEdit(weddingId);
  const insets = useSafeAreaInsets();
  const hasSidebar = useHasSidebar() && wedding !== undefined;
  const screenInsets = useMemo(() => (hasSidebar ? { ...insets, left: 0 } : insets), [hasSidebar, insets]);
  const [sheet, showSheet] = useState<TimelineSheet | null>(null);
  const [addedId, showAdded] = useState<string>();
  const actions = useMemo(
    () => ({
      showSheet,
      showAdded,
      startAdding(afterId?: string) {
        const room = checkEdit(weddingId, addMoments([newMoment(newId(), text.newMoment)]));
        if (room.ok) showSheet({ kind: 'add', afterId });
        else showToast(room.message, 'warning');
      },
      openMoment: (momentId: string) => navigate('MomentEditor', { weddingId, momentId }),
    }),
    [navigate, weddingId],
  );

  return (
    <TimelineActionsContext value={actions}>
      <AddedMomentContext value={addedId}>
        <View style={styles.frame}>
          {hasSidebar && (
            <View
              role="navigation"
              aria-label={text.runningOrder}
              style={[styles.sidebar, { marginTop: insets.top, marginLeft: insets.left }]}
            >
              <View style={styles.header}>
                <Section title={text.runningOrder} />
              </View>
              <RunningOrder key={weddingId} wedding={wedding} openMomentId={openMomentId} />
              {editable && (
                <View style={styles.footer}>
                  <Button
                    variant="quiet"
                    icon="add"
                    label={text.addMoment}
                    onPress={() => actions.startAdding()}
                    style={barButton}
                  />
                </View>
              )}
            </View>
          )}
          <View style={styles.screen}>
            <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
          </View>
        </View>
      </AddedMomentContext>
      {wedding && <TimelineSheets key={weddingId} wedding={wedding} sheet={sheet} />}
    </TimelineActionsContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  screen: { flex: 1 },
  sidebar: { width: SIDEBAR_WIDTH, maxWidth: '44%', borderRightWidth: 1, borderColor: colors.border },
  header: {
    minHeight: sizes.header + 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
