import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { addTracksText } from '../../../i18n/addTracks';
import { weddingFileText } from '../../../i18n/weddingFile';
import type { ScreenProps } from '../../../navigation/routes';
import { Button, EmptyState, Notice, ProgressCard, Screen } from '../../../shared/components';
import { importProgressOf, useFileImport } from '../../../stores/music/fileImport';
import { useWedding } from '../../../stores/weddings/weddingsStore';
import { LeftBehind } from '../components/LeftBehind';
import { useSending } from '../hooks/useSending';

const text = weddingFileText.send;

export function SendWeddingScreen({ route }: ScreenProps<'SendWedding'>): ReactElement {
  const { weddingId } = route.params;
  const navigation = useNavigation();
  const { plan, fraction, failure, isSent, send } = useSending(weddingId);
  const contents = plan ? text.contents(plan.songs.length, plan.bytes) : undefined;
  const frame = { title: text.title, subtitle: useWedding(weddingId)?.name, back: true };
  const importing = useFileImport(() => importProgressOf(weddingId));
  const refusedCount = useFileImport(
    ({ report }) => report?.failures.filter((file) => file.weddingId === weddingId).length ?? 0,
  );

  if (importing) {
    const { index, count } = importing;
    return (
      <Screen {...frame}>
        <ProgressCard
          title={text.waiting}
          detail={addTracksText.files.importing(index + 1, count)}
          fraction={(index + importing.fraction) / count}
          onCancel={navigation.goBack}
        />
      </Screen>
    );
  }
  if (fraction !== null || (!plan && failure === null)) {
    return (
      <Screen {...frame}>
        <ProgressCard
          title={plan ? text.packing : text.checking}
          detail={contents}
          fraction={fraction ?? 0}
          onCancel={navigation.goBack}
        />
      </Screen>
    );
  }
  if (failure !== null) {
    return (
      <Screen {...frame}>
        <Notice tone="error" message={failure} action={{ label: text.retry, onPress: send }} />
      </Screen>
    );
  }
  if (plan && !isSent) {
    return (
      <Screen
        {...frame}
        scroll={false}
        footer={<Button icon="share-outline" label={text.sendAnyway} onPress={send} />}
      >
        <LeftBehind tracks={plan.leftBehind} />
      </Screen>
    );
  }
  return (
    <Screen {...frame}>
      {refusedCount > 0 && (
        <Notice
          tone="warning"
          title={addTracksText.files.refused(refusedCount)}
          message={text.withoutRefused}
        />
      )}
      <EmptyState icon="checkmark-circle-outline" title={text.ready} hint={`${contents}. ${text.howToOpen}`}>
        <Button label={text.done} onPress={navigation.goBack} />
        <Button variant="quiet" icon="share-outline" label={text.again} onPress={send} />
      </EmptyState>
    </Screen>
  );
}
