import {uniqBy} from 'es-toolkit/array';
import {useEffect, useReducer, type ReactNode} from 'react';
import {joinKnown} from '../../src/domain/words';
import {faceAt} from '../../src/reminders/widgetFaces';
import {WIDGET_NAMES} from '../../src/services/reminders';
import type {HeldNotification} from '../../test/fakes/FakeNotificationScheduler';
import {browserReminderServices} from '../standIns/browserReminderServices';
import type {PreviewPhone} from './PreviewPhone';

const REDRAW_MS = 500;

/** What a phone would show on its lock screen and home screen. Clicking an item taps it. */
export function OutsideTheApp({phone}: {phone: PreviewPhone}): ReactNode {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);

  const {clock, links} = phone.services;
  const {liveActivity, scheduler, taps, widgets} = browserReminderServices;
  const now = clock.now();
  const live = liveActivity.content;
  const waiting = scheduler.waitingAt(now);
  // A show's newest live notification replaces its earlier ones.
  const shown = uniqBy(scheduler.shownAt(now).reverse(), held =>
    held.live ? held.link : held.id,
  );

  const notification = ({
    id,
    at,
    title,
    body,
    link,
  }: HeldNotification): ReactNode => (
    <Item
      key={id}
      note={dateAndTime(at)}
      title={title}
      body={body}
      onClick={() => taps.receive(link)}
    />
  );

  return (
    <>
      <fieldset>
        <legend>Live Activity</legend>
        {live ? (
          <Item
            note={
              live.countdown
                ? `Counts down to ${dateAndTime(live.countdown.to)}`
                : 'Tonight'
            }
            title={live.artist}
            body={joinKnown([live.times, live.place], '\n')}
            onClick={() => links.receive(live.link)}
          />
        ) : (
          'None'
        )}
      </fieldset>
      <fieldset>
        <legend>Notifications on screen</legend>
        {shown.length > 0 ? shown.map(notification) : 'None'}
      </fieldset>
      <fieldset>
        <legend>Widgets</legend>
        {WIDGET_NAMES.map(name => {
          const face = faceAt(now.getTime(), name, widgets.content);
          return (
            <Item
              key={name}
              note={face.overline}
              title={face.headline}
              body={joinKnown([face.title, face.detail], '\n')}
              onClick={() => links.receive(face.link)}
            />
          );
        })}
      </fieldset>
      <fieldset className="scheduled">
        <legend>Scheduled ({waiting.length})</legend>
        {waiting.map(notification)}
      </fieldset>
    </>
  );
}

interface ItemProps {
  note: string;
  title: string;
  body: string;
  onClick(): void;
}

function Item({note, title, body, onClick}: ItemProps): ReactNode {
  return (
    <button className="item" onClick={onClick}>
      <small>{note}</small>
      <b>{title}</b>
      {body}
    </button>
  );
}

function dateAndTime(moment: Date | number): string {
  return new Date(moment).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}
