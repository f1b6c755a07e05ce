import type {ConcertType} from '../../domain/concert';
import type {VenueDraft} from '../../domain/venue';
import {hintsAt} from '../ticket/otherTopics';
import {wholeText, wholeWord} from '../words/patterns';
import {OTHER_CATEGORY} from '../words/topics';
import {OTHER_OUTINGS} from '../words/topicSigns';

interface TypeCells {
  type?: string;
  festival?: string;
}

export const NO = wholeText(`no?, nein, non, nee, false, 0`);
export const YES = wholeText(`y(?:es)?, x, ja, oui, s[ií], true, 1`);
const FILM = wholeWord(`screening, film, movie, cinema, kino, live ?stream`);
/** The word has to come last: a "Festival Hall" is a building. */
const FESTIVAL_NAME = /fest(?:ival)?(?: \d{4})?$/i;

/** A Festival column holds either names, or yes and no. */
export function festivalNamedIn({festival = ''}: TypeCells): string {
  return NO.test(festival) || YES.test(festival) ? '' : festival;
}

export function typeOf(
  {type = '', festival}: TypeCells,
  venue?: VenueDraft,
): ConcertType | undefined {
  const isAtFestival = festival
    ? !NO.test(festival)
    : FESTIVAL_NAME.test(venue?.name ?? '');
  if (isAtFestival || /festival/i.test(type)) {
    return 'festivalSet';
  }
  return FILM.test(type) ? 'screening' : undefined;
}

/** A list of outings can have plays and matches among its shows. */
export function isOtherKind({type}: TypeCells): boolean {
  return (
    type !== undefined &&
    !FILM.test(type) &&
    (OTHER_CATEGORY.test(type) || hintsAt(OTHER_OUTINGS, type))
  );
}
