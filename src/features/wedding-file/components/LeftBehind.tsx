import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { weddingFileText } from '../../../i18n/weddingFile';
import { Notice, Row, screenContent } from '../../../shared/components';

const text = weddingFileText.send;

/** The tracks whose audio a wedding file cannot hold, each with its reason. */
export function LeftBehind({ tracks }: { tracks: TrackRef[] }): ReactElement {
  return (
    <FlatList
      data={tracks}
      contentContainerStyle={screenContent}
      ListHeaderComponent={
        <Notice tone="warning" title={text.leftBehind(tracks.length)} message={text.leftBehindHint} />
      }
      renderItem={({ item }) => (
        <Row icon="musical-note" tone="warning" label={item.title} detail={text.why[item.source]} />
      )}
    />
  );
}
