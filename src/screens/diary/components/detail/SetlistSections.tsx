import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Concert, SetlistSong} from '../../../../domain/concert';
import {performancesOf} from '../../../../domain/setlist';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {Button} from '../../../../ui/Button';
import {LabelledDivider} from '../../../../ui/LabelledDivider';
import {SectionCard} from '../../../../ui/SectionCard';
import {Tag} from '../../../../ui/Tag';

export function SetlistSections({concert}: {concert: Concert}): ReactNode {
  const navigation = useNavigation();
  const performances = performancesOf(concert);
  const edit = (actIndex: number): void =>
    navigation.navigate('Setlist', {concertId: concert.id, actIndex});

  if (performances.every(({songs}) => songs.length === 0)) {
    return (
      <Button
        kind="secondary"
        icon="playlist-plus"
        label="Add the setlist"
        onPress={() => edit(0)}
      />
    );
  }
  return performances.map(
    ({artist, songs}, actIndex) =>
      songs.length > 0 && (
        <SectionCard
          key={artist}
          title={actIndex === 0 ? 'Setlist' : `Setlist · ${artist}`}
          action={{
            label: 'Edit',
            spoken: `Edit the setlist of ${artist}`,
            onPress: () => edit(actIndex),
          }}>
          {songs.map((song, index) => (
            <Fragment key={index}>
              {song.isEncore && !songs[index - 1]?.isEncore && (
                <LabelledDivider label="Encore" />
              )}
              {!song.isEncore && songs[index - 1]?.isEncore && (
                <LabelledDivider label="Main set" />
              )}
              <SongLine song={song} number={index + 1} />
            </Fragment>
          ))}
        </SectionCard>
      ),
  );
}

function SongLine({
  song,
  number,
}: {
  song: SetlistSong;
  number: number;
}): ReactNode {
  return (
    <View style={styles.song}>
      <AppText variant="caption" tone="secondary" style={styles.number}>
        {number}
      </AppText>
      <AppText variant="strong" style={styles.title}>
        {song.title}
      </AppText>
      {song.isCover && <Tag label="Cover" />}
    </View>
  );
}

const styles = StyleSheet.create({
  song: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  number: {minWidth: 20},
  title: {flex: 1},
});
