import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes over the system's Back for as long as the screen is mounted. */
export function useSystemBack(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
