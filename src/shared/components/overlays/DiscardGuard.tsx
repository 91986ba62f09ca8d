import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Dialog } from './Dialog';

interface Props {
  hasChanges: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks before a screen with unsaved changes is left, by whatever way. */
export function DiscardGuard({ hasChanges, ...question }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingExit(data.action));
  return (
    pendingExit && (
      <Dialog
        destructive
        {...question}
        onConfirm={() => navigation.dispatch(pendingExit)}
        onCancel={() => setPendingExit(null)}
      />
    )
  );
}
