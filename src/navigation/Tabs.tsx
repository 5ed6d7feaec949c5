import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '@/components/ui/Icon';
import { useWording } from '@/hooks/useWording';
import HistoryScreen from '@/screens/HistoryScreen';
import ParkScreen from '@/screens/ParkScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import { SIZE, TYPE, usePalette } from '@/theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Park: 'car', History: 'time', Settings: 'settings' } as const;

export default function Tabs(): ReactNode {
  const { t } = useWording();
  const { secondaryText } = usePalette();
  const insets = useSafeAreaInsets();
  const labelGrowth = TYPE.tiny.lineHeight * (useWindowDimensions().fontScale - 1);
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarInactiveTintColor: secondaryText,
        tabBarLabelStyle: TYPE.tiny,
        tabBarStyle: { height: SIZE.row + labelGrowth + insets.bottom },
        tabBarAllowFontScaling: true,
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={ICONS[name]} size={24} color="accentText" />
          ) : (
            <Icon name={`${ICONS[name]}-outline`} size={24} color="secondaryText" />
          ),
      })}
    >
      <Tab.Screen name="Park" component={ParkScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
