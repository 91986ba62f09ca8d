import type { ReactElement } from 'react';
import { commonText } from '../../../i18n/common';
import { AppText } from '../display/AppText';
import { Button } from '../buttons/Button';
import { Card } from '../layout/Card';
import { ProgressBar } from './ProgressBar';

interface Props {
  title: string;
  detail?: string;
  /** From 0 to 1. */
  fraction: number;
  /** Replaces "Cancel", for work that keeps what it has done when it is stopped. */
  cancelLabel?: string;
  onCancel: () => void;
}

export function ProgressCard({ title, detail, fraction, cancelLabel, onCancel }: Props): ReactElement {
  return (
    <Card>
      <AppText variant="subheading" aria-live="polite">
        {title}
      </AppText>
      {!!detail && <AppText tone="neutral">{detail}</AppText>}
      <ProgressBar label={title} value={fraction} />
      <Button variant="quiet" label={cancelLabel ?? commonText.cancel} onPress={onCancel} />
    </Card>
  );
}
