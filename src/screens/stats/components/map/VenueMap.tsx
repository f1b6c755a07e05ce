import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {closerLookAt, regionAround} from '../../../../domain/mapRegion';
import {clusterPins, zoomLevelOf} from '../../../../domain/clusterPins';
import {isPlaced, TIER_LABELS} from '../../../../domain/venue';
import type {MapMarker} from '../../../../services/map';
import type {VisitedVenue} from '../../../../storage/stats/readVisitedVenues';
import {PALETTES, TIER_COLORS} from '../../../../theme/colors';
import {space} from '../../../../theme/metrics';
import {MapFrame} from '../../../../ui/map/MapFrame';
import {useCamera} from '../../../../ui/map/useCamera';
import type {WorkingMap} from '../../../../ui/map/useMap';
import {RoundButton} from '../../../../ui/RoundButton';
import {Sheet} from '../../../../ui/Sheet';
import {useSheet} from '../../../../ui/useSheet';
import {TierLegend} from './TierLegend';
import {VenueRow} from './VenueRow';

interface Props {
  map: WorkingMap;
  venues: VisitedVenue[];
  focusVenueId?: string;
}

export function VenueMap({map, venues, focusVenueId}: Props): ReactNode {
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const sheet = useSheet();
  const [stacked, setStacked] = useState<VisitedVenue[]>([]);
  const placed = useMemo(() => venues.filter(isPlaced), [venues]);
  const camera = useCamera(() => {
    const focus = placed.find(venue => venue.id === focusVenueId);
    return regionAround(focus ? [focus] : placed);
  });
  const level = zoomLevelOf(camera.inView);
  const pinsAround = useMemo(() => clusterPins(placed, level), [placed, level]);

  const openVenue = ({id}: VisitedVenue): void =>
    navigation.navigate('Venue', {id});
  const openCluster = (members: typeof placed): void => {
    const closer = closerLookAt(members);
    if (closer) {
      camera.moveTo(closer);
    } else {
      setStacked(members);
      sheet.open();
    }
  };

  const markers = pinsAround(camera.inView).map((item): MapMarker => {
    const {id, lat, lng} = item;
    return 'listPins' in item
      ? {
          id,
          lat,
          lng,
          label: `${item.size} venues`,
          count: item.size,
          color: PALETTES.dark.raised,
          onPress: () => openCluster(item.listPins()),
        }
      : {
          id,
          lat,
          lng,
          label: `${item.name}, ${TIER_LABELS[item.tier]}`,
          color: TIER_COLORS[item.tier],
          onPress: () => openVenue(item),
        };
  });

  return (
    <View style={[styles.page, {paddingBottom: bottom + space.md}]}>
      <MapFrame map={map} camera={camera} markers={markers}>
        <RoundButton
          icon="fit-to-screen-outline"
          label="Show every venue"
          onPress={() => camera.moveTo(regionAround(placed))}
        />
      </MapFrame>
      <TierLegend />
      <Sheet {...sheet.props} title="In the same spot">
        {stacked.map(venue => (
          <VenueRow
            key={venue.id}
            venue={venue}
            onPress={() => sheet.closeThen(() => openVenue(venue))}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, gap: space.md, paddingHorizontal: space.gutter},
});
