import {momentOf} from '../../src/domain/dates';
import {venueNamed} from '../../src/domain/venue';
import {faceAt} from '../../src/reminders/widgetFaces';
import {startApp} from '../../src/state/startApp';
import {openDiary, type DiarySetup} from '../diary';

export const TOMORROW = '2027-01-08';

export const GIG = {
  artist: 'Little Simz',
  venue: venueNamed('The O2', {city: 'London'}),
  date: TOMORROW,
  doorsTime: '18:30',
  setTime: '21:00',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the app without its screens, and shows what it leaves on the phone. */
export async function runApp(setup?: DiarySetup) {
  const {services, ids} = await openDiary(setup);
  const {clock, reminders} = services;
  const after = async (action: () => unknown) => {
    const result = await action();
    await jest.advanceTimersByTimeAsync(1000);
    return result;
  };
  const app = await after(() => startApp(services));

  return {
    ...app,
    ...reminders,
    ids,
    after,
    relaunch: () => after(() => startApp(services)),
    comeForward: () => after(() => services.lifecycle.comeForward()),
    waitUntil: (day, time) => after(() => clock.set(momentOf(day, time))),
    edit: (id, fields) =>
      after(() => app.diary.write(change => change.set('concert', id, fields))),
    waiting: () => reminders.scheduler.waitingAt(clock.now()),
    shown: () => reminders.scheduler.shownAt(clock.now()),
    widget: name =>
      faceAt(clock.now().getTime(), name, reminders.widgets.content),
  };
}
