import { useState, type ReactElement } from 'react';
import { Button, Dialog, Notice } from '../../../shared/components';
import type { EditResult } from '../../../stores/weddings/weddingEdits';

interface Props {
  label: string;
  title: string;
  message: string;
  remove: () => EditResult | Promise<EditResult>;
}

/** A destructive button that asks first, and says why if nothing was deleted. */
export function ConfirmedDelete({ label, title, message, remove }: Props): ReactElement {
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting'>('idle');
  const [error, setError] = useState<string>();
  const confirm = async (): Promise<void> => {
    setStep('deleting');
    const result = await remove();
    setError(result.ok ? undefined : result.message);
    setStep('idle');
  };
  return (
    <>
      {error && <Notice tone="error" message={error} />}
      <Button variant="destructive" icon="trash" label={label} onPress={() => setStep('asking')} />
      <Dialog
        destructive
        visible={step !== 'idle'}
        busy={step === 'deleting'}
        title={title}
        message={message}
        confirmLabel={label}
        onConfirm={() => void confirm()}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}
