import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {diaryScreens} from '../screens/diary/routes';
import {importScreens} from '../screens/import/routes';
import {shareScreens} from '../screens/share/routes';
import {settingsScreens} from '../screens/settings/routes';
import {statsScreens} from '../screens/stats/routes';
import {planScreens} from '../screens/plan/routes';
import {PALETTES, type Scheme} from '../theme/colors';
import {useScheme} from '../theme/useTheme';
import {withCrashBoundary} from './CrashBoundary';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS = Object.entries({
  ...diaryScreens,
  ...importScreens,
  ...statsScreens,
  ...planScreens,
  ...shareScreens,
  ...settingsScreens,
}) as [keyof StackRoutes, () => ComponentType][];

function navigationTheme(scheme: Scheme): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const {page, text, border, gold} = PALETTES[scheme];
  return {
    ...base,
    colors: {
      ...base.colors,
      background: page,
      card: page,
      text,
      border,
      primary: gold,
    },
  };
}

export function RootNavigator(): ReactNode {
  const scheme = useScheme();
  return (
    <NavigationContainer theme={navigationTheme(scheme)}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <Stack.Navigator
        screenLayout={withCrashBoundary}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREENS.map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
