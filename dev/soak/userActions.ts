import sql from 'sql-template-tag';
import {
  concertDraft,
  type Concert,
  type ConcertDraft,
} from '../../src/domain/concert';
import {readConcerts} from '../../src/storage/concerts/readConcerts';
import {
  deleteConcert,
  saveConcert,
} from '../../src/storage/concerts/saveConcert';
import type {Diary} from '../../src/storage/Diary';
import {storePhoto} from '../../src/storage/photos';
import {
  readRecentlyDeleted,
  restoreConcert,
} from '../../src/storage/sync/recentlyDeleted';
import type {Dice} from '../sample/Dice';
import type {Ledger} from './Ledger';

interface Turn {
  diary: Diary;
  dice: Dice;
  ledger: Ledger;
}

type Changes = Partial<ConcertDraft>;

const ARTISTS = ['Radiohead', 'radiohead', 'Björk', 'Bjork', 'Pulp'];
const FRIENDS = ['Ana', 'Ben', 'Cy'];

const EDITS: ((turn: Turn, show: Concert) => Changes | Promise<Changes>)[] = [
  ({diary, dice}) => ({
    moodNote: dice.chance(90) ? `Note ${diary.services.randomId()}` : null,
  }),
  ({diary}) => ({
    setlist: [
      {
        title: `Song ${diary.services.randomId()}`,
        isEncore: false,
        isCover: false,
      },
    ],
  }),
  async ({diary, ledger}, {photos}) => {
    const bytes = `file:///${diary.services.randomId()}.jpg`;
    const photo = await storePhoto(diary, bytes);
    ledger.photoBytes.set(photo.id, bytes);
    return {photos: [...photos, photo]};
  },
  (_, {photos}) => ({photos: photos.slice(1)}),
  ({dice}) => ({
    rating: dice.between(1, 5),
    companions: dice.several(FRIENDS, 2),
  }),
];

export async function readShows(diary: Diary): Promise<Concert[]> {
  const rows = await diary.db.query<{id: string}>(
    sql`SELECT id FROM concerts ORDER BY id`,
  );
  return readConcerts(
    diary,
    rows.map(({id}) => id),
  );
}

/** Adds, edits, deletes or restores a show, through the calls that the screens make. */
export async function actAsUser(turn: Turn): Promise<void> {
  const {diary, dice, ledger} = turn;
  const shows = await readShows(diary);
  const deleted = (await readRecentlyDeleted(diary)).map(({id}) => id).sort();

  if (deleted.length > 0 && dice.chance(15)) {
    await restoreConcert(diary, dice.pick(deleted));
  } else if (shows.length === 0 || dice.chance(8)) {
    const id = diary.services.randomId();
    const draft = concertDraft({
      artist: dice.pick(ARTISTS),
      // In the past by every device's clock, so that all give the show one status.
      date: '2005-11-22',
      familiarity: 'fan',
      moodNote: `Note ${id}`,
    });
    await saveConcert(diary, {id, draft, keepBoth: true});
    ledger.noteSave(id, null, draft);
  } else if (dice.chance(7)) {
    const {id} = dice.pick(shows);
    await deleteConcert(diary, id);
    ledger.everDeleted.add(id);
  } else {
    const original = dice.favourite(shows);
    const draft = {...original, ...(await dice.pick(EDITS)(turn, original))};
    await saveConcert(diary, {id: original.id, original, draft});
    ledger.noteSave(original.id, original, draft);
  }
}
