export const purchaseText = {
  title: 'Purchase',
  noPayment: 'This build takes no payment. Every plan unlocks on this device, free of charge.',
  yourPlan: (plan: string): string => `Your plan: ${plan}`,
  plans: { free: 'Free', full: 'Full Access', pro: 'Professional Licence' },
  full: {
    terms: 'One purchase. No subscription, no account.',
    benefits: [
      'Reminders when a track is not ready offline, a moment has no music or your library is disconnected',
      'A summary the evening before the wedding',
      'Sync between your phone and tablet',
    ],
    buy: 'Unlock Full Access',
    owned: 'Unlocked',
    included: 'Included in Pro',
    buyBesidePro: 'Buy it once, and it stays yours if Pro ends.',
    staysAfterPro: 'It stays yours if Pro ends.',
  },
  pro: {
    terms: (hasTrial: boolean): string =>
      hasTrial ? 'Monthly or yearly. Your first month is free.' : 'Monthly or yearly.',
    benefits: [
      'Unlimited weddings, for venues, celebrants and planners',
      'One weekly summary of the weddings that need attention',
      'Everything in Full Access',
    ],
    start: { monthly: 'Start Pro monthly', yearly: 'Start Pro yearly' },
    change: { monthly: 'Renew monthly', yearly: 'Renew yearly' },
    active: 'Active',
    renews: (period: string, day: string): string => `Renews ${period} from ${day}.`,
    ends: (day: string): string => `Cancelled. Pro ends on ${day}.`,
    ended: (day: string): string =>
      `Pro ended on ${day}. Every wedding can still be opened and run live, and one can be edited.`,
  },
  outcomes: {
    purchased: 'Thank you. Your plan is ready to use.',
    cancelled: 'The purchase was cancelled. Your plan has not changed.',
    refused: 'The purchase was refused. Your plan has not changed.',
  },
  restore: 'Restore purchase',
  restored: {
    free: 'No purchase was found to restore.',
    full: 'Full Access restored.',
    pro: 'Professional Licence restored.',
  },
  simulator: {
    title: 'Test billing',
    hint: 'With no store behind this build, you can play its part here.',
    nextPurchase: 'The next purchase is',
    outcomes: { purchased: 'Accepted', cancelled: 'Cancelled', refused: 'Refused' },
    cancel: 'Cancel subscription',
    lapse: 'Let Pro lapse now',
  },
};
