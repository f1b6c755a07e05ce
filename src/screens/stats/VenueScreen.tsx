import type {ReactNode} from 'react';
import {countryName} from '../../domain/countries';
import {isPlaced, TIER_LABELS} from '../../domain/venue';
import {joinKnown} from '../../domain/words';
import type {ScreenProps} from '../../navigation/routes';
import {useGetProfileQuery, useGetVenueQuery} from '../../state/statsApi';
import {Button} from '../../ui/Button';
import {RoundButton} from '../../ui/RoundButton';
import {useFormat} from '../../ui/useFormat';
import {NotInDiary} from './components/profile/NotInDiary';
import {ProfilePage} from './components/profile/ProfilePage';

export function VenueScreen({
  navigation,
  route,
}: ScreenProps<'Venue'>): ReactNode {
  const {id} = route.params;
  const format = useFormat();
  const venueQuery = useGetVenueQuery(id);
  const profileQuery = useGetProfileQuery({kind: 'venue', id});
  const venue = venueQuery.data;
  if (!venue) {
    return <NotInDiary query={venueQuery} />;
  }

  const {city, country, capacity, tier} = venue;
  const handleEdit = (): void => navigation.navigate('EditVenue', {id});
  return (
    <ProfilePage
      query={profileQuery}
      overline={TIER_LABELS[tier]}
      card="venueHistory"
      subtitle={joinKnown([
        joinKnown([city, country && countryName(country)], ', '),
        capacity !== null && `Holds ${format.number(capacity)}`,
      ])}
      actions={
        <RoundButton icon="pencil" label="Edit venue" onPress={handleEdit} />
      }>
      {isPlaced(venue) ? (
        <Button
          kind="secondary"
          icon="map-marker-radius"
          label="Show on the map"
          onPress={() => navigation.navigate('VenueMap', {focusVenueId: id})}
        />
      ) : (
        <Button
          kind="secondary"
          icon="map-marker-plus"
          label="Put it on the map"
          onPress={handleEdit}
        />
      )}
    </ProfilePage>
  );
}
