import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {joinKnown} from '../../../domain/words';
import type {RestoreResult} from '../../../state/backup/OpenBackup';
import type {BackupPreview} from '../../../storage/backup/previewBackup';
import {BarHeader} from '../../../ui/BarHeader';
import {Button} from '../../../ui/Button';
import {EmptyState} from '../../../ui/EmptyState';
import {Notice} from '../../../ui/Notice';
import {Screen} from '../../../ui/Screen';
import {useFormat} from '../../../ui/useFormat';

interface Props {
  shows: BackupPreview['shows'];
  result: RestoreResult;
}

export function RestoreDone({
  shows: {added, updated},
  result: {unreadablePhotoCount, hasUncopiedPhotos},
}: Props): ReactNode {
  const navigation = useNavigation();
  const {count} = useFormat();
  const changes = joinKnown(
    [
      added > 0 && `${count(added, 'show')} added.`,
      updated > 0 && `${count(updated, 'show')} merged.`,
    ],
    ' ',
  );
  return (
    <Screen>
      <BarHeader />
      <EmptyState
        picture="check-bold"
        title="Backup restored"
        message={changes || 'Your diary already had every show.'}>
        {unreadablePhotoCount > 0 && (
          <Notice
            message={`${count(unreadablePhotoCount, 'photo')} in the file couldn’t be opened.`}
          />
        )}
        {hasUncopiedPhotos && (
          <Notice message="Some photos couldn’t be copied. Free some space, then restore this backup again to get them." />
        )}
        <Button
          label="See your diary"
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Diary'}))
          }
        />
      </EmptyState>
    </Screen>
  );
}
