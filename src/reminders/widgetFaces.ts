import type {ConcertSummary} from '../domain/concert';
import type {Formatter} from '../domain/format';
import {ADD_LINK, APP_LINK, linkTo, UNLOCK_WIDGETS_LINK} from '../domain/links';
import {joinKnown} from '../domain/words';
import type {
  WidgetFace,
  WidgetName,
  WidgetTimelines,
} from '../services/reminders';
import {placeOf} from './liveStatus';

const OVERLINES: Record<WidgetName, string> = {
  NextShow: 'Next show',
  LastShow: 'Last show',
};

export const EMPTY_FACES: Record<WidgetName, WidgetFace> = {
  NextShow: {
    overline: OVERLINES.NextShow,
    headline: 'No plans',
    title: 'Got a ticket?',
    detail: 'Tap to add the show',
    link: ADD_LINK,
  },
  LastShow: {
    overline: OVERLINES.LastShow,
    headline: 'None yet',
    title: 'Log your first show',
    detail: 'Tap to start',
    link: ADD_LINK,
  },
};

export function lockedFace(name: WidgetName): WidgetFace {
  return {
    overline: OVERLINES[name],
    headline: 'Locked',
    title: 'Part of All Access',
    detail: 'Tap to unlock',
    link: UNLOCK_WIDGETS_LINK,
  };
}

export function nextShowFace(show: ConcertSummary, when: string): WidgetFace {
  return {
    overline: OVERLINES.NextShow,
    headline: when,
    title: show.artist,
    detail: placeOf(show),
    link: linkTo('concert', show.id),
  };
}

export function lastShowFace(
  show: ConcertSummary,
  format: Formatter,
): WidgetFace {
  return {
    overline: OVERLINES.LastShow,
    headline: format.date(show.date),
    title: show.artist,
    detail: joinKnown(['★'.repeat(show.rating ?? 0), placeOf(show)]),
    link: linkTo('concert', show.id),
  };
}

/** `timelines` is null until the app has run once. */
export function faceAt(
  now: number,
  name: WidgetName,
  timelines: WidgetTimelines | null,
): WidgetFace {
  const timeline = timelines?.[name] ?? [];
  const entry = timeline.filter(({from}) => from <= now).at(-1) ?? timeline[0];
  return (
    entry?.face ?? {
      overline: OVERLINES[name],
      headline: 'Loud Years',
      title: 'Open the app to start',
      detail: '',
      link: APP_LINK,
    }
  );
}
