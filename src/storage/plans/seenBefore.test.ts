import {allShows, openDiary} from '../../../test/diary';
import {addGoal} from '../../../test/plans';
import {companionIdOf} from '../../domain/ids';
import {saveConcert} from '../concerts/saveConcert';
import {saveImport} from '../imports/saveImport';
import {rename} from '../tidy/rename';
import {readBucketList} from './bucketList';

const LOW = {artist: 'Low', date: '2010-05-01', companions: ['Ana']};

describe('a goal to see an act again', () => {
  let diary;
  beforeEach(async () => {
    ({diary} = await openDiary({shows: [LOW]}));
    await addGoal(diary, 'Low');
  });

  test('stays open when a companion of the old show is renamed', async () => {
    await rename(diary, {
      kind: 'companion',
      id: companionIdOf('Ana'),
      name: 'Anna',
    });

    expect(await readBucketList(diary)).toMatchObject([{done: false}]);
  });

  test('stays open when an import lists the old show again', async () => {
    await saveImport(diary, {
      name: 'gigs.csv',
      source: 'history',
      add: [],
      merge: [LOW],
      eventKeys: [],
    });

    expect(await readBucketList(diary)).toMatchObject([{done: false}]);
  });

  test('is ticked when the old show itself is saved', async () => {
    const [original] = await allShows(diary);

    await saveConcert(diary, {id: original.id, original, draft: original});

    expect(await readBucketList(diary)).toMatchObject([{done: true}]);
  });
});
