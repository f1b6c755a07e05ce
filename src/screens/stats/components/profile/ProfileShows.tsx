import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Profile} from '../../../../storage/stats/readProfile';
import type {ScopedShow} from '../../../../storage/stats/readShows';
import {Button} from '../../../../ui/Button';
import {LabelledDivider} from '../../../../ui/LabelledDivider';
import {useFormat} from '../../../../ui/useFormat';
import type {Topic} from '../../routes';
import {ShowCard} from '../ShowCard';

export function ProfileShows({
  profile,
  topic,
}: {
  profile: Profile;
  topic: Topic;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const {latestShows, uncountedShows, totals} = profile;
  return (
    <>
      <ShowGroup label="Shows" shows={latestShows} />
      {totals.shows > latestShows.length && (
        <Button
          kind="secondary"
          label={`See all ${format.count(totals.shows, 'show')}`}
          onPress={() => navigation.navigate('Shows', topic)}
        />
      )}
      <ShowGroup label="Also in your diary" shows={uncountedShows} />
    </>
  );
}

function ShowGroup({
  label,
  shows,
}: {
  label: string;
  shows: ScopedShow[];
}): ReactNode {
  return (
    shows.length > 0 && (
      <View>
        <LabelledDivider label={label} />
        {shows.map(show => (
          <ShowCard key={show.id} show={show} />
        ))}
      </View>
    )
  );
}
