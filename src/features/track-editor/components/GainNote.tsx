import type { ReactElement } from 'react';
import { gainKind } from '../../../domain/audio/gain';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { trackEditorText } from '../../../i18n/trackEditor';
import { AppText } from '../../../shared/components';
import { describeGain } from '../../../shared/utils/describeRules';

const text = trackEditorText.gain;

export function GainNote({ track }: { track: TrackRef }): ReactElement {
  return (
    <AppText variant="detail" tone="neutral">
      {text.label} <AppText variant="detail">{describeGain(track)}</AppText>
      {'\n'}
      {text[gainKind(track)](track.peakDbfs?.toFixed(1) ?? '')}
    </AppText>
  );
}
