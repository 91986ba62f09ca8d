import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { weddingProblems } from '../../../domain/wedding/readiness';
import { allTracks } from '../../../domain/wedding/records';
import { audioKey } from '../../../domain/audio/audioKey';
import type { OfflineState, TrackRef, Wedding } from '../../../domain/wedding/schemas';
import { readinessText as text } from '../../../i18n/readiness';
import { rulesText } from '../../../i18n/rules';
import { weddingFileText } from '../../../i18n/weddingFile';
import { Button, EmptyState, Notice, screenContent, Section } from '../../../shared/components';
import { clearDownloadFailures, startDownload } from '../../../stores/music/downloads';
import { recheckReadiness } from '../../../stores/music/readiness';
import { useSyncMetadata } from '../../../stores/sync/syncState';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useFileFinding } from '../hooks/useFileFinding';
import { weddingWarnings } from '../utils/weddingWarnings';
import { FindingStatus } from './FindingStatus';
import { ProblemCard } from './ProblemCard';
import { WarningCard } from './WarningCard';

/** Runs a check each time the screen opens, and is false until that ends, so that "No issues" is never out of date. */
function useIsChecked(weddingId: string): boolean {
  const [isChecked, setIsChecked] = useState(false);
  useFocusEffect(
    useCallback(() => {
      let isOpen = true;
      setIsChecked(false);
      void recheckReadiness(weddingId).then(() => isOpen && setIsChecked(true));
      return () => {
        isOpen = false;
        clearDownloadFailures();
      };
    }, [weddingId]),
  );
  return isChecked;
}

export function WeddingReadiness({ wedding }: { wedding: Wedding }): ReactElement {
  const { navigate } = useNavigation();
  const isChecked = useIsChecked(wedding.id);
  const canEdit = useCanEdit(wedding.id);
  const isSyncOn = useSyncMetadata(({ isOn }) => isOn);
  const problems = weddingProblems(wedding);
  const warnings = useMemo(() => weddingWarnings(wedding), [wedding]);
  const isShort = warnings.some(({ kind }) => kind === 'shortage');
  const items = [
    ...problems.map((problem) => ({
      problem,
      key: ('track' in problem ? problem.track : problem.moment).id,
    })),
    ...(isChecked ? warnings : []).map((warning) => ({
      warning,
      key: warning.kind + ('track' in warning ? warning.track : warning.moment).id,
    })),
  ];
  const finding = useFileFinding(wedding.id);
  function songsThatAre(state: OfflineState): TrackRef[] {
    const tracks = allTracks(wedding).filter(({ offlineState }) => offlineState === state);
    return [...new Map(tracks.map((track) => [audioKey(track), track])).values()];
  }
  const [toDownload, toFind] = [songsThatAre('needsDownload'), songsThatAre('missing')];

  const header = (
    <View style={styles.header}>
      {!canEdit && problems.some(({ kind }) => kind === 'emptyMoment') && (
        <Notice tone="warning" message={rulesText.readOnly} />
      )}
      <Section
        title={
          problems.length > 0
            ? text.toFix(problems.length)
            : (isShort ? text.warnings.toCheck : text.warnings.only)(warnings.length)
        }
      />
      {isSyncOn && toFind.some(({ source }) => source === 'file') && (
        <Notice
          {...text.filesDoNotSync}
          action={{ label: weddingFileText.open.title, onPress: () => navigate('OpenWeddingFile') }}
        />
      )}
      {toFind.length > 0 && (
        <Button
          icon="folder-open"
          label={text.findAll}
          disabled={finding.fraction !== null}
          onPress={() => finding.find(toFind)}
        />
      )}
      {toDownload.length > 1 && (
        <Button
          icon="cloud-download"
          label={text.downloadAll}
          onPress={() => toDownload.forEach((track) => void startDownload(track))}
        />
      )}
    </View>
  );

  function withoutProblems(): ReactElement {
    if (wedding.moments.length === 0) {
      return (
        <EmptyState icon="list" {...text.noMoments}>
          <Button label={text.openTimeline} onPress={() => navigate('Timeline')} />
        </EmptyState>
      );
    }
    if (!isChecked) return <EmptyState loading title={text.checking} />;
    return <EmptyState icon="shield-checkmark" {...text.ready} />;
  }

  return (
    <>
      {problems.length > 0 && <FindingStatus {...finding} />}
      <FlatList
        data={items}
        renderItem={({ item }) =>
          'problem' in item ? (
            <ProblemCard problem={item.problem} finding={finding} />
          ) : (
            <WarningCard warning={item.warning} />
          )
        }
        ListHeaderComponent={items.length > 0 ? header : null}
        ListEmptyComponent={withoutProblems()}
        contentContainerStyle={screenContent}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: screenContent.gap } });
