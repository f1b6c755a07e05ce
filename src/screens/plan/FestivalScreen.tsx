import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useGetFestivalQuery} from '../../state/festivalApi';
import {BarHeader} from '../../ui/BarHeader';
import {EmptyState} from '../../ui/EmptyState';
import {Loaded} from '../../ui/Loaded';
import {Screen} from '../../ui/Screen';
import {Planner} from './components/festival/Planner';

export function FestivalScreen({route}: ScreenProps<'Festival'>): ReactNode {
  const query = useGetFestivalQuery(route.params.festivalId);
  if (query.data) {
    return <Planner key={query.data.id} festival={query.data} />;
  }
  return (
    <Screen>
      <BarHeader />
      <Loaded query={query}>
        {() => (
          <EmptyState
            picture="tent"
            title="Not in your plans"
            message="This festival has been deleted."
          />
        )}
      </Loaded>
    </Screen>
  );
}
