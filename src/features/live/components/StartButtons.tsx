import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { momentNumbers } from '../../../domain/wedding/readiness';
import type { Wedding } from '../../../domain/wedding/schemas';
import { goLiveText as text } from '../../../i18n/live';
import {
  currentIndex,
  freshStart,
  hasPlayed,
  NO_HISTORY,
  startingFrom,
} from '../../../playback/live/history';
import type { History } from '../../../playback/live/history';
import { Button, ButtonRow, Dialog, Sheet } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { carryOn, savedHistory } from '../../../stores/live/savedLive';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { Zoom } from './LiveText';
import { MomentRow } from './MomentRow';

interface Props {
  wedding: Wedding;
  onStart: (from: History) => void;
}

/** The ways into Live Mode. While a run is under way, carrying on is the main one. */
export function StartButtons({ wedding, onStart }: Props): ReactElement {
  const { labelZoom } = useLiveLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const { moments } = wedding;
  const numbers = momentNumbers(moments);
  const history = savedHistory(wedding) ?? NO_HISTORY;
  const offer = carryOn(wedding);
  const reached = (offer && moments[currentIndex(offer.from)]?.name) ?? '';
  const startAfresh = (): void => onStart(freshStart(moments));
  const startFrom = (index: number): void => onStart(startingFrom(history, moments, index));

  const start = { label: text.start, onPress: offer?.isUnderWay ? () => setIsAsking(true) : startAfresh };
  const resume = offer && { label: text.carryOn(reached), onPress: () => onStart(offer.from) };
  const [main, other] = resume && offer.isUnderWay ? [resume, start] : [start, resume];

  return (
    <>
      <Button large icon="play" {...main} />
      {(other || moments.length > 1) && (
        <ButtonRow>
          {other && <Button variant="quiet" {...other} />}
          <Button variant="quiet" label={text.startFrom} onPress={() => setIsChoosing(true)} />
        </ButtonRow>
      )}
      <Dialog
        visible={isAsking}
        title={text.afresh.title}
        message={text.afresh.message(reached)}
        confirmLabel={text.afresh.confirm}
        onConfirm={startAfresh}
        onCancel={() => setIsAsking(false)}
      />
      <Sheet visible={isChoosing} title={text.startFrom} onClose={() => setIsChoosing(false)}>
        <Zoom value={labelZoom}>
          <View style={styles.list}>
            {moments.map((moment, index) => (
              <MomentRow
                key={moment.id}
                moment={moment}
                index={index}
                number={numbers[index]}
                hasPlayed={hasPlayed(history, index)}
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
