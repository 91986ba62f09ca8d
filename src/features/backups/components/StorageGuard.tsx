import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { backupsText } from '../../../i18n/backups';
import { Button, EmptyState, Notice } from '../../../shared/components';
import { sizes, spacing } from '../../../shared/constants';
import { useIsLive } from '../../../stores/liveGate';
import { useStorageHealth } from '../../../stores/persistence/storageHealth';
import { retryAppStart } from '../../../stores/startUp';
import { useWeddings, weddingIdOf } from '../../../stores/weddings/weddingsStore';
import { saveNow } from '../../../stores/persistence/writeQueue';
import { UnreadableNotice } from './UnreadableNotice';

const text = backupsText.storage;

/** The most pressing storage problem, if there is one. */
function useStorageNotice(): ReactElement | null {
  const { hasFailedWrite, hasFailedBackup, unreadable } = useStorageHealth();
  const [dismissed, setDismissed] = useState<string[]>([]);
  const keys = Object.keys(unreadable);
  // If a loaded wedding's key is unreadable, its edits are not being saved, so that notice cannot be dismissed.
  const urgentKey = useWeddings(({ byId }) => keys.find((other) => byId[weddingIdOf(other) ?? '']));
  const key = urgentKey ?? keys.find((other) => !dismissed.includes(other));
  const reason = key && unreadable[key];

  if (hasFailedWrite) {
    const action = { label: backupsText.tryAgain, onPress: () => void saveNow() };
    return <Notice tone="error" title={text.writeFailed} message={text.writeFailedHint} action={action} />;
  }
  if (key && reason) {
    const dismiss = (): void => setDismissed([...dismissed, key]);
    return <UnreadableNotice key={key} storageKey={key} reason={reason} onDismiss={dismiss} />;
  }
  return hasFailedBackup ? (
    <Notice tone="warning" title={text.backupFailed} message={text.backupFailedHint} />
  ) : null;
}

/**
 * Shows storage problems in a banner, except in Live Mode. If storage could not be read at launch, the error fills
 * the screen.
 */
export function StorageGuard({ children }: { children: ReactNode }): ReactElement {
  const hasFailedLoad = useStorageHealth((health) => health.hasFailedLoad);
  const notice = useStorageNotice();
  const hasBanner = !useIsLive() && !hasFailedLoad && notice !== null;
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [hasBanner, insets]);

  return (
    <>
      {hasBanner && <View style={[styles.panel, { marginTop: insets.top }]}>{notice}</View>}
      {hasFailedLoad && (
        <View role="alert" style={[styles.panel, styles.wholePage]}>
          <EmptyState icon="alert-circle-outline" title={text.loadFailed} hint={text.loadFailedHint}>
            <Button label={backupsText.tryAgain} onPress={retryAppStart} />
          </EmptyState>
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={insetsBelow}>{children}</SafeAreaInsetsContext.Provider>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wholePage: { height: '100%', justifyContent: 'center' },
});
