import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysUntil } from '../../../domain/wedding/countdown';
import { weddingProblems } from '../../../domain/wedding/readiness';
import { allTracks } from '../../../domain/wedding/records';
import type { Wedding } from '../../../domain/wedding/schemas';
import { rulesText } from '../../../i18n/rules';
import { timelineText as text } from '../../../i18n/timeline';
import { planMoment } from '../../../playback/plan';
import { AppText, Button, ButtonRow, Icon, IconButton, Touchable } from '../../../shared/components';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { useToday } from '../../../shared/hooks/useToday';
import { formatDay } from '../../../shared/utils/formatDay';

/** The countdown, the day's totals, and the ways on to Readiness, a rehearsal and Live Mode. */
export function DaySummary({ wedding, editable }: { wedding: Wedding; editable: boolean }): ReactElement {
  const { id: weddingId, moments } = wedding;
  const { navigate } = useNavigation();
  const days = daysUntil(wedding.date, useToday());
  const plans = moments.map(planMoment);
  const problems = weddingProblems(wedding).length;
  const cutOff = plans.reduce((sum, { unreachable }) => sum + unreachable.length, 0);
  const musicMs = plans.reduce((sum, { durationMs }) => sum + durationMs, 0);
  const trackCount = allTracks(wedding).length;
  const state = problems === 0 && cutOff > 0 ? text.card.neverPlay(cutOff) : text.readiness(problems);
  const tone = problems + cutOff === 0 ? 'success' : 'warning';
  const totals = [
    [text.totals.moments, String(moments.length)],
    [text.totals.tracks, String(trackCount)],
    [text.totals.music, text.musicLength(musicMs)],
  ];

  return (
    <LinearGradient
      colors={[tones.accent.border, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={styles.card}
    >
      <View style={styles.top}>
        <View style={styles.fill}>
          <AppText variant={days === null ? 'title' : 'display'} maxFontSizeMultiplier={1.4}>
            {rulesText.countdown(days)}
          </AppText>
          {wedding.date && <AppText>{formatDay(wedding.date)}</AppText>}
        </View>
        {editable && (
          <IconButton
            icon="create-outline"
            label={text.editDetails}
            onPress={() => navigate('WeddingForm', { mode: 'rename', weddingId })}
          />
        )}
      </View>
      {moments.length > 0 && (
        <>
          <View style={styles.totals}>
            {totals.map(([label, value]) => (
              <View key={label} accessible>
                <AppText variant="subheading" tabular>
                  {value}
                </AppText>
                <AppText variant="caption" tone="neutral">
                  {label}
                </AppText>
              </View>
            ))}
            <Touchable
              aria-label={text.openReadiness(state)}
              onPress={() => navigate('Readiness')}
              style={[styles.readiness, { backgroundColor: tones[tone].tint }]}
            >
              <Icon
                name={tone === 'success' ? 'shield-checkmark' : 'warning'}
                size={16}
                color={tones[tone].text}
              />
              <AppText variant="detail" tone={tone} style={styles.state}>
                {state}
              </AppText>
            </Touchable>
          </View>
          <ButtonRow>
            <Button
              variant="quiet"
              icon="walk"
              label={text.rehearse}
              disabled={trackCount === 0}
              onPress={() => navigate('Rehearsal', { weddingId })}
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
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm },
  fill: { flex: 1, alignSelf: 'center' },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  readiness: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  state: { fontWeight: '600' },
});
