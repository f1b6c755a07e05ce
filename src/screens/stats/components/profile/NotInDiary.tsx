import type {ComponentProps, ReactNode} from 'react';
import {BarHeader} from '../../../../ui/BarHeader';
import {EmptyState} from '../../../../ui/EmptyState';
import {Loaded} from '../../../../ui/Loaded';
import {Screen} from '../../../../ui/Screen';

/** A whole screen, with a way back, for a query that is loading, has failed or found nothing. */
export function NotInDiary({
  query,
}: Pick<ComponentProps<typeof Loaded>, 'query'>): ReactNode {
  return (
    <Screen>
      <BarHeader />
      <Loaded query={query}>
        {() => (
          <EmptyState
            picture="ticket-outline"
            title="Not in your diary"
            message="Log a show with this name, and it gets a page."
          />
        )}
      </Loaded>
    </Screen>
  );
}
