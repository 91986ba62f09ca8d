import type { ReactElement } from 'react';
import { sourcesText as text } from '../../../i18n/sources';
import { AppText } from '../display/AppText';
import { Notice } from '../feedback/Notice';
import { ProgressBar } from '../feedback/ProgressBar';

interface Props {
  title: string;
  fraction?: number;
  isQueued?: boolean;
  failure?: string;
}

/** A download's progress or failure; nothing while there is neither. */
export function DownloadStatus({ title, fraction, isQueued, failure }: Props): ReactElement | null {
  if (failure) return <Notice tone="error" message={failure} />;
  if (fraction === undefined) return null;
  return (
    <>
      <ProgressBar label={text.downloading(title)} value={fraction} />
      {fraction === 0 && (
        <AppText variant="detail" tone="neutral">
          {isQueued ? text.queued : text.preparing}
        </AppText>
      )}
    </>
  );
}
