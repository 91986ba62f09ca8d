import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { weddingProblems } from '../../../domain/readiness';
import type { Wedding } from '../../../domain/schemas';
import { readinessText as text } from '../../../i18n/readiness';
import { rulesText } from '../../../i18n/rules';
import { Button, EmptyState, Notice, screenContent, Section } from '../../../shared/components';
import { clearDownloadFailures, startDownload } from '../../../stores/music/downloads';
import { recheckReadiness } from '../../../stores/music/readiness';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { ProblemCard } from './ProblemCard';

/** False from each opening of the screen until its check is done, so that "No issues" is never old news. */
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
  const problems = weddingProblems(wedding);
  const toDownload = problems.flatMap((problem) => (problem.kind === 'needsDownload' ? problem.track : []));

  const header = (
    <View style={styles.header}>
      {!canEdit && problems.some(({ kind }) => kind === 'emptyMoment') && (
        <Notice tone="warning" message={rulesText.readOnly} />
      )}
      <Section title={text.toFix(problems.length)} />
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
    <FlatList
      data={problems}
      keyExtractor={(problem) => (problem.kind === 'emptyMoment' ? problem.moment : problem.track).id}
      renderItem={({ item }) => <ProblemCard problem={item} />}
      ListHeaderComponent={problems.length > 0 ? header : null}
      ListEmptyComponent={withoutProblems()}
      contentContainerStyle={screenContent}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: screenContent.gap } });
