import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { addMoments, moveMoment } from '../../../domain/changes';
import { newMoment } from '../../../domain/records';
import type { Moment, Wedding } from '../../../domain/schemas';
import { commonText } from '../../../i18n/common';
import { rulesText } from '../../../i18n/rules';
import { timelineText as text } from '../../../i18n/timeline';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  ReorderList,
  Screen,
  Section,
  TwoColumns,
} from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { newId } from '../../../shared/utils/newId';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import { updateSettings } from '../../../stores/persistence/settingsStore';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { AddMoment } from './AddMoment';
import { DaySummary } from './DaySummary';
import { MomentCard } from './MomentCard';

/** The prelude loops, because nobody knows how long the guests will wait. */
const typicalMoments = (): Moment[] => [
  { ...newMoment(newId(), text.prelude), loopMode: 'moment' },
  ...text.afterPrelude.map((name) => newMoment(newId(), name)),
];

export function RunningOrder({ wedding }: { wedding: Wedding }): ReactElement {
  const { id: weddingId, moments } = wedding;
  const { navigate } = useNavigation();
  const editable = useCanEdit(weddingId);
  const wide = useIsWide();
  const open = useCallback(
    ({ id }: { id: string }) => navigate('MomentEditor', { weddingId, momentId: id }),
    [navigate, weddingId],
  );
  const renderMoment = useCallback((moment: Moment) => <MomentCard moment={moment} onOpen={open} />, [open]);

  const addMoment = editable && <AddMoment weddingId={weddingId} onAdded={open} />;
  const summary = (
    <>
      <DaySummary wedding={wedding} />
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
    </>
  );

  return (
    <Screen
      title={wedding.name}
      scroll={false}
      wide={wide}
      actions={
        editable && (
          <>
            {wide && addMoment}
            <IconButton
              icon="create-outline"
              label={text.editDetails}
              onPress={() => navigate('WeddingForm', { mode: 'rename', weddingId })}
            />
          </>
        )
      }
      footer={!wide && addMoment}
    >
      <TwoColumns panelWidth="40%" panel={wide && summary}>
        <ReorderList
          items={moments}
          editable={editable}
          nameOf={({ name }) => name}
          renderItem={renderMoment}
          onMove={({ id }, toIndex) => editOrTell(weddingId, moveMoment(id, toIndex))}
          header={
            <>
              {!wide && summary}
              {moments.length > 0 ? (
                <Section title={text.runningOrder} />
              ) : (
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
            </>
          }
        />
      </TwoColumns>
    </Screen>
  );
}
