import {uniqBy} from 'es-toolkit/array';
import {iconicVenuesLike} from '../../../../domain/inspiration/ideas';
import type {Venue} from '../../../../domain/venue';
import {useSuggestVenuesQuery} from '../../../../state/diaryApi';

/** The diary's own venues, then iconic ones that it does not have yet. */
export function useVenueSuggestions(typed: string): Venue[] {
  const {data: known = []} = useSuggestVenuesQuery(typed, {skip: typed === ''});
  return typed === ''
    ? []
    : uniqBy([...known, ...iconicVenuesLike(typed)], venue => venue.id);
}
