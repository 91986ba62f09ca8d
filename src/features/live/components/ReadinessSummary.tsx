import type { ReactElement } from 'react';
import { weddingProblems } from '../../../domain/wedding/readiness';
import type { Wedding } from '../../../domain/wedding/schemas';
import { goLiveText } from '../../../i18n/live';
import { Notice } from '../../../shared/components';
import { describeReadinessProblem } from '../../../shared/utils/describeReadiness';

const PROBLEMS_SHOWN = 4;

export function ReadinessSummary({
  wedding,
  onOpen,
}: {
  wedding: Wedding;
  onOpen: () => void;
}): ReactElement {
  const problems = weddingProblems(wedding);
  if (wedding.moments.length === 0) return <Notice tone="warning" message={goLiveText.noMoments} />;
  if (problems.length === 0) return <Notice tone="success" message={goLiveText.ready} />;

  const lines = problems.slice(0, PROBLEMS_SHOWN).map(describeReadinessProblem);
  if (problems.length > PROBLEMS_SHOWN) lines.push(goLiveText.moreProblems(problems.length - PROBLEMS_SHOWN));
  return (
    <Notice
      tone="warning"
      title={goLiveText.problems(problems.length)}
      message={[...lines, goLiveText.stillAllowed].join('\n')}
      action={{ label: goLiveText.openReadiness, onPress: onOpen }}
    />
  );
}
