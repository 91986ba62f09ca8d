import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { tutorialsText as text } from '../../../i18n/tutorials';
import type { ScreenProps } from '../../../navigation/routes';
import { AppText, EmptyState, ErrorBoundary, Notice, Screen, Section } from '../../../shared/components';
import { colors, radii, spacing } from '../../../shared/constants';
import { useIsWide } from '../../../shared/hooks/useIsWide';

const TutorialVideo = lazy(async () => ({
  default: (await import('../components/TutorialVideo')).TutorialVideo,
}));

/** Leaves the start of the captions in sight below the video. */
const VIDEO_SHARE_OF_HEIGHT = 0.76;

export function TutorialScreen({ route }: ScreenProps<'Tutorial'>): ReactElement {
  const { id } = route.params;
  const { title, captions } = text.tutorials[id];
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const wide = useIsWide();
  return (
    <Screen title={title} back>
      <View style={[styles.page, wide && styles.row]}>
        <View style={[styles.stage, wide && styles.fill, { height: height * VIDEO_SHARE_OF_HEIGHT }]}>
          <ErrorBoundary fallback={() => <Notice tone="warning" message={text.failed} />}>
            <Suspense fallback={<EmptyState loading title={text.loading} />}>
              {isFocused && <TutorialVideo id={id} />}
            </Suspense>
          </ErrorBoundary>
        </View>
        <View role="group" aria-label={text.captions} style={wide && styles.fill}>
          <Section title={text.captions}>
            {captions.map((caption, index) => (
              <View key={caption} accessible style={[styles.row, styles.caption]}>
                <AppText tone="accent" tabular>
                  {index + 1}
                </AppText>
                <AppText style={styles.fill}>{caption}</AppText>
              </View>
            ))}
          </Section>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  stage: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.input,
  },
  caption: { gap: spacing.md },
});
