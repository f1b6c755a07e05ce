import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {
  useGetArtistHistoryQuery,
  useGetDiscoveriesInfiniteQuery,
} from '../../state/statsApi';
import {SectionCard} from '../../ui/SectionCard';
import {DiscoveryStory} from './components/discovery/DiscoveryStory';
import {FamiliarityCard} from './components/profile/FamiliarityCard';
import {PriceCards} from './components/profile/PriceCards';
import {ProfilePage} from './components/profile/ProfilePage';

export function ArtistScreen({route}: ScreenProps<'Artist'>): ReactNode {
  const {id} = route.params;
  const {data: history = []} = useGetArtistHistoryQuery(id);
  const discovery = useGetDiscoveriesInfiniteQuery({artistId: id}).data
    ?.pages[0]?.[0];
  return (
    <ProfilePage
      kind="artist"
      id={id}
      overline="Artist"
      card="artistHistory"
      charts={
        <>
          <FamiliarityCard history={history} />
          <PriceCards history={history} />
        </>
      }>
      {discovery && (
        <SectionCard title="Your discovery">
          <DiscoveryStory discovery={discovery} />
        </SectionCard>
      )}
    </ProfilePage>
  );
}
