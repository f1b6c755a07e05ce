import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useServices} from '../../../services/ServicesContext';
import {
  useControlSyncMutation,
  useGetSyncStatusQuery,
} from '../../../state/syncApi';
import {UNLINKED} from '../../../sync/status';
import {LinkRow} from '../../../ui/LinkRow';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';
import {SwitchRow} from '../../../ui/SwitchRow';
import {useSyncWords} from './useSyncWords';

export function SyncRows(): ReactNode {
  const {navigate} = useNavigation();
  const {serverUrl} = useServices().sync;
  const {data: status = UNLINKED} = useGetSyncStatusQuery();
  const {icon, title, detail} = useSyncWords(status);
  const [controlSync, {error, isLoading}] = useControlSyncMutation();
  const isLinked = status.state !== 'unlinked';

  const handleSwitch = (isOn: boolean): void => {
    if (isLinked) {
      controlSync(isOn ? 'switchOn' : 'switchOff');
    } else {
      // The first time, the user has to say whether this is a new cloud copy or one that they already have.
      navigate('Sync');
    }
  };

  if (serverUrl === null && !isLinked) {
    return (
      <ListRow
        icon={icon}
        title="Cloud sync"
        subtitle="Not available in this version"
      />
    );
  }
  return (
    <>
      <SwitchRow
        icon={icon}
        title="Cloud sync"
        subtitle={title}
        tone={status.state === 'paused' ? 'warning' : undefined}
        value={isLinked && status.state !== 'off'}
        disabled={isLoading}
        onChange={handleSwitch}
      />
      <Notice message={error?.message} />
      {isLinked && (
        <LinkRow
          icon="devices"
          title="Sync details"
          subtitle={detail}
          onPress={() => navigate('Sync')}
        />
      )}
    </>
  );
}
