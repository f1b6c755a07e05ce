import {anEvent} from '../../../test/fakes/FakeCalendar';
import {judgeEvent} from './judgeEvent';

const judge = (title, artists = []) =>
  judgeEvent(
    anEvent({
      title,
      start: '2027-03-12T19:30',
      location: 'Corn Hall',
      notes: '',
    }),
    {artists: new Set(artists), venues: new Set()},
  );

test('an everyday entry at a venue is left out', () => {
  expect(judge('wedding guests')).toBeUndefined();
});

test('an artist from the diary is offered, however everyday the name', () => {
  expect(judge('wedding guests', ['wedding guests'])?.group).toBe('maybe');
});
