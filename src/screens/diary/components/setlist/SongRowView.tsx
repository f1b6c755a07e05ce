import type {ReactNode} from 'react';
import {TextInput, View} from 'react-native';
import type {SetlistSong} from '../../../../domain/concert';
import {joinKnown} from '../../../../domain/words';
import {radius, space, TAP_SIZE} from '../../../../theme/metrics';
import {LARGEST_SCALE, typography} from '../../../../theme/typography';
import {themedStyles} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {IconButton} from '../../../../ui/IconButton';

interface Props {
  song: SetlistSong;
  number: number;
  isDragged: boolean;
  onDrag(): void;
  onRetitle(title: string): void;
  onOpenMenu(): void;
}

export function SongRowView({
  song,
  number,
  isDragged,
  onDrag,
  onRetitle,
  onOpenMenu,
}: Props): ReactNode {
  const styles = useStyles();
  const marks = joinKnown([song.isEncore && 'Encore', song.isCover && 'Cover']);
  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <IconButton
        icon="drag-horizontal-variant"
        label={`Drag ${song.title}`}
        onPressIn={onDrag}
      />
      <AppText variant="caption" tone="secondary" style={styles.number}>
        {number}
      </AppText>
      <View style={styles.words}>
        <TextInput
          maxFontSizeMultiplier={LARGEST_SCALE}
          aria-label={`Song ${number}`}
          autoCorrect={false}
          value={song.title}
          onChangeText={onRetitle}
          style={styles.title}
        />
        {marks !== '' && (
          <AppText variant="tag" tone="accent" style={styles.marks}>
            {marks}
          </AppText>
        )}
      </View>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${song.title}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 3,
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dragged: {borderColor: colors.accent, backgroundColor: colors.raised},
  number: {minWidth: 24},
  words: {flex: 1},
  title: {
    ...typography.strong,
    minHeight: TAP_SIZE,
    padding: 0,
    color: colors.text,
  },
  marks: {marginTop: -space.sm, marginBottom: space.sm},
}));
