import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {ConcertForm} from './components/form/ConcertForm';
import {WithConcert} from './components/WithConcert';

export function ConcertFormScreen({
  route,
}: ScreenProps<'ConcertForm'>): ReactNode {
  const {concertId, prefill} = route.params;
  if (!concertId) {
    return <ConcertForm prefill={prefill} />;
  }
  return (
    <WithConcert concertId={concertId}>
      {concert => <ConcertForm concert={concert} />}
    </WithConcert>
  );
}
