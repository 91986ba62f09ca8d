import { useEffect, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { screenContent } from '../../../shared/components';
import { clearDownloadFailures } from '../../../stores/music/downloads';
import { useTrackChoice } from '../hooks/useTrackChoice';
import type { TabProps } from '../types';
import { SourceTrackCard, type SourceTrack } from './SourceTrackCard';

interface Props extends TabProps {
  tracks: SourceTrack[];
  header: ReactNode;
  empty: ReactElement | null;
}

export function SourceTrackList({ tracks, header, empty, ...moment }: Props): ReactElement {
  const choice = useTrackChoice(moment);
  useEffect(() => clearDownloadFailures, []);
  return (
    <FlatList
      data={tracks}
      extraData={choice}
      keyExtractor={({ sourceId }) => sourceId}
      renderItem={({ item }) => <SourceTrackCard track={item} choice={choice} />}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={screenContent}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ header: { gap: screenContent.gap } });
