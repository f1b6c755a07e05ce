import {screen} from '@testing-library/react-native';
import {choose, launchApp, tap, type} from '../../../test/app';

const ROWS = [
  'Artist\tDate\tVenue\tPrice',
  'Low\t2018-11-03\tBarbican\t£0',
  '\t2019-05-04\tRoundhouse\t£20',
].join('\n');
const WITH_SUPPORT_ROW = `${ROWS}\nNadine Shah\t2018-11-03\tBarbican\t£0`;

async function reviewRows(rows = ROWS) {
  await launchApp();
  await tap('Import');
  await tap(/^Ticket e-mail/);
  await type('E-mail text', rows);
  await tap('Read it');
  await tap(/^Preview/);
}

test('a row that is finished in the form returns to the review as added', async () => {
  await reviewRows();

  await tap('Open Row 3 in the form');
  await type('Artist', 'Pulp');
  await choose('Fan');
  await tap('Save show');

  expect(screen.getByText('Row 3 · Added to your diary')).toBeVisible();
  expect(screen.queryByText('Finish')).toBeNull();
});

test('saving warns of the shows that are still unfinished', async () => {
  await reviewRows();

  await tap('Import 1 show');

  expect(screen.getByText(/^1 unfinished show will be left out/)).toBeVisible();
});

test('a price of 0 reads as free', async () => {
  await reviewRows();

  expect(screen.getByText('Free')).toBeVisible();
});

test('says why the groups hold fewer entries than the file has rows', async () => {
  await reviewRows(WITH_SUPPORT_ROW);

  expect(screen.getByText(/^3 rows from/)).toBeVisible();
  expect(
    screen.getByText(
      '1 row joined a show with the same date and venue, which leaves 2 below.',
    ),
  ).toBeVisible();
});

test('a show made of several rows names them', async () => {
  await reviewRows(WITH_SUPPORT_ROW);

  expect(screen.getByText('Rows 2, 4 as one show')).toBeVisible();
});
