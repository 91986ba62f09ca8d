import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import {
  calendarDay,
  needingAttention,
  upcomingWeddings,
  type UpcomingWedding,
} from '../../../domain/reminders/attention';
import { daysUntil } from '../../../domain/wedding/countdown';
import { proSummaryText } from '../../../i18n/proSummary';
import { remindersText } from '../../../i18n/reminders';
import { rulesText } from '../../../i18n/rules';
import { AppText, EmptyState, Row, screenContent } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { describeNeeds } from '../../../shared/utils/describeReminders';
import { formatDay } from '../../../shared/utils/formatDay';
import { updateSettings } from '../../../stores/persistence/settingsStore';
import { useWeddings } from '../../../stores/weddings/weddingsStore';

function AttentionRow({ wedding, now }: { wedding: UpcomingWedding; now: Date }): ReactElement {
  const navigation = useNavigation();
  const when = `${formatDay(wedding.date)} · ${rulesText.countdown(daysUntil(wedding.date, now))}`;

  function open(): void {
    updateSettings({ activeWeddingId: wedding.id });
    if (wedding.hasMoments) navigation.navigate('Readiness');
    else navigation.navigate('Timeline', { screen: 'TimelineHome', pop: true });
  }

  return (
    <Row
      icon="warning-outline"
      tone="warning"
      namedWithDetail
      label={wedding.name}
      detail={[when, ...describeNeeds(wedding)].join('\n')}
      onPress={open}
    />
  );
}

export function AttentionList(): ReactElement {
  const byId = useWeddings((state) => state.byId);
  const now = useToday();
  const today = calendarDay(now);
  const weddings = needingAttention(today, upcomingWeddings(today, Object.values(byId)));
  const headline = remindersText.needAttention(weddings.length);
  return (
    <FlatList
      data={weddings}
      renderItem={({ item }) => <AttentionRow wedding={item} now={now} />}
      windowSize={5}
      contentContainerStyle={screenContent}
      ListHeaderComponent={weddings.length > 0 ? <AppText variant="subheading">{headline}</AppText> : null}
      ListEmptyComponent={
        <EmptyState icon="checkmark-circle-outline" title={headline} hint={proSummaryText.allClearHint} />
      }
    />
  );
}
