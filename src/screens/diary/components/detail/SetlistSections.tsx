import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Concert} from '../../../../domain/concert';
import {artistIdOf} from '../../../../domain/ids';
import {performancesOf} from '../../../../domain/setlist';
import {useGetSongFirstsQuery} from '../../../../state/statsApi';
import {Button} from '../../../../ui/Button';
import {LabelledDivider} from '../../../../ui/LabelledDivider';
import {SectionCard} from '../../../../ui/SectionCard';
import {SongLine} from './SongLine';

export function SetlistSections({concert}: {concert: Concert}): ReactNode {
  const navigation = useNavigation();
  const {data: hearings} = useGetSongFirstsQuery(concert.id);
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
          <View>
            {songs.map((song, index) => (
              <Fragment key={index}>
                {song.isEncore && !songs[index - 1]?.isEncore && (
                  <LabelledDivider label="Encore" />
                )}
                {!song.isEncore && songs[index - 1]?.isEncore && (
                  <LabelledDivider label="Main set" />
                )}
                <SongLine
                  song={song}
                  artistId={artistIdOf(artist)}
                  number={index + 1}
                  hearing={hearings?.[artistIdOf(artist)]?.[index]}
                />
              </Fragment>
            ))}
          </View>
        </SectionCard>
      ),
  );
}
