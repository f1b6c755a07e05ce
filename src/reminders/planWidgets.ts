import {tierAt} from '../domain/access';
import {dayOf, momentOf, shiftDay, type Day} from '../domain/dates';
import type {Formatter} from '../domain/format';
import type {Settings} from '../domain/settings';
import {statusLabel} from '../domain/status';
import type {
  WidgetFace,
  WidgetName,
  WidgetTimeline,
  WidgetTimelines,
} from '../services/reminders';
import type {ComingShow, WidgetOutlook} from './Outlook';
import {
  EMPTY_FACES,
  lastShowFace,
  lockedFace,
  nextShowFace,
} from './widgetFaces';

/** iOS draws a whole timeline ahead, in little memory. Past this, the show's date stands in for a countdown. */
const COUNTDOWN_DAYS = 45;

/** What each widget shows from today on, so that it stays right while the app is closed. */
export function planWidgets(
  {settings, comingShows, lastShow}: WidgetOutlook,
  now: Date,
  format: Formatter,
): WidgetTimelines {
  const today = dayOf(now);
  const shows = comingShows.filter(show => show.date >= today);
  const next = nextShowTimeline(shows, today, format);
  const last = [
    entryFrom(
      today,
      lastShow ? lastShowFace(lastShow, format) : EMPTY_FACES.LastShow,
    ),
    ...lastOfEachDay(shows).map(show =>
      entryFrom(shiftDay(show.date, 1), lastShowFace(show, format)),
    ),
  ];
  return {
    NextShow: whilePaidFor('NextShow', next, now, settings),
    LastShow: whilePaidFor('LastShow', last, now, settings),
  };
}

function nextShowTimeline(
  shows: ComingShow[],
  today: Day,
  format: Formatter,
): WidgetTimeline {
  const countdownEnds = shiftDay(today, COUNTDOWN_DAYS);
  const timeline: WidgetTimeline = [];
  let day = today;
  for (const show of shows) {
    const face = nextShowFace(show, format.date(show.date));
    while (day <= show.date) {
      if (day < countdownEnds || day === show.date) {
        timeline.push(
          entryFrom(day, {...face, headline: statusLabel(day, show)}),
        );
        day = shiftDay(day, 1);
      } else {
        timeline.push(entryFrom(day, face));
        day = show.date;
      }
    }
  }
  return [...timeline, entryFrom(day, EMPTY_FACES.NextShow)];
}

function lastOfEachDay(shows: ComingShow[]): ComingShow[] {
  return shows.filter((show, index) => show.date !== shows[index + 1]?.date);
}

function entryFrom(day: Day, face: WidgetFace): WidgetTimeline[number] {
  return {from: momentOf(day).getTime(), face};
}

function whilePaidFor(
  name: WidgetName,
  timeline: WidgetTimeline,
  now: Date,
  settings: Settings,
): WidgetTimeline {
  const tier = tierAt(now, settings);
  if (tier === 'subscriber') {
    return timeline;
  }
  const lockedFrom =
    tier === 'trial' && settings.trialEndsAt
      ? Date.parse(settings.trialEndsAt)
      : momentOf(dayOf(now)).getTime();
  return [
    ...timeline.filter(({from}) => from < lockedFrom),
    {from: lockedFrom, face: lockedFace(name)},
  ];
}
