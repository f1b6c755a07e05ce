import type {ReactNode} from 'react';
import {useControlSyncMutation, type SyncAction} from '../../../state/syncApi';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';
import type {IconName} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';
import {useSheet} from '../../../ui/useSheet';

interface WayOut {
  action: SyncAction;
  icon: IconName;
  title: string;
  subtitle: string;
  warning: string;
  confirmLabel: string;
}

const WAYS_OUT: WayOut[] = [
  {
    action: 'leave',
    icon: 'link-variant-off',
    title: 'Leave sync',
    subtitle: 'Your other devices carry on',
    warning:
      'Your diary stays on this device and in the cloud. This device forgets the recovery code and empties Recently deleted, so save the code first if you may want it again.',
    confirmLabel: 'Leave',
  },
  {
    action: 'eraseCloudCopy',
    icon: 'cloud-remove-outline',
    title: 'Erase the cloud copy',
    subtitle: 'Each device keeps its own diary',
    warning:
      'Everything on the server is erased, and all your devices stop syncing. Your diary stays on this device, and Recently deleted is emptied.',
    confirmLabel: 'Erase',
  },
];

export function LeaveSyncRows({onLeft}: {onLeft(): void}): ReactNode {
  return WAYS_OUT.map(way => (
    <WayOutRow key={way.action} way={way} onLeft={onLeft} />
  ));
}

function WayOutRow({way, onLeft}: {way: WayOut; onLeft(): void}): ReactNode {
  const sheet = useSheet();
  const [controlSync, leaving] = useControlSyncMutation();

  const handleLeave = async (): Promise<void> => {
    const {error} = await controlSync(way.action);
    if (!error) {
      onLeft();
    }
  };

  return (
    <>
      <ListRow
        icon={way.icon}
        tone="warning"
        title={way.title}
        subtitle={leaving.isLoading ? 'Telling the server…' : way.subtitle}
        onPress={leaving.isLoading ? undefined : sheet.open}
      />
      <Notice message={leaving.error?.message} />
      <ConfirmSheet
        {...sheet.props}
        title={`${way.title}?`}
        message={way.warning}
        confirmLabel={way.confirmLabel}
        cancelLabel="Keep syncing"
        onConfirm={() => sheet.closeThen(handleLeave)}
      />
    </>
  );
}
