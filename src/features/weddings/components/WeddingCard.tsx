import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysUntil } from '../../../domain/wedding/countdown';
import { problemKinds } from '../../../domain/wedding/readiness';
import type { Wedding } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { rulesText } from '../../../i18n/rules';
import { timelineText } from '../../../i18n/timeline';
import { weddingsText as text } from '../../../i18n/weddings';
import { AppText, Badge, Card, IconButton, Touchable } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { formatDay } from '../../../shared/utils/formatDay';
import { useSettings } from '../../../stores/persistence/settingsStore';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useWeddings } from '../../../stores/weddings/weddingsStore';

interface Props {
  wedding: Wedding;
  today: Date;
  onOpen: () => void;
  onOptions: () => void;
}

export function WeddingCard({ wedding, today, onOpen, onOptions }: Props): ReactElement {
  const active = useSettings((settings) => settings.activeWeddingId === wedding.id);
  const hasOthers = useWeddings(({ byId }) => Object.keys(byId).length > 1);
  const editable = useCanEdit(wedding.id);
  const days = daysUntil(wedding.date, today);
  const countdown = rulesText.countdown(days);
  const facts = [wedding.date && formatDay(wedding.date), text.moments(wedding.moments.length)].filter(
    Boolean,
  );
  const problems = days !== null && days < 0 ? 0 : problemKinds(wedding).length;
  const toFix = problems > 0 && timelineText.toFix(problems);
  const states = [
    toFix,
    active && text.active,
    wedding.isDemo && text.demo,
    !editable && text.readOnly,
  ].filter(Boolean);
  return (
    <Card selected={active} style={styles.card}>
      <Touchable
        aria-label={[wedding.name, ...facts, countdown, ...states].join(', ')}
        onPress={onOpen}
        style={styles.content}
      >
        <AppText variant="heading" numberOfLines={2}>
          {wedding.name}
        </AppText>
        <AppText variant="detail" tone="neutral">
          {facts.join(' · ')}
        </AppText>
        <View style={styles.badges}>
          <Badge
            icon="calendar-outline"
            tone={days !== null && days >= 0 ? 'accent' : 'neutral'}
            label={countdown}
          />
          {toFix && <Badge icon="warning" tone="warning" label={toFix} />}
          {active && hasOthers && <Badge icon="checkmark" tone="success" label={text.active} />}
          {wedding.isDemo && <Badge tone="info" label={text.demo} />}
          {!editable && <Badge icon="lock-closed" tone="warning" label={text.readOnly} />}
        </View>
      </Touchable>
      {!wedding.isDemo && (
        <IconButton
          icon="ellipsis-vertical"
          size={18}
          tone="neutral"
          label={commonText.optionsFor(wedding.name)}
          onPress={onOptions}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 2 },
  content: { flex: 1, gap: 2, padding: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
});
