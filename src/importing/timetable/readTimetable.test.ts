import {aSet, FRIDAY, GREEN_MAN, SATURDAY, SUNDAY} from '../../../test/plans';
import {readTimetable} from './readTimetable';

const read = (...lines) => readTimetable(lines.join('\r\n'), GREEN_MAN, FRIDAY);
const BIG_THIEF = aSet('Big Thief', '19:00-20:00', {day: SATURDAY});

describe('pasted text', () => {
  test.each([
    'Saturday\nMountain\n19:00-20:00 Big Thief',
    '== SAT 21st AUG ==\n\nMountain:\n• 19.00 – 20.00 – Big\u00a0Thief',
    'Mountain\nDay 2\nBig Thief (7-8pm)',
    '8/21/2027\nBig Thief 7:00 PM to 8:00 PM @ Mountain',
    '21.08.2027\n19h00 - 20h00 Big Thief @ Mountain',
    'Saturday 21 August - Mountain\n19:00-20:00 Big Thief',
    'Sat\t19:00\t20:00\tBig Thief\tMountain',
    'Day,Stage,Start,End,Artist\n2027-08-21,Mountain,19:00,20:00,Big Thief',
    '"Artist","Stage","Day","Start","End"\n"Big Thief","Mountain","Sat","19:00","20:00"',
    'Saturday\nMountain\n19:00 - 20:00\nBig Thief',
    'Saturday\nMountain\nBig Thief\n19:00 - 20:00',
  ])('reads %j', text => {
    expect(read(text)).toMatchObject({sets: [BIG_THIEF], problems: []});
  });

  test.each([
    'Black Country, New Road',
    '!!!',
    'The 1975',
    'Blink-182',
    'Sunn O)))',
    'Bicep (live)',
    'Thursday',
  ])('keeps the name %s whole', artist => {
    expect(
      read(`19:00-20:00 ${artist}`, `${artist} 21:00-22:00`).sets,
    ).toMatchObject([{artist}, {artist}]);
  });

  test('one am serves both ends of a set across midnight', () => {
    expect(read('11:30-1:00am Bicep').sets).toMatchObject([
      {start: '23:30', end: '01:00'},
    ]);
  });

  test('a line is a new stage when the times start over', () => {
    const {sets} = read('Mountain', '21:00 Mogwai', 'Far Out', '18:00 Squid');

    expect(sets.map(set => set.stage)).toEqual(['Mountain', 'Far Out']);
  });

  test.each([
    ['19:75-20:30 Squid', /“19:75” isn’t a time/],
    ['20:00-19:00 Squid', /must end after it starts/],
    ['Special guests', /no time/],
    ['19:00-20:00', /no act/],
    ['Monday 19:00 Squid', /outside the festival/],
  ])('names the line %j and keeps the rest', (text, reason) => {
    const {sets, problems} = read('18:00 Sorry', text, '21:00 Mogwai');

    expect(sets).toHaveLength(2);
    expect(problems).toEqual([
      {number: 2, text, reason: expect.stringMatching(reason)},
    ]);
  });

  test('a time that could be morning or evening is not guessed', () => {
    expect(read('7:30-8:30 Squid').problems[0].reason).toMatch(/Add am or pm/);
  });

  test('text with no times is a line-up', () => {
    expect(read('Squid', 'Sunday', '- Mogwai • Thursday').sets).toEqual([
      aSet('Squid'),
      aSet('Mogwai', '', {day: SUNDAY}),
      aSet('Thursday', '', {day: SUNDAY}),
    ]);
  });

  test('too many lines are refused', () => {
    expect(() => read('Squid\n'.repeat(20_001))).toThrow(/20,000 lines/);
  });
});

describe('a Clashfinder CSV', () => {
  const HEAD =
    '\ufeff// name,Green Man\n// Start,End,Name,Location,Short Name,Extra Data';

  test.each([
    '2027/08/21 19:00,2027/08/21 20:00,Big Thief,Mountain,bigthi(1)',
    '2027/08/21 19:00,2027/08/21 20:00,"Big Thief",Mountain,bigthi(1),"{""a"":1,""b"":2}"',
    '21.08.2027 19:00;21.08.2027 20:00;Big Thief;Mountain;;',
    '8/21/27 7:00:00 PM,8/21/27 8:00:00 PM,Big Thief,Mountain',
  ])('reads %j', row => {
    expect(read(HEAD, row)).toEqual({
      sets: [BIG_THIEF],
      problems: [],
      isWhole: true,
    });
  });

  test('a set after midnight belongs to the day before', () => {
    expect(
      read(HEAD, '2027/08/23 00:30,2027/08/23 01:30,Bicep,Mountain').sets,
    ).toEqual([aSet('Bicep', '00:30-01:30', {day: SUNDAY})]);
  });

  test('a stray quote spoils only its own row', () => {
    const reading = read(
      HEAD,
      '2027/08/21 17:00,2027/08/21 18:00,"Squid,Mountain',
      '2027/08/21 19:00,2027/08/21 20:00,Big Thief,Mountain',
    );

    expect(reading).toMatchObject({sets: [BIG_THIEF], problems: [{number: 3}]});
  });

  test('another year’s rows are named as outside the festival', () => {
    expect(
      read(HEAD, '2026/08/21 19:00,2026/08/21 20:00,Squid,Mountain').problems[0]
        .reason,
    ).toMatch(/outside the festival/);
  });
});
