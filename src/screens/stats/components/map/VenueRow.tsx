import type {ReactNode} from 'react';
import {TIER_LABELS} from '../../../../domain/venue';
import {joinKnown} from '../../../../domain/words';
import type {VisitedVenue} from '../../../../storage/stats/readVisitedVenues';
import {TIER_COLORS} from '../../../../theme/colors';
import {Icon} from '../../../../ui/Icon';
import {useFormat} from '../../../../ui/useFormat';
import {NameRow} from '../NameRow';

export function VenueRow({
  venue,
  onPress,
}: {
  venue: VisitedVenue;
  onPress(): void;
}): ReactNode {
  const format = useFormat();
  return (
    <NameRow
      name={venue.name}
      detail={joinKnown([venue.city, TIER_LABELS[venue.tier]])}
      figure={format.count(venue.visits, 'visit')}
      picture={
        <Icon name="map-marker" size={30} color={TIER_COLORS[venue.tier]} />
      }
      onPress={onPress}
    />
  );
}
