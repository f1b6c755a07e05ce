import {useState, type ReactNode} from 'react';
import {useExportDiaryMutation} from '../../../state/backupApi';
import {useSettings} from '../../../state/settingsApi';
import type {ExportFormat} from '../../../storage/backup/exportDiary';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Notice} from '../../../ui/Notice';
import {useFormat} from '../../../ui/useFormat';
import {ScrollPage} from '../../../ui/ScrollPage';
import {RowGroup} from '../components/RowGroup';
import {StatusCard} from '../components/StatusCard';
import {useDiarySizeWords} from '../components/useDiarySizeWords';
import {FormatChoice} from './FormatChoice';
import {useLastBackup} from './useLastBackup';
import {useWatcher} from './useWatcher';
import {WorkInProgress} from './WorkInProgress';

export function BackupScreen(): ReactNode {
  const {lastBackupAt} = useSettings();
  const {count} = useFormat();
  const size = useDiarySizeWords();
  const lastBackup = useLastBackup();
  const work = useWatcher();
  const [format, setFormat] = useState<ExportFormat>('zip');
  const [exportDiary, {data, error, isLoading}] = useExportDiaryMutation();

  const footer = isLoading ? (
    <WorkInProgress label="Making your file" work={work} />
  ) : (
    <>
      {!work.isCancelled && <Notice message={error?.message} />}
      {data && data.missingPhotoCount > 0 && (
        <Notice
          message={`The backup leaves out ${count(data.missingPhotoCount, 'photo')} that this device doesn’t have.`}
        />
      )}
      <Button
        icon="tray-arrow-up"
        label={format === 'csv' ? 'Export spreadsheet' : 'Save a backup'}
        onPress={() => exportDiary({format, ...work.start()})}
      />
    </>
  );
  return (
    <ScrollPage title="Back up and export" footer={footer}>
      <StatusCard
        icon={lastBackupAt ? 'archive-check-outline' : 'archive-outline'}
        tone={lastBackupAt ? 'success' : 'accent'}
        title={size}
        detail={lastBackup}
      />
      <RowGroup title="What to save">
        <FormatChoice value={format} onChange={setFormat} />
      </RowGroup>
      <AppText variant="secondary" tone="secondary">
        Keep the file somewhere other than this phone. It isn’t encrypted, so
        anyone who has it can read your diary.
      </AppText>
    </ScrollPage>
  );
}
