import {openDiary} from '../../test/diary';
import {scanCalendar} from './scanCalendar';

test('reads ten years back and two ahead, a year at a time', async () => {
  const phone = await openDiary();

  await scanCalendar(phone, {yearsBack: 10});

  const {windowsRead} = phone.services.calendar;
  expect(windowsRead).toHaveLength(12);
  expect([windowsRead[0], windowsRead[11]]).toEqual([
    {from: '2028-01-07', until: '2029-01-07'},
    {from: '2017-01-07', until: '2018-01-07'},
  ]);
});

test('a cancelled scan reads no further year', async () => {
  const phone = await openDiary();
  const cancelling = new AbortController();

  const result = await scanCalendar(phone, {
    yearsBack: 10,
    signal: cancelling.signal,
    onProgress: () => cancelling.abort(),
  });

  expect(result.status).toBe('cancelled');
  expect(phone.services.calendar.windowsRead).toHaveLength(1);
});
