import {readTotalShows} from '../storage/stats/readTotals';
import {api, run} from './api';

export const statsApi = api.injectEndpoints({
  endpoints: build => ({
    getTotalShows: build.query<number, void>({
      queryFn: run(({diary}) => readTotalShows(diary)),
      providesTags: ['concert'],
    }),
  }),
});

export const {useGetTotalShowsQuery} = statsApi;
