import {useSettings} from '../../../state/settingsApi';
import {useMomentWords} from '../components/useMomentWords';

export function useLastBackup(): string {
  const {lastBackupAt} = useSettings();
  const momentWords = useMomentWords();
  return lastBackupAt
    ? `Last backup ${momentWords(lastBackupAt)}`
    : 'No backup yet';
}
