import {screen} from '@testing-library/react-native';
import {choose, launchApp, meanwhile, tap, type} from '../../../test/app';
import {allShows} from '../../../test/diary';
import {
  aPass,
  aWorkbookOf,
  HISTORY_CSV,
  TICKET_TEXT,
} from '../../../test/tickets';

async function openImport(setup) {
  const phone = await launchApp(setup);
  await tap('Import');
  return phone;
}

async function importFile(name, content, setup) {
  const phone = await openImport(setup);
  phone.services.filePicker.offer(name, content);
  await tap(/^Spreadsheet/);
  return phone;
}

async function saveDraft() {
  await choose('Fan');
  await tap('Save show');
}

test('a pasted e-mail is saved with its source, and Back leads to the diary', async () => {
  const {diary} = await openImport();

  await tap(/^Ticket e-mail/);
  await type('E-mail text', TICKET_TEXT);
  await tap('Read it');
  await saveDraft();
  await tap('Back');

  expect(await allShows(diary)).toMatchObject([
    {artist: 'Big Thief', source: 'email'},
  ]);
  expect(screen.getByRole('heading', {name: 'Diary'})).toBeVisible();
});

test('a ticket for a show in the diary prompts a merge', async () => {
  const {diary} = await importFile('a.pkpass', aPass(), {
    shows: [{artist: 'Big Thief', date: '2027-04-24'}],
  });

  await saveDraft();
  await tap('Merge');

  expect(await allShows(diary)).toMatchObject([{venue: {name: 'Usher Hall'}}]);
});

test('no picture is read without consent', async () => {
  const {services} = await openImport();

  await tap(/^Screenshot/);
  await tap('Not now');

  expect(services.textRecognizer.urisRead).toEqual([]);
});

test('consent is asked for once', async () => {
  const {services} = await openImport();
  await tap(/^Screenshot/);
  await tap('Allow and read');
  await tap('Close');

  await tap(/^Screenshot/);

  expect(services.textRecognizer.urisRead).toHaveLength(2);
});

test('an unreadable picture opens an empty draft that says so', async () => {
  await openImport();

  await tap(/^Screenshot/);
  await tap('Allow and read');

  expect(
    screen.getByText(
      /Couldn’t find the artist, venue and date in your picture/,
    ),
  ).toBeVisible();
});

test('the chosen page of a PDF is the one that is read', async () => {
  const {services} = await importFile('a.pdf', '%PDF-1.7');

  await tap('Next page');
  await tap('Read this page');
  await tap('Allow and read');

  expect(services.textRecognizer.urisRead).toEqual([
    'file:///cache/a.pdf/page-2.png',
  ]);
});

test('a PDF that will not open says so', async () => {
  await importFile('damaged.pdf', '%PDF-1.7');

  expect(screen.getByText('This PDF won’t open')).toBeVisible();
});

test('a broken file is explained, and its copy is discarded', async () => {
  const {services} = await importFile('a.pkpass', aPass('{'));

  expect(screen.getByText(/wallet pass is damaged/)).toBeVisible();
  expect(services.filePicker.copies.size).toBe(0);
});

test('a column can be corrected', async () => {
  await importFile(
    'a.csv',
    'Date,Venue,Mood,Turn\n2018-11-03,Barbican,Calm,Low',
  );

  await tap('Turn: Leave out');
  await choose('Artist');
  await tap('Preview 1 row');

  expect(screen.getByRole('button', {name: 'Import 1 show'})).toBeVisible();
  expect(screen.getByText('Low')).toBeVisible();
});

test('the user settles day and month when the file does not', async () => {
  await importFile('a.csv', 'Date,Artist\n03/04/2018,Low');

  await choose('4 Mar 2018');
  await tap('Preview 1 row');

  expect(screen.getByText('4 Mar 2018')).toBeVisible();
});

test('an import can be undone later', async () => {
  const {diary} = await importFile('gigs.csv', HISTORY_CSV);
  await tap('Preview 5 rows');
  await tap('Import 2 shows');
  await choose('Fan');
  await tap('Save to my diary');
  await tap('Import more');

  await tap(/^gigs.csv, .*2 added/);
  await tap('Undo import');

  expect(await allShows(diary)).toEqual([]);
});

test('text shared from another app opens as a draft', async () => {
  const {services} = await launchApp();

  services.inbox.waiting = {kind: 'text', text: TICKET_TEXT};
  await meanwhile(() => services.links.receive('loudyears://expo-sharing'));

  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Big Thief');
});

test('a workbook’s unread sheets are named', async () => {
  await importFile(
    'a.xlsx',
    aWorkbookOf({
      Gigs: [
        ['Artist', 'Date'],
        ['Low', '2018'],
      ],
      Wishlist: [['Björk']],
    }),
  );

  expect(await screen.findByText(/are left out: Wishlist/)).toBeVisible();
});

test('a file with nothing new offers to merge, not to import', async () => {
  await importFile('gigs.csv', 'Date,Band\n2018-11-23,Low', {
    shows: [{artist: 'Low', date: '2018-11-23'}],
  });

  await tap(/^Preview/);

  expect(screen.getByRole('button', {name: 'Merge 1 show'})).toBeVisible();
});

test('someone who comes with a backup is led to restore it', async () => {
  await openImport();

  await tap(/^Loud Years backup/);

  expect(screen.getByRole('heading', {name: 'Restore a backup'})).toBeVisible();
});
