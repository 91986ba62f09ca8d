import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateMoment } from '../../../domain/wedding/changes';
import { CROSSFADE_SEC } from '../../../domain/wedding/limits';
import { momentEditorText } from '../../../i18n/momentEditor';
import { aroundJoin } from '../../../playback/excerpts';
import { passAfter, planMoment, type Pass, type PlayableMoment } from '../../../playback/plan';
import { isSilentTrack } from '../../../playback/section';
import { AppText, Card, IconButton, Notice, Row, StepperSlider } from '../../../shared/components';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { useSliderSetting } from '../hooks/useSliderSetting';
import type { EditorProps } from '../types';
import { JoinStrip } from './JoinStrip';
import { PreviewButton } from './PreviewButton';

const { crossfade: text, closeGaps: gaps } = momentEditorText;

interface Props extends EditorProps {
  /** The join that is shown, as the index of the track before it. */
  chosenJoin: number;
  onChooseJoin: (join: number) => void;
}

/** Each track that plays and, in a moment that loops, the first repeat. A join lies between each two. */
function passesToDraw(moment: PlayableMoment): Pass[] {
  const { passes } = planMoment(moment);
  const last = passes.at(-1);
  const repeat = last && passAfter(moment, last);
  return repeat ? [...passes, repeat] : passes;
}

export function CrossfadeCard({ moment, editable, preview, chosenJoin, onChooseJoin }: Props): ReactElement {
  const { slider, refusal } = useSliderSetting(moment, 'crossfadeSec');
  const crossfadeSec = slider.value;
  const passes = useMemo(() => passesToDraw({ ...moment, crossfadeSec }), [moment, crossfadeSec]);
  const joinCount = passes.length - 1;
  const join = Math.min(chosenJoin, joinCount - 1);
  const [outgoing, incoming] = passes.slice(join, join + 2);
  const excerpt = aroundJoin({ ...moment, crossfadeSec }, join);
  const showJoin = (next: number): void => {
    if (preview.playing === text.hear) preview.stop();
    onChooseJoin(next);
  };

  const shortened = passes.flatMap((to, index) => {
    const from = passes[index - 1];
    if (!from || isSilentTrack(from.track) || isSilentTrack(to.track)) return [];
    return to.joinInMs < crossfadeSec * 1000 ? [{ from, to }] : [];
  });
  const example = shortened.find(({ from }) => from === passes[join]) ?? shortened[0];

  return (
    <>
      <Card>
        <StepperSlider
          {...slider}
          {...CROSSFADE_SEC}
          label={text.label}
          valueText={crossfadeSec === 0 ? text.off : momentEditorText.seconds(crossfadeSec * 1000)}
          decreaseLabel={text.decreaseLabel}
          increaseLabel={text.increaseLabel}
          disabled={!editable}
        />
        {refusal && <Notice tone="error" message={refusal} />}
        {outgoing && incoming && excerpt && <JoinStrip from={outgoing} to={incoming} excerpt={excerpt} />}
        {joinCount > 1 && (
          <View style={styles.pager}>
            <IconButton
              repeats
              icon="chevron-back"
              label={text.previousJoin}
              disabled={join === 0}
              onPress={() => showJoin(join - 1)}
            />
            <AppText variant="detail" tone="neutral" tabular aria-live="polite">
              {text.join(join + 1, joinCount)}
            </AppText>
            <IconButton
              repeats
              icon="chevron-forward"
              label={text.nextJoin}
              disabled={join === joinCount - 1}
              onPress={() => showJoin(join + 1)}
            />
          </View>
        )}
        <PreviewButton name={text.hear} preview={preview} excerpt={() => excerpt} />
        {example && (
          <Notice
            message={text.shortened(
              example.from.track.title,
              example.to.track.title,
              example.to.joinInMs,
              shortened.length - 1,
            )}
          />
        )}
      </Card>
      <Row
        label={gaps.label}
        detail={crossfadeSec === 0 ? gaps.noCrossfade : gaps[moment.closeGaps ? 'on' : 'off']}
        icon="contract"
        disabled={!editable}
        toggle={{
          value: moment.closeGaps,
          onChange: (closeGaps) => editOrToast(moment.weddingId, updateMoment(moment.id, { closeGaps })),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginVertical: -8 },
});
