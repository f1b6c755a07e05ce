import type {Contender, Match, Shortlist} from '../domain/plans/battle';
import type {BattlePool} from '../domain/records';
import {readBattleYears, readContenders} from '../storage/plans/contenders';
import {readMatches, recordMatch, undoMatch} from '../storage/plans/matches';
import {api, CONCERT_TAGS, run} from './api';

// Contenders and results are read apart, so that a swipe does not reload the pool.
export const battleApi = api.injectEndpoints({
  endpoints: build => ({
    getContenders: build.query<
      Contender[],
      {pool: BattlePool; shortlist: Shortlist}
    >({
      queryFn: run(({diary}, {pool, shortlist}) =>
        readContenders(diary, pool, shortlist),
      ),
      providesTags: ['bucketItem', 'songWish', ...CONCERT_TAGS],
    }),
    getBattleYears: build.query<Shortlist[], void>({
      queryFn: run(({diary}) => readBattleYears(diary)),
      providesTags: ['concert'],
    }),
    getMatches: build.query<Match[], BattlePool>({
      queryFn: run(({diary}, pool) => readMatches(diary, pool)),
      providesTags: ['matchResult'],
    }),
    recordMatch: build.mutation<void, Match & {pool: BattlePool}>({
      queryFn: run(({diary}, {pool, ...match}) =>
        recordMatch(diary, pool, match),
      ),
    }),
    undoMatch: build.mutation<void, BattlePool>({
      queryFn: run(({diary}, pool) => undoMatch(diary, pool)),
    }),
  }),
});

export const {
  useGetContendersQuery,
  useGetBattleYearsQuery,
  useGetMatchesQuery,
  useRecordMatchMutation,
  useUndoMatchMutation,
} = battleApi;
