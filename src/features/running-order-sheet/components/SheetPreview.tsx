import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import { AppText } from '../../../shared/components';
import { colors, radii, spacing } from '../../../shared/constants';
import { joined, type Sheet, type SheetLine } from '../utils/sheet';

const PAPER = '#ffffff';
const INK = '#000000';

function Line({ line }: { line: SheetLine }): ReactElement {
  const length = (
    <AppText variant="caption" tabular style={styles.ink}>
      {line.length}
    </AppText>
  );
  if (line.kind === 'song') {
    return (
      <View style={styles.line}>
        <AppText variant="detail" style={[styles.ink, styles.fill]}>
          {joined(line.title, line.artist, line.remarks)}
        </AppText>
        {length}
      </View>
    );
  }
  return (
    <View style={styles.block}>
      {!!line.time && (
        <AppText variant="label" tabular style={styles.time}>
          {line.time}
        </AppText>
      )}
      <View style={[styles.line, styles.ruled]}>
        <AppText variant="subheading" role="heading" aria-level={2} style={[styles.ink, styles.fill]}>
          {line.heading}
        </AppText>
        {length}
      </View>
      <AppText variant="detail" style={styles.ink}>
        {line.facts}
      </AppText>
      {!!line.note && (
        <AppText variant="detail" style={[styles.ink, styles.note]}>
          {line.note}
        </AppText>
      )}
    </View>
  );
}

/** The sheet in black on white, laid out for the width of the screen. */
export function SheetPreview({ sheet }: { sheet: Sheet }): ReactElement {
  return (
    <FlatList
      // Nothing in it takes focus, and the keyboard must be able to scroll it.
      tabIndex={0}
      data={sheet.lines}
      renderItem={({ item }) => <Line line={item} />}
      initialNumToRender={24}
      contentContainerStyle={styles.paper}
      ListHeaderComponent={
        <>
          <AppText variant="title" style={styles.ink}>
            {sheet.title}
          </AppText>
          <AppText style={styles.ink}>{sheet.subtitle}</AppText>
        </>
      }
      ListFooterComponent={
        <View style={[styles.block, styles.boxed]}>
          <AppText variant="subheading" role="heading" aria-level={2} style={styles.ink}>
            {text.liveMode.heading}
          </AppText>
          {text.liveMode.lines.map((line, index) => (
            <AppText key={line} variant="detail" style={styles.ink}>
              {`${index + 1}. ${line}`}
            </AppText>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  paper: { margin: spacing.lg, padding: spacing.lg, borderRadius: radii.sm, backgroundColor: PAPER },
  ink: { color: INK },
  fill: { flex: 1 },
  block: { gap: 2, marginTop: spacing.lg, marginBottom: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, paddingVertical: 1 },
  ruled: { borderBottomWidth: 1, borderColor: INK },
  boxed: { gap: spacing.xs, padding: spacing.md, borderWidth: 1, borderColor: INK },
  note: { fontStyle: 'italic' },
  time: { color: colors.accentDarkest },
});
