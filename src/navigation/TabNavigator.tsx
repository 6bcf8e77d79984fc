import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppsScreen } from '../features/apps/screens/AppsScreen';
import { ProgressScreen } from '../features/progress/screens/ProgressScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TodayScreen } from '../features/today/screens/TodayScreen';
import { Icon, type IconName } from '../shared/components/Icon';
import { useI18n } from '../shared/hooks/useI18n';
import { useTheme } from '../shared/hooks/useTheme';
import { fonts } from '../shared/theme';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** The default height of 49 pt clips the descenders of Poppins. */
const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'footsteps-outline',
  Apps: 'grid-outline',
  Progress: 'stats-chart-outline',
  Settings: 'settings-outline',
};

export function TabNavigator(): ReactElement {
  const { tabs } = useI18n().strings.common;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={24}
            color={focused ? 'accent' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={{ title: tabs.today }} />
      <Tab.Screen name="Apps" component={AppsScreen} options={{ title: tabs.apps }} />
      <Tab.Screen name="Progress" component={ProgressScreen} options={{ title: tabs.progress }} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={{ title: tabs.settings }} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontWeight: 'normal', fontSize: 10, lineHeight: 16 },
});
