export const welcomeText = {
  headline: 'The right music, at the right moment',
  points: {
    plan: { label: 'Plan the day in moments', detail: 'Each has its own playlist, crossfade and loop.' },
    fade: { label: 'Fade out with one tap', detail: 'A countdown shows when it will be silent.' },
    handOver: { label: 'Hand it to a friend', detail: 'Live Mode is locked, large and works offline.' },
  },
  start: 'Start my wedding',
  tryDemo: 'Try demo',
  alreadyPlanned: 'Already planned on another device?',
  noAccount: 'No account needed',
};
