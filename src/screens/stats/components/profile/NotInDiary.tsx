import type {ComponentProps, ReactNode} from 'react';
import {NotFoundPage} from '../../../../ui/NotFoundPage';

export function NotInDiary({
  query,
}: Pick<ComponentProps<typeof NotFoundPage>, 'query'>): ReactNode {
  return (
    <NotFoundPage
      query={query}
      picture="ticket-outline"
      title="Not in your diary"
      message="Log a show with this name, and it gets a page."
    />
  );
}
