export const settingsText = {
  title: 'Settings',
  sections: { live: 'Live Mode', weddings: 'Your weddings', plan: 'Your plan', help: 'Help' },
  askBeforeFading: 'Ask before fading',
  askBeforeFadingOn: 'Fade Out asks first. The music plays on until you confirm.',
  askBeforeFadingOff: 'Fade Out starts with one tap. Turn this on to confirm it first.',
  backups: { label: 'Backups', detail: 'Restore or save an earlier version' },
  storage: { label: 'Storage', detail: 'See what each wedding uses, and free space' },
  reminders: { label: 'Reminders', detail: 'The countdown and readiness checks' },
  purchase: 'Purchase or Pro',
  tiers: { free: 'Free', full: 'Full Access', pro: 'Professional' },
  demo: { label: 'Practise with the demo', detail: 'Try Live Mode on a sample wedding' },
  tutorials: { label: 'Tutorials', detail: 'Short videos of each step' },
};
