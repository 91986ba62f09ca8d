import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { hasFullAccess } from '../../../domain/tiers/tiers';
import { remindersText as text } from '../../../i18n/reminders';
import { Notice } from '../../../shared/components';
import { useTier } from '../../../stores/billing/entitlementStore';
import { allowReminders, useReminderStatus } from '../../../stores/reminders/reminderChecks';

const ALLOW = { label: text.allow, onPress: () => void allowReminders() };
const OPEN_SETTINGS = { label: text.openSettings, onPress: () => void Linking.openSettings() };

/** Why reminders may not arrive, each with its remedy. */
export function ReminderNotices(): ReactElement {
  const navigation = useNavigation();
  const { permission, hasFailed } = useReminderStatus();
  const tier = useTier();
  return (
    <>
      {hasFailed && <Notice tone="error" message={text.failed} />}
      {permission === 'listOnly' && <Notice message={text.listOnly} />}
      {permission === 'askable' && <Notice tone="warning" message={text.notAllowed} action={ALLOW} />}
      {permission === 'blocked' && <Notice tone="warning" message={text.notAllowed} action={OPEN_SETTINGS} />}
      {!hasFullAccess(tier) && (
        <Notice
          message={text.upgrade}
          action={{ label: text.seePlans, onPress: () => navigation.navigate('Purchase') }}
        />
      )}
    </>
  );
}
