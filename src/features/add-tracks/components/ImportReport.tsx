import type { ReactElement } from 'react';
import { addTracksText } from '../../../i18n/addTracks';
import { AppText, Notice, ProgressCard } from '../../../shared/components';
import { stopImport, useFileImport } from '../../../stores/music/fileImport';

const text = addTracksText.files;

/** How far an import has got or, once it is over, what came in and what did not. */
export function ImportReport({ onDone }: { onDone: () => void }): ReactElement | null {
  const { progress, report } = useFileImport();
  if (progress) {
    return (
      <>
        <ProgressCard
          title={text.importing(progress.index + 1, progress.count)}
          detail={progress.fileName || text.sorting}
          fraction={(progress.index + progress.fraction) / progress.count}
          cancelLabel={text.stop}
          onCancel={stopImport}
        />
        <AppText variant="detail" tone="neutral" centered>
          {text.carriesOn}
        </AppText>
      </>
    );
  }
  if (!report) return null;
  const { title, failures } = report;
  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message={text.refused(failures.length)}
        action={{ label: text.done, onPress: onDone }}
      />
      {failures.map(({ message }, index) => (
        <Notice key={index} tone="error" message={message} />
      ))}
    </>
  );
}
