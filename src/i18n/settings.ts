export const settingsText = {
  title: 'Settings',
  askBeforeFading: 'Ask before fading',
  askBeforeFadingOn: 'Fade Out asks first. The music plays on until you confirm.',
  askBeforeFadingOff: 'Fade Out starts with one tap. Turn this on to confirm it first.',
  backups: 'Backups',
  storage: 'Storage',
  reminders: 'Reminders',
  purchase: 'Purchase or Pro',
  tiers: { free: 'Free', full: 'Full Access', pro: 'Professional' },
  demo: 'Practise with the demo',
  tutorials: 'Tutorials',
};
