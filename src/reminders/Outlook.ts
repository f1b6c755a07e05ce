import type {ConcertSummary} from '../domain/concert';
import type {ClockTime, Day} from '../domain/dates';
import type {Settings} from '../domain/settings';

export interface ComingShow extends ConcertSummary {
  hasLiveStatus: boolean;
}

export interface PlannedSet {
  id: string;
  festivalId: string;
  festival: string;
  artist: string;
  stage: string | null;
  /** The festival's day, which runs on past midnight. */
  day: Day;
  start: ClockTime;
}

export interface Anniversary extends Pick<
  ConcertSummary,
  'id' | 'type' | 'artist'
> {
  day: Day;
  /** How long ago the show will then be. */
  years: number;
}

export interface WidgetOutlook {
  settings: Settings;
  /** In order from yesterday on, since last night's show is live until 03:00. */
  comingShows: ComingShow[];
  lastShow: ConcertSummary | null;
}

/** The part of the diary that a plan is made from. Each list holds only the nearest, as many as a plan can use. */
export interface Outlook extends WidgetOutlook {
  plannedSets: PlannedSet[];
  anniversaries: Anniversary[];
}
