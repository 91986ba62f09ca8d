import type { ReactElement } from 'react';
import { commonText } from '../../../i18n/common';
import { sourcesText as text } from '../../../i18n/sources';
import { Button } from '../buttons/Button';

interface Props {
  title: string;
  isRunning: boolean;
  onStart: () => void;
  onCancel: () => void;
}

export function DownloadButton({ title, isRunning, onStart, onCancel }: Props): ReactElement {
  return (
    <Button
      variant="quiet"
      label={isRunning ? commonText.cancel : text.download}
      accessibilityLabel={isRunning ? text.cancelDownload(title) : text.downloadTrack(title)}
      onPress={isRunning ? onCancel : onStart}
    />
  );
}
