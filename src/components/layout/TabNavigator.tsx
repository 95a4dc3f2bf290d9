import {
  BottomTabBar,
  Tabs,
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
} from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Milk from 'lucide-react-native/icons/milk';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TAB_BAR_HEIGHT = 58;
const MAX_TABS_WIDTH = 440;

const TABS = [
  { name: 'index', title: 'GIR', icon: Droplet },
  { name: 'mixer', title: 'Mixer', icon: FlaskConical },
  { name: 'nutrition', title: 'Nutrition', icon: Milk },
  { name: 'settings', title: 'Settings', icon: Settings },
];

interface TabButtonProps extends BottomTabBarButtonProps {
  title: string;
  icon: LucideIcon;
}

function TabButton({
  title,
  icon,
  role,
  onPress,
  'aria-label': label,
  'aria-selected': isSelected,
}: TabButtonProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'accent' : 'onSurfaceVariant';
  const backgroundColor = isSelected ? palette.accentContainer : palette.surface;

  return (
    <Touchable
      role={role}
      aria-label={label ?? title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon icon={icon} color={color} size={22} />
      </View>
      <AppText variant="columnLabel" color={color}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** The four bottom tabs. On a tablet they keep their phone width, centred in the bar. */
export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingHorizontal: Math.max(0, (width - MAX_TABS_WIDTH) / 2),
      backgroundColor: palette.surface,
      borderColor: palette.outline,
      elevation: 0,
    },
  };

  return (
    <Tabs
      screenOptions={screenOptions}
      screenListeners={{ blur: () => Keyboard.dismiss() }}
      tabBar={(tabBarProps) => (
        <View role="navigation">
          <BottomTabBar {...tabBarProps} />
        </View>
      )}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarButton: (buttonProps) => <TabButton {...buttonProps} title={title} icon={icon} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radius.full,
  },
});
