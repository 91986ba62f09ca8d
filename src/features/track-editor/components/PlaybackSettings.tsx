import type { ReactElement } from 'react';
import { FADE_IN_SEC } from '../../../domain/wedding/limits';
import { trackEditorText } from '../../../i18n/trackEditor';
import { Card, Notice, Row, StepperSlider } from '../../../shared/components';
import type { TrackDraft } from '../hooks/useTrackDraft';
import { FADE_TONES } from './PassPicture';

const { fadeIn, fadeAtEnd, loop } = trackEditorText;
const FIRST_FADE_IN_SEC = 2;

interface Props {
  draft: TrackDraft;
  disabled: boolean;
}

export function PlaybackSettings({ draft, disabled }: Props): ReactElement {
  const { track, moment, pass } = draft;
  const hasEndTrim = track.trimEndMs < track.durationMs;
  const hasLaterTracks = moment.tracks[moment.tracks.length - 1]?.id !== track.id;
  return (
    <>
      <Row
        icon="trending-up"
        tone={FADE_TONES.in}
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
        icon="trending-down"
        tone={FADE_TONES.out}
        label={fadeAtEnd.label}
        detail={fadeAtEnd[pass?.endTrim ?? 'fade']}
        disabled={disabled || !hasEndTrim}
        toggle={{
          value: hasEndTrim && (track.fadeAtEnd ?? pass?.endTrim === 'fade'),
          onChange: (isOn) => draft.set({ fadeAtEnd: isOn }),
        }}
      />
      <Row
        icon="repeat"
        label={loop.label}
        detail={moment.loopMode === 'track' ? loop.byMoment : loop.detail}
        disabled={disabled}
        toggle={{ value: track.loop, onChange: (isOn) => draft.set({ loop: isOn }) }}
      />
      {track.loop && hasLaterTracks && <Notice tone="warning" message={loop.hidesLater} />}
    </>
  );
}
