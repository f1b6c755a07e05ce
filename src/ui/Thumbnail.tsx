import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {initialsOf} from '../domain/names';
import {stageLightsFor} from '../theme/colors';
import {radius} from '../theme/metrics';
import {FONTS} from '../theme/typography';
import {themedStyles} from '../theme/useTheme';
import {PhotoImage} from './PhotoImage';
import {useIsCramped, useIsNarrow} from './roomForText';

interface Props {
  name: string;
  photoId?: string | null;
  size?: number;
  isFaded?: boolean;
}

/** A photo, or else the name's initials under its stage lighting. Very large text takes its room. */
export function Thumbnail({name, photoId, size, isFaded}: Props): ReactNode {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const usualSize = useIsNarrow() ? 48 : 72;
  const side = size ?? usualSize;
  if (isCramped) {
    return null;
  }
  return (
    <LinearGradient
      aria-hidden
      colors={stageLightsFor(name)}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={[
        styles.tile,
        isFaded && styles.faded,
        {width: side, height: side},
      ]}>
      {photoId ? (
        <PhotoImage photoId={photoId} size="small" />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initials, {fontSize: side * 0.38}]}>
          {initialsOf(name)}
        </Text>
      )}
    </LinearGradient>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
  },
  faded: {opacity: 0.35},
  initials: {fontFamily: FONTS.poster, color: colors.onButton},
}));
