import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { MomentEditorScreen } from '../features/moment-editor/screens/MomentEditorScreen';
import { ReadinessScreen } from '../features/readiness/screens/ReadinessScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TimelineFrame } from '../features/timeline/components/TimelineFrame';
import { TimelineScreen } from '../features/timeline/screens/TimelineScreen';
import { WeddingsScreen } from '../features/weddings/screens/WeddingsScreen';
import { useSettings } from '../stores/persistence/settingsStore';
import { guardScreen } from './guardScreen';
import { lazyScreen } from './lazyScreen';
import type { SettingsStackParams, TabParams, TimelineStackParams, WeddingsStackParams } from './routes';
import { STACK_OPTIONS } from './stackOptions';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const Weddings = createNativeStackNavigator<WeddingsStackParams>();
const Timeline = createNativeStackNavigator<TimelineStackParams>();
const Settings = createNativeStackNavigator<SettingsStackParams>();

function WeddingsStack(): ReactElement {
  return (
    <Weddings.Navigator screenLayout={guardScreen} screenOptions={STACK_OPTIONS}>
      <Weddings.Screen name="WeddingsList" component={WeddingsScreen} />
      <Weddings.Screen name="ProSummary" component={lazyScreen('ProSummary')} />
      <Weddings.Screen name="Backups" component={lazyScreen('Backups')} />
      <Weddings.Screen name="Sync" component={lazyScreen('Sync')} />
    </Weddings.Navigator>
  );
}

function TimelineStack(): ReactElement {
  const weddingId = useSettings(({ activeWeddingId }) => activeWeddingId ?? undefined);
  return (
    <Timeline.Navigator
      layout={({ state, navigation, children }) => (
        <TimelineFrame
          openMomentId={state.routes[state.index]?.params?.momentId}
          navigate={navigation.navigate}
        >
          {children}
        </TimelineFrame>
      )}
      screenLayout={guardScreen}
      screenOptions={STACK_OPTIONS}
    >
      <Timeline.Screen name="TimelineHome" component={TimelineScreen} />
      <Timeline.Screen name="MomentEditor" component={MomentEditorScreen} navigationKey={weddingId} />
    </Timeline.Navigator>
  );
}

function SettingsStack(): ReactElement {
  return (
    <Settings.Navigator screenLayout={guardScreen} screenOptions={STACK_OPTIONS}>
      <Settings.Screen name="SettingsHome" component={SettingsScreen} />
      <Settings.Screen name="Backups" component={lazyScreen('Backups')} />
      <Settings.Screen name="Storage" component={lazyScreen('Storage')} />
      <Settings.Screen name="Reminders" component={lazyScreen('Reminders')} />
      <Settings.Screen name="Sync" component={lazyScreen('Sync')} />
      <Settings.Screen name="Tutorials" component={lazyScreen('Tutorials')} />
    </Settings.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenLayout={guardScreen}
      initialRouteName="Timeline"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Weddings" component={WeddingsStack} />
      <Tabs.Screen name="Timeline" component={TimelineStack} />
      <Tabs.Screen name="Readiness" component={ReadinessScreen} />
      <Tabs.Screen name="Settings" component={SettingsStack} />
    </Tabs.Navigator>
  );
}
