import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addTracksText } from '../../../i18n/addTracks';
import type { ScreenProps } from '../../../navigation/routes';
import { Screen, Segmented } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { useMoment } from '../../../stores/weddings/weddingsStore';
import { FilesTab } from '../components/FilesTab';
import { OriginalsTab } from '../components/OriginalsTab';
import { StreamingTab } from '../components/StreamingTab';

type Tab = keyof typeof addTracksText.tabs;

const TABS = (['streaming', 'files', 'originals'] as const).map((value) => ({
  value,
  label: addTracksText.tabs[value],
}));

/** Each tab brings its own scrolling list, with `screenContent` as its content style. */
export function AddTracksScreen({ route }: ScreenProps<'AddTracks'>): ReactElement {
  const { weddingId, momentId } = route.params;
  const moment = useMoment(weddingId, momentId);
  const [tab, setTab] = useState<Tab>('files');

  return (
    <Screen title={addTracksText.title} subtitle={moment?.name} back scroll={false}>
      <View style={styles.tabs}>
        <Segmented role="tab" label={addTracksText.sources} options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'streaming' && <StreamingTab weddingId={weddingId} momentId={momentId} />}
      {tab === 'files' && <FilesTab weddingId={weddingId} momentId={momentId} />}
      {tab === 'originals' && <OriginalsTab weddingId={weddingId} momentId={momentId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
