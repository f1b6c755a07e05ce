import type {ConcertDraft} from '../../domain/concert';
import type {Performance} from '../../domain/setlist';
import type {VenueDraft} from '../../domain/venue';
import type {ScreensOf} from '../../navigation/routes';
import {ConcertFormScreen} from './ConcertFormScreen';
import {ConcertScreen} from './ConcertScreen';
import {DraftSetlistScreen} from './DraftSetlistScreen';
import {DraftVenueScreen} from './DraftVenueScreen';
import {PhotoViewerScreen} from './PhotoViewerScreen';
import {SetlistScreen} from './SetlistScreen';

export type DiaryRoutes = {
  Concert: {concertId: string};
  ConcertForm: {
    /** The show to edit. Without it, the form adds one. */
    concertId?: string;
    /** What a new show starts with. */
    prefill?: Partial<ConcertDraft>;
    /** The form is the last step of an import, whose screens close once it is saved. */
    endsImport?: boolean;
    /** The form finishes one row of an import, and hands these back to its review once it is saved. */
    finishedKeys?: string[];
    /** Handed back by DraftVenue. */
    editedVenue?: VenueDraft;
    /** Handed back by DraftSetlist. */
    editedPerformances?: Performance[];
  };
  DraftVenue: {venue: VenueDraft};
  DraftSetlist: {performances: Performance[]};
  Setlist: {concertId: string; actIndex?: number};
  PhotoViewer: {photoIds: string[]; index: number};
};

export const diaryScreens: ScreensOf<DiaryRoutes> = {
  Concert: () => ConcertScreen,
  ConcertForm: () => ConcertFormScreen,
  DraftVenue: () => DraftVenueScreen,
  DraftSetlist: () => DraftSetlistScreen,
  Setlist: () => SetlistScreen,
  PhotoViewer: () => PhotoViewerScreen,
};
