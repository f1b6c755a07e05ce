import {launchApp, tap} from '../app';
import {exported} from '../backups';
import {allShows, openDiary, songs, support} from '../diary';

test('Import takes the app’s own CSV whole, with no questions', async () => {
  const show = {
    artist: '+44',
    familiarity: 'superfan',
    setTime: '21:15',
    setlist: songs('Lycanthrope'),
    acts: [support('Sorry', songs('Starstruck'))],
  };
  const csv = await exported(await openDiary({shows: [show]}), 'csv');
  const {diary, services} = await launchApp();
  services.filePicker.offer('shows.csv', csv);

  await tap('Import');
  await tap(/^Spreadsheet/);
  await tap(/^Import 1/);
  await tap('Save to my diary');

  expect(await allShows(diary)).toMatchObject([show]);
});
