import { useState, type ReactElement } from 'react';
import { addTracksText } from '../../../i18n/addTracks';
import { Sheet, StatusStrip } from '../../../shared/components';
import { dismissImportReport, useFileImport } from '../../../stores/music/fileImport';
import { ImportReport } from './ImportReport';

const text = addTracksText.files;

function Bar({ label, isOver }: { label: string; isOver: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <StatusStrip
        label={label}
        icon={isOver ? 'warning' : 'musical-notes'}
        tone={isOver ? 'warning' : 'accent'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={text.title} onClose={() => setIsOpen(false)}>
        <ImportReport onDone={dismissImportReport} />
      </Sheet>
    </>
  );
}

/** Shows a background import's progress, or how many files it refused. A tap opens the report. */
export function ImportBar(): ReactElement | null {
  const isOver = useFileImport(({ report }) => report !== null);
  const label = useFileImport(({ progress, report }) =>
    progress
      ? text.importing(progress.index + 1, progress.count)
      : report && text.refused(report.failures.length),
  );
  return label === null ? null : <Bar label={label} isOver={isOver} />;
}
