import {openDiary, TODAY} from '../../test/diary';
import {momentOf, shiftDay} from '../domain/dates';
import {WHOLE_DIARY} from '../storage/concerts/readDiaryPage';
import {diaryApi} from './diaryApi';
import {startApp} from './startApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a first page that is read across midnight is read again', async () => {
  const {diary, services} = await openDiary({shows: [{date: TODAY}]});
  const query = diary.db.query.bind(diary.db);
  jest.spyOn(diary.db, 'query').mockImplementation(statement => {
    if (statement.sql.includes('NOT markedSeen')) {
      services.clock.set(momentOf(shiftDay(TODAY, 1)));
    }
    return query(statement);
  });
  const {store} = await startApp(services);
  services.clock.tick();

  const {pages} = await store
    .dispatch(diaryApi.endpoints.getDiary.initiate(WHOLE_DIARY))
    .unwrap();

  expect(pages[0].past).toHaveLength(1);
});
