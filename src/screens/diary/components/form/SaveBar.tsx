import type {ReactNode} from 'react';
import {useFormState, useWatch, type FieldErrors} from 'react-hook-form';
import type {Concert} from '../../../../domain/concert';
import {Button} from '../../../../ui/Button';
import {Notice} from '../../../../ui/Notice';
import {useLeaveGuard} from '../../../../ui/useLeaveGuard';
import {useConcertForm, type ConcertFormValues} from './concertFormValues';
import {useConcertSaver} from './useConcertSaver';

interface Props {
  /** The show to edit. */
  concert?: Concert;
  onInvalid(errors: FieldErrors<ConcertFormValues>): void;
}

/** The one part that follows the state of the whole form, so that a change in it renders no field again. */
export function SaveBar({concert, onInvalid}: Props): ReactNode {
  const {control, handleSubmit} = useConcertForm();
  const {isDirty, errors} = useFormState({control});
  const isAddingPhotos = useWatch({control, name: 'isAddingPhotos'});
  const guard = useLeaveGuard(isDirty);
  const saver = useConcertSaver(concert, guard.allowLeaving);
  const isInvalid = Object.keys(errors).length > 0;
  return (
    <>
      <Notice
        message={isInvalid ? 'Not saved. Check the form.' : saver.error}
      />
      <Button
        label="Save show"
        isBusy={saver.isSaving}
        disabled={isAddingPhotos}
        onPress={handleSubmit(saver.save, onInvalid)}
      />
      {saver.duplicatePrompt}
      {guard.prompt}
    </>
  );
}
