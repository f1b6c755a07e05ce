import {addShows, openDiary} from '../../test/diary';
import {WHOLE_DIARY} from '../storage/concerts/readDiaryPage';
import {diaryApi} from './diaryApi';
import {startApp} from './startApp';

const {getDiary} = diaryApi.endpoints;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWithPulp() {
  const {services} = await openDiary({
    shows: [{artist: 'Pulp', date: '2023-07-01'}],
  });
  return startApp(services);
}

const artistsOn = ({pages}) => pages[0].past.map(show => show.artist);

test('the first page is ready before any screen asks', async () => {
  const {store} = await startWithPulp();

  const {data} = getDiary.select(WHOLE_DIARY)(store.getState());

  expect(artistsOn(data)).toEqual(['Pulp']);
});

test('a show that arrives before the Diary is drawn is on its first page', async () => {
  const {store, diary} = await startWithPulp();
  await addShows(diary, [{artist: 'Blur', date: '2023-07-08'}]);

  const data = await store.dispatch(getDiary.initiate(WHOLE_DIARY)).unwrap();

  expect(artistsOn(data)).toEqual(['Blur', 'Pulp']);
});
