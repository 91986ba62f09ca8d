import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ImportBar } from '../features/add-tracks/components/ImportBar';
import { SyncPausedBar } from '../features/sync/components/SyncPausedBar';
import { commonText } from '../i18n/common';
import { AppText, Icon, Touchable } from '../shared/components';
import { colors, radii, sizes, spacing, tones } from '../shared/constants';
import type { TabParams } from './routes';

const ICONS = {
  Weddings: 'heart',
  Timeline: 'list',
  Readiness: 'shield-checkmark',
  Settings: 'settings',
} as const;

interface TabProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tab({ label, selected, onPress, children }: TabProps): ReactElement {
  return (
    <Touchable role="tab" aria-label={label} aria-selected={selected} onPress={onPress} style={styles.tab}>
      <View style={styles.glyph}>{children}</View>
      <AppText
        variant="caption"
        tone={selected ? 'accent' : 'neutral'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Four tabs around the centre action, which opens the Go Live sheet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParams;
    const selected = index === state.index;
    const open = (): void => {
      // The tab's own stack listens for this, and returns to its first screen on a second tap.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!selected) navigation.navigate(name);
    };
    return (
      <Tab key={route.key} label={commonText.tabs[name]} selected={selected} onPress={open}>
        <Icon
          name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
          size={24}
          color={tones[selected ? 'accent' : 'neutral'].text}
        />
      </Tab>
    );
  });

  return (
    <View
      role={Platform.OS === 'web' ? 'navigation' : undefined}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes[state.index]?.name !== 'Settings' && <SyncPausedBar />}
      <ImportBar />
      <View role="tablist" aria-label={commonText.tabs.bar} style={styles.tabs}>
        {tabs.slice(0, 2)}
        <Tab label={commonText.tabs.GoLive} selected={false} onPress={() => navigation.navigate('GoLive')}>
          <View style={styles.action}>
            <Icon name="play" color={colors.onFill} />
          </View>
        </Tab>
        {tabs.slice(2)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.sheet },
  tabs: { paddingTop: 6, flexDirection: 'row', width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  glyph: { height: 34, justifyContent: 'center' },
  label: { fontSize: 11, fontWeight: '600' },
  action: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
});
