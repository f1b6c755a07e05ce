import {candidatesIn, flat} from '../../../test/importing';

const lastShowIn = async content =>
  flat((await candidatesIn('a.csv', content)).at(-1).show);

test('under an unknown heading, the artist is the first column of names', async () => {
  expect(
    await lastShowIn(
      'Date,Weekday,Page,Turn,Venue\n2018-02-13,Tue,https://a.b,Low,Vega',
    ),
  ).toMatchObject({artist: 'Low'});
});

test('headings can be questions in other languages', async () => {
  expect(await lastShowIn('Où;Qui;Quand\nVega;Low;2018')).toEqual({
    artist: 'Low',
    venue: 'Vega',
    date: '2018',
  });
});

test('a line-up runs on into columns with no heading', async () => {
  expect(await lastShowIn('Date,Acts,,\n2018,Low,Suede,Ash')).toMatchObject({
    artist: 'Low',
    support: ['Suede', 'Ash'],
  });
});

test('a remark beside a single artist is not a support act', async () => {
  expect(
    (await lastShowIn('Date,Artist,\n2018,Low,loud')).support,
  ).toBeUndefined();
});

test('the rule under a Markdown header does not hide how acts are separated', async () => {
  expect(
    await lastShowIn(
      '|Date|Acts|\n|---|---|\n|2017|Ash, Blur|\n|2018|Low, Suede|',
    ),
  ).toMatchObject({artist: 'Low', support: ['Suede']});
});

test('an artist’s cell can hold the support and the venue', async () => {
  expect(await lastShowIn('Date,Gig\n2018,Low w/ Suede @ Vega')).toMatchObject({
    artist: 'Low',
    support: ['Suede'],
    venue: 'Vega',
  });
});

test('a ditto mark repeats the cell above', async () => {
  expect(
    (await lastShowIn('Date,Artist,Venue\n2017,Ash,Vega\n2018,Low,〃')).venue,
  ).toBe('Vega');
});

test('a year on a row of its own completes the dates below', async () => {
  expect((await lastShowIn('Date,Artist\n2018,\n13 Feb,Low')).date).toBe(
    '2018-02-13',
  );
});

test('a slash with no spaces parts two names', async () => {
  expect(
    (await lastShowIn('Date,Artist\n2018,Paper Lions/Ash')).support,
  ).toEqual(['Ash']);
});

test('a ditto mark is not a venue', async () => {
  expect(
    (await lastShowIn('Date,Artist,Venue\n2018,Low,〃')).venue,
  ).toBeUndefined();
});

test('with no header, a column of countries is not the artist', async () => {
  expect(await lastShowIn('2018-02-13,Denmark,Low,Vega')).toMatchObject({
    artist: 'Low',
    venue: 'Vega',
  });
});

test('with no header, the venue can come first', async () => {
  expect(
    await lastShowIn('Corn Hall,2018-02-12,Ash\nVega,2018-02-13,Low'),
  ).toMatchObject({artist: 'Low', venue: 'Vega'});
});

test('of two columns of places, the one with cities is the city', async () => {
  expect(
    await lastShowIn('Wann;Wer;Ort;Location\n2018;Low;Kiel;Pumpwerk'),
  ).toMatchObject({venue: 'Pumpwerk', city: 'Kiel'});
});

test('a column of events holds titles', async () => {
  expect(await lastShowIn('Date,Event\n2018,Low with Ash')).toMatchObject({
    artist: 'Low',
    support: ['Ash'],
  });
});

test('a plus parts acts even in the only line-up of a file', async () => {
  expect(await lastShowIn('Date,Artist\n2018,Low + Paper Lions')).toMatchObject(
    {artist: 'Low', support: ['Paper Lions']},
  );
});

test.each([
  ['Billing', 'Ash,support', 'Low,headline'],
  ['Headliner', 'Ash,no', 'Low,yes'],
  ['Headliner', 'Ash,Low', 'Low,Low'],
  ['Opener', 'Ash,yes', 'Low,no'],
  ['Notes', 'Ash (support),', 'Low,'],
])('under %s, "%s" opens for "%s"', async (heading, opener, headliner) => {
  expect(
    await lastShowIn(
      `Date,Venue,Artist,${heading}\n2018-02-13,Vega,${opener}\n2018-02-13,Vega,${headliner}`,
    ),
  ).toMatchObject({artist: 'Low', support: ['Ash']});
});

test('a total is shared between a row’s tickets', async () => {
  expect(
    (await lastShowIn('Date,Artist,Tickets,Total\n2018,Low,2,50')).priceMinor,
  ).toBe(2500);
});

test('three names with commas are a line-up in any file', async () => {
  expect(
    (await lastShowIn('Date,Artist\n2018,"Low, Ash, Moth"')).support,
  ).toEqual(['Ash', 'Moth']);
});

test.each(['Vega (https://a.b/c)', '[Vega](https://a.b/c)'])(
  'the link in %s is no part of the name',
  async cell => {
    expect(
      (await lastShowIn(`Date,Artist,Venue,City\n2018,Low,${cell},Kiel`)).venue,
    ).toBe('Vega');
  },
);

test('a line-up beside its headliner gives the support acts', async () => {
  expect(
    (await lastShowIn('Date,Headliner,Bands\n2018,Low,"Low, Ash"')).support,
  ).toEqual(['Ash']);
});

test('a venue does not repeat its city', async () => {
  expect(
    (await lastShowIn('Date,Artist,Venue,City\n2018,Low,"Vega, Kiel",Kiel'))
      .venue,
  ).toBe('Vega');
});

test('with no header, the names that come round again are the venues', async () => {
  expect(
    (await lastShowIn('Vega,Ash,2018-02-12\nVega,Low,2018-02-13')).artist,
  ).toBe('Low');
});

test('a script’s list is a line-up', async () => {
  expect(await lastShowIn(`Date,Lineup\n2018,"['Low', 'Ash']"`)).toMatchObject({
    artist: 'Low',
    support: ['Ash'],
  });
});

test.each([
  [
    'venues beside a "Location" of cities',
    'Date,Artist,Joint,Location\n2018,Low,Vega,Leeds',
    {venue: 'Vega', city: 'Leeds'},
  ],
  ['prices', 'Date,Artist,Damage\n2018,Low,£25', {priceMinor: 2500}],
  ['cities', 'Date,Artist,Venue,Area\n2018,Low,Vega,Leeds', {city: 'Leeds'}],
])('under an unknown heading, the cells reveal %s', async (_, sheet, show) => {
  expect(await lastShowIn(sheet)).toMatchObject(show);
});

test('with no other names, "With" holds the artist', async () => {
  expect((await lastShowIn('Date,With,Venue\n2018,Low,Vega')).artist).toBe(
    'Low',
  );
});

test('with no header, the one name in every row of a long list is the artist', async () => {
  const rows = [...'ABCDEF'].map(letter => `2018-02-13,Vega ${letter},Low`);

  expect((await lastShowIn(rows.join('\n'))).artist).toBe('Low');
});

test('a column of support acts is read beside numbered ones', async () => {
  expect(
    (await lastShowIn('Date,Artist,Opener,Opener 2\n2018,Low,Moth,Ash'))
      .support,
  ).toEqual(['Moth', 'Ash']);
});

test('a column headed ISO holds the date', async () => {
  expect(
    await lastShowIn('iso,Date,Artist\n2018-02-13,Feb 13,Low'),
  ).toMatchObject({date: '2018-02-13'});
});

test('bullets part the acts of a line-up', async () => {
  expect(await lastShowIn('Date,Acts\n2018,Low • Ash')).toMatchObject({
    artist: 'Low',
    support: ['Ash'],
  });
});

test.each(['order_date', 'Date of purchase'])(
  '"%s" is not the date of the show',
  async heading => {
    expect(
      await lastShowIn(
        `${heading},Artist,Venue,Starts\n2018-01-02,Low,Vega,2018-02-13`,
      ),
    ).toMatchObject({date: '2018-02-13'});
  },
);
