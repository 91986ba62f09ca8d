import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMoments } from '../../../domain/wedding/changes';
import { newMoment } from '../../../domain/wedding/records';
import type { Moment, Wedding } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { rulesText } from '../../../i18n/rules';
import { timelineText as text } from '../../../i18n/timeline';
import { Button, EmptyState, IconButton, Notice, Screen, UndoButtons } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { newId } from '../../../shared/utils/newId';
import { updateSettings } from '../../../stores/persistence/settingsStore';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import { useUndo } from '../../../stores/weddings/undo';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useTimelineActions } from '../hooks/useTimelineActions';
import { AddMomentButton } from './AddMomentButton';
import { DaySummary } from './DaySummary';
import { RunningOrder } from './RunningOrder';
import { RunningOrderHeading } from './RunningOrderHeading';

/** The prelude loops, because nobody knows how long the guests will wait. */
const typicalMoments = (): Moment[] => [
  { ...newMoment(newId(), text.prelude), loopMode: 'moment' },
  ...text.afterPrelude.map((name) => newMoment(newId(), name)),
];

/** The day's summary, and under it the running order, unless a tablet shows that alongside. */
export const WeddingOverview = memo(function WeddingOverview({
  wedding,
}: {
  wedding: Wedding;
}): ReactElement {
  const { id: weddingId } = wedding;
  const { showSheet } = useTimelineActions();
  const editable = useCanEdit(weddingId);
  const history = useUndo(weddingId);
  const wide = useIsWide();
  const isEmpty = wedding.moments.length === 0;

  const summary = (
    <View style={[styles.summary, !wide && styles.inList]}>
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
            <Button
              icon="sparkles"
              label={text.useTypical}
              onPress={() => editOrTell(weddingId, addMoments(typicalMoments()))}
            />
          )}
        </EmptyState>
      )}
      {!isEmpty &&
        (wide ? (
          <EmptyState {...text.choose} />
        ) : (
          <RunningOrderHeading canReorder={editable && wedding.moments.length > 1} />
        ))}
    </View>
  );

  return (
    <Screen
      title={wedding.name}
      scroll={wide}
      actions={
        <>
          {editable && <UndoButtons {...history} />}
          <IconButton
            icon="share-outline"
            label={text.share.title}
            caption={text.share.title}
            disabled={isEmpty}
            onPress={() => showSheet({ kind: 'share' })}
          />
        </>
      }
      footer={editable && !wide && <AddMomentButton weddingId={weddingId} />}
    >
      {wide ? summary : <RunningOrder wedding={wedding} header={summary} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ summary: { gap: spacing.md }, inList: { marginTop: spacing.xs } });
