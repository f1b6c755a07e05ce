import type {ReactNode} from 'react';
import type {Concert} from '../../../domain/concert';
import {useGetConcertQuery} from '../../../state/diaryApi';
import {NotFoundPage} from '../../../ui/NotFoundPage';

interface Props {
  concertId: string;
  children(concert: Concert): ReactNode;
}

/** Loads a show for a screen. Until it has one, it is a whole screen itself, with a way back. */
export function WithConcert({concertId, children}: Props): ReactNode {
  const query = useGetConcertQuery(concertId);
  if (query.currentData) {
    return children(query.currentData);
  }
  return (
    <NotFoundPage
      query={{...query, data: query.currentData}}
      picture="ticket-outline"
      title="Not in your diary"
      message="This show has been deleted."
    />
  );
}
