import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CROSSFADE_SEC } from '../../../domain/limits';
import { momentEditorText } from '../../../i18n/momentEditor';
import { aroundJoin } from '../../../playback/excerpts';
import { AppText, Card, IconButton, Notice, StepperSlider } from '../../../shared/components';
import { useSecondsSetting } from '../hooks/useSecondsSetting';
import type { EditorProps } from '../types';
import { passesToDraw } from '../utils/stripLayout';
import { PreviewButton } from './PreviewButton';
import { TrackStrip } from './TrackStrip';

const text = momentEditorText.crossfade;

export function CrossfadeCard({ moment, editable }: EditorProps): ReactElement {
  const { slider, refusal } = useSecondsSetting(moment, 'crossfadeSec');
  const crossfadeSec = slider.value;
  const passes = useMemo(() => passesToDraw({ ...moment, crossfadeSec }), [moment, crossfadeSec]);
  const [chosenJoin, setChosenJoin] = useState(0);
  const joinCount = Math.max(0, passes.length - 1);
  const join = Math.max(0, Math.min(chosenJoin, joinCount - 1));

  const shortened = passes.flatMap((to, index) => {
    const from = passes[index - 1];
    return from && to.joinInMs < crossfadeSec * 1000 ? [{ from, to }] : [];
  });
  const example = shortened.find(({ from }) => from === passes[join]) ?? shortened[0];

  return (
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
      {passes.length > 0 && <TrackStrip passes={passes} join={join} />}
      {joinCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={text.previousJoin}
            disabled={join === 0}
            onPress={() => setChosenJoin(join - 1)}
          />
          <AppText variant="detail" tone="neutral" tabular aria-live="polite">
            {text.join(join + 1, joinCount)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={text.nextJoin}
            disabled={join === joinCount - 1}
            onPress={() => setChosenJoin(join + 1)}
          />
        </View>
      )}
      {joinCount > 0 && (
        <PreviewButton
          key={join}
          label={text.hear}
          moment={moment}
          excerpt={() => aroundJoin(moment, join)}
        />
      )}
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
      {joinCount === 0 && (
        <AppText variant="detail" tone="neutral">
          {text.noJoin}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginVertical: -8 },
});
