import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { DegradedTrack } from '../../../domain/wedding/readiness';
import { readinessText } from '../../../i18n/readiness';
import { Button, ShortageNotice } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { retryCopy } from '../../../stores/music/readiness';
import { repeatMusic } from '../../../stores/weddings/repeatMusic';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import type { Warning } from '../utils/weddingWarnings';
import { ProblemFrame } from './ProblemFrame';

const text = readinessText.warnings;

function ShortfallCard({ kind, moment, track }: DegradedTrack): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  async function retry(): Promise<void> {
    setIsBusy(true);
    await retryCopy(track).catch(() => showToast(readinessText.full, 'error'));
    setIsBusy(false);
  }
  return (
    <ProblemFrame
      icon="server-outline"
      title={text[kind](track.title)}
      details={[text.noRoom, readinessText.inMoment(moment.name)]}
    >
      <Button
        variant="quiet"
        label={text.retry}
        accessibilityLabel={text.retryFor(track.title)}
        busy={isBusy}
        onPress={() => void retry()}
      />
    </ProblemFrame>
  );
}

export function WarningCard({ warning }: { warning: Warning }): ReactElement {
  const { navigate } = useNavigation();
  const canEdit = useCanEdit(warning.moment.weddingId);
  if (warning.kind === 'shortage')
    return <ShortageNotice shortage={warning} onRepeat={canEdit ? repeatMusic : undefined} />;
  if (warning.kind !== 'neverPlay') return <ShortfallCard {...warning} />;
  const { weddingId, id: momentId, name } = warning.moment;
  return (
    <ProblemFrame icon="repeat" title={text.neverPlay(warning.count, name)} details={[text.repeats]}>
      <Button
        variant="quiet"
        label={text.openMoment}
        accessibilityLabel={text.openMomentNamed(name)}
        onPress={() =>
          navigate('Timeline', { screen: 'MomentEditor', params: { weddingId, momentId }, initial: false })
        }
      />
    </ProblemFrame>
  );
}
