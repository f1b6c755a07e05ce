import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Concert} from '../../../../domain/concert';
import {useDeleteConcertMutation} from '../../../../state/diaryApi';
import {ConfirmSheet} from '../../../../ui/ConfirmSheet';
import {RoundButton} from '../../../../ui/RoundButton';
import {useFormat} from '../../../../ui/useFormat';
import {useSheet} from '../../../../ui/useSheet';

export function ConcertActions({concert}: {concert: Concert}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const confirmation = useSheet();
  const [deleteConcert, deletion] = useDeleteConcertMutation();

  const handleDelete = async (): Promise<void> => {
    const {error} = await deleteConcert(concert.id);
    if (error) {
      confirmation.open();
    } else {
      navigation.goBack();
    }
  };

  return (
    <>
      <RoundButton
        icon="pencil"
        label="Edit"
        onPress={() =>
          navigation.navigate('ConcertForm', {concertId: concert.id})
        }
      />
      <RoundButton
        icon="trash-can-outline"
        label="Delete"
        onPress={confirmation.open}
      />
      <ConfirmSheet
        {...confirmation.props}
        title="Delete this show?"
        message={`${concert.artist} (${format.date(concert.date)}) will leave your diary, with its photos and setlist.`}
        confirmLabel="Delete show"
        cancelLabel="Keep it"
        error={deletion.error?.message}
        onConfirm={() => confirmation.closeThen(handleDelete)}
      />
    </>
  );
}
