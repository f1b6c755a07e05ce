import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {CardPhoto, CardPhotos} from '../../../domain/sharing/content';
import {CENTRED} from '../../../domain/sharing/crop';
import {useChooseCardPhotoMutation} from '../../../state/cardsApi';
import {usePickPhotosMutation} from '../../../state/photosApi';
import {radius, space} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/useTheme';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Chip} from '../../../ui/Chip';
import {Notice} from '../../../ui/Notice';
import {PermissionNotice} from '../../../ui/PermissionNotice';
import {PhotoImage} from '../../../ui/PhotoImage';
import {Sheet} from '../../../ui/Sheet';
import {Touchable} from '../../../ui/Touchable';
import {useSheet} from '../../../ui/useSheet';

export function PhotoChooser({
  photos: {slot, chosen, choices},
  allowsNone,
}: {
  photos: CardPhotos;
  allowsNone: boolean;
}): ReactNode {
  const styles = useStyles();
  const sheet = useSheet();
  const [pickPhotos, picking] = usePickPhotosMutation();
  const [choosePhoto, choosing] = useChooseCardPhotoMutation();
  const isUnreadable =
    picking.data?.status === 'picked' && picking.data.failedCount > 0;

  const handleChoose = async (photo: CardPhoto | null): Promise<void> => {
    const {error} = await choosePhoto({slot, photo});
    if (!error) {
      sheet.props.onDismiss();
    }
  };
  const handlePick = async (): Promise<void> => {
    const {data} = await pickPhotos(1);
    const [photo] = data?.status === 'picked' ? data.photos : [];
    if (photo) {
      await handleChoose({id: photo.id, concertId: null, crop: CENTRED});
    }
  };

  return (
    <>
      <Chip
        label="Photo"
        aria-label="Choose a photo"
        icon="image-outline"
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title="Choose a photo">
        <AppText variant="secondary" tone="secondary">
          Once it’s on the card, drag to move it and pinch to zoom.
        </AppText>
        <View role="radiogroup" aria-label="Photos" style={styles.grid}>
          {choices.map((photo, index) => (
            <Touchable
              key={photo.id}
              role="radio"
              aria-label={`Photo ${index + 1}`}
              aria-checked={photo.id === chosen?.id}
              onPress={() => handleChoose(photo)}
              style={[styles.photo, photo.id === chosen?.id && styles.chosen]}>
              <PhotoImage photoId={photo.id} size="small" />
            </Touchable>
          ))}
        </View>
        {picking.data?.status === 'denied' && (
          <PermissionNotice message="Loud Years isn’t allowed to see your photos. Allow it in system settings." />
        )}
        <Notice
          message={
            isUnreadable
              ? 'That photo couldn’t be read. Try another.'
              : (picking.error ?? choosing.error)?.message
          }
        />
        <Button
          label="Pick from your phone"
          icon="image-plus"
          isBusy={picking.isLoading}
          onPress={handlePick}
        />
        {allowsNone && chosen && (
          <Button
            kind="plain"
            label="Use no photo"
            onPress={() => handleChoose(null)}
          />
        )}
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  photo: {
    width: '31%',
    aspectRatio: 1,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  chosen: {borderWidth: 4, borderColor: colors.accent},
}));
