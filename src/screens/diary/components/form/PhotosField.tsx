import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {MAX_PHOTOS} from '../../../../domain/concertSchema';
import {
  usePickPhotosMutation,
  useSweepPhotosMutation,
} from '../../../../state/photosApi';
import {Button} from '../../../../ui/Button';
import {Field} from '../../../../ui/form/Field';
import {firstMessage} from '../../../../ui/form/firstMessage';
import {MenuSheet} from '../../../../ui/MenuSheet';
import {Notice} from '../../../../ui/Notice';
import {PermissionNotice} from '../../../../ui/PermissionNotice';
import {useFormat} from '../../../../ui/useFormat';
import {useSheet} from '../../../../ui/useSheet';
import {PhotoGrid} from '../PhotoGrid';
import {useConcertForm} from './concertFormValues';

export function PhotosField(): ReactNode {
  const format = useFormat();
  const {control, getValues, setValue} = useConcertForm();
  const {field, fieldState} = useController({control, name: 'photos'});
  const [pickPhotos, {data: picked, error, isLoading}] =
    usePickPhotosMutation();
  const [sweepPhotos] = useSweepPhotosMutation();
  const menu = useSheet();
  const [menuIndex, setMenuIndex] = useState(0);
  const pickedIds = useRef<string[]>([]);

  // Photos are copied as they are picked. Those that no show ended up with go when the form closes.
  useEffect(
    () => () => {
      sweepPhotos(pickedIds.current);
    },
    [sweepPhotos],
  );

  const handleAdd = async (): Promise<void> => {
    setValue('isAddingPhotos', true);
    const {data} = await pickPhotos(MAX_PHOTOS - field.value.length);
    if (data?.status === 'picked') {
      pickedIds.current.push(...data.photos.map(photo => photo.id));
      field.onChange([...getValues('photos'), ...data.photos]);
    }
    setValue('isAddingPhotos', false);
  };
  const handleOpenMenu = (index: number): void => {
    setMenuIndex(index);
    menu.open();
  };

  const photos = field.value;
  const others = photos.filter((_, index) => index !== menuIndex);
  const failedCount = picked?.status === 'picked' ? picked.failedCount : 0;
  return (
    <Field
      label="Photos"
      error={firstMessage(fieldState.error) ?? error?.message}>
      {photos.length > 0 && (
        <PhotoGrid photos={photos} onPress={handleOpenMenu} />
      )}
      {photos.length < MAX_PHOTOS && (
        <Button
          kind="secondary"
          icon="image-plus"
          label="Add photos"
          isBusy={isLoading}
          onPress={handleAdd}
        />
      )}
      {picked?.status === 'denied' && (
        <PermissionNotice message="Loud Years isn’t allowed to see your photos. Allow it in system settings, or save the show without them." />
      )}
      {failedCount > 0 && (
        <Notice
          message={`${format.count(failedCount, 'photo')} couldn’t be added.`}
        />
      )}
      <MenuSheet
        sheet={menu}
        title={`Photo ${menuIndex + 1}`}
        items={[
          menuIndex > 0 && {
            title: 'Use as the cover',
            icon: 'image-frame',
            onPress: () => field.onChange([photos[menuIndex], ...others]),
          },
          {
            title: 'Remove photo',
            icon: 'trash-can-outline',
            tone: 'warning',
            onPress: () => field.onChange(others),
          },
        ]}
      />
    </Field>
  );
}
