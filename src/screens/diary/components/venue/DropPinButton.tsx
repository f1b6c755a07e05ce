import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {Coordinates} from '../../../../domain/coordinates';
import {regionAround} from '../../../../domain/mapRegion';
import {isSameName} from '../../../../domain/names';
import {isPlaced} from '../../../../domain/venue';
import {useGetVisitedVenuesQuery} from '../../../../state/statsApi';
import type {VisitedVenue} from '../../../../storage/stats/readVisitedVenues';
import {useColors} from '../../../../theme/useTheme';
import {AppText} from '../../../../ui/AppText';
import {Button} from '../../../../ui/Button';
import {Loaded} from '../../../../ui/Loaded';
import {MapFrame} from '../../../../ui/map/MapFrame';
import {useCamera} from '../../../../ui/map/useCamera';
import {useMap} from '../../../../ui/map/useMap';
import {Notice} from '../../../../ui/Notice';
import {Sheet} from '../../../../ui/Sheet';
import {useSheet} from '../../../../ui/useSheet';

/** What is known so far of where a venue is. */
interface Whereabouts {
  place: Coordinates | null;
  city: string;
  country: string | null;
}

interface Props extends Whereabouts {
  onDrop(place: Coordinates): void;
}

const SHARE_OF_SCREEN = 0.48;

export function DropPinButton({onDrop, ...whereabouts}: Props): ReactNode {
  const sheet = useSheet();
  const venues = useGetVisitedVenuesQuery({});
  const handleDrop = (place: Coordinates): void => {
    onDrop(place);
    sheet.props.onDismiss();
  };
  return (
    <>
      <Button
        kind="secondary"
        icon="map-marker-plus"
        label="Drop a pin"
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title="Drop a pin">
        <Loaded query={venues}>
          {known => (
            <PinPicker {...whereabouts} known={known} onDrop={handleDrop} />
          )}
        </Loaded>
      </Sheet>
    </>
  );
}

function PinPicker({
  known,
  onDrop,
  ...whereabouts
}: Props & {known: VisitedVenue[]}): ReactNode {
  const map = useMap();
  const colors = useColors();
  const {height} = useWindowDimensions();
  const [pin, setPin] = useState(whereabouts.place);
  const camera = useCamera(() => regionAround(placesNear(whereabouts, known)));
  if (!map.View) {
    return (
      <Notice
        tone="accent"
        message={`${map.reason} You can still type the coordinates.`}
      />
    );
  }
  return (
    <>
      <AppText tone="secondary">Tap the map where the venue is.</AppText>
      <View style={{height: height * SHARE_OF_SCREEN}}>
        <MapFrame
          map={map}
          camera={camera}
          markers={
            pin
              ? [{...pin, id: 'pin', label: 'Your pin', color: colors.button}]
              : []
          }
          onPress={setPin}
        />
      </View>
      <Button
        label="Use this place"
        disabled={!pin}
        onPress={() => pin && onDrop(pin)}
      />
    </>
  );
}

/** With no place search, the diary's other venues are the best clue to where the map should open. */
function placesNear(
  {place, city, country}: Whereabouts,
  known: VisitedVenue[],
): Coordinates[] {
  const placed = known.filter(isPlaced);
  const clues = [
    place ? [place] : [],
    placed.filter(venue => venue.city && isSameName(venue.city, city)),
    placed.filter(venue => country && venue.country === country),
  ];
  return clues.find(places => places.length > 0) ?? placed;
}
