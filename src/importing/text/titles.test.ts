import {readTitle} from './titles';

test.each([
  'Mike + The Mechanics',
  'Earth, Wind & Fire',
  'Panic! At The Disco',
  'Men at Work',
  'Sleeping With Sirens',
  'Alice in Chains',
  'AC/DC',
  '!!!',
  'IDLES',
  'Live',
  'The 1975',
  'Sunn O)))',
  'Dinosaur Jr.',
  "Bonnie 'Prince' Billy",
  '2PM',
])('%s stays whole', name => {
  expect(readTitle(name).show).toEqual({artist: name, acts: []});
});

test.each([
  'Low - The Long Tour',
  'Low: Hey What Tour 2022',
  'Low (18+)',
  '🎸 Low',
  'Konzert: Low',
  'DHP presents Low',
  'An Evening with Low',
  'Low World Tour 2027',
  'Low at Vega',
  'Ticketmaster: Low',
  "Low 'Hey What' European Tour",
  'Low One-Man Live',
  'Low ワンマンライブ',
  'Lowのライブ',
  'Low-Konzert',
  'Tix for Low',
  'RADICAL PRESENTE Low',
  'Low＠新宿ロフト',
  'Low 7.30pm',
  'Low setlist',
  'Low au Bataclan',
  'Concierto de Low con Pilar',
])('the artist of "%s" is Low', title => {
  expect(readTitle(title).show.artist).toBe('Low');
});

test.each([
  'Low w/ Pom Poko + Iron and Wine',
  'Low with special guests Pom Poko, Iron and Wine',
  'Low (with Pom Poko, Iron and Wine)',
  'Low @ Vega w/ Pom Poko / Iron and Wine',
])('finds the support acts in "%s"', title => {
  expect(readTitle(title).show.acts.map(act => act.name)).toEqual([
    'Pom Poko',
    'Iron and Wine',
  ]);
});

test('a friend in a note to oneself is not a support act', () => {
  expect(readTitle('Low gig with Ana').show).toEqual({artist: 'Low', acts: []});
});
