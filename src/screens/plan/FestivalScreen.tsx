import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useGetFestivalQuery} from '../../state/festivalApi';
import {NotFoundPage} from '../../ui/NotFoundPage';
import {Planner} from './components/festival/Planner';

export function FestivalScreen({route}: ScreenProps<'Festival'>): ReactNode {
  const query = useGetFestivalQuery(route.params.festivalId);
  if (query.data) {
    return <Planner key={query.data.id} festival={query.data} />;
  }
  return (
    <NotFoundPage
      query={query}
      picture="tent"
      title="Not in your plans"
      message="This festival has been deleted."
    />
  );
}
