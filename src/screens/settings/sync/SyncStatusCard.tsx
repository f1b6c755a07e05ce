import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useControlSyncMutation} from '../../../state/syncApi';
import type {SyncStatus} from '../../../sync/status';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import {Notice} from '../../../ui/Notice';
import {ProgressBar} from '../../../ui/ProgressBar';
import {useSheet} from '../../../ui/useSheet';
import {StatusCard} from '../components/StatusCard';
import {useSyncWords} from './useSyncWords';

export function SyncStatusCard({status}: {status: SyncStatus}): ReactNode {
  const {navigate} = useNavigation();
  const {lastSynced, ...words} = useSyncWords(status);
  const [controlSync, {error, isLoading}] = useControlSyncMutation();
  const reconnection = useSheet();
  const {state, progress, problem} = status;

  const nextStep = (): {label: string; onPress(): void} => {
    if (state === 'off') {
      return {label: 'Switch sync on', onPress: () => controlSync('switchOn')};
    }
    switch (problem?.reason) {
      case 'signedOut':
        return {label: 'Reconnect', onPress: reconnection.open};
      case 'noKeys':
      case 'keychainTrouble':
        return {
          label: 'Enter recovery code',
          onPress: () => navigate('JoinSync'),
        };
      default:
        return {
          label: problem ? 'Try again now' : 'Sync now',
          onPress: () => controlSync('syncNow'),
        };
    }
  };

  return (
    <StatusCard {...words}>
      {progress && (
        <ProgressBar
          label={words.detail}
          share={progress.done / progress.total}
        />
      )}
      <Notice message={(error ?? problem)?.message} />
      {words.detail !== lastSynced && (
        <AppText variant="secondary" tone="secondary">
          {lastSynced}. Your changes are saved on this device.
        </AppText>
      )}
      <Button
        kind="secondary"
        isBusy={isLoading || state === 'syncing'}
        {...nextStep()}
      />
      <ConfirmSheet
        {...reconnection.props}
        title="Reconnect this device?"
        message="If the cloud copy was erased on purpose, this undoes that: the diary on this device is uploaded again, under the same recovery code."
        confirmLabel="Reconnect and upload"
        cancelLabel="Not now"
        onConfirm={() => reconnection.closeThen(() => controlSync('reconnect'))}
      />
    </StatusCard>
  );
}
