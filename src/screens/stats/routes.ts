import type {Scope, SubjectKind} from '../../domain/scope';
import type {ScreensOf} from '../../navigation/routes';
import {ArtistScreen} from './ArtistScreen';
import {CompanionScreen} from './CompanionScreen';
import {DiscoveryScreen} from './DiscoveryScreen';
import {EditVenueScreen} from './EditVenueScreen';
import {LibraryScreen} from './LibraryScreen';
import {ShowsScreen} from './ShowsScreen';
import {SongScreen} from './SongScreen';
import {SpendingScreen} from './SpendingScreen';
import {TidyUpScreen} from './TidyUpScreen';
import {VenueMapScreen} from './VenueMapScreen';
import {VenueScreen} from './VenueScreen';

/** A scope, with the words that name it in a title: "2026", "Paradiso". */
export interface Topic {
  title: string;
  scope: Scope;
}

export type StatsRoutes = {
  Artist: {id: string};
  Song: {id: string};
  Venue: {id: string};
  Companion: {id: string};
  EditVenue: {id: string};
  Shows: Topic;
  Spending: Topic;
  Library: {kind?: SubjectKind; topic?: Topic} | undefined;
  VenueMap: {focusVenueId: string} | undefined;
  Discovery: undefined;
  TidyUp: undefined;
};

export const statsScreens: ScreensOf<StatsRoutes> = {
  Artist: () => ArtistScreen,
  Song: () => SongScreen,
  Venue: () => VenueScreen,
  Companion: () => CompanionScreen,
  EditVenue: () => EditVenueScreen,
  Shows: () => ShowsScreen,
  Spending: () => SpendingScreen,
  Library: () => LibraryScreen,
  VenueMap: () => VenueMapScreen,
  Discovery: () => DiscoveryScreen,
  TidyUp: () => TidyUpScreen,
};
