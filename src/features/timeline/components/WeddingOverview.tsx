import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wedding } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { rulesText } from '../../../i18n/rules';
import { timelineText as text } from '../../../i18n/timeline';
import {
  barButton,
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  UndoButtons,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { updateSettings } from '../../../stores/persistence/settingsStore';
import { useUndo } from '../../../stores/weddings/undo';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useHasSidebar } from '../hooks/useHasSidebar';
import { useTimelineActions } from '../hooks/useTimelineActions';
import { DayActions } from './DayActions';
import { DayChart } from './DayChart';
import { DaySummary } from './DaySummary';
import { RunningOrder } from './RunningOrder';

/** Apart, so that a change of the history does not render the running order again. */
const Undo = ({ weddingId }: { weddingId: string }): ReactElement => <UndoButtons {...useUndo(weddingId)} />;

/** The countdown, and under it the running order or, where a tablet has that alongside, the day to scale. */
export const WeddingOverview = memo(function WeddingOverview({
  wedding,
}: {
  wedding: Wedding;
}): ReactElement {
  const { id: weddingId } = wedding;
  const { showSheet, startAdding } = useTimelineActions();
  const editable = useCanEdit(weddingId);
  const hasSidebar = useHasSidebar();
  const canAdd = editable && !hasSidebar;
  const isEmpty = wedding.moments.length === 0;

  const summary = (
    <View style={[styles.summary, !hasSidebar && styles.inList]}>
      <DaySummary wedding={wedding} editable={editable} />
      {!editable && (
        <Notice
          tone="warning"
          message={rulesText.readOnly}
          action={{
            label: commonText.makeEditable,
            onPress: () => updateSettings({ editableWeddingId: weddingId }),
          }}
        />
      )}
      {isEmpty && (
        <EmptyState {...text.empty}>
          {editable && (
            <Button icon="sparkles" label={text.typical.use} onPress={() => showSheet({ kind: 'typical' })} />
          )}
        </EmptyState>
      )}
      {hasSidebar && !isEmpty && <DayChart moments={wedding.moments} />}
    </View>
  );

  return (
    <Screen
      title={wedding.name}
      wide
      scroll={hasSidebar}
      actions={
        <>
          {editable && <Undo weddingId={weddingId} />}
          <IconButton
            icon="share-outline"
            label={text.share.title}
            caption={text.share.title}
            disabled={isEmpty}
            onPress={() => showSheet({ kind: 'share' })}
          />
        </>
      }
      buttons={
        (canAdd || !isEmpty) && (
          <>
            {canAdd && (
              <Button
                variant="quiet"
                icon="add"
                label={text.addMoment}
                onPress={() => startAdding()}
                style={barButton}
              />
            )}
            {!isEmpty && <DayActions wedding={wedding} />}
          </>
        )
      }
    >
      {hasSidebar ? summary : <RunningOrder wedding={wedding} header={summary} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ summary: { gap: spacing.md }, inList: { marginVertical: spacing.xs } });
