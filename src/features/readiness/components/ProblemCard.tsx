import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ReadinessProblem } from '../../../domain/readiness';
import { readinessText as text } from '../../../i18n/readiness';
import { Button, DownloadButton, DownloadStatus, Notice, ProgressBar } from '../../../shared/components';
import { cancelDownload, startDownload, useDownload } from '../../../stores/music/downloads';
import { setLibraryAccess } from '../../../stores/music/libraryAccess';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useFindFile } from '../hooks/useFindFile';
import { ProblemFrame } from './ProblemFrame';

type TrackProblem = Exclude<ReadinessProblem, { kind: 'emptyMoment' }>;

function EmptyMoment({ problem }: { problem: ReadinessProblem }): ReactElement {
  const { navigate } = useNavigation();
  const { weddingId, id: momentId, name } = problem.moment;
  const fix = (
    <Button
      variant="quiet"
      label={text.addTracks}
      accessibilityLabel={text.addTracksTo(name)}
      disabled={!useCanEdit(weddingId)}
      onPress={() => navigate('AddTracks', { weddingId, momentId })}
    />
  );
  return <ProblemFrame problem={problem} fix={fix} />;
}

function NeedsDownload({ problem }: { problem: TrackProblem }): ReactElement {
  const { track } = problem;
  const download = useDownload(track);
  const fix = (
    <DownloadButton
      title={track.title}
      isRunning={download.fraction !== undefined}
      onStart={() => void startDownload(track)}
      onCancel={() => cancelDownload(track)}
    />
  );
  return (
    <ProblemFrame problem={problem} fix={fix}>
      <DownloadStatus title={track.title} {...download} />
    </ProblemFrame>
  );
}

function Missing({ problem }: { problem: TrackProblem }): ReactElement {
  const { track, moment } = problem;
  const { fraction, failure, find } = useFindFile(moment.weddingId, track);
  const fix = (
    <Button
      variant="quiet"
      label={text.findFile}
      accessibilityLabel={text.findFileFor(track.title)}
      disabled={fraction !== null}
      onPress={find}
    />
  );
  return (
    <ProblemFrame problem={problem} fix={fix}>
      {fraction !== null && <ProgressBar label={text.importing(track.title)} value={fraction} />}
      {failure !== null && <Notice tone="error" message={failure} />}
    </ProblemFrame>
  );
}

function Unauthorised({ problem }: { problem: TrackProblem }): ReactElement {
  const fix = (
    <Button
      variant="quiet"
      label={text.grantAccess}
      accessibilityLabel={text.grantAccessFor(problem.track.title)}
      onPress={() => void setLibraryAccess(true)}
    />
  );
  return <ProblemFrame problem={problem} fix={fix} />;
}

const TRACK_CARDS = { needsDownload: NeedsDownload, missing: Missing, unauthorised: Unauthorised };

/** A problem and its fix. */
export function ProblemCard({ problem }: { problem: ReadinessProblem }): ReactElement {
  if (problem.kind === 'emptyMoment') return <EmptyMoment problem={problem} />;
  const TrackCard = TRACK_CARDS[problem.kind];
  return <TrackCard problem={problem} />;
}
