import {concertIdOfSet} from '../../src/domain/ids';
import {markSetSeen, unmarkSetSeen} from '../../src/storage/festivals/seenSets';
import {syncAll, twoDevices} from '../devices';
import {addFestival, aSet, FRIDAY, SATURDAY, waitUntil} from '../plans';

async function atAFestival() {
  const {phone, tablet} = await twoDevices([]);
  waitUntil(phone.diary, FRIDAY);
  waitUntil(tablet.diary, SATURDAY);
  const {sets} = await addFestival(phone.diary, [aSet('Low', '19:00')]);
  const setId = sets[0].id;
  await syncAll(phone, tablet);
  return {
    phone,
    tablet,
    id: concertIdOfSet(setId),
    mark: ({diary}) => markSetSeen(diary, {setId, familiarity: 'fan'}),
    unmark: ({diary}) => unmarkSetSeen(diary, setId),
  };
}

test('marking a set again takes its show out of Recently deleted', async () => {
  const {phone, id, mark, unmark} = await atAFestival();
  await mark(phone);
  await phone.edit(id, {moodNote: 'In the rain'});
  await phone.addPhoto(id, 'file:///a.jpg');
  await unmark(phone);

  await mark(phone);

  expect(await phone.show(id)).toMatchObject({
    moodNote: 'In the rain',
    photos: [{}],
  });
});

test('a set can be marked again once its deleted show has been cleared', async () => {
  const {phone, tablet, id, mark, unmark} = await atAFestival();
  await mark(phone);
  await phone.edit(id, {moodNote: 'In the rain'});
  await unmark(phone);
  phone.passDays(31);
  await syncAll(phone, tablet);

  await mark(phone);
  await syncAll(phone, tablet);

  expect(await tablet.show(id)).toMatchObject({artist: 'Low', moodNote: null});
});

test('a set marked offline outlives an earlier unmarking elsewhere', async () => {
  const {phone, tablet, mark, unmark} = await atAFestival();
  await mark(phone);
  await unmark(phone);
  await mark(tablet);

  await syncAll(phone, tablet);

  expect(await phone.artists()).toEqual(['Low']);
});
