import type {ReactNode} from 'react';
import type {ActRole, Concert} from '../../../../domain/concert';
import {joinKnown, listInWords} from '../../../../domain/words';
import {Banner} from '../../../../ui/Banner';
import {useFormat} from '../../../../ui/useFormat';

export function ConcertBanner({concert}: {concert: Concert}): ReactNode {
  const format = useFormat();
  const namesOf = (role: ActRole): string[] =>
    concert.acts.filter(act => act.role === role).map(act => act.name);
  const support = listInWords(namesOf('support'));
  return (
    <Banner
      overline={format.longDate(concert.date)}
      title={[concert.artist, ...namesOf('coHeadliner')].join(' + ')}
      subtitle={joinKnown([
        joinKnown([concert.venue?.name, concert.venue?.city], ', '),
        support && `with ${support}`,
      ])}
      photoId={concert.photos[0]?.id}
      litFor={concert.artist}
    />
  );
}
