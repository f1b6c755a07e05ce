import type {Period, ShowCounts} from '../domain/period';
import type {NameKind, Scope, SubjectKind} from '../domain/scope';
import type {Venue} from '../domain/venue';
import type {Diary} from '../storage/Diary';
import {
  readArtistProfile,
  type ArtistProfile,
} from '../storage/stats/readArtistProfile';
import {readCalendar} from '../storage/stats/readCalendar';
import {
  readDiscoveries,
  type Discovery,
  type DiscoveryFilter,
} from '../storage/stats/readDiscoveries';
import {readOnThisDay, type Memory} from '../storage/stats/readOnThisDay';
import {
  readOverview,
  readTop,
  type Overview,
} from '../storage/stats/readOverview';
import {readProfile, type Profile} from '../storage/stats/readProfile';
import {
  readRanking,
  readRankingSize,
  type Ranked,
  type RankingQuery,
} from '../storage/stats/readRanking';
import {readShows, type ScopedShow} from '../storage/stats/readShows';
import {readSongFirsts} from '../storage/stats/readSongFirsts';
import {
  readSpend,
  readTickets,
  type Spend,
  type Ticket,
} from '../storage/stats/readSpend';
import {readTotals, type Totals} from '../storage/stats/readTotals';
import {
  readVisitedVenues,
  type VisitedVenue,
} from '../storage/stats/readVisitedVenues';
import type {Slice} from '../storage/stats/Slice';
import {readVenues} from '../storage/venues';
import {api, CONCERT_TAGS, run} from './api';

const PAGE_SIZE = 40;

/** An endpoint that reads the diary. */
function reading<Result, Arg>(
  read: (diary: Diary, arg: Arg) => Promise<Result>,
) {
  return {
    queryFn: run(({diary}, arg: Arg) => read(diary, arg)),
    providesTags: CONCERT_TAGS,
  };
}

/** An endpoint that reads a long list a page at a time. */
function paging<Row, Arg>(
  read: (diary: Diary, arg: Arg, slice: Slice) => Promise<Row[]>,
) {
  return {
    ...reading(
      (diary, {queryArg, pageParam}: {queryArg: Arg; pageParam: number}) =>
        read(diary, queryArg, {limit: PAGE_SIZE, offset: pageParam}),
    ),
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (page: Row[], pages: Row[][]) =>
        page.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    },
    keepUnusedDataFor: 5,
  };
}

export const statsApi = api.injectEndpoints({
  endpoints: build => ({
    getOverview: build.query<Overview, Period>(reading(readOverview)),
    getTop: build.query<Ranked[], {kind: SubjectKind; scope: Scope}>(
      reading((diary, {kind, scope}) => readTop(diary, kind, scope)),
    ),
    getTotals: build.query<Totals, Scope>(reading(readTotals)),
    getSpend: build.query<Spend[], Scope>(reading(readSpend)),
    getShowsByMonth: build.query<ShowCounts, Scope>(
      reading((diary, scope) => readCalendar(diary, scope, 'month')),
    ),
    getRankingSize: build.query<number, RankingQuery>(reading(readRankingSize)),
    getProfile: build.query<Profile | null, {kind: NameKind; id: string}>(
      reading((diary, {kind, id}) => readProfile(diary, kind, id)),
    ),
    getArtistProfile: build.query<ArtistProfile | null, string>(
      reading(readArtistProfile),
    ),
    getVenue: build.query<Venue | null, string>(
      reading(
        async (diary, id) => (await readVenues(diary.db, [id]))[0] ?? null,
      ),
    ),
    getVisitedVenues: build.query<VisitedVenue[], Scope>(
      reading(readVisitedVenues),
    ),
    getSongFirsts: build.query<Record<string, number[]>, string>(
      reading(readSongFirsts),
    ),
    getOnThisDay: build.query<Memory[], void>(reading(readOnThisDay)),

    getStatsRanking: build.infiniteQuery<Ranked[], RankingQuery, number>(
      paging(readRanking),
    ),
    getShowsInScope: build.infiniteQuery<ScopedShow[], Scope, number>(
      paging(readShows),
    ),
    getTicketsInScope: build.infiniteQuery<Ticket[], Scope, number>(
      paging(readTickets),
    ),
    getDiscoveries: build.infiniteQuery<Discovery[], DiscoveryFilter, number>(
      paging(readDiscoveries),
    ),

    markGraduated: build.mutation<void, {artistId: string; isMarked: boolean}>({
      queryFn: run(({diary}, {artistId, isMarked}) =>
        diary.write(change =>
          change.set('artist', artistId, {markedGraduated: isMarked || null}),
        ),
      ),
    }),
  }),
});

export const {
  useGetOverviewQuery,
  useGetTopQuery,
  useGetTotalsQuery,
  useGetSpendQuery,
  useGetShowsByMonthQuery,
  useGetRankingSizeQuery,
  useGetProfileQuery,
  useGetArtistProfileQuery,
  useGetVenueQuery,
  useGetVisitedVenuesQuery,
  useGetSongFirstsQuery,
  useGetOnThisDayQuery,
  useGetStatsRankingInfiniteQuery,
  useGetShowsInScopeInfiniteQuery,
  useGetTicketsInScopeInfiniteQuery,
  useGetDiscoveriesInfiniteQuery,
  useMarkGraduatedMutation,
} = statsApi;
