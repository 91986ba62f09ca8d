import { useState, type ReactElement } from 'react';
import { updateWedding } from '../../../domain/wedding/changes';
import type { Wedding } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { weddingsText as text } from '../../../i18n/weddings';
import { Dialog, Notice, Row, Sheet } from '../../../shared/components';
import { deleteWedding } from '../../../stores/weddings/deletions';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { updateSettings } from '../../../stores/persistence/settingsStore';
import { useSyncStatus } from '../../../stores/sync/syncState';
import { useCanAddWedding, useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useOpenWeddingForm } from '../hooks/useOpenWeddingForm';

export function WeddingOptions({
  wedding,
  onClose,
}: {
  wedding: Wedding;
  onClose: () => void;
}): ReactElement {
  const editable = useCanEdit(wedding.id);
  const canAdd = useCanAddWedding();
  const canSync = useSyncStatus() !== 'locked';
  const openForm = useOpenWeddingForm();
  const [step, setStep] = useState<'options' | 'confirming' | 'deleting'>('options');
  const [error, setError] = useState<string>();

  const edit = (mode: 'rename' | 'duplicate', withoutMusic?: boolean): void => {
    onClose();
    openForm({ mode, weddingId: wedding.id, withoutMusic });
  };
  const makeEditable = (): void => {
    updateSettings({ editableWeddingId: wedding.id });
    onClose();
  };
  const remove = async (): Promise<void> => {
    setStep('deleting');
    const result = await deleteWedding(wedding.id);
    if (result.ok) return onClose();
    setError(result.message);
    setStep('options');
  };

  return (
    <Sheet title={wedding.name} onClose={onClose}>
      {error && <Notice tone="error" message={error} />}
      {editable ? (
        <Row icon="pencil" label={text.rename} detail={text.renameDetail} onPress={() => edit('rename')} />
      ) : (
        <Row icon="lock-open" label={commonText.makeEditable} chevron={false} onPress={makeEditable} />
      )}
      <Row
        icon="copy"
        tone="info"
        label={text.duplicate}
        detail={text.duplicateDetail}
        onPress={() => edit('duplicate')}
      />
      {canAdd && (
        <Row
          icon="copy-outline"
          tone="info"
          {...text.duplicateWithoutMusic}
          onPress={() => edit('duplicate', true)}
        />
      )}
      {editable && canSync && (
        <Row
          icon="sync"
          tone="info"
          label={text.sync.label}
          detail={wedding.syncEnabled ? text.sync.on : text.sync.off}
          toggle={{
            value: wedding.syncEnabled,
            onChange: (syncEnabled) => editOrToast(wedding.id, updateWedding({ syncEnabled })),
          }}
        />
      )}
      <Row
        icon="trash"
        tone="error"
        label={text.delete}
        chevron={false}
        onPress={() => setStep('confirming')}
      />
      <Dialog
        visible={step !== 'options'}
        destructive
        busy={step === 'deleting'}
        title={text.confirmDelete.title(wedding.name)}
        message={text.confirmDelete.message}
        confirmLabel={text.confirmDelete.action}
        onConfirm={() => void remove()}
        onCancel={() => setStep('options')}
      />
    </Sheet>
  );
}
