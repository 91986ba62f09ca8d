import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { brokenScreenText as text } from '../i18n/brokenScreen';
import { Button, EmptyState, ErrorBoundary, Screen } from '../shared/components';
import { useIsLive } from '../stores/liveGate';

function BrokenScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const isLive = useIsLive();
  const navigation = useNavigation();
  // Going back from a broken Live Mode would leave the music playing with no controls.
  usePreventRemove(isLive, onRetry);
  return (
    <Screen title={text.title} back={!isLive && navigation.canGoBack()}>
      <EmptyState icon="alert-circle-outline" title={text.headline} hint={isLive ? text.liveHint : text.hint}>
        <Button label={text.retry} large={isLive} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Every navigator's `screenLayout`. The music plays outside React, so it outlives a broken screen. */
export function guardScreen({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary fallback={(retry) => <BrokenScreen onRetry={retry} />}>{children}</ErrorBoundary>;
}
