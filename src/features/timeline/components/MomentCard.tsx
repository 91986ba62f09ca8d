import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isNoMusic } from '../../../domain/wedding/readiness';
import type { Moment } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { dayText } from '../../../i18n/day';
import { timelineText } from '../../../i18n/timeline';
import { isAfterMidnight, timingOf, type StartTime } from '../../../playback/schedule';
import { AppText, Badge, Card, Icon, IconButton, Touchable } from '../../../shared/components';
import { colors, spacing, tones } from '../../../shared/constants';
import { describeStart } from '../../../shared/utils/describeTime';
import { repeatMusic } from '../../../stores/weddings/repeatMusic';
import { useTimelineActions } from '../hooks/useTimelineActions';
import { describeMoment, warningBadge } from '../utils/describeMoment';

interface Props {
  moment: Moment;
  start: StartTime | null;
  editable: boolean;
  /** Its editor is showing beside the list. */
  isOpen: boolean;
  isLifted: boolean;
}

const joined = (parts: (string | false | null)[], separator: string): string =>
  parts.filter(Boolean).join(separator);

/** A line may break between two facts, but not inside one. */
const listed = (facts: string[]): string =>
  joined(
    facts.map((fact) => fact.replaceAll(' ', '\u00a0')),
    ' · ',
  );

/** A moment with its songs or, for one with no music, a slim line. */
export function MomentCard({ moment, start, editable, isOpen, isLifted }: Props): ReactElement {
  const { id: momentId, name, lastsMin } = moment;
  const { openMoment, showSheet } = useTimelineActions();
  const { size, badges, songs, loop, settings } = describeMoment(moment);
  const isSlim = isNoMusic(moment);
  const labelParts = [
    name,
    ...(isSlim
      ? [dayText.noMusic]
      : [...size, ...badges.map(({ label }) => label), songs, ...settings, loop]),
    start && describeStart(start),
    start && isAfterMidnight(start) && dayText.afterMidnight,
    start && start.isOutOfOrder && dayText.outOfOrder,
    lastsMin !== null && timelineText.card.lasts(dayText.minutes(lastsMin)),
  ];

  return (
    <Card
      selected={isOpen || isLifted}
      style={[
        styles.card,
        isSlim && !isOpen && !isLifted && styles.slim,
        isOpen && styles.open,
        isLifted && styles.lifted,
      ]}
    >
      <Touchable
        aria-label={joined(labelParts, ', ')}
        {...(isOpen && { 'aria-current': true })}
        accessibilityHint={moment.note}
        onPress={() => openMoment(momentId)}
        style={styles.content}
      >
        <View style={[styles.head, editable && styles.besideOptions]}>
          <AppText variant={isSlim ? 'body' : 'subheading'} numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {isSlim ? (
            <AppText variant="caption" tone="neutral">
              {lastsMin === null ? dayText.noMusic : timelineText.card.spokenFor(dayText.minutes(lastsMin))}
            </AppText>
          ) : (
            badges.map((badge) => <Badge key={badge.label} {...badge} />)
          )}
          {start?.isOutOfOrder && <Badge {...warningBadge(dayText.outOfOrder)} />}
        </View>
        {songs !== '' && (
          <AppText variant="detail" numberOfLines={1}>
            {songs}
          </AppText>
        )}
        {!isSlim && (
          <AppText variant="caption" tone="neutral" tabular>
            {joined([listed([...size, loop]), listed(settings)], loop || settings.length > 1 ? '\n' : ' · ')}
          </AppText>
        )}
      </Touchable>
      {editable && (
        <View style={styles.options}>
          <IconButton
            icon="ellipsis-vertical"
            size={18}
            tone="neutral"
            label={commonText.optionsFor(name)}
            onPress={() => showSheet({ kind: 'options', momentId })}
          />
        </View>
      )}
      {editable && timingOf(moment).shortage && (
        <Touchable
          aria-label={dayText.shortage.repeat}
          onPress={() => repeatMusic(moment)}
          style={styles.fix}
        >
          <Icon name="repeat" size={18} color={tones.accent.text} />
          <AppText variant="label" tone="accent" style={styles.name}>
            {dayText.shortage.repeat}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: 0, marginVertical: 3 },
  slim: { marginVertical: 0, backgroundColor: 'transparent', borderColor: 'transparent' },
  open: { backgroundColor: tones.accent.tint },
  lifted: { backgroundColor: colors.input },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  besideOptions: { marginRight: spacing.xxl },
  name: { flexShrink: 1, maxWidth: '100%' },
  options: { position: 'absolute', top: 0, right: -spacing.xs },
  fix: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
