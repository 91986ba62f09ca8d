import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageGuard } from './src/features/backups/components/StorageGuard';
import { RootNavigator } from './src/navigation/RootNavigator';
import { TapShield } from './src/shared/components';
import { colors } from './src/shared/constants';
import { queryClient } from './src/shared/services/queries';
import { useAppStart } from './src/stores/startUp';

export function App(): ReactElement {
  const started = useAppStart();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <StorageGuard>{started && <RootNavigator />}</StorageGuard>
          <TapShield />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
