import type { ReactElement } from 'react';
import { gainKind } from '../../../domain/audio/gain';
import { FADE_IN_SEC } from '../../../domain/wedding/limits';
import type { Moment } from '../../../domain/wedding/schemas';
import { trackEditorText } from '../../../i18n/trackEditor';
import { Card, Notice, Row, StepperSlider } from '../../../shared/components';
import { describeGain } from '../../../shared/utils/describeRules';
import type { TrackDraft } from '../hooks/useTrackDraft';

const { fadeIn, loop, gain } = trackEditorText;
const FIRST_FADE_IN_SEC = 2;

interface Props {
  draft: TrackDraft;
  moment: Moment;
  disabled: boolean;
}

export function PlaybackSettings({ draft, moment, disabled }: Props): ReactElement {
  const { track } = draft;
  const hasLaterTracks = moment.tracks[moment.tracks.length - 1]?.id !== track.id;
  return (
    <>
      <Row
        icon="trending-up"
        label={fadeIn.label}
        detail={fadeIn.detail}
        disabled={disabled}
        toggle={{
          value: track.fadeInSec > 0,
          onChange: (isOn) => draft.set({ fadeInSec: isOn ? FIRST_FADE_IN_SEC : 0 }),
        }}
      />
      {track.fadeInSec > 0 && (
        <Card>
          <StepperSlider
            {...FADE_IN_SEC}
            step={FADE_IN_SEC.min}
            label={fadeIn.length}
            value={track.fadeInSec}
            valueText={fadeIn.seconds(track.fadeInSec)}
            decreaseLabel={fadeIn.shorter}
            increaseLabel={fadeIn.longer}
            disabled={disabled}
            onChange={(fadeInSec) => draft.set({ fadeInSec })}
          />
        </Card>
      )}
      <Row
        icon="repeat"
        label={loop.label}
        detail={moment.loopMode === 'track' ? loop.byMoment : loop.detail}
        disabled={disabled}
        toggle={{ value: track.loop, onChange: (isOn) => draft.set({ loop: isOn }) }}
      />
      {track.loop && hasLaterTracks && <Notice tone="warning" message={loop.hidesLater} />}
      <Row
        icon="volume-medium"
        label={gain.label}
        detail={gain[gainKind(track)](track.peakDbfs?.toFixed(1) ?? '')}
        value={describeGain(track)}
      />
    </>
  );
}
