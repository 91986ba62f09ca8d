import type { ReactElement } from 'react';
import { weddingProblems } from '../../../domain/wedding/readiness';
import type { Wedding } from '../../../domain/wedding/schemas';
import { goLiveText } from '../../../i18n/live';
import { shortagesIn } from '../../../playback/schedule';
import { Notice, ShortageNotice } from '../../../shared/components';
import { describeReadinessProblem } from '../../../shared/utils/describeReadiness';
import { repeatMusic } from '../../../stores/weddings/repeatMusic';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';

const PROBLEMS_SHOWN = 4;
const SHORTAGES_SHOWN = 3;

export function ReadinessSummary({
  wedding,
  onOpen,
}: {
  wedding: Wedding;
  onOpen: () => void;
}): ReactElement {
  const isEditable = useCanEdit(wedding.id);
  const problems = weddingProblems(wedding);
  if (wedding.moments.length === 0) return <Notice tone="warning" message={goLiveText.noMoments} />;
  const shortages = shortagesIn(wedding.moments);
  if (problems.length + shortages.length === 0) return <Notice tone="success" message={goLiveText.ready} />;

  const openReadiness = { label: goLiveText.openReadiness, onPress: onOpen };
  const lines = problems.slice(0, PROBLEMS_SHOWN).map(describeReadinessProblem);
  if (problems.length > PROBLEMS_SHOWN) lines.push(goLiveText.moreProblems(problems.length - PROBLEMS_SHOWN));
  return (
    <>
      {problems.length > 0 && (
        <Notice
          tone="warning"
          title={goLiveText.problems(problems.length)}
          message={[...lines, goLiveText.stillAllowed].join('\n')}
          action={openReadiness}
        />
      )}
      {shortages.slice(0, SHORTAGES_SHOWN).map((shortage) => (
        <ShortageNotice
          key={shortage.moment.id}
          shortage={shortage}
          onRepeat={isEditable ? repeatMusic : undefined}
        />
      ))}
      {shortages.length > SHORTAGES_SHOWN && (
        <Notice
          tone="warning"
          message={goLiveText.moreProblems(shortages.length - SHORTAGES_SHOWN)}
          action={openReadiness}
        />
      )}
    </>
  );
}
