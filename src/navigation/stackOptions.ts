import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // Otherwise iOS 26 takes any drag to the right, as of a trim handle or a slider, for a swipe back.
  fullScreenGestureEnabled: false,
};
