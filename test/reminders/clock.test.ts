/** @jest-environment ./test/travellingEnvironment.js */
import {GIG, runApp} from './phone';

// Tests start in Los Angeles, where the clocks go forward at 02:00 on 14 March 2027.

test('an anniversary is at 10:00 on both sides of a clock change', async () => {
  const phone = await runApp({
    shows: ['2020-03-13', '2020-03-14'].map(date => ({date, rating: 5})),
  });

  const [before, after] = phone.waiting();

  expect(before.at).toEqual(new Date('2027-03-13T10:00-08:00'));
  expect(after.at).toEqual(new Date('2027-03-14T10:00-07:00'));
});

test('live status ends at 03:00 on the night that the clocks change', async () => {
  const phone = await runApp({shows: [{...GIG, date: '2027-03-13'}]});

  expect(phone.waiting()[0].live.endsAt).toBe(
    Date.parse('2027-03-14T03:00-07:00'),
  );
});

test('after a flight, anniversaries move to 10:00 in the new time zone', async () => {
  const phone = await runApp({shows: [{date: '2020-06-01', rating: 5}]});

  globalThis.travelTo('Asia/Tokyo');
  await phone.comeForward();

  expect(phone.waiting().map(({at}) => at)).toEqual([
    new Date('2027-06-01T10:00+09:00'),
    new Date('2028-06-01T10:00+09:00'),
  ]);
});

test('after a flight, a show keeps its times on the local clock', async () => {
  const phone = await runApp({shows: [GIG]});

  globalThis.travelTo('Europe/London');
  await phone.comeForward();

  expect(phone.waiting()[0]).toMatchObject({
    at: new Date('2027-01-08T12:30Z'),
    body: expect.stringContaining('Doors 18:30'),
  });
});
