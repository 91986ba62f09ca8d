import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { timelineText as text } from '../../../i18n/timeline';
import { AppText, Section } from '../../../shared/components';
import { spacing } from '../../../shared/constants';

/** A card waits to be held before it moves, which nothing else on screen would tell. */
export function RunningOrderHeading({ canReorder }: { canReorder: boolean }): ReactElement {
  return (
    <View style={styles.line}>
      <Section title={text.runningOrder} />
      {canReorder && (
        <AppText variant="caption" tone="neutral">
          {text.dragHint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
