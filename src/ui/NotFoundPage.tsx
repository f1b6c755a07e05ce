import type {ComponentProps, ReactNode} from 'react';
import {BarHeader} from './BarHeader';
import {EmptyState} from './EmptyState';
import {Loaded} from './Loaded';
import {Screen} from './Screen';

type Props = Pick<ComponentProps<typeof Loaded>, 'query'> &
  ComponentProps<typeof EmptyState>;

/** A whole screen, with a way back, for a query that is loading, has failed or found nothing. */
export function NotFoundPage({query, ...whenMissing}: Props): ReactNode {
  return (
    <Screen>
      <BarHeader />
      <Loaded query={query}>{() => <EmptyState {...whenMissing} />}</Loaded>
    </Screen>
  );
}
