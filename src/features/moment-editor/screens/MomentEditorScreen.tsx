import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useStopPreviewOnChange } from '../../../stores/music/previewStore';
import { useMoment, useWedding } from '../../../stores/weddings/weddingsStore';
import { MomentEditor } from '../components/MomentEditor';

export function MomentEditorScreen({ route }: ScreenProps<'MomentEditor'>): ReactElement | null {
  const { weddingId, momentId } = route.params;
  const navigation = useNavigation();
  const wedding = useWedding(weddingId);
  const moment = useMoment(weddingId, momentId);
  // On a tablet another moment opens in this same screen.
  useStopPreviewOnChange(momentId);

  // Leave if the moment is deleted: here, with its wedding, or on another device.
  const isDeleted = !moment;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.dispatch(StackActions.popTo('TimelineHome'));
    }, [isDeleted, navigation]),
  );

  return wedding && moment ? <MomentEditor key={momentId} wedding={wedding} moment={moment} /> : null;
}
