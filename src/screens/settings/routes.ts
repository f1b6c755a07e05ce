import type {ScreensOf} from '../../navigation/routes';
import {BackupScreen} from './backup/BackupScreen';
import {RestoreScreen} from './backup/RestoreScreen';
import {DeleteDataScreen} from './DeleteDataScreen';
import {OtherAppsScreen} from './OtherAppsScreen';
import {PrivacyScreen} from './PrivacyScreen';
import {SubscriptionScreen} from './SubscriptionScreen';
import {JoinSyncScreen} from './sync/JoinSyncScreen';
import {RecentlyDeletedScreen} from './sync/RecentlyDeletedScreen';
import {RecoveryCodeScreen} from './sync/RecoveryCodeScreen';
import {SyncScreen} from './sync/SyncScreen';

export type SettingsRoutes = {
  Subscription: undefined;
  Sync: undefined;
  JoinSync: undefined;
  RecoveryCode: undefined;
  RecentlyDeleted: undefined;
  Backup: undefined;
  Restore: undefined;
  DeleteData: undefined;
  Privacy: undefined;
  OtherApps: undefined;
};

export const settingsScreens: ScreensOf<SettingsRoutes> = {
  Subscription: () => SubscriptionScreen,
  Sync: () => SyncScreen,
  JoinSync: () => JoinSyncScreen,
  RecoveryCode: () => RecoveryCodeScreen,
  RecentlyDeleted: () => RecentlyDeletedScreen,
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  DeleteData: () => DeleteDataScreen,
  Privacy: () => PrivacyScreen,
  OtherApps: () => OtherAppsScreen,
};
