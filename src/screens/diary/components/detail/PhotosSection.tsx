import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Photo} from '../../../../domain/concert';
import {SectionCard} from '../../../../ui/SectionCard';
import {PhotoGrid} from '../PhotoGrid';

export function PhotosSection({photos}: {photos: Photo[]}): ReactNode {
  const navigation = useNavigation();
  if (photos.length === 0) {
    return null;
  }
  const photoIds = photos.map(photo => photo.id);
  return (
    <SectionCard title="Photos">
      <PhotoGrid
        photos={photos}
        onPress={index => navigation.navigate('PhotoViewer', {photoIds, index})}
      />
    </SectionCard>
  );
}
