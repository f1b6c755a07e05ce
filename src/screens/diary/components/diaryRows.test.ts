import {addShows, manyShows, openDiary} from '../../../../test/diary';
import {addFestival} from '../../../../test/plans';
import {formatterFor} from '../../../domain/format';
import {
  PAGE_SIZE,
  readDiaryPage,
} from '../../../storage/concerts/readDiaryPage';
import {diaryRows} from './diaryRows';

/** A page ends among the festival's 40 sets, and a club show falls between them. */
async function pagesAroundFestival(search = '') {
  const {diary} = await openDiary({
    shows: [
      ...manyShows(35, '2019-01-01'),
      {date: '2020-01-03'},
      ...manyShows(PAGE_SIZE - 5, '2021-01-01'),
    ],
  });
  const {festivalId} = await addFestival(diary);
  await addShows(
    diary,
    manyShows(40).map(show => ({...show, type: 'festivalSet', festivalId})),
  );

  const pages = [];
  do {
    pages.push(
      await readDiaryPage(
        diary,
        {type: null, search},
        pages.at(-1)?.next ?? null,
      ),
    );
  } while (pages.at(-1).next);
  return pages;
}

const rowsOf = (pages, type) =>
  diaryRows(pages, formatterFor('en-GB'), []).filter(row => row.type === type);

test('a festival’s card is whole on the page where it first appears', async () => {
  const [firstPage] = await pagesAroundFestival();

  expect(rowsOf([firstPage], 'festival')[0].sets).toHaveLength(40);
});

test('later pages repeat no festival and drop no other show', async () => {
  const pages = await pagesAroundFestival();

  expect(rowsOf(pages, 'festival')).toHaveLength(1);
  expect(rowsOf(pages, 'concert')).toHaveLength(35 + 1 + PAGE_SIZE - 5);
});

test('search finds a set by its festival’s name and its act', async () => {
  const pages = await pagesAroundFestival('green man band 17');

  expect(rowsOf(pages, 'concert')).toMatchObject([
    {concert: {artist: 'Band 17', type: 'festivalSet'}},
  ]);
});
