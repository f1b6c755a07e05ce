import {freeze} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {RECORD_KINDS} from '../domain/records';
import type {CoreServices} from '../services/Services';
import type {Diary} from '../storage/Diary';
import type {Sync} from '../sync/Sync';
import {failureFrom, type Failure} from './failure';

/** The store's extra argument. */
export interface EndpointContext {
  diary: Diary;
  services: CoreServices;
  sync: Sync;
}

/**
 * Each area injects its endpoints into this. A query is tagged with the kinds of record, or the settings, that it reads.
 * The store invalidates those whenever a write changes them, so a mutation lists only the tags of other local tables.
 */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: [...RECORD_KINDS, 'settings'],
  // By default one slow request, such as to the app store, would hold back every refresh.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** The tags of a query that reads shows along with the names on them. */
export const CONCERT_TAGS = [
  'concert',
  'artist',
  'venue',
  'companion',
  'festival',
] as const;

type QueryFn<Result, Arg> = (
  arg: Arg,
  queryApi: {extra: unknown},
) => Promise<{data: Result} | {error: Failure}>;

/** Makes an endpoint's `queryFn` from a plain async function. */
export function run<Result, Arg>(
  work: (context: EndpointContext, arg: Arg) => Promise<Result>,
): QueryFn<Result, Arg> {
  return async (arg, {extra}) => {
    try {
      const result = await work(extra as EndpointContext, arg);
      // RTK Query takes undefined for a missing result, so work that returns nothing gives null.
      // Freezing the top level spares the store a walk through all the rest.
      return {data: freeze(result ?? null) as Result};
    } catch (error) {
      return {error: failureFrom(error)};
    }
  };
}
