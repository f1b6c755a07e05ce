import {groupBy, uniq, uniqBy} from 'es-toolkit/array';
import {omit} from 'es-toolkit/object';
import type {Act} from '../../domain/concert';
import {precisionOf} from '../../domain/dates';
import {venueIdOf} from '../../domain/ids';
import {mapInSlices} from '../../domain/mapInSlices';
import {isSameName, matchKey} from '../../domain/names';
import {joinKnown} from '../../domain/words';
import {firstKnown, type Candidate, type FoundShow} from '../found';
import type {HistoryRow} from './readRow';

/** Many people keep a row for each act. Rows of one day and venue are one show, unless they are sets at a festival. */
export async function groupRows(rows: HistoryRow[]): Promise<Candidate[]> {
  const keys = await mapInSlices(rows, nightOf);
  const nights = Object.values(groupBy(rows, (_, index) => keys[index] ?? ''));
  return mapInSlices(nights, (night): Candidate => {
    const numbers = night.map(row => row.number);
    const {skipReason, doubt} = night[0] ?? {};
    const problem = joinKnown(
      night.map(row => row.problem),
      ' ',
    );
    const entry = {
      key: `row ${numbers[0]}`,
      rows: numbers,
      show: showOf(night),
    };
    if (skipReason) {
      return {...entry, group: 'skipped', reason: skipReason};
    }
    return doubt
      ? {...entry, group: 'maybe', reason: doubt}
      : {...entry, group: problem ? 'needsLook' : 'new', reason: problem};
  });
}

function nightOf({
  number,
  show: {artist, date, venue, type, cancelled},
  skipReason,
}: HistoryRow): string {
  const canShareNight =
    artist &&
    date &&
    precisionOf(date) === 'day' &&
    venue &&
    !type &&
    !cancelled &&
    !skipReason;
  return canShareNight ? `${date} ${venueIdOf(venue)}` : `row ${number}`;
}

function showOf(night: HistoryRow[]): FoundShow {
  const headliner = night.find(row => !row.isSupport) ?? night[0];
  const main = headliner?.show ?? {};
  if (night.length === 1) {
    return main;
  }
  const shows = [
    main,
    ...night.filter(row => row !== headliner).map(row => row.show),
  ];
  const acts = shows
    .flatMap(({artist = '', setlist = [], acts: others = []}): Act[] => [
      {name: artist, role: 'support', setlist},
      ...others,
    ])
    .filter(act => !isSameName(act.name, main.artist ?? ''));
  return firstKnown(
    {
      acts: uniqBy(acts, act => matchKey(act.name)),
      companions: uniqBy(
        shows.flatMap(show => show.companions ?? []),
        matchKey,
      ),
      moodNote: joinKnown(uniq(shows.map(show => show.moodNote)), '\n'),
    },
    main,
    ...shows.map(show => omit(show, ['setlist'])),
  );
}
