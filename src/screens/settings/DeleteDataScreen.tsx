import {useState, type ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import type {Reach} from '../../state/deleteAllData';
import {useDeleteAllDataMutation} from '../../state/settingsApi';
import {useGetSyncStatusQuery} from '../../state/syncApi';
import {Button} from '../../ui/Button';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {LinkRow} from '../../ui/LinkRow';
import {ListRow} from '../../ui/ListRow';
import {Loaded} from '../../ui/Loaded';
import {useSheet} from '../../ui/useSheet';
import {ScrollPage} from '../../ui/ScrollPage';
import {useLastBackup} from './backup/useLastBackup';
import {RowGroup} from './components/RowGroup';
import {StatusCard} from './components/StatusCard';
import {useDiarySizeWords} from './components/useDiarySizeWords';

interface Deletion {
  reach: Reach;
  label: string;
  warning: string;
}

const UNSYNCED: Deletion = {
  reach: 'device',
  label: 'Delete everything',
  warning:
    'This can’t be undone. Only a backup that you saved elsewhere can bring your diary back.',
};
const SYNCED: Deletion[] = [
  {
    reach: 'device',
    label: 'Delete from this device',
    warning:
      'This device leaves sync and forgets your recovery code. The cloud copy stays, and you’ll need the code to reach it. Changes that haven’t synced yet are lost.',
  },
  {
    reach: 'everywhere',
    label: 'Delete everywhere',
    warning:
      'This erases this device and the cloud copy, and can’t be undone. Your other devices stop syncing, and keep what they hold until you delete it there.',
  },
];

export function DeleteDataScreen({
  navigation,
}: ScreenProps<'DeleteData'>): ReactNode {
  const syncStatus = useGetSyncStatusQuery();
  const size = useDiarySizeWords();
  const lastBackup = useLastBackup();
  const sheet = useSheet();
  const [chosen, setChosen] = useState(UNSYNCED);
  const [deleteAllData, deleting] = useDeleteAllDataMutation();

  const handleChoose = (deletion: Deletion): void => {
    deleting.reset();
    setChosen(deletion);
    sheet.open();
  };
  const handleConfirm = async (): Promise<void> => {
    const {error} = await deleteAllData(chosen.reach);
    if (!error) {
      sheet.closeThen(() => navigation.popTo('Tabs', {screen: 'Diary'}));
    }
  };
  const handleDismiss = (): void => {
    if (!deleting.isLoading) {
      sheet.props.onDismiss();
    }
  };

  const choices = (
    <Loaded query={syncStatus}>
      {({state}) =>
        (state === 'unlinked' ? [UNSYNCED] : SYNCED).map(deletion => (
          <Button
            key={deletion.label}
            kind="danger"
            label={deletion.label}
            onPress={() => handleChoose(deletion)}
          />
        ))
      }
    </Loaded>
  );
  return (
    <ScrollPage title="Delete all data" footer={choices}>
      <StatusCard
        icon="trash-can-outline"
        tone="warning"
        title={size}
        detail="All of it goes, with your plans, settings, reminders and what the widgets show."
      />
      <LinkRow
        icon="tray-arrow-up"
        title="Back up first"
        subtitle={lastBackup}
        onPress={() => navigation.navigate('Backup')}
      />
      <RowGroup title="What stays">
        <ListRow
          icon="ticket-confirmation-outline"
          title="Your subscription or trial"
          subtitle="It is neither cancelled nor restarted"
        />
        <ListRow
          icon="folder-outline"
          title="Files outside the app"
          subtitle="Exported files, your phone’s own backups and its photo library"
        />
      </RowGroup>
      <ConfirmSheet
        {...sheet.props}
        title={`${chosen.label}?`}
        message={chosen.warning}
        confirmLabel="Delete for good"
        cancelLabel="Keep my diary"
        isBusy={deleting.isLoading}
        error={deleting.error?.message}
        onConfirm={handleConfirm}
        onDismiss={handleDismiss}
      />
    </ScrollPage>
  );
}
