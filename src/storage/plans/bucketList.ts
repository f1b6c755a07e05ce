import {pick} from 'es-toolkit/object';
import sql from 'sql-template-tag';
import {ratingOf, ratingsAfter} from '../../domain/plans/battle';
import {
  bucketItemSchema,
  type BucketItem,
  type BucketItemDraft,
  type Ticket,
} from '../../domain/plans/bucket';
import {checked} from '../../domain/checked';
import {dateOf, earliestShows} from '../../domain/plans/goals';
import {
  festivalTarget,
  isSameTarget,
  targetOfItem,
  type Target,
} from '../../domain/plans/targets';
import {withUntouchedFrom} from '../../domain/plans/withUntouchedFrom';
import {Refusal} from '../../domain/Refusal';
import {venueNamed} from '../../domain/venue';
import {stageArtist, stageVenue} from '../concerts/stageConcert';
import type {Diary} from '../Diary';
import type {Change} from '../records/Change';
import {readMatches} from './matches';
import {joinDoneShow, readCandidates} from './readGoals';

type ItemRow = Omit<BucketItem, 'done' | 'ticket' | 'elo'> & Target;

/** Open items in their battle order, then done ones, latest first. */
export async function readBucketList(diary: Diary): Promise<BucketItem[]> {
  const [rows, matches] = await Promise.all([
    diary.db
      .query<ItemRow>(sql`SELECT item.id, kind, refId, targetYear, targetKey, item.cityKey, venues.city,
        coalesce(artists.name, venues.name, label) AS label, done.id AS doneConcertId, done.date AS doneOn
      FROM bucketItems AS item ${joinDoneShow('item', diary.today())}
      LEFT JOIN artists ON artists.id = refId LEFT JOIN venues ON venues.id = refId
      ORDER BY done.sortKey DESC, targetYear IS NULL, targetYear, labelKey`),
    readMatches(diary, 'bucket'),
  ]);
  const ratings = ratingsAfter(matches);
  const tickets = await readTickets(
    diary,
    rows.filter(row => !row.doneConcertId),
  );

  const items = rows.map(row => ({
    id: row.id,
    kind: row.kind,
    refId: row.refId,
    label: row.label,
    city: row.city,
    targetYear: row.targetYear,
    done: row.doneConcertId !== null,
    doneConcertId: row.doneConcertId,
    doneOn: row.doneOn,
    ticket: tickets.get(row) ?? null,
    elo: ratingOf(ratings, row.id).elo,
  }));
  return [
    ...items
      .filter(item => !item.done)
      .sort((first, second) => second.elo - first.elo),
    ...items.filter(item => item.done),
  ];
}

/** `opened` is the item as its form first showed it. */
export function saveBucketItem(
  diary: Diary,
  id: string,
  draft: BucketItemDraft,
  opened?: BucketItem,
): Promise<void> {
  return diary.write(async change => {
    const item = checked(bucketItemSchema, draft);
    const edited = {
      ...pick(item, ['kind', 'label', 'targetYear']),
      refId: stageReference(change, item),
    };
    const [stored] = await diary.db.query<typeof edited>(
      sql`SELECT kind, label, targetYear, refId FROM bucketItems WHERE id = ${id}`,
    );
    const {kind, label, refId, targetYear} =
      stored && opened
        ? withUntouchedFrom(stored, {opened, edited}, [
            ['kind', 'label', 'refId'],
            ['targetYear'],
          ])
        : edited;
    const target = targetOfItem(kind, label, refId);

    const namesakes = await diary.db.query<
      Target & {id: string; isOpen: number}
    >(
      sql`SELECT item.id, targetKey, cityKey, done.id IS NULL AS isOpen
        FROM bucketItems AS item ${joinDoneShow('item', diary.today())} WHERE targetKey = ${target.targetKey}`,
    );
    const listed = namesakes.filter(other => isSameTarget(other, target));
    const isNewTarget = !listed.some(other => other.id === id);
    if (isNewTarget && listed.some(other => other.isOpen)) {
      throw new Refusal('invalid', `${label} is already on your bucket list.`);
    }

    change.set('bucketItem', id, {kind, label, refId, targetYear});
    if (isNewTarget) {
      change.set('bucketItem', id, {
        doneConcertId: null,
        createdAt: diary.services.clock.now().toISOString(),
      });
    }
  });
}

export function removeBucketItem(diary: Diary, id: string): Promise<void> {
  return diary.write(change => change.remove('bucketItem', id));
}

/** A festival has no one record to point at, since any year's counts. */
function stageReference(
  change: Change,
  {kind, label, venue}: BucketItemDraft,
): string | null {
  if (kind === 'festival') {
    return null;
  }
  return kind === 'artist'
    ? stageArtist(change, label)
    : stageVenue(change, venue ?? venueNamed(label));
}

async function readTickets(
  diary: Diary,
  items: Target[],
): Promise<Map<Target, Ticket>> {
  const today = diary.today();
  const [shows, festivals] = await Promise.all([
    readCandidates(
      diary.db,
      sql`sortKey > ${today} AND attendedAfter >= ${today}`,
    ),
    diary.db.query<{id: string; name: string; date: string}>(
      sql`SELECT id, name, startDate AS date FROM festivals WHERE endDate >= ${today} ORDER BY startDate DESC`,
    ),
  ]);

  const tickets = new Map<Target, Ticket>();
  earliestShows(items, shows).forEach((show, item) =>
    tickets.set(item, {kind: 'concert', id: show.id, date: dateOf(show)}),
  );
  for (const {id, name, date} of festivals) {
    const target = festivalTarget(name);
    const item = items.find(other => isSameTarget(other, target));
    if (item) {
      tickets.set(item, {kind: 'festival', id, date});
    }
  }
  return tickets;
}
