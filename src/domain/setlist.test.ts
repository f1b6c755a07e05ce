import {parseSetlist} from './setlist';

const titles = text => parseSetlist(text).map(song => song.title);

test.each([
  '1. Airbag\n2. Lucky',
  '1) Airbag\r\n\r\n2) Lucky\r\n',
  '01 Airbag\n02 Lucky',
  '1\tAirbag\n2\tLucky',
  '#1 - Airbag\n#2 - Lucky',
  'Setlist:\n• Airbag\n- Lucky',
])('numbering and headings are dropped from %j', text => {
  expect(titles(text)).toEqual(['Airbag', 'Lucky']);
});

test('a title that starts with a number keeps it', () => {
  const numbered = [
    '15 Step',
    '99 Problems',
    '1979',
    '4:44',
    '5.15',
    '2 + 2 = 5',
  ];

  expect(titles(numbered.join('\n'))).toEqual(numbered);
});

test('a numbered title loses only its numbering', () => {
  expect(titles('1. 15 Step\n2. 1979')).toEqual(['15 Step', '1979']);
});

test.each(['Encore', 'ENCORE:', '--- Encore 2 ---', '[encore]'])(
  'the line "%s" starts the encore',
  line => {
    expect(
      parseSetlist(`Airbag\n${line}\nLucky\nCreep`).map(song => song.isEncore),
    ).toEqual([false, true, true]);
  },
);

test.each([
  'Ceremony (New Order cover)',
  'Ceremony [Cover]',
  'Ceremony\n(New Order cover)',
])('%j is a cover', text => {
  expect(parseSetlist(text)).toEqual([
    {title: 'Ceremony', isEncore: false, isCover: true},
  ]);
});

test('other brackets stay in the title', () => {
  expect(titles('Exit Music (For a Film)\nAgent (Undercover)')).toEqual([
    'Exit Music (For a Film)',
    'Agent (Undercover)',
  ]);
});
