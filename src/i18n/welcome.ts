export const welcomeText = {
  headline: 'The right music, at the right moment',
  summary: 'Plan the day in moments. A friend plays each one, and fades it with one tap.',
  start: 'Start my wedding',
  tryDemo: 'Try demo',
  alreadyPlanned: 'Already planned on another device?',
  noAccount: 'Works offline. No account needed.',
};
