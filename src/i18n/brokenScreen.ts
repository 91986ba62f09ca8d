export const brokenScreenText = {
  title: 'Something went wrong',
  headline: 'This screen could not be shown',
  hint: 'Your weddings are safe.',
  liveHint: 'The music has not been touched. Try again to get the controls back.',
  retry: 'Try again',
};
