import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FADE_OUT_SEC } from '../../../domain/wedding/limits';
import { fadeExcessMs } from '../../../domain/wedding/trims';
import { momentEditorText } from '../../../i18n/momentEditor';
import { withFadeOut } from '../../../playback/excerpts';
import { fadeLevel } from '../../../playback/plan';
import { AppText, Card, Notice, StepperSlider } from '../../../shared/components';
import { colors, spacing } from '../../../shared/constants';
import { useSliderSetting } from '../hooks/useSliderSetting';
import type { EditorProps } from '../types';
import { LevelChart, sampleRamp } from './LevelChart';
import { PreviewButton } from './PreviewButton';

const text = momentEditorText.fadeOut;
/** Where the tap falls, as a share of the picture's width. */
const TAP_X = 0.12;

export function FadeOutCard({ moment, editable, preview }: EditorProps): ReactElement {
  const { slider, refusal } = useSliderSetting(moment, 'fadeOutSec');
  const reach = ((1 - TAP_X) * slider.value) / FADE_OUT_SEC.max;
  const outline = [
    { x: -0.1, level: 0 },
    { x: -0.1, level: 1 },
    ...sampleRamp((progress) => ({ x: TAP_X + reach * progress, level: fadeLevel(progress) })),
  ];
  const [tooShort, ...others] = moment.tracks.filter((track) => fadeExcessMs(track, moment.fadeOutSec) > 0);

  return (
    <Card>
      <StepperSlider
        {...slider}
        min={FADE_OUT_SEC.min}
        max={FADE_OUT_SEC.max}
        label={text.label}
        valueText={momentEditorText.seconds(slider.value * 1000)}
        decreaseLabel={text.decreaseLabel}
        increaseLabel={text.increaseLabel}
        disabled={!editable}
      />
      {refusal && <Notice tone="error" message={refusal} />}
      <View>
        <LevelChart shapes={[{ outline, tone: 'accent' }]} height={40} />
        <View style={styles.captions}>
          <AppText variant="caption" tone="neutral">
            {text.tap}
          </AppText>
          <AppText variant="caption" tone="neutral" tabular>
            {text.silent(slider.value)}
          </AppText>
        </View>
        <View style={styles.tapLine} />
      </View>
      {moment.tracks.length > 0 && (
        <PreviewButton name={text.hear} preview={preview} excerpt={() => withFadeOut(moment)} />
      )}
      {tooShort && <Notice tone="warning" message={text.breach(tooShort.title, others.length)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: `${TAP_X * 100}%`,
    paddingLeft: 6,
    paddingTop: spacing.xs,
  },
  tapLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${TAP_X * 100}%`,
    width: 1,
    backgroundColor: colors.textSecondary,
  },
});
