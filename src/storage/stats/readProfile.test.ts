import {manyShows, openDiary, songs} from '../../../test/diary';
import {artistIdOf, companionIdOf, songIdOf} from '../../domain/ids';
import {deleteConcert} from '../concerts/saveConcert';
import {readProfile} from './readProfile';

async function profileOfAna(shows) {
  const {diary, ids} = await openDiary({
    shows: shows.map(show => ({...show, companions: ['Ana']})),
  });
  const profile = await readProfile(diary, 'companion', companionIdOf('Ana'));
  return {profile, ids};
}

test('the first time is the earlier show of the earliest day', async () => {
  const {profile, ids} = await profileOfAna([
    {date: '2019-06-01', setTime: '21:00'},
    {date: '2019-06-01', setTime: '14:00'},
    ...manyShows(20, '2020-01-01'),
  ]);

  expect(profile).toMatchObject({firstDate: '2019-06-01', firstShowId: ids[1]});
});

test('a show still to come is not a first time', async () => {
  const {profile} = await profileOfAna([{date: '2099-06-01'}]);

  expect(profile).toMatchObject({firstDate: null, firstShowId: null});
});

test('a song has no page once its only show is deleted', async () => {
  const {diary, ids} = await openDiary({shows: [{setlist: songs('Bros')}]});

  await deleteConcert(diary, ids[0]);

  const songId = songIdOf(artistIdOf('Wolf Alice'), 'Bros');
  expect(await readProfile(diary, 'song', songId)).toBeNull();
});
