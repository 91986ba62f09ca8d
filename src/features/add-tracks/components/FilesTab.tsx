import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { addTracksText } from '../../../i18n/addTracks';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Notice,
  ProgressBar,
  screenContent,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import type { FileImport } from '../hooks/useFileImport';

const text = addTracksText.files;

export function FilesTab({ progress, outcome, choose, stop }: FileImport): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={screenContent}>
      {outcome?.failures.map((message, index) => (
        <Notice key={index} tone="error" message={message} />
      ))}
      {!!outcome?.addedCount && (
        <Notice
          tone="success"
          message={text.added(outcome.addedCount)}
          action={{ label: text.done, onPress: () => navigation.goBack() }}
        />
      )}
      {progress ? (
        <Card style={styles.progress}>
          <AppText variant="subheading" aria-live="polite">
            {text.importing(progress.index + 1, progress.count)}
          </AppText>
          <AppText tone="neutral" numberOfLines={2}>
            {progress.fileName}
          </AppText>
          <ProgressBar label={text.progress} value={(progress.index + progress.fraction) / progress.count} />
          <Button variant="quiet" label={text.stop} onPress={stop} />
        </Card>
      ) : (
        <EmptyState icon="folder-open-outline" title={text.title} hint={text.hint}>
          <Button icon="add" label={text.choose} onPress={choose} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
});
