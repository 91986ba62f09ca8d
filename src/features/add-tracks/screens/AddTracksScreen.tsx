import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addTracksText } from '../../../i18n/addTracks';
import type { ScreenProps } from '../../../navigation/routes';
import { Screen, Segmented } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { stopPreview } from '../../../stores/music/previewStore';
import { useMoment } from '../../../stores/weddings/weddingsStore';
import { FilesTab } from '../components/FilesTab';
import { OriginalsTab } from '../components/OriginalsTab';
import { ReplacePlacesDialog } from '../components/ReplacePlacesDialog';
import { StreamingTab } from '../components/StreamingTab';

type Tab = keyof typeof addTracksText.tabs;

const TABS = (['streaming', 'files', 'originals'] as const).map((value) => ({
  value,
  label: addTracksText.tabs[value],
}));

/** Each tab brings its own scrolling list, with `screenContent` as its content style. */
export function AddTracksScreen({ route }: ScreenProps<'AddTracks'>): ReactElement {
  const { weddingId, momentId, replacedTrackId } = route.params;
  const moment = useMoment(weddingId, momentId);
  const [tab, setTab] = useState<Tab>('files');
  const [replacedIds, setReplacedIds] = useState(replacedTrackId ? [replacedTrackId] : undefined);
  const replaced = moment?.tracks.find(({ id }) => id === replacedTrackId);
  const target = { weddingId, momentId, replacedIds };
  function openTab(chosen: Tab): void {
    if (chosen !== tab) stopPreview();
    setTab(chosen);
  }

  return (
    <Screen
      title={replacedIds ? addTracksText.replace.title : addTracksText.title}
      subtitle={replaced?.title ?? moment?.name}
      back
      scroll={false}
    >
      <View style={styles.tabs}>
        <Segmented role="tab" label={addTracksText.sources} options={TABS} value={tab} onChange={openTab} />
      </View>
      {tab === 'streaming' && <StreamingTab {...target} />}
      {tab === 'files' && <FilesTab {...target} />}
      {tab === 'originals' && <OriginalsTab {...target} />}
      {replaced && replacedIds && (
        <ReplacePlacesDialog
          weddingId={weddingId}
          track={replaced}
          chosenIds={replacedIds}
          onChange={setReplacedIds}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
