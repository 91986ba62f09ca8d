export const proSummaryText = {
  title: 'Pro Summary',
  span: (months: number): string => `The next ${months} months`,
  allClearHint:
    'A dated wedding is listed here when it has no moments, an empty moment or music that is not ready.',
  locked: 'The Pro Summary needs a Professional Licence',
  lockedHint: 'It gathers every client wedding that needs attention into one list.',
};
