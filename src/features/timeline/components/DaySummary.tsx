import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysUntil } from '../../../domain/countdown';
import { weddingProblems } from '../../../domain/readiness';
import { allTracks } from '../../../domain/records';
import type { Wedding } from '../../../domain/schemas';
import { rulesText } from '../../../i18n/rules';
import { timelineText as text } from '../../../i18n/timeline';
import { planMoment } from '../../../playback/plan';
import { AppText, Button, ButtonRow } from '../../../shared/components';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { useToday } from '../../../shared/hooks/useToday';
import { formatDay } from '../../../shared/utils/formatDay';

/** The countdown, the day's totals, and the ways on to Readiness and Live Mode. */
export function DaySummary({ wedding }: { wedding: Wedding }): ReactElement {
  const { navigate } = useNavigation();
  const days = daysUntil(wedding.date, useToday());
  const problems = weddingProblems(wedding).length;
  const musicMs = wedding.moments.reduce((sum, moment) => sum + planMoment(moment).durationMs, 0);
  const totals = [
    [text.totals.moments, String(wedding.moments.length)],
    [text.totals.tracks, String(allTracks(wedding).length)],
    [text.totals.music, text.musicLength(musicMs)],
  ];

  return (
    <LinearGradient
      colors={[tones.accent.border, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={styles.card}
    >
      <View>
        <AppText variant={days === null ? 'title' : 'display'} maxFontSizeMultiplier={1.4}>
          {rulesText.countdown(days)}
        </AppText>
        {wedding.date && <AppText>{formatDay(wedding.date)}</AppText>}
      </View>
      {wedding.moments.length > 0 && (
        <>
          <View style={styles.totals}>
            {totals.map(([label, value]) => (
              <View key={label} accessible>
                <AppText variant="heading" tabular>
                  {value}
                </AppText>
                <AppText variant="caption" tone="neutral">
                  {label}
                </AppText>
              </View>
            ))}
          </View>
          <ButtonRow>
            <Button
              variant="quiet"
              icon={problems === 0 ? 'shield-checkmark' : 'warning'}
              label={text.readiness(problems)}
              accessibilityLabel={text.openReadiness(text.readiness(problems))}
              onPress={() => navigate('Readiness')}
            />
            <Button icon="play" label={text.goLive} onPress={() => navigate('GoLive')} />
          </ButtonRow>
        </>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: tones.accent.border,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28 },
});
