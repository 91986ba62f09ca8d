import type { ReactElement } from 'react';
import { updateMoment } from '../../../domain/wedding/changes';
import { VOLUME_DB } from '../../../domain/wedding/limits';
import { momentEditorText } from '../../../i18n/momentEditor';
import { loudnessJumpLu } from '../../../playback/loudness';
import { AppText, Card, Row, StepperSlider } from '../../../shared/components';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { useSliderSetting } from '../hooks/useSliderSetting';
import type { EditorProps } from '../types';

const { volume: text, matchLoudness: match } = momentEditorText;
/** The difference in loudness between neighbouring songs that guests would notice. */
const NOTICEABLE_LU = 4;

export function VolumeCard({ moment, editable }: EditorProps): ReactElement {
  const { slider } = useSliderSetting(moment, 'volumeDb');
  const isSuggested = !moment.matchLoudness && loudnessJumpLu(moment) >= NOTICEABLE_LU;
  return (
    <>
      <Card>
        <StepperSlider
          {...slider}
          {...VOLUME_DB}
          label={text.label}
          valueText={text.value(slider.value)}
          decreaseLabel={text.decreaseLabel}
          increaseLabel={text.increaseLabel}
          disabled={!editable}
        />
        <AppText variant="detail" tone="neutral">
          {text.meaning(slider.value)}
        </AppText>
      </Card>
      {moment.tracks.length > 1 && (
        <Row
          label={match.label}
          detail={isSuggested ? match.suggestion : match.meaning}
          icon={isSuggested ? 'bulb' : 'stats-chart'}
          tone={isSuggested ? 'warning' : 'accent'}
          disabled={!editable}
          toggle={{
            value: moment.matchLoudness,
            onChange: (matchLoudness) =>
              editOrToast(moment.weddingId, updateMoment(moment.id, { matchLoudness })),
          }}
        />
      )}
    </>
  );
}
