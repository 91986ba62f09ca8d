import type { ReactElement } from 'react';
import type { WeddingRecord } from '../../../domain/wedding/schemas';
import { backupsText } from '../../../i18n/backups';
import { Dialog } from '../../../shared/components';
import { carryOnWith } from '../../../stores/weddings/editableWedding';

const text = backupsText.carryOn;

export function CarryOnDialog({ copy, onClose }: { copy: WeddingRecord; onClose: () => void }): ReactElement {
  function carryOn(): void {
    carryOnWith(copy.id);
    onClose();
  }
  return (
    <Dialog
      title={text.title(copy.name)}
      message={text.message}
      confirmLabel={text.action}
      onConfirm={carryOn}
      onCancel={onClose}
    />
  );
}
