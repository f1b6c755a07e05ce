import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {
  useGetShowsInScopeInfiniteQuery,
  useGetTotalsQuery,
} from '../../state/statsApi';
import {BarHeader} from '../../ui/BarHeader';
import {EmptyState} from '../../ui/EmptyState';
import {PagedList} from '../../ui/PagedList';
import {Screen} from '../../ui/Screen';
import {useFormat} from '../../ui/useFormat';
import {ListSummary} from './components/ListSummary';
import {ShowCard} from './components/ShowCard';
import {splitInWords} from './figureWords';

/** The shows behind a figure. */
export function ShowsScreen({route}: ScreenProps<'Shows'>): ReactNode {
  const {title, scope} = route.params;
  const format = useFormat();
  const shows = useGetShowsInScopeInfiniteQuery(scope);
  const {data: totals} = useGetTotalsQuery(scope);
  return (
    <Screen>
      <BarHeader title={title} />
      <PagedList
        query={shows}
        keyOf={show => show.id}
        renderRow={show => <ShowCard show={show} />}
        header={
          totals && (
            <ListSummary
              value={format.count(totals.shows, 'show')}
              detail={splitInWords(totals.byType, format)}
            />
          )
        }
        whenEmpty={
          <EmptyState
            picture="calendar-blank"
            title="No shows here"
            message="A show counts once you’ve been to it."
          />
        }
      />
    </Screen>
  );
}
