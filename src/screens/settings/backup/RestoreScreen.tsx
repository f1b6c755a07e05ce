import {useEffect, type ReactNode} from 'react';
import {
  usePickBackupMutation,
  useRestoreBackupMutation,
} from '../../../state/backupApi';
import {Button} from '../../../ui/Button';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';
import {ScrollPage} from '../../../ui/ScrollPage';
import {RowGroup} from '../components/RowGroup';
import {StatusCard} from '../components/StatusCard';
import {BackupContents} from './BackupContents';
import {RestoreDone} from './RestoreDone';
import {useWatcher} from './useWatcher';
import {WorkInProgress} from './WorkInProgress';

export function RestoreScreen(): ReactNode {
  const work = useWatcher();
  const [pickBackup, picking] = usePickBackupMutation();
  const [restoreBackup, restoring] = useRestoreBackupMutation();
  const backup = picking.data;

  useEffect(
    () => () => {
      backup?.close();
    },
    [backup],
  );

  const handlePick = (): void => {
    restoring.reset();
    pickBackup(work.start());
  };

  if (backup && restoring.data) {
    return <RestoreDone shows={backup.preview.shows} result={restoring.data} />;
  }

  const footer =
    picking.isLoading || restoring.isLoading ? (
      <WorkInProgress
        label={
          picking.isLoading ? 'Checking the backup' : 'Restoring your diary'
        }
        work={work}
      />
    ) : (
      <>
        {!work.isCancelled && (
          <Notice message={(picking.error ?? restoring.error)?.message} />
        )}
        {backup ? (
          <>
            <Button
              label="Restore this backup"
              onPress={() => restoreBackup({backup, ...work.start()})}
            />
            <Button
              kind="plain"
              label="Choose another file"
              onPress={handlePick}
            />
          </>
        ) : (
          <Button
            icon="folder-open-outline"
            label="Choose a file"
            onPress={handlePick}
          />
        )}
      </>
    );
  return (
    <ScrollPage title="Restore a backup" footer={footer}>
      {backup ? <BackupContents backup={backup} /> : <HowRestoringWorks />}
    </ScrollPage>
  );
}

function HowRestoringWorks(): ReactNode {
  return (
    <>
      <StatusCard
        icon="backup-restore"
        tone="accent"
        title="Bring your diary back"
        detail="Choose a .zip or .json backup that Loud Years made."
      />
      <RowGroup title="How it works">
        <ListRow
          icon="eye-outline"
          title="You look first"
          subtitle="Nothing changes until you say so"
        />
        <ListRow
          icon="call-merge"
          title="It joins your diary"
          subtitle="Your shows stay, and deleted ones in the backup come back"
        />
        <ListRow
          icon="infinity"
          title="Every show fits"
          subtitle="Restoring needs no subscription"
        />
      </RowGroup>
    </>
  );
}
