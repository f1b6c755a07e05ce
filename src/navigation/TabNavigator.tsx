import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DiaryScreen} from '../screens/diary/DiaryScreen';
import {PlanScreen} from '../screens/plan/PlanScreen';
import {ShareScreen} from '../screens/share/ShareScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StatsScreen} from '../screens/stats/StatsScreen';
import {useColors} from '../theme/useTheme';
import {Icon, type IconName} from '../ui/Icon';
import {withCrashBoundary} from './CrashBoundary';
import type {TabRoutes} from './routes';
import {useIncomingLinks} from './useIncomingLinks';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;
/** Any larger, and "Settings" no longer fits a fifth of the narrowest phone. */
const LARGEST_LABEL_SCALE = 1.2;

function withIcon(name: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({color}) => <Icon name={name} size={26} color={color} />,
  };
}

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  const labelScale = Math.min(
    useWindowDimensions().fontScale,
    LARGEST_LABEL_SCALE,
  );
  useIncomingLinks();

  return (
    <Tab.Navigator
      screenLayout={withCrashBoundary}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.gold,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 11 * labelScale,
          lineHeight: 14 * labelScale,
          fontWeight: '700',
        },
        tabBarStyle: {height: BAR_HEIGHT + bottom},
      }}>
      <Tab.Screen
        name="Diary"
        getComponent={() => DiaryScreen}
        options={withIcon('book-music')}
      />
      <Tab.Screen
        name="Stats"
        getComponent={() => StatsScreen}
        options={withIcon('chart-box')}
      />
      <Tab.Screen
        name="Share"
        getComponent={() => ShareScreen}
        options={withIcon('cards')}
      />
      <Tab.Screen
        name="Plan"
        getComponent={() => PlanScreen}
        options={withIcon('calendar-star')}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={withIcon('cog')}
      />
    </Tab.Navigator>
  );
}
