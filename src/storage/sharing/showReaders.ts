import sql from 'sql-template-tag';
import {typeBadges} from '../../domain/badges';
import type {ShowFacts} from '../../domain/sharing/facts';
import {daysBetween, wholeYearsBetween} from '../../domain/dates';
import {readEarnedBadges} from '../concerts/readBadges';
import type {Diary} from '../Diary';
import {attended} from '../sql';
import type {CardReaders, Figures} from './Figures';
import {readShowFacts} from './readShowFacts';
import {readSubjects} from './readSubjects';
import {showListSql, type ShowList} from './showLists';

function aboutShow<Facts>(
  list: ShowList,
  describe: (show: ShowFacts, diary: Diary) => Facts | Promise<Facts>,
): (
  figures: Figures,
  chosenId?: string,
) => Promise<{subject?: string; facts: Facts | null}> {
  return async ({diary}, chosenId) => {
    const {where, order} = showListSql(list, diary.today());
    const narrowing = chosenId
      ? sql`AND id = ${chosenId}`
      : sql`ORDER BY ${order} LIMIT 1`;
    const show = await readShowFacts(
      diary,
      sql`SELECT id FROM concerts WHERE ${where} ${narrowing}`,
    );
    return {subject: show?.id, facts: show && (await describe(show, diary))};
  };
}

const readStub = aboutShow('show', async (show, diary) => {
  const earned = await readEarnedBadges(diary, [show.id]);
  return {
    ...show,
    badges: [...typeBadges(show.type), ...(earned[show.id] ?? [])],
  };
});

export const showReaders = {
  boxOffice: readStub,
  laminate: readStub,
  wristband: readStub,
  photoTicket: readStub,
  setlist: aboutShow('setlist', show => show),
  anniversary: aboutShow('pastShow', (show, diary) => ({
    ...show,
    years: wholeYearsBetween(show.date, diary.today()),
    isToday: diary.today().endsWith(show.date.slice('yyyy'.length)),
  })),
  countdown: aboutShow('comingShow', (show, diary) => ({
    ...show,
    days: daysBetween(diary.today(), show.date),
  })),

  milestone: async ({diary}, chosen) => {
    const subject =
      chosen ?? (await readSubjects(diary, 'milestone'))[0]?.id ?? '1';
    const facts = await readShowFacts(
      diary,
      sql`SELECT id FROM concerts WHERE ${attended('concerts', diary.today())}
      ORDER BY sortKey LIMIT 1 OFFSET ${Number(subject) - 1}`,
    );
    return {subject, facts};
  },
} satisfies Partial<CardReaders>;
