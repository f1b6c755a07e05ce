import {useEffect, useState, type ReactNode} from 'react';
import {Image, View} from 'react-native';
import type {PhotoSize} from '../domain/photos';
import {useServices} from '../services/ServicesContext';
import {themedStyles} from '../theme/useTheme';
import {Icon} from './Icon';

interface Props {
  photoId: string;
  size: PhotoSize;
  fit?: 'cover' | 'contain';
}

/** Fills its parent with a stored photo, or with a placeholder while the file is not there. */
export function PhotoImage({photoId, size, fit = 'cover'}: Props): ReactNode {
  const styles = useStyles();
  const {photoFiles} = useServices();
  const uri = photoFiles.uri(photoId, size);
  // The address is kept, not a flag, because lists reuse this component for other photos.
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const [attempt, setAttempt] = useState(1);

  useEffect(
    () =>
      photoFiles.onArrival(arrivedId => {
        if (arrivedId === photoId) {
          setBrokenUri(null);
          setAttempt(count => count + 1);
        }
      }),
    [photoFiles, photoId],
  );

  if (uri === brokenUri) {
    return (
      <View
        accessible
        role="img"
        aria-label="Missing photo"
        style={[styles.fill, styles.missing]}>
        <Icon name="image-off-outline" size={28} tone="secondary" />
      </View>
    );
  }
  return (
    <Image
      // A new image, so that a load that began before the photo arrived cannot mark it as broken.
      key={attempt}
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{uri}}
      resizeMode={fit}
      onError={() => setBrokenUri(uri)}
      style={styles.fill}
    />
  );
}

const useStyles = themedStyles(colors => ({
  fill: {position: 'absolute', top: 0, left: 0, width: '100%', height: '100%'},
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
}));
