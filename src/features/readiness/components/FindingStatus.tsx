import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSameLength } from '../../../domain/audio/sameSong';
import { readinessText as text } from '../../../i18n/readiness';
import { AppText, Button, Dialog, Notice, ProgressCard, screenContent } from '../../../shared/components';
import { LookAlikesDialog } from '../../../shared/components/tracks/LookAlikesDialog';
import type { FileFinding, ReplaceQuestion } from '../hooks/useFileFinding';
import { describeSong } from '../../../shared/utils/describeSong';

function ReplaceDialog({ subject: { track, song }, answer }: ReplaceQuestion): ReactElement {
  return (
    <Dialog
      title={text.confirmReplace.title(track.title, song.title)}
      message={text.confirmReplace.message}
      confirmLabel={text.replace}
      onConfirm={() => answer('replace')}
      onCancel={() => answer(null)}
    >
      <AppText variant="detail">{text.confirmReplace.was(describeSong(track))}</AppText>
      <AppText variant="detail">{text.confirmReplace.chosen(describeSong(song))}</AppText>
      {isSameLength(track, song) && (
        <Button variant="quiet" label={text.confirmReplace.same} onPress={() => answer('same')} />
      )}
    </Dialog>
  );
}

/** The progress and result of a search for files. It sits above the list, so it cannot scroll out of view. */
export function FindingStatus({
  fraction,
  failure,
  question,
  lookAlikes,
  matching,
  cancel,
}: FileFinding): ReactElement | null {
  if (question) return <ReplaceDialog {...question} />;
  if (lookAlikes) return <LookAlikesDialog {...lookAlikes} />;
  if (fraction === null && failure === null && !matching) return null;
  return (
    <View style={styles.status}>
      {fraction !== null && <ProgressCard title={text.importing} fraction={fraction} onCancel={cancel} />}
      {failure !== null && <Notice tone="error" message={failure} />}
      {fraction === null && matching && (
        <Notice
          tone="warning"
          title={text.foundSome(matching.foundCount, matching.wantedCount)}
          message={text.leftOver(matching.unmatched, matching.failures)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { ...screenContent, paddingBottom: 0 } });
