import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysUntil } from '../../../domain/wedding/countdown';
import { weddingProblems } from '../../../domain/wedding/readiness';
import type { Wedding } from '../../../domain/wedding/schemas';
import { rulesText } from '../../../i18n/rules';
import { timelineText as text } from '../../../i18n/timeline';
import { shortagesIn, timingOf } from '../../../playback/schedule';
import { AppText, Icon, IconButton, Touchable } from '../../../shared/components';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { useToday } from '../../../shared/hooks/useToday';
import { formatDay } from '../../../shared/utils/formatDay';

/** The most serious thing that Readiness lists, or null if all is ready. */
function mainWarning(wedding: Wedding): string | null {
  const problems = weddingProblems(wedding).length;
  if (problems > 0) return text.toFix(problems);
  const shortages = shortagesIn(wedding.moments).length;
  if (shortages > 0) return text.runShort(shortages);
  const unreachable = wedding.moments.reduce((sum, moment) => sum + timingOf(moment).unreachableCount, 0);
  return unreachable > 0 ? text.card.neverPlay(unreachable) : null;
}

function ReadinessButton({ wedding }: { wedding: Wedding }): ReactElement {
  const { navigate } = useNavigation();
  const warning = mainWarning(wedding);
  const tone = warning ? 'warning' : 'success';
  return (
    <Touchable
      aria-label={text.openReadiness(warning ?? text.allReady)}
      onPress={() => navigate('Readiness')}
      style={[styles.readiness, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={warning ? 'warning' : 'shield-checkmark'} size={16} color={tones[tone].text} />
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.2}>
        {warning ?? text.allReady}
      </AppText>
    </Touchable>
  );
}

/** The countdown, and the way to Readiness. */
export function DaySummary({ wedding, editable }: { wedding: Wedding; editable: boolean }): ReactElement {
  const { navigate } = useNavigation();
  const days = daysUntil(wedding.date, useToday());
  const isNarrow = useIsNarrow();
  const date = wedding.date && <AppText variant="caption">{formatDay(wedding.date)}</AppText>;
  return (
    <LinearGradient
      colors={[tones.accent.border, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={styles.card}
    >
      <View style={styles.line}>
        <View style={styles.fill}>
          <AppText variant="subheading" maxFontSizeMultiplier={1.4} style={!isNarrow && styles.countdown}>
            {rulesText.countdown(days)}
          </AppText>
          {!isNarrow && date}
        </View>
        {editable && (
          <IconButton
            icon="create-outline"
            size={20}
            label={text.editDetails}
            onPress={() => navigate('WeddingForm', { mode: 'rename', weddingId: wedding.id })}
          />
        )}
        {wedding.moments.length > 0 && <ReadinessButton wedding={wedding} />}
      </View>
      {isNarrow && date}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  card: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: tones.accent.border,
  },
  fill: { flex: 1, marginRight: -spacing.sm },
  countdown: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  readiness: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
});
