import type {ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useGetArtistProfileQuery} from '../../state/statsApi';
import {SectionCard} from '../../ui/SectionCard';
import {DiscoveryStory} from './components/discovery/DiscoveryStory';
import {FamiliarityCard} from './components/profile/FamiliarityCard';
import {PriceCards} from './components/profile/PriceCards';
import {ProfilePage} from './components/profile/ProfilePage';

export function ArtistScreen({route}: ScreenProps<'Artist'>): ReactNode {
  const query = useGetArtistProfileQuery(route.params.id);
  const {history = [], discovery} = query.data ?? {};
  return (
    <ProfilePage
      query={query}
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
