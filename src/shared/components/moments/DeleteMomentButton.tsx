import { useState, type ReactElement } from 'react';
import { momentEditorText } from '../../../i18n/momentEditor';
import { Button } from '../buttons/Button';
import { Dialog } from '../overlays/Dialog';
import { Notice } from '../feedback/Notice';

const text = momentEditorText.delete;

interface Props {
  name: string;
  isDemo: boolean;
  remove: () => Promise<{ ok: true } | { ok: false; message: string }>;
}

/** Asks first, and says why if nothing was deleted. */
export function DeleteMomentButton({ name, isDemo, remove }: Props): ReactElement {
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
      <Button variant="destructive" icon="trash" label={text.action} onPress={() => setStep('asking')} />
      <Dialog
        destructive
        visible={step !== 'idle'}
        busy={step === 'deleting'}
        title={text.title(name)}
        message={isDemo ? text.demoMessage : text.message}
        confirmLabel={text.action}
        onConfirm={() => void confirm()}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}
