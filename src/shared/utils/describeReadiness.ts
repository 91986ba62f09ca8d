import type { ReadinessProblem } from '../../domain/wedding/readiness';
import { rulesText } from '../../i18n/rules';

export const describeReadinessProblem = (problem: ReadinessProblem): string =>
  problem.kind === 'emptyMoment'
    ? rulesText.readiness.emptyMoment(problem.moment.name)
    : rulesText.readiness[problem.kind](problem.track.title);
