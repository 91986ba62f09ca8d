import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { trimmedMs } from '../../../domain/wedding/trims';
import { trackEditorText } from '../../../i18n/trackEditor';
import { AppText, Touchable } from '../../../shared/components';
import { sizes, spacing } from '../../../shared/constants';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { TrackDraft } from '../hooks/useTrackDraft';
import { useTrackPreview } from '../hooks/useTrackPreview';
import { describePassedOver } from '../utils/describePass';
import { formatTrim } from '../utils/trimText';
import { ArriveSheet } from './ArriveSheet';
import { CloseUps } from './CloseUps';
import { Transport } from './Transport';
import { TrimField } from './TrimField';
import { TrimScrubber } from './TrimScrubber';

const text = trackEditorText.trim;

/** The waveform, and every way of hearing and trimming it. */
export function TrimPanel({ draft, disabled }: { draft: TrackDraft; disabled: boolean }): ReactElement {
  const { track, pass } = draft;
  const preview = useTrackPreview(draft);
  const isWide = useIsWide();
  const [askedArrivalMs, setAskedArrivalMs] = useState<number | null>(null);
  const [arrivalMs, setArrivalMs] = useState<number | null>(null);
  const controls = { draft, preview, disabled };
  const passedOver = pass && describePassedOver(pass);
  const isWhole = pass !== null && trimmedMs(track) === track.durationMs;

  const askWalk = (): void => {
    setAskedArrivalMs(preview.playheadMs());
    preview.stop();
  };
  const reset = (): void => {
    draft.set({ trimStartMs: 0, trimEndMs: track.durationMs });
    setArrivalMs(null);
  };
  const transport = <Transport {...controls} onArrive={askWalk} />;

  return (
    <View style={styles.panel}>
      <View>
        <View style={styles.summary}>
          <AppText variant="subheading" tabular numberOfLines={1} style={styles.fill}>
            {pass && text.plays(formatTrim(pass.lengthMs))}
            <AppText variant="detail" tone="neutral">
              {pass && text.outOf(formatTrim(track.durationMs))}
            </AppText>
          </AppText>
          {!isWhole && !disabled && (
            <Touchable aria-label={text.reset} onPress={reset} style={styles.reset}>
              <AppText variant="detail" tone="accent">
                {text.reset}
              </AppText>
            </Touchable>
          )}
        </View>
        <TrimScrubber {...controls} arrivalMs={arrivalMs} />
        <CloseUps draft={draft} />
      </View>
      {!isWide && transport}
      <View style={[styles.fields, isWide && styles.besideTransport]}>
        <TrimField draft={draft} disabled={disabled} edge="trimStartMs" />
        {isWide && <View style={styles.transport}>{transport}</View>}
        <TrimField draft={draft} disabled={disabled} edge="trimEndMs" />
      </View>
      {!!passedOver && (
        <AppText variant="detail" tone="neutral" centered={isWide}>
          {passedOver}
        </AppText>
      )}
      {askedArrivalMs !== null && (
        <ArriveSheet
          arrivalMs={askedArrivalMs}
          trimEndMs={track.trimEndMs}
          onSet={(trimStartMs) => {
            draft.set({ trimStartMs });
            setArrivalMs(askedArrivalMs);
          }}
          onClose={() => setAskedArrivalMs(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, marginTop: -spacing.md, marginBottom: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.target },
  reset: { justifyContent: 'center' },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  besideTransport: { flexWrap: 'nowrap', alignItems: 'flex-end' },
  transport: { flexGrow: 6, flexBasis: 380 },
  fill: { flex: 1 },
});
