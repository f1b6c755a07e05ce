import type {ReactNode} from 'react';
import {useGetRecentlyDeletedQuery} from '../../../state/syncApi';
import {DAYS_KEPT} from '../../../storage/sync/recentlyDeleted';
import {AppText} from '../../../ui/AppText';
import {BarHeader} from '../../../ui/BarHeader';
import {EmptyState} from '../../../ui/EmptyState';
import {Loaded} from '../../../ui/Loaded';
import {Screen} from '../../../ui/Screen';
import {CardList} from '../../../ui/CardList';
import {DeletedShowCard} from './DeletedShowCard';

const RULE = `A show that you delete on any device waits here for ${DAYS_KEPT} days, with its photos and setlist.`;

export function RecentlyDeletedScreen(): ReactNode {
  const query = useGetRecentlyDeletedQuery();
  return (
    <Screen>
      <BarHeader title="Recently deleted" />
      <Loaded query={query}>
        {shows => (
          <CardList
            items={shows}
            keyOf={show => show.id}
            renderItem={show => <DeletedShowCard key={show.id} show={show} />}
            header={<AppText tone="secondary">{RULE}</AppText>}
            whenEmpty={
              <EmptyState
                picture="delete-restore"
                title="Nothing deleted"
                message={RULE}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
