import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Photo} from '../../../domain/concert';
import {radius, space} from '../../../theme/metrics';
import {PhotoImage} from '../../../ui/PhotoImage';
import {Touchable} from '../../../ui/Touchable';

export function PhotoGrid({
  photos,
  onPress,
}: {
  photos: Photo[];
  onPress(index: number): void;
}): ReactNode {
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Photo ${index + 1} of ${photos.length}`}
          onPress={() => onPress(index)}
          style={styles.cell}>
          <View style={styles.frame}>
            <PhotoImage photoId={photo.id} size="small" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs},
  cell: {width: '33.3%', padding: space.xs},
  frame: {aspectRatio: 1, overflow: 'hidden', borderRadius: radius.thumbnail},
});
