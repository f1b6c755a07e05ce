import {readTitle} from './titles';

test.each([
  'Mike + The Mechanics',
  'Earth, Wind & Fire',
  'Panic! At The Disco',
  'Men at Work',
  'Swing at Harbour Hall Orchestra',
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
  'Moth/Flame',
  'The Leaving Present',
  'Vale, Marsh, Fern & Quill',
  'Ada Vale & The Pilots',
])('%s stays whole', name => {
  expect(readTitle(name).show).toEqual({artist: name, acts: []});
});

test.each([
  'Low - The Long Tour',
  'Low: Hey What Tour 2022',
  'Low (18+)',
  'Concerts on the Lawn: Low',
  'Ludlow Folk Club: Low',
  'House Concert with Low',
  'Nouvelle date : Low',
  'Low, piano',
  'Low Clubtour 2027',
  'Low / Daybreak Tour',
  'Low en Vigo - Gira 2027',
  'Low presenta "Alba" en Vigo',
  'Low 2nd LIVE Daybreak',
  'Low with my sister',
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
  'AUSVERKAUFT | Low',
  'SOLD OUT! Low',
  'Entradas Low',
  'Low Tour: Kiel',
  'Low mit Ana',
  'Low presenta "Alba"',
  '2x Low',
  '12.03. Low',
  'Low!!!',
  'Low Night 2',
  'Low Konzert Kiel',
  'Daybreak Tour: Low',
  'Low Performs Hey Daybreak',
  "Low 'Hey Daybreak' 10 Year Anniversary Tour",
  'Cellar Nights Vol. 3: Low',
  'Low en concert à Caen • Le Phare Club',
  'Low plays Vega',
  'Rooftop Sessions: Low',
  'Low & Special Guests',
  'Low Album Release Show',
  'Low The Long Way Tour',
  'The Long Way Tour - Low',
])('the artist of "%s" is Low', title => {
  expect(readTitle(title).show.artist).toBe('Low');
});

test.each([
  'Low w/ Pom Poko + Iron and Wine',
  'Low with special guests Pom Poko, Iron and Wine',
  'Low (with Pom Poko, Iron and Wine)',
  'Low @ Vega w/ Pom Poko / Iron and Wine',
  'Low (+ Pom Poko, Iron and Wine)',
  'Low, Pom Poko, & Iron and Wine',
  'Low wsg Pom Poko, Iron and Wine',
])('finds the support acts in "%s"', title => {
  expect(readTitle(title).show.acts.map(act => act.name)).toEqual([
    'Pom Poko',
    'Iron and Wine',
  ]);
});

test('a friend in a note to oneself is not a support act', () => {
  expect(readTitle('Low gig with Ana').show).toEqual({artist: 'Low', acts: []});
});

test('an act in capitals ends where the name of its tour begins', () => {
  expect(readTitle('ADA VALE Long Way Tour').show.artist).toBe('Ada Vale');
});

test('a "The" before a tour with no name belongs to the band', () => {
  expect(readTitle('Mind The Otter UK Tour').show.artist).toBe(
    'Mind The Otter',
  );
});

test.each([
  ['Moth & Paper Lions', ['Moth', 'Paper Lions']],
  ['Moth, Fern & Quill', ['Moth', 'Fern', 'Quill']],
  ['Salt & Ash', ['Salt & Ash']],
  ['Ada Vale & The Pilots', ['Ada Vale & The Pilots']],
  ['Paper Lions + The Pilots', ['Paper Lions', 'The Pilots']],
])('the support "%s" is %j', (support, names) => {
  expect(readTitle(`Low w/ ${support}`).show.acts.map(act => act.name)).toEqual(
    names,
  );
});

test('a venue can have "at" in its name', () => {
  expect(readTitle('Low at The Dome at Castle Park').place.name).toBe(
    'The Dome at Castle Park',
  );
});

test.each(['Corn Hall: Low', 'Low Corn Hall', 'Low at the Corny'])(
  'at the Corn Hall, the artist of "%s" is Low',
  title => {
    expect(readTitle(title, 'Corn Hall').show.artist).toBe('Low');
  },
);

test.each(['Low: an hour filled with old songs', 'Low + Band'])(
  '"%s" names no support act',
  title => {
    expect(readTitle(title).show.acts).toEqual([]);
  },
);

test('a list of three can have just one comma', () => {
  expect(readTitle('Low, Moth & Paper Lions').show.acts).toHaveLength(2);
});

test('a list can close with another language’s "and"', () => {
  expect(readTitle('Low, Moth und Ada Vale').show.acts).toMatchObject([
    {name: 'Moth'},
    {name: 'Ada Vale'},
  ]);
});
