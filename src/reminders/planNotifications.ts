import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {partition, union} from 'es-toolkit/array';
import {momentOf, type Day} from '../domain/dates';
import type {Formatter} from '../domain/format';
import {linkTo} from '../domain/links';
import {joinKnown} from '../domain/words';
import type {NotificationPayload} from '../services/reminders';
import {livePhasesOf, momentInNight, type Span} from './liveStatus';
import type {Anniversary, ComingShow, Outlook, PlannedSet} from './Outlook';

/** Android holds 50 and iOS 64. */
export const MAX_PENDING = 45;
/** Live status goes first, but only this far: a year of tickets must not silence today's festival. */
const KEPT_FOR_LIVE_STATUS = 15;
export const ANNIVERSARY_TIME = '10:00';
export const MINUTES_BEFORE_SET = 15;

/** It is due at `from`, and out of date at `until`. */
export interface PlannedNotification extends Span {
  id: string;
  payload: NotificationPayload;
}

/** How many notifications of other kinds can wait beside these shows' live status. */
export function roomBeside(comingShows: ComingShow[], today: Day): number {
  const live = comingShows.filter(
    show => show.hasLiveStatus && show.date > today,
  );
  return MAX_PENDING - Math.min(live.length, KEPT_FOR_LIVE_STATUS);
}

/** Those that may be on screen now, then those that should be waiting. */
export function planNotifications(
  {settings, comingShows, plannedSets, anniversaries}: Outlook,
  now: number,
  format: Formatter,
): PlannedNotification[] {
  const wanted = [
    ...comingShows.flatMap(show => forLiveStatus(show, format)),
    ...plannedSets.map(set => forSet(set, format)),
    ...(settings.notifyAnniversaries ? anniversaries : []).map(anniversary =>
      forAnniversary(anniversary, format),
    ),
  ].filter(({until}) => until > now);

  const [due, waiting] = partition(
    wanted.sort((first, second) => first.from - second.from),
    ({from}) => from <= now,
  );
  const live = waiting
    .filter(({payload}) => payload.kind === 'live')
    .slice(0, KEPT_FOR_LIVE_STATUS);
  return [...due, ...union(live, waiting).slice(0, MAX_PENDING)];
}

/** The time is part of the id, so moving a show withdraws a notification that is already on screen. */
function notification(
  subjectId: string,
  {from, until}: Span,
  payload: NotificationPayload,
): PlannedNotification {
  return {id: `${payload.kind}/${subjectId}/${from}`, from, until, payload};
}

function forLiveStatus(
  show: ComingShow,
  format: Formatter,
): PlannedNotification[] {
  return livePhasesOf(show, format).map(({status, ...span}, index) =>
    notification(show.id, span, {
      kind: 'live',
      title: `Tonight: ${status.artist}`,
      body: joinKnown([status.times, status.place], '\n') || 'Enjoy the show.',
      link: status.link,
      live: {
        countdownTo: status.countdown?.to ?? null,
        endsAt: status.endsAt,
        isUpdate: index > 0,
      },
    }),
  );
}

function forSet(set: PlannedSet, format: Formatter): PlannedNotification {
  const start = momentInNight(set.day, set.start);
  const span = {
    from: start - MINUTES_BEFORE_SET * millisecondsInMinute,
    until: start + millisecondsInHour,
  };
  return notification(set.id, span, {
    kind: 'set',
    // A time of day stays true however late it is read.
    title: `${set.artist} at ${format.time(set.start)}`,
    body: joinKnown([set.stage, set.festival]),
    link: linkTo('festival', set.festivalId),
  });
}

function forAnniversary(
  {id, type, artist, day, years}: Anniversary,
  format: Formatter,
): PlannedNotification {
  const from = momentOf(day, ANNIVERSARY_TIME).getTime();
  const span = {from, until: new Date(from).setHours(24)};
  return notification(id, span, {
    kind: 'anniversary',
    title: type === 'screening' ? 'On this day, on screen' : 'On this day',
    body: `You saw ${artist} ${format.count(years, 'year')} ago today.`,
    link: linkTo('concert', id),
  });
}
