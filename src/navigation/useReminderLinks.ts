import { useEffect } from 'react';
import { useReminderDestination } from '../stores/reminders/reminderTaps';
import { navigationRef } from './navigationRef';
import type { RootStackParams } from './routes';

const DESTINATIONS = {
  wedding: { screen: 'Timeline', params: { screen: 'TimelineHome', pop: true } },
  summary: { screen: 'Weddings', params: { screen: 'ProSummary', initial: false } },
} satisfies Record<string, RootStackParams['Tabs']>;

function follow(): void {
  const destination = useReminderDestination.getState();
  if (destination === null || !navigationRef.isReady()) return;
  useReminderDestination.setState(null);
  navigationRef.navigate('Tabs', DESTINATIONS[destination], { pop: true });
}

/** Opens what a tapped reminder is about, also when the tap launched the app. */
export function useReminderLinks(): void {
  useEffect(() => {
    const stops = [useReminderDestination.subscribe(follow), navigationRef.addListener('ready', follow)];
    follow();
    return () => stops.forEach((stop) => stop());
  }, []);
}
