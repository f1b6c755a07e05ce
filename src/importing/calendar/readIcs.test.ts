import {uniq} from 'es-toolkit/array';
import {IN_BRITAIN, NO_NAMES} from '../../../test/importing';
import {readIcs} from './readIcs';

const EVENT =
  'BEGIN:VEVENT\r\nDTSTART:20181103T200000Z\r\nSUMMARY:Low\r\nURL:https://dice.fm\r\nEND:VEVENT\r\n';

const aCalendar = (zone, count) =>
  `BEGIN:VCALENDAR\r\nX-WR-TIMEZONE:${zone}\r\n${EVENT.repeat(count)}END:VCALENDAR\r\n`;
const entriesOf = text => readIcs(text, NO_NAMES, IN_BRITAIN);

test('each event of a long calendar has an entry of its own', async () => {
  const entries = await entriesOf(aCalendar('Asia/Tokyo', 450));

  expect(uniq(entries.map(({key}) => key))).toHaveLength(450);
});

test('the last event of a long calendar is still in its time zone', async () => {
  const entries = await entriesOf(aCalendar('Asia/Tokyo', 450));

  expect(entries.at(-1).show.date).toBe('2018-11-04');
});

test('calendars in one file keep their own time zones', async () => {
  const entries = await entriesOf(
    aCalendar('Asia/Tokyo', 1) + aCalendar('Europe/London', 1),
  );

  expect(entries.map(({show}) => show.date)).toEqual([
    '2018-11-04',
    '2018-11-03',
  ]);
});

test('a time zone defined between two events holds for the whole calendar', async () => {
  const zone = 'BEGIN:VTIMEZONE\r\nTZID:Asia/Tokyo\r\nEND:VTIMEZONE\r\n';

  const entries = await entriesOf(
    `BEGIN:VCALENDAR\r\n${EVENT}${zone}${EVENT.repeat(450)}END:VCALENDAR\r\n`,
  );

  expect(uniq(entries.map(({show}) => show.date))).toEqual(['2018-11-04']);
});
