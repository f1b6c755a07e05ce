import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {DiaryRoutes} from '../screens/diary/routes';
import type {ImportRoutes} from '../screens/import/routes';
import type {ShareRoutes} from '../screens/share/routes';
import type {SettingsRoutes} from '../screens/settings/routes';
import type {StatsRoutes} from '../screens/stats/routes';
import type {PlanRoutes} from '../screens/plan/routes';

export type TabRoutes = {
  Diary: undefined;
  Stats: undefined;
  Share: undefined;
  Plan: undefined;
  Settings: undefined;
};

export type StackRoutes = DiaryRoutes &
  ImportRoutes &
  StatsRoutes &
  ShareRoutes &
  SettingsRoutes &
  PlanRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  };

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

/** An area's screens. Each is behind a function, so that on a phone its code runs only when it is first opened. */
export type ScreensOf<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: () => ComponentType<
    ScreenProps<Name>
  >;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
