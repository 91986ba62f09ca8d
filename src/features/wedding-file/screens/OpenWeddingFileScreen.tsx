import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { allTracks } from '../../../domain/wedding/records';
import type { TrackRecord } from '../../../domain/wedding/schemas';
import { weddingFileText } from '../../../i18n/weddingFile';
import type { ScreenProps } from '../../../navigation/routes';
import { Button, Dialog, EmptyState, Notice, ProgressCard, Screen } from '../../../shared/components';
import { LookAlikesDialog } from '../../../shared/components/tracks/LookAlikesDialog';
import { showToast } from '../../../shared/services/toast';
import { getWedding } from '../../../stores/weddings/weddingsStore';
import { useOpening, type EarlierCopyQuestion } from '../hooks/useOpening';

const text = weddingFileText.open;

function EarlierCopyDialog({ subject, answer }: EarlierCopyQuestion): ReactElement {
  return (
    <Dialog
      title={text.earlierCopy(subject.name)}
      message={text.earlierCopyHint}
      confirmLabel={text.replace}
      onConfirm={() => answer('replace')}
      onCancel={() => answer(null)}
    >
      <Button variant="quiet" label={text.keepBoth} onPress={() => answer('keep')} />
    </Dialog>
  );
}

export function OpenWeddingFileScreen({ route }: ScreenProps<'OpenWeddingFile'>): ReactElement {
  const navigation = useNavigation();
  const [partly, setPartly] = useState<{ title: string; message: string }>();
  const show = (screen: 'Timeline' | 'Readiness'): void =>
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen } }] });

  function finish(id: string, damaged: TrackRecord[]): void {
    const wedding = getWedding(id);
    if (!wedding) return;
    const title = text.openedWithout(wedding.name);
    if (damaged.length > 0)
      return setPartly({ title, message: text.damaged(damaged.map((track) => track.title)) });
    const isWhole = allTracks(wedding).every(({ offlineState }) => offlineState === 'ready');
    showToast(isWhole ? text.opened(wedding.name) : title, isWhole ? 'success' : 'warning');
    show(isWhole ? 'Timeline' : 'Readiness');
  }

  const { name, fraction, failure, question, lookAlikes, choose, cancel } = useOpening(route.params, finish);

  return (
    <Screen title={text.title} back={!partly}>
      {failure !== null && <Notice tone="error" message={failure} />}
      {partly && fraction === null ? (
        <Notice
          tone="warning"
          {...partly}
          action={{ label: text.openReadiness, onPress: () => show('Readiness') }}
        />
      ) : fraction === null || question ? (
        <EmptyState icon="folder-open-outline" title={text.headline} hint={text.hint}>
          <Button label={text.choose} onPress={choose} />
        </EmptyState>
      ) : (
        <ProgressCard
          title={name ? text.unpacking : text.reading}
          detail={name}
          fraction={fraction}
          onCancel={cancel}
        />
      )}
      {question && <EarlierCopyDialog {...question} />}
      {lookAlikes && <LookAlikesDialog {...lookAlikes} />}
    </Screen>
  );
}
