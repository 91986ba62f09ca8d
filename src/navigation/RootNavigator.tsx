import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AddTracksScreen } from '../features/add-tracks/screens/AddTracksScreen';
import { DemoFrame } from '../features/demo/components/DemoFrame';
import { GoLiveScreen } from '../features/live/screens/GoLiveScreen';
import { LiveScreen } from '../features/live/screens/LiveScreen';
import { RehearsalScreen } from '../features/live/screens/RehearsalScreen';
import { PurchaseScreen } from '../features/purchase/screens/PurchaseScreen';
import { RunningOrderSheetScreen } from '../features/running-order-sheet/screens/RunningOrderSheetScreen';
import { TrackEditorScreen } from '../features/track-editor/screens/TrackEditorScreen';
import { TutorialScreen } from '../features/tutorials/screens/TutorialScreen';
import { OpenWeddingFileScreen } from '../features/wedding-file/screens/OpenWeddingFileScreen';
import { SendWeddingScreen } from '../features/wedding-file/screens/SendWeddingScreen';
import { WeddingFormScreen } from '../features/weddings/screens/WeddingFormScreen';
import { WelcomeScreen } from '../features/welcome/screens/WelcomeScreen';
import { commonText } from '../i18n/common';
import { ToastHost } from '../shared/components';
import { colors } from '../shared/constants';
import { useLayers } from '../shared/hooks/useLayer';
import { useIsLive } from '../stores/live/liveGate';
import { useSettings } from '../stores/persistence/settingsStore';
import { getWeddings } from '../stores/weddings/weddingsStore';
import { guardScreen } from './guardScreen';
import { navigationRef } from './navigationRef';
import type { RootStackParams } from './routes';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';
import { useBrowserBack } from './useBrowserBack';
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
    </DemoFrame>
  );
}

export function RootNavigator(): ReactElement {
  const [firstRoute] = useState(chooseFirstRoute);
  useReminderLinks();
  useBrowserBack();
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
          component={WeddingFormScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="AddTracks" component={AddTracksScreen} />
        <Stack.Screen name="TrackEditor" component={TrackEditorScreen} />
        <Stack.Screen name="RunningOrderSheet" component={RunningOrderSheetScreen} />
        <Stack.Screen name="SendWedding" component={SendWeddingScreen} />
        <Stack.Screen name="OpenWeddingFile" component={OpenWeddingFileScreen} />
        <Stack.Screen name="Tutorial" component={TutorialScreen} />
        <Stack.Screen
          name="Purchase"
          component={PurchaseScreen}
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
