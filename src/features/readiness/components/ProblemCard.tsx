import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { removeTrack } from '../../../domain/wedding/changes';
import type { ReadinessProblem } from '../../../domain/wedding/readiness';
import { readinessText as text } from '../../../i18n/readiness';
import { Button, Dialog, DownloadButton, DownloadStatus, type IconName } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { describeReadinessProblem } from '../../../shared/utils/describeReadiness';
import { cancelDownload, startDownload, useDownload } from '../../../stores/music/downloads';
import { setLibraryAccess } from '../../../stores/music/libraryAccess';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import type { FileFinding } from '../hooks/useFileFinding';
import { describeSong } from '../../../shared/utils/describeSong';
import { ProblemFrame } from './ProblemFrame';

type TrackProblem = Extract<ReadinessProblem, { track: unknown }>;

const ICONS: Record<TrackProblem['kind'], IconName> = {
  needsDownload: 'cloud-download-outline',
  missing: 'document-outline',
  unauthorised: 'lock-closed-outline',
};

function EmptyMoment({
  problem,
}: {
  problem: Extract<ReadinessProblem, { kind: 'emptyMoment' }>;
}): ReactElement {
  const { navigate } = useNavigation();
  const { weddingId, id: momentId, name } = problem.moment;
  return (
    <ProblemFrame icon="musical-notes-outline" title={describeReadinessProblem(problem)}>
      <Button
        variant="quiet"
        label={text.addTracks}
        accessibilityLabel={text.addTracksTo(name)}
        disabled={!useCanEdit(weddingId)}
        onPress={() => navigate('AddTracks', { weddingId, momentId })}
      />
    </ProblemFrame>
  );
}

function TrackCard({ problem, finding }: { problem: TrackProblem; finding: FileFinding }): ReactElement {
  const { kind, track, moment } = problem;
  const { navigate } = useNavigation();
  const download = useDownload(track);
  const canEdit = useCanEdit(moment.weddingId);
  const [isRemoving, setIsRemoving] = useState(false);
  const isBusy = finding.fraction !== null;
  const action = (label: string, fullLabel: (title: string) => string, onPress: () => void): ReactElement => (
    <Button
      variant="quiet"
      label={label}
      accessibilityLabel={fullLabel(track.title)}
      disabled={isBusy}
      onPress={onPress}
    />
  );
  const fixes = {
    missing: action(text.findFile, text.findFileFor, () => finding.find(track)),
    unauthorised: action(text.grantAccess, text.grantAccessFor, () => void setLibraryAccess(true)),
    needsDownload: (
      <DownloadButton
        title={track.title}
        isRunning={download.fraction !== undefined}
        onStart={() => void startDownload(track)}
        onCancel={() => cancelDownload(track)}
      />
    ),
  };
  const replace = (): void =>
    navigate('AddTracks', { weddingId: moment.weddingId, momentId: moment.id, replacedTrackId: track.id });
  function remove(): void {
    setIsRemoving(false);
    editOrToast(moment.weddingId, removeTrack(moment.id, track.id));
  }

  return (
    <ProblemFrame
      icon={ICONS[kind]}
      title={describeReadinessProblem(problem)}
      details={[describeSong(track), text.inMoment(moment.name)]}
    >
      <View style={styles.actions}>
        <View style={styles.fix}>{fixes[kind]}</View>
        {canEdit && action(text.replace, text.replaceTrack, replace)}
        {canEdit && action(text.remove, text.removeTrack, () => setIsRemoving(true))}
      </View>
      <DownloadStatus title={track.title} {...download} />
      <Dialog
        visible={isRemoving}
        destructive
        title={text.confirmRemove(track.title, moment.name)}
        confirmLabel={text.remove}
        onConfirm={remove}
        onCancel={() => setIsRemoving(false)}
      />
    </ProblemFrame>
  );
}

/** A problem and its fixes. */
export function ProblemCard({
  problem,
  finding,
}: {
  problem: ReadinessProblem;
  finding: FileFinding;
}): ReactElement {
  return problem.kind === 'emptyMoment' ? (
    <EmptyMoment problem={problem} />
  ) : (
    <TrackCard problem={problem} finding={finding} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fix: { flexGrow: 1 },
});
