import type {ComponentType} from 'react';
import type {CardId} from '../domain/sharing/catalogue';
import {AnniversaryCard} from './AnniversaryCard';
import {ArtistHistoryCard} from './ArtistHistoryCard';
import {BestShowsCard} from './BestShowsCard';
import {BoxOfficeStub} from './BoxOfficeStub';
import {BucketListCard} from './BucketListCard';
import {CollageCard} from './CollageCard';
import {CountdownCard} from './CountdownCard';
import {CrewCard} from './CrewCard';
import {DiscoveryCard} from './DiscoveryCard';
import {FestivalCard} from './FestivalCard';
import {HeatMapCard} from './HeatMapCard';
import {LadderCard} from './LadderCard';
import {LaminateStub} from './LaminateStub';
import {LineUpCard} from './LineUpCard';
import {MapCard} from './MapCard';
import {MilestoneCard} from './MilestoneCard';
import {MiniWrapCard} from './MiniWrapCard';
import {PassportCard} from './PassportCard';
import {PersonalityCard} from './PersonalityCard';
import {PhotoTicketStub} from './PhotoTicketStub';
import {ReceiptCard} from './ReceiptCard';
import {SetlistCard} from './SetlistCard';
import {TopArtistsCard} from './TopArtistsCard';
import {TopSongsCard} from './TopSongsCard';
import {TopVenuesCard} from './TopVenuesCard';
import {VenueHistoryCard} from './VenueHistoryCard';
import {WristbandStub} from './WristbandStub';
import {YearInReviewCard} from './YearInReviewCard';
import type {CardProps} from './kit/stage';

/** Each is behind a function, so that on a phone its code runs only when it is first drawn. */
export const DESIGNS: {[Id in CardId]: () => ComponentType<CardProps<Id>>} = {
  yearInReview: () => YearInReviewCard,
  miniWrap: () => MiniWrapCard,
  receipt: () => ReceiptCard,
  lineUp: () => LineUpCard,
  personality: () => PersonalityCard,
  heatMap: () => HeatMapCard,
  boxOffice: () => BoxOfficeStub,
  laminate: () => LaminateStub,
  wristband: () => WristbandStub,
  photoTicket: () => PhotoTicketStub,
  milestone: () => MilestoneCard,
  setlist: () => SetlistCard,
  anniversary: () => AnniversaryCard,
  countdown: () => CountdownCard,
  festival: () => FestivalCard,
  collage: () => CollageCard,
  topArtists: () => TopArtistsCard,
  topSongs: () => TopSongsCard,
  artistHistory: () => ArtistHistoryCard,
  bestShows: () => BestShowsCard,
  discovery: () => DiscoveryCard,
  crew: () => CrewCard,
  map: () => MapCard,
  passport: () => PassportCard,
  topVenues: () => TopVenuesCard,
  venueHistory: () => VenueHistoryCard,
  ladder: () => LadderCard,
  bucketList: () => BucketListCard,
};
