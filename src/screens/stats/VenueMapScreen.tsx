import {compact} from 'es-toolkit/array';
import {useState, type ReactNode} from 'react';
import {isPlaced} from '../../domain/venue';
import type {ScreenProps} from '../../navigation/routes';
import {useGetVisitedVenuesQuery} from '../../state/statsApi';
import type {VisitedVenue} from '../../storage/stats/readVisitedVenues';
import {BarHeader} from '../../ui/BarHeader';
import {Button} from '../../ui/Button';
import {ChoiceChips, type Choice} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {EmptyState} from '../../ui/EmptyState';
import {Loaded} from '../../ui/Loaded';
import {useMap} from '../../ui/map/useMap';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {VenueList} from './components/map/VenueList';
import {VenueMap} from './components/map/VenueMap';
import {SUBJECTS} from './subjects';

type VenueView = 'map' | 'list' | 'unplaced';

export function VenueMapScreen({route}: ScreenProps<'VenueMap'>): ReactNode {
  const query = useGetVisitedVenuesQuery({});
  return (
    <Screen>
      <BarHeader title="Your venues" />
      <Loaded query={query}>
        {venues =>
          venues.length > 0 ? (
            <VenueViews
              venues={venues}
              focusVenueId={route.params?.focusVenueId}
            />
          ) : (
            <EmptyState
              picture="map-marker-radius"
              title="No venues yet"
              message={SUBJECTS.venue.hint}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function VenueViews({
  venues,
  focusVenueId,
}: {
  venues: VisitedVenue[];
  focusVenueId?: string;
}): ReactNode {
  const map = useMap();
  const [chosen, setChosen] = useState<VenueView>('map');
  const unplaced = venues.filter(venue => !isPlaced(venue));
  const hasPins = unplaced.length < venues.length;

  const choices: Choice<VenueView>[] = compact([
    map.View && hasPins && {value: 'map', label: 'Map', icon: 'map'},
    {value: 'list', label: 'List', icon: 'format-list-bulleted'},
    unplaced.length > 0 && {
      value: 'unplaced',
      label: `${unplaced.length} with no pin`,
      icon: 'map-marker-question',
    },
  ]);
  const view = choices.some(choice => choice.value === chosen)
    ? chosen
    : 'list';

  const whyNoMap = map.View ? (
    !hasPins && (
      <Notice tone="accent" message="The map appears once a venue has a pin.">
        <Button
          kind="plain"
          label="Add pins"
          onPress={() => setChosen('unplaced')}
        />
      </Notice>
    )
  ) : (
    <Notice
      tone="accent"
      message={`${map.reason} Here are your venues as a list.`}>
      {map.retry && (
        <Button kind="plain" label="Try the map again" onPress={map.retry} />
      )}
    </Notice>
  );
  const howToPin = (
    <Notice
      tone="accent"
      message={
        map.View
          ? 'Tap a venue, then drop a pin or type its coordinates.'
          : 'Tap a venue, then type its coordinates.'
      }
    />
  );

  return (
    <>
      <Controls>
        {choices.length > 1 && (
          <ChoiceChips
            scrolls
            label="View"
            choices={choices}
            value={view}
            onChange={setChosen}
          />
        )}
      </Controls>
      {view === 'map' && map.View && (
        <VenueMap map={map} venues={venues} focusVenueId={focusVenueId} />
      )}
      {view === 'list' && (
        <VenueList venues={venues} opens="Venue" header={whyNoMap} />
      )}
      {view === 'unplaced' && (
        <VenueList venues={unplaced} opens="EditVenue" header={howToPin} />
      )}
    </>
  );
}
