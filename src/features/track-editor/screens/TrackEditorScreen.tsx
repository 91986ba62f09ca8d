import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useMoment } from '../../../stores/weddings/weddingsStore';
import { TrackEditor } from '../components/TrackEditor';

export function TrackEditorScreen({ route }: ScreenProps<'TrackEditor'>): ReactElement | null {
  const { weddingId, momentId, trackId } = route.params;
  const navigation = useNavigation();
  const moment = useMoment(weddingId, momentId);
  const track = moment?.tracks.find(({ id }) => id === trackId);

  // Another device can remove the track while it is open here.
  useEffect(() => {
    if (!track) navigation.goBack();
  }, [track, navigation]);

  return moment && track ? <TrackEditor key={trackId} moment={moment} track={track} /> : null;
}
