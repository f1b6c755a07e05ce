import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SetlistSong} from '../../../../domain/concert';
import {songIdOf} from '../../../../domain/ids';
import {joinKnown, ordinal} from '../../../../domain/words';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {SplitRow} from '../../../../ui/SplitRow';
import {Tag} from '../../../../ui/Tag';
import {Touchable} from '../../../../ui/Touchable';

interface Props {
  song: SetlistSong;
  artistId: string;
  number: number;
  /** 1 if this was the first time that it was heard live. */
  hearing?: number;
}

export function SongLine({song, artistId, number, hearing}: Props): ReactNode {
  const navigation = useNavigation();
  const isFirst = hearing === 1;
  const time = hearing ? `${isFirst ? 'First' : ordinal(hearing)} time` : null;
  return (
    <Touchable
      aria-label={joinKnown([song.title, song.isCover && 'Cover', time], ', ')}
      onPress={() =>
        navigation.navigate('Song', {id: songIdOf(artistId, song.title)})
      }
      style={styles.song}>
      <AppText variant="caption" tone="secondary" style={styles.number}>
        {number}
      </AppText>
      <SplitRow
        style={styles.title}
        end={
          <View style={styles.tags}>
            {song.isCover && <Tag label="Cover" />}
            {time && (
              <Tag label={time} tone={isFirst ? 'accent' : 'secondary'} />
            )}
          </View>
        }>
        <AppText variant="strong">{song.title}</AppText>
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  song: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 6,
  },
  number: {minWidth: 20},
  title: {flex: 1},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    maxWidth: '65%',
  },
});
