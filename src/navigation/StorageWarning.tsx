import type { ReactElement } from 'react';
import { rulesText } from '../i18n/rules';
import { Notice } from '../shared/components';
import { useStorageHealth } from '../stores/storageHealth';

/** Stays above the tabs for as long as something could not be read or saved. */
export function StorageWarning(): ReactElement | null {
  const { hasFailedWrite, unreadable } = useStorageHealth();
  if (hasFailedWrite) return <Notice tone="error" message={rulesText.saveFailed} />;
  return Object.keys(unreadable).length > 0 ? <Notice tone="warning" message={rulesText.unreadable} /> : null;
}
