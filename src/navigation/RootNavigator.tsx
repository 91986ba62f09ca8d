import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ArrivedCopyOffer } from '../features/backups/components/ArrivedCopyOffer';
import { DemoFrame } from '../features/demo/components/DemoFrame';
import { GoLiveScreen } from '../features/live/screens/GoLiveScreen';
import { LiveScreen } from '../features/live/screens/LiveScreen';
import { RehearsalScreen } from '../features/live/screens/RehearsalScreen';
import { WelcomeScreen } from '../features/welcome/screens/WelcomeScreen';
import { commonText } from '../i18n/common';
import { ToastHost } from '../shared/components';
import { colors } from '../shared/constants';
import { useLayers } from '../shared/hooks/useLayer';
import { useIsLive } from '../stores/liveGate';
import { useSettings } from '../stores/persistence/settingsStore';
import { getWeddings } from '../stores/weddings/weddingsStore';
import { guardScreen } from './guardScreen';
import { lazyScreen, usePrefetchLazyScreens } from './lazyScreen';
import { navigationRef } from './navigationRef';
import type { RootStackParams } from './routes';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';
import { useBrowserBack } from './useBrowserBack';
import { useIncomingFiles } from './useIncomingFiles';
import { useReminderLinks } from './useReminderLinks';

const Stack = createNativeStackNavigator<RootStackParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.page, card: colors.sheet },
};

function chooseFirstRoute(): keyof RootStackParams {
  if (useIsLive.getState()) return 'Live';
  return useSettings.getState().demoSeen || getWeddings().length > 0 ? 'Tabs' : 'Welcome';
}

function Frame({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useLayers((layers) => layers.length > 0);
  return (
    <DemoFrame>
      <ToastHost isCovered={isCovered}>{children}</ToastHost>
      <ArrivedCopyOffer />
    </DemoFrame>
  );
}

export function RootNavigator(): ReactElement {
  const [firstRoute] = useState(chooseFirstRoute);
  useReminderLinks();
  useIncomingFiles();
  useBrowserBack();
  usePrefetchLazyScreens();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ formatter: () => commonText.appName }}
    >
      <Stack.Navigator
        layout={({ children }) => <Frame>{children}</Frame>}
        screenLayout={guardScreen}
        initialRouteName={firstRoute}
        screenOptions={STACK_OPTIONS}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="WeddingForm"
          component={lazyScreen('WeddingForm')}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="AddTracks" component={lazyScreen('AddTracks')} />
        <Stack.Screen name="TrackEditor" component={lazyScreen('TrackEditor')} />
        <Stack.Screen name="RunningOrderSheet" component={lazyScreen('RunningOrderSheet')} />
        <Stack.Screen name="SendWedding" component={lazyScreen('SendWedding')} />
        <Stack.Screen name="OpenWeddingFile" component={lazyScreen('OpenWeddingFile')} />
        <Stack.Screen name="Tutorial" component={lazyScreen('Tutorial')} />
        <Stack.Screen
          name="Purchase"
          component={lazyScreen('Purchase')}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen
          name="GoLive"
          component={GoLiveScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
          <Stack.Screen name="Live" component={LiveScreen} />
          <Stack.Screen name="Rehearsal" component={RehearsalScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
