import {uniq} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {tierAt} from '../domain/access';
import {
  dayOf,
  daysBetween,
  momentOf,
  shiftDay,
  type Day,
} from '../domain/dates';
import type {Formatter} from '../domain/format';
import type {Settings} from '../domain/settings';
import {statusLabel} from '../domain/status';
import type {
  WidgetFace,
  WidgetName,
  WidgetTimeline,
  WidgetTimelines,
} from '../services/reminders';
import type {WidgetOutlook} from './Outlook';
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
  const countdownEnds = shiftDay(today, COUNTDOWN_DAYS);
  const shows = comingShows.filter(show => show.date >= today);
  const changeovers = [today, ...shows.map(show => shiftDay(show.date, 1))];
  const daysToLastShow = daysBetween(today, shows.at(-1)?.date ?? today);
  const countdownDays = [
    ...range(Math.min(daysToLastShow, COUNTDOWN_DAYS) + 1).map(days =>
      shiftDay(today, days),
    ),
    ...shows.map(show => show.date),
  ];

  const nextShowOn = (day: Day): WidgetFace => {
    const show = shows.find(({date}) => date >= day);
    if (!show) {
      return EMPTY_FACES.NextShow;
    }
    const isCounting = day < countdownEnds || day === show.date;
    return nextShowFace(
      show,
      isCounting ? statusLabel(day, show) : format.date(show.date),
    );
  };
  const lastShowOn = (day: Day): WidgetFace => {
    const show = shows.filter(({date}) => date < day).at(-1) ?? lastShow;
    return show ? lastShowFace(show, format) : EMPTY_FACES.LastShow;
  };

  const next = timelineOf([...changeovers, ...countdownDays], nextShowOn);
  const last = timelineOf(changeovers, lastShowOn);
  return {
    NextShow: whilePaidFor('NextShow', next, now, settings),
    LastShow: whilePaidFor('LastShow', last, now, settings),
  };
}

function timelineOf(
  days: Day[],
  faceOn: (day: Day) => WidgetFace,
): WidgetTimeline {
  return uniq(days)
    .sort()
    .map(day => ({day, face: faceOn(day)}))
    .filter(({face}, index, all) => !isSameFace(face, all[index - 1]?.face))
    .map(({day, face}) => ({from: momentOf(day).getTime(), face}));
}

/** The link names the show, and only a show's headline changes from day to day. */
function isSameFace(face: WidgetFace, other?: WidgetFace): boolean {
  return face.link === other?.link && face.headline === other.headline;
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
