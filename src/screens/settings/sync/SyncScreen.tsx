import type {ReactNode} from 'react';
import type {ScreenProps} from '../../../navigation/routes';
import {useGetSyncStatusQuery} from '../../../state/syncApi';
import {DAYS_KEPT} from '../../../storage/sync/recentlyDeleted';
import {LinkRow} from '../../../ui/LinkRow';
import {Loaded} from '../../../ui/Loaded';
import {ScrollPage} from '../../../ui/ScrollPage';
import {RowGroup} from '../components/RowGroup';
import {LeaveSyncRows} from './LeaveSyncRows';
import {SyncSetup} from './SyncSetup';
import {SyncStatusCard} from './SyncStatusCard';

export function SyncScreen({navigation}: ScreenProps<'Sync'>): ReactNode {
  const query = useGetSyncStatusQuery();
  if (query.data?.state === 'unlinked') {
    return <SyncSetup />;
  }
  return (
    <ScrollPage title="Cloud sync">
      <Loaded query={query}>
        {status => (
          <>
            <SyncStatusCard status={status} />
            <RowGroup title="Your cloud copy">
              <LinkRow
                icon="key-variant"
                title="Recovery code"
                subtitle="For adding a device, or replacing one"
                onPress={() => navigation.navigate('RecoveryCode')}
              />
              <LinkRow
                icon="delete-restore"
                title="Recently deleted"
                subtitle={`Shows are kept for ${DAYS_KEPT} days`}
                onPress={() => navigation.navigate('RecentlyDeleted')}
              />
            </RowGroup>
            <RowGroup title="Stop syncing">
              <LeaveSyncRows onLeft={navigation.goBack} />
            </RowGroup>
          </>
        )}
      </Loaded>
    </ScrollPage>
  );
}
