import { describeEditProblem } from './describeRules';

export const describeLimit = (limit: 'moments' | 'tracks'): string =>
  describeEditProblem({ kind: limit === 'moments' ? 'tooManyMoments' : 'tooManyTracks' });
