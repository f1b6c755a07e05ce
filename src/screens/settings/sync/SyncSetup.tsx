import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useControlSyncMutation} from '../../../state/syncApi';
import {Button} from '../../../ui/Button';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';
import {ScrollPage} from '../../../ui/ScrollPage';
import {RowGroup} from '../components/RowGroup';
import {StatusCard} from '../components/StatusCard';

export function SyncSetup(): ReactNode {
  const {navigate} = useNavigation();
  const [controlSync, starting] = useControlSyncMutation();

  const handleStart = async (): Promise<void> => {
    const {error} = await controlSync('switchOn');
    if (!error) {
      navigate('RecoveryCode');
    }
  };

  const footer = (
    <>
      <Notice message={starting.error?.message} />
      <Button
        label="Start syncing"
        isBusy={starting.isLoading}
        onPress={handleStart}
      />
      <Button
        kind="secondary"
        label="I have a recovery code"
        disabled={starting.isLoading}
        onPress={() => navigate('JoinSync')}
      />
    </>
  );
  return (
    <ScrollPage title="Cloud sync" footer={footer}>
      <StatusCard
        icon="cloud-lock-outline"
        tone="accent"
        title="Never lose a night"
        detail="Keep your diary on all your devices, and get it back if your phone is lost."
      />
      <RowGroup title="How it works">
        <ListRow
          icon="lock-outline"
          title="Only you can read it"
          subtitle="Shows and photos are encrypted before they leave this device"
        />
        <ListRow
          icon="key-variant"
          title="A code, not an account"
          subtitle="No e-mail and no password. One recovery code links your devices"
        />
        <ListRow
          icon="wifi-off"
          title="Still works offline"
          subtitle="Changes wait until you have a signal"
        />
      </RowGroup>
    </ScrollPage>
  );
}
