import {compact} from 'es-toolkit/array';
import {listInWords} from '../../../domain/words';
import type {SyncProgress, SyncStatus} from '../../../sync/status';
import {useFormat} from '../../../ui/useFormat';
import type {Status} from '../components/StatusCard';
import {useMomentWords} from '../components/useMomentWords';

/** How sync stands. The detail is its progress, or else what is waiting, or else when it last ran. */
export function useSyncWords({
  state,
  progress,
  waiting,
  lastSyncedAt,
}: SyncStatus): Status & {lastSynced: string} {
  const {count, number} = useFormat();
  const momentWords = useMomentWords();

  const lastSynced = lastSyncedAt
    ? `Last synced ${momentWords(lastSyncedAt)}`
    : 'Not synced yet';
  const backlog = listInWords(
    compact([
      waiting.records > 0 && count(waiting.records, 'change'),
      waiting.photos > 0 && count(waiting.photos, 'photo'),
    ]),
  );
  const words = {
    lastSynced,
    detail: backlog ? `${backlog} waiting` : lastSynced,
  };
  const progressWords = ({step, done, total}: SyncProgress): string =>
    ({
      receiving: `Receiving changes: ${number(done)} so far`,
      sending: `Sending changes: ${number(done)} of ${number(total)}`,
      photos: `Copying photos: ${number(done)} of ${number(total)}`,
    })[step];

  switch (state) {
    case 'unlinked':
      return {
        ...words,
        icon: 'cloud-off-outline',
        tone: 'secondary',
        title: 'Off',
        detail: 'Only on this device',
      };
    case 'off':
      return {
        ...words,
        icon: 'cloud-off-outline',
        tone: 'secondary',
        title: 'Switched off',
      };
    case 'paused':
      return {
        ...words,
        icon: 'cloud-alert-outline',
        tone: 'warning',
        title: 'Sync paused',
      };
    case 'syncing':
      return {
        ...words,
        icon: 'cloud-sync-outline',
        tone: 'accent',
        title: 'Syncing',
        detail: progress ? progressWords(progress) : words.detail,
      };
    case 'idle':
      return backlog || !lastSyncedAt
        ? {
            ...words,
            icon: 'cloud-clock-outline',
            tone: 'accent',
            title: 'Catching up',
          }
        : {
            ...words,
            icon: 'cloud-check-outline',
            tone: 'success',
            title: 'Up to date',
          };
  }
}
