import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useServices} from '../../services/ServicesContext';
import {space} from '../../theme/metrics';
import {LinkRow} from '../../ui/LinkRow';
import {ListRow} from '../../ui/ListRow';
import {Screen} from '../../ui/Screen';
import {TabHeader} from '../../ui/TabHeader';
import {ReminderSettings} from '../reminders/ReminderSettings';
import {useLastBackup} from './backup/useLastBackup';
import {PassCard} from './components/PassCard';
import {PreferenceRows} from './components/PreferenceRows';
import {RestorePurchaseRow} from './components/RestorePurchaseRow';
import {RowGroup} from './components/RowGroup';
import {SyncRows} from './sync/SyncRows';

export function SettingsScreen(): ReactNode {
  const {navigate} = useNavigation();
  const {about} = useServices();
  const lastBackup = useLastBackup();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <PassCard onPress={() => navigate('Subscription')} />
        <RowGroup title="Sync and backup">
          <SyncRows />
          <LinkRow
            icon="tray-arrow-up"
            title="Back up and export"
            subtitle={lastBackup}
            onPress={() => navigate('Backup')}
          />
          <LinkRow
            icon="backup-restore"
            title="Restore a backup"
            subtitle="From a .zip or .json file"
            onPress={() => navigate('Restore')}
          />
        </RowGroup>
        <RowGroup title="Preferences">
          <PreferenceRows />
        </RowGroup>
        <RowGroup title="Notifications">
          <ReminderSettings />
        </RowGroup>
        <RowGroup title="Your data">
          <LinkRow
            icon="shield-lock-outline"
            title="Privacy"
            subtitle="No account, ads or tracking"
            onPress={() => navigate('Privacy')}
          />
          <LinkRow
            icon="trash-can-outline"
            tone="warning"
            title="Delete all data"
            onPress={() => navigate('DeleteData')}
          />
        </RowGroup>
        <RowGroup title="About">
          <RestorePurchaseRow />
          <LinkRow
            icon="apps"
            title="Other apps"
            subtitle="From the same makers"
            onPress={() => navigate('OtherApps')}
          />
          <ListRow
            icon="information-outline"
            title="Loud Years"
            subtitle={`Version ${about.version}`}
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.card,
    paddingHorizontal: space.gutter,
    paddingBottom: space.group,
  },
});
