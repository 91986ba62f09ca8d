import { useEffect, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { screenContent } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { clearDownloadFailures } from '../../../stores/music/downloads';
import { useAudition, type SourceTrack } from '../hooks/useAudition';
import { useTrackChoice } from '../hooks/useTrackChoice';
import type { TabProps } from '../types';
import { AuditionBar } from './AuditionBar';
import { SourceTrackCard } from './SourceTrackCard';

interface Props extends TabProps {
  tracks: SourceTrack[];
  header: ReactNode;
  empty: ReactElement | null;
}

export function SourceTrackList({ tracks, header, empty, ...moment }: Props): ReactElement {
  const choice = useTrackChoice(moment);
  const audition = useAudition();
  useEffect(() => clearDownloadFailures, []);
  return (
    <>
      <FlatList
        data={tracks}
        extraData={[choice, audition]}
        keyExtractor={({ sourceId }) => sourceId}
        renderItem={({ item }) => <SourceTrackCard track={item} choice={choice} audition={audition} />}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={empty}
        contentContainerStyle={[screenContent, styles.list]}
        keyboardShouldPersistTaps="handled"
      />
      <AuditionBar {...audition} />
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, header: { gap: screenContent.gap } });
