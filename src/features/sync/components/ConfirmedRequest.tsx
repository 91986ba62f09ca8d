import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, Dialog, Notice } from '../../../shared/components';
import { describeFailure } from '../describeProblem';

interface ConfirmedRequestProps {
  text: { button: string; title: string; message: string; confirmLabel: string };
  request: () => Promise<unknown>;
}

/** A button that sends a request after a confirmation, and shows the error if it fails. */
export function ConfirmedRequest({
  text: { button, ...question },
  request,
}: ConfirmedRequestProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: request });

  function confirm(): void {
    setIsAsking(false);
    mutate();
  }

  return (
    <>
      {error && <Notice tone="error" message={describeFailure(error)} />}
      <Button variant="destructive" label={button} busy={isPending} onPress={() => setIsAsking(true)} />
      <Dialog
        destructive
        visible={isAsking}
        {...question}
        onConfirm={confirm}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
