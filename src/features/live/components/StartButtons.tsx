import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wedding } from '../../../domain/wedding/schemas';
import { goLiveText as text } from '../../../i18n/live';
import { startingAt, type Bookmark } from '../../../playback/liveHistory';
import { Button, ButtonRow, Sheet } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { carryOnBookmark } from '../../../stores/live/savedLive';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { Zoom } from './LiveText';
import { MomentRow } from './MomentRow';

interface Props {
  wedding: Wedding;
  onStart: (from: Bookmark) => void;
}

/** The ways into Live Mode. After an Exit, carrying on is the main one. */
export function StartButtons({ wedding, onStart }: Props): ReactElement {
  const { labelZoom } = useLiveLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const left = carryOnBookmark(wedding);
  const leftAt = left && wedding.moments[left.momentIndex];
  const start = { label: text.start, onPress: () => onStart(startingAt(0)) };
  const startFrom = (index: number): void => onStart({ ...startingAt(index), played: left?.played ?? [] });

  return (
    <>
      <Button
        large
        icon="play"
        {...(leftAt ? { label: text.carryOn(leftAt.name), onPress: () => onStart(left) } : start)}
      />
      {(leftAt || wedding.moments.length > 1) && (
        <ButtonRow>
          {leftAt && <Button variant="quiet" {...start} />}
          <Button variant="quiet" label={text.startFrom} onPress={() => setIsChoosing(true)} />
        </ButtonRow>
      )}
      <Sheet visible={isChoosing} title={text.startFrom} onClose={() => setIsChoosing(false)}>
        <Zoom value={labelZoom}>
          <View style={styles.list}>
            {wedding.moments.map((moment, index) => (
              <MomentRow
                key={moment.id}
                moment={moment}
                index={index}
                hasPlayed={left?.played.includes(index)}
                onChoose={startFrom}
              />
            ))}
          </View>
        </Zoom>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
