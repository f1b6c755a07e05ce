import {START_CURSOR} from '../../protocol/cursor';
import {venueNamed} from '../../src/domain/venue';
import {mergeIntoConcert} from '../../src/storage/concerts/saveConcert';
import {readFestival} from '../../src/storage/festivals/readFestivals';
import {saveFestival} from '../../src/storage/festivals/saveFestival';
import {readRecords} from '../../src/storage/records/readRecords';
import {mergePulled} from '../../src/storage/sync/mergeRecords';
import {syncAll, twoDevices} from '../devices';
import {addShows, aDraft} from '../diary';
import {addFestival} from '../plans';

const PARADISO = venueNamed('Paradiso', {city: 'Amsterdam', capacity: 1500});
const SHOW = {artist: 'Björk', companions: ['Ana'], venue: PARADISO};

/** The tablet has the record that `add` made on the phone, and none of those that it names. */
async function afterOnePage(add) {
  const {phone, tablet} = await twoDevices([]);
  const id = await add(phone.diary);
  const page = await readRecords(phone.diary.db, [id]);
  await mergePulled(tablet.diary, page, START_CURSOR);
  return {phone, tablet, id};
}

const addShow = async diary => (await addShows(diary, [SHOW]))[0];

test('editing a show before its names arrive respells none of them', async () => {
  const {phone, tablet, id} = await afterOnePage(addShow);

  await tablet.edit(id, {rating: 5});
  await syncAll(phone, tablet);

  expect(await phone.show(id)).toMatchObject({...SHOW, rating: 5});
});

test('a venue that has yet to arrive is no blank for a merge to fill', async () => {
  const {phone, tablet, id} = await afterOnePage(addShow);

  await mergeIntoConcert(
    tablet.diary,
    id,
    aDraft({venue: venueNamed('Melkweg')}),
  );
  await syncAll(phone, tablet);

  expect((await phone.show(id)).venue).toMatchObject(PARADISO);
});

test('editing a festival before its venue arrives keeps the venue', async () => {
  const {phone, tablet, id} = await afterOnePage(
    async diary => (await addFestival(diary, [], {venue: PARADISO})).festivalId,
  );

  const festival = await readFestival(tablet.diary, id);
  await saveFestival(tablet.diary, id, {...festival, name: 'London Calling'});
  await syncAll(phone, tablet);

  expect((await readFestival(phone.diary, id)).venue).toMatchObject(PARADISO);
});
