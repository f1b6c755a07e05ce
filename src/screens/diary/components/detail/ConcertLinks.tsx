import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Concert} from '../../../../domain/concert';
import {artistIdOf, companionIdOf} from '../../../../domain/ids';
import type {NameKind} from '../../../../domain/scope';
import {performancesOf} from '../../../../domain/setlist';
import {Chip} from '../../../../ui/Chip';
import {ChipRow} from '../../../../ui/ChipRow';
import {PAGES, SUBJECTS} from '../../../stats/subjects';
import {FestivalLink} from './FestivalLink';

/** The ways from a show to the pages of its festival, artists, venue and companions. */
export function ConcertLinks({concert}: {concert: Concert}): ReactNode {
  const navigation = useNavigation();
  const linkTo = (kind: NameKind, id: string, name: string): ReactNode => (
    <Chip
      key={id}
      icon={SUBJECTS[kind].icon}
      label={name}
      aria-label={`More about ${name}`}
      onPress={() => navigation.navigate(PAGES[kind], {id})}
    />
  );
  return (
    <ChipRow>
      {concert.festivalId !== null && (
        <FestivalLink festivalId={concert.festivalId} />
      )}
      {performancesOf(concert).map(({artist}) =>
        linkTo('artist', artistIdOf(artist), artist),
      )}
      {concert.venue && linkTo('venue', concert.venue.id, concert.venue.name)}
      {concert.companions.map(name =>
        linkTo('companion', companionIdOf(name), name),
      )}
    </ChipRow>
  );
}
